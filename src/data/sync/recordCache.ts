import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '@/services/files';
import { savedFile } from './savedFile';

/** Raise it when a record's shape changes. A cache of another version is read anew from the server. */
const CACHE_VERSION = 1;
/** Changes gather in a small file, so that one edit does not rewrite a lifetime's archive. */
const MOST_RECENT = 200;

/** A record, or null for the marker of a deleted one. */
export type Change<R> = readonly [id: string, record: R | null];

export interface CacheState<R> {
  records: ReadonlyMap<string, R>;
  /** Every change from before this time is held. Null until the server has been read once. */
  since: number | null;
  /** The server's whole collection has been seen, in this launch or an earlier one. */
  ready: boolean;
  failed: boolean;
}

export interface RecordCache<R> {
  store: StoreApi<CacheState<R>>;
  /** How many documents it stands for, markers included. */
  size(): number;
  apply(changes: readonly Change<R>[], since?: number): Promise<void>;
  replace(all: readonly Change<R>[], since: number): Promise<void>;
  close(): Promise<void>;
}

interface Saved<R> {
  version: number;
  /** Pairs the file of recent changes with the base that it follows. */
  generation: number;
  since: number | null;
  entries: Change<R>[];
}

async function readSaved<R>(files: Files, path: string): Promise<Saved<R> | null> {
  try {
    const saved = JSON.parse((await files.readText(path)) ?? 'null') as Saved<R> | null;
    return saved?.version === CACHE_VERSION ? saved : null;
  } catch {
    return null;
  }
}

/** One collection's records, kept in files because AsyncStorage holds only a few megabytes on Android. */
export async function openRecordCache<R>(files: Files, path: string): Promise<RecordCache<R>> {
  const paths = { base: `${path}.json`, recent: `${path}.recent.json` };
  const [base, later] = await Promise.all([
    readSaved<R>(files, paths.base),
    readSaved<R>(files, paths.recent),
  ]);
  const follows = base && later?.generation === base.generation ? later : null;
  let generation = base?.generation ?? 0;
  let hasBase = base !== null;
  let recent = new Map(follows?.entries);
  let all = new Map([...(base?.entries ?? []), ...recent]);

  function present(): Map<string, R> {
    const records = new Map<string, R>();
    for (const [id, record] of all) if (record) records.set(id, record);
    return records;
  }

  const savedSince = (follows ?? base)?.since ?? null;
  const store = createStore<CacheState<R>>(() => ({
    records: present(),
    since: savedSince,
    ready: savedSince !== null,
    failed: false,
  }));
  const snapshot = (entries: Map<string, R | null>): Saved<R> => ({
    version: CACHE_VERSION,
    generation,
    since: store.getState().since,
    entries: [...entries],
  });
  const baseFile = savedFile(files, paths.base, () => snapshot(all));
  const recentFile = savedFile(files, paths.recent, () => snapshot(recent));

  async function rebase(): Promise<void> {
    generation = Math.max(generation + 1, Date.now());
    recent = new Map();
    hasBase = true;
    await baseFile.save().catch((error: unknown) => {
      hasBase = false;
      throw error;
    });
  }

  return {
    store,
    size: () => all.size,
    apply(changes, since) {
      for (const [id, record] of changes) {
        all.set(id, record);
        recent.set(id, record);
      }
      store.setState((state) => ({
        records: changes.length ? present() : state.records,
        since: since ?? state.since,
      }));
      return !hasBase || recent.size > MOST_RECENT ? rebase() : recentFile.save();
    },
    replace(entries, since) {
      all = new Map(entries);
      store.setState({ records: present(), since, ready: true });
      return rebase();
    },
    async close() {
      await Promise.all([baseFile.close(), recentFile.close()]);
    },
  };
}
