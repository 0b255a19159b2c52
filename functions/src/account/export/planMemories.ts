import { formatLongDate } from '@domain/format';
import { recipientIdsOf, SELF_ID } from '@domain/recipients';
import type { Memory } from '@domain/records/memory';
import { REMOVED_PERSON } from '@domain/records/person';
import type { User } from '@domain/records/user';
import { listNames } from '@domain/text';
import { extname } from 'node:path';
import { fileNameOf } from '../../media/fileNames';
import type { Namer } from './naming';
import { textFile, type PlannedFile, type ShownMemory } from './part';
import type { Snapshot } from './snapshot';

/** No record holds the size of a cover or a profile photo. This is near enough to plan with. */
export const PICTURE_BYTES = 60_000;
const MOST_NAMES = 8;

export interface PlannedMemory {
  shown: ShownMemory;
  files: PlannedFile[];
  missing: string[];
}

export function namesById(snapshot: Snapshot, user: User): Map<string, string> {
  const names = new Map(snapshot.all('people').map(({ id, name }) => [id, name]));
  return names.set(SELF_ID, user.displayName || 'you');
}

/** Every memory with its files, oldest first. */
export function planMemories(snapshot: Snapshot, user: User, name: Namer): PlannedMemory[] {
  const names = namesById(snapshot, user);
  const groups = new Map(snapshot.all('groups').map((group) => [group.id, group]));

  function plan(memory: Memory): PlannedMemory {
    const { createdAt: at, title, text, coverKey, status } = memory;
    const unprepared = snapshot.unprepared.get(memory.id);
    const key = memory.mediaKey ?? unprepared?.key;
    const sizeBytes = memory.sizeBytes ?? unprepared?.sizeBytes ?? 0;

    const file = key
      ? {
          path: name('Memories', at, title, extname(fileNameOf(memory)).toLowerCase()),
          at,
          key,
          sizeBytes,
        }
      : null;
    const words = text ? textFile(name('Memories', at, title, '.txt'), at, text) : null;
    const cover = coverKey
      ? { path: name('Covers', at, title, '.jpg'), at, key: coverKey, sizeBytes: PICTURE_BYTES }
      : null;
    const recipients = recipientIdsOf(memory, groups).flatMap(
      (id) => names.get(id) ?? (status === 'sent' ? REMOVED_PERSON : []),
    );

    return {
      shown: {
        memory,
        paths: {
          file: file?.path ?? null,
          textFile: words?.path ?? null,
          coverFile: cover?.path ?? null,
        },
        recipients: listNames(recipients, MOST_NAMES),
      },
      files: [file, words, cover].filter((planned) => planned !== null),
      missing:
        file || memory.kind === 'text'
          ? []
          : [`“${title}”, of ${formatLongDate(at, user.timeZone)}, had not finished uploading`],
    };
  }

  return snapshot
    .all('memories')
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(plan);
}
