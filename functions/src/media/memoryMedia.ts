import { randomUUID } from 'node:crypto';
import path from 'node:path';
import type { Memory } from '@domain/records/memory';
import { uploadSchema, type MediaFields } from '@domain/records/upload';
import { Refusal } from '@domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { requireLiveAccount } from '../lib/liveAccount';
import { find, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { coverKeyIn, keysOf, mediaKeyIn, newFolder, screenKeyOf } from './keys';
import {
  amend,
  charge,
  discard,
  LONGEST_RUN_MS,
  requireRoom,
  requireStore,
  reread,
  retire,
  type Purge,
} from './ledger';

/**
 * Marks all of a memory's files for removal, unfinished uploads included. It reads and then writes,
 * so it is the last read of the transaction that deletes the memory. Run the result after the commit.
 */
export async function retireMemoryMedia(
  deps: Deps,
  tx: Transaction,
  ownerId: string,
  memoryId: string,
  memory: Pick<Memory, 'mediaKey' | 'coverKey'> | null,
): Promise<Purge> {
  const uploads = await find(deps, 'uploads', { ownerId, memoryId }, tx);
  return retire(deps, tx, uploads, keysOf(ownerId, [memory?.mediaKey, memory?.coverKey]));
}

export interface MediaCopy {
  /** The last read of the transaction that creates the copy. Gives the fields for the new memory. */
  attach(tx: Transaction): Promise<MediaFields>;
  /** Does nothing once `attach` is committed. */
  discardUnused(): Promise<void>;
}

/** Copies a memory's file and cover for the memory `copyId`. Null where it has no file. */
export async function copyMemoryMedia(
  deps: Deps,
  memory: Memory,
  copyId: string,
): Promise<MediaCopy | null> {
  const { ownerId, mediaKey, coverKey, kind, width, height, durationSec } = memory;
  if (!mediaKey) return null;
  const store = requireStore(deps);
  const sizeBytes = await store.size(mediaKey);
  if (sizeBytes === null) throw new Refusal('not-found', 'This memory’s file could not be found.');

  const folder = newFolder(ownerId);
  const copyKey = mediaKeyIn(folder, path.extname(mediaKey));
  const files = [{ from: mediaKey, to: copyKey, size: sizeBytes }];
  for (const [from, to] of [
    [coverKey, coverKeyIn(folder)],
    [screenKeyOf(mediaKey), screenKeyOf(copyKey)],
  ] as const) {
    const size = from && (await store.size(from));
    if (from && size) files.push({ from, to, size });
  }

  const upload = uploadSchema.parse({
    id: randomUUID(),
    ownerId,
    target: 'copy',
    memoryId: copyId,
    status: 'open',
    folder,
    sizeBytes,
    partBytes: sizeBytes,
    chargedBytes: files.reduce((sum, file) => sum + file.size, 0),
    dueAt: deps.clock() + LONGEST_RUN_MS,
  });
  await transact(deps, async (tx) => {
    const account = await requireLiveAccount(deps, ownerId, tx);
    requireRoom(account, upload.chargedBytes);
    charge(deps, tx, account, upload.chargedBytes);
    tx.create(refOf(deps, 'uploads', upload.id), stored('uploads', upload));
  });

  try {
    for (const { from, to } of files) await store.write(to, await store.read(from));
  } catch (error) {
    await discard(deps, upload);
    throw error;
  }

  const media: MediaFields = {
    kind,
    mediaKey: copyKey,
    coverKey: files.find((file) => file.from === coverKey)?.to ?? null,
    mimeType: memory.mimeType ?? 'application/octet-stream',
    sizeBytes,
    width,
    height,
    durationSec,
  };
  return {
    async attach(tx) {
      if ((await reread(deps, tx, upload))?.status !== 'open') {
        throw new Refusal('not-found', 'The copy was deleted while it was being made.');
      }
      amend(deps, tx, upload, { status: 'done', media, dueAt: null });
      return media;
    },
    discardUnused: () => discard(deps, upload),
  };
}
