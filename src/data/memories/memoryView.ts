import { isWhole, memorySchema, type Memory } from '@domain/records/memory';
import { isUnsent, isWaiting, planFor } from '@domain/timing';
import type { StoreApi } from 'zustand/vanilla';
import { draftOf } from '../outbox/draft';
import { isThrough } from '../outbox/finishJobs';
import type { MemoryEntry, OutboxState } from '../outbox/state';
import { derive, type Derived } from '../sync/derived';
import type { CacheState } from '../sync/recordCache';

/** What of a memory is on this phone. */
export interface Pending {
  /** Something has yet to reach the server: "Waiting to upload". */
  waiting: boolean;
  /** The recording itself has yet to. */
  fileWaiting: boolean;
  /** The server would send it as it was before this phone's latest edits. */
  editsWaiting: boolean;
  /** False before it has reached the server, and once another device has deleted it. */
  onServer: boolean;
  paused: boolean;
  /** Why it is stuck, as a sentence. It then needs the owner. */
  problem: string | null;
  /** Relative paths, for `files.uri`. */
  filePath: string | null;
  posterPath: string | null;
}

/** A memory as the server has it, under whatever this phone has changed since. */
export interface MemoryView extends Memory {
  pending?: Pending;
}

function viewOf(known: Memory | undefined, entry: MemoryEntry | undefined): MemoryView | undefined {
  if (!entry || entry.discarded) return known;
  const { id, origin, changes, choice, recording } = entry;
  const base =
    known ??
    (origin &&
      memorySchema.parse({ id, ownerId: '', status: 'draft', ...draftOf(origin, changes) }));
  if (!base) return undefined;
  const unheard = choice && !base.choices.includes(choice.chosenAt);
  return {
    ...base,
    ...(isUnsent(base.status) && {
      ...changes,
      ...(unheard && planFor(choice.timing, choice.chosenAt)),
    }),
    sizeBytes: base.sizeBytes ?? recording?.original.sizeBytes ?? null,
    pending: {
      waiting: !isThrough(entry),
      fileWaiting: recording?.uploaded === false,
      editsWaiting: !entry.saved && isWaiting(base.status),
      onServer: known !== undefined,
      paused: (recording?.paused ?? false) && !isWhole(base),
      problem: entry.problem ?? recording?.problem ?? null,
      filePath: recording?.original.path ?? null,
      posterPath: recording?.poster?.path ?? null,
    },
  };
}

export interface MemoryViews {
  /** Newest first. A memory that has not changed stays the same object. */
  all: Derived<readonly MemoryView[]>;
  one(memoryId: string): Derived<MemoryView | undefined>;
}

export function memoryViews(
  cache: StoreApi<CacheState<Memory>>,
  outbox: StoreApi<OutboxState>,
): MemoryViews {
  const sources = [cache, outbox];
  return {
    all: derive(
      sources,
      () => [cache.getState().records, outbox.getState().memories],
      (records, entries) => {
        const settled = [...records.values()].filter(({ id }) => !(id in entries));
        const pending = Object.values(entries).flatMap(
          (entry) => viewOf(records.get(entry.id), entry) ?? [],
        );
        return [...pending, ...settled].sort(
          (a, b) => b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1),
        );
      },
    ),
    one: (id) =>
      derive(
        sources,
        () => [cache.getState().records.get(id), outbox.getState().memories[id]],
        viewOf,
      ),
  };
}
