import type { RecordOf } from '@domain/collections';
import { instant } from '@domain/records/fields';
import {
  doc,
  getCountFromServer,
  getDocFromServer,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { Files } from '@/services/files';
import { changedSince, owned, pageOf, type MirroredName } from './queries';
import { readRecord } from './readRecord';
import { openRecordCache, type Change, type RecordCache } from './recordCache';

/** A write can land a little after the time it is stamped with, so the last moments are read again. */
const SETTLE_MS = 5_000;
const RETRY_MS = 10_000;
/** A long read goes in pages, so that a dropped connection costs one page and not all. */
const PAGE = 1_000;

export interface Mirror<C extends MirroredName> extends Pick<
  RecordCache<RecordOf<C>>,
  'store' | 'close'
> {
  /** Listens anew, from where the cache ends. */
  follow: () => void;
  isConnected(): boolean;
  /** Reads one record from the server now, and resolves once it is saved on the phone. */
  catchUp(id: string): Promise<void>;
}

export function cacheFolder(uid: string): string {
  return `${uid}/cache`;
}

function changedAt(document: DocumentSnapshot): number {
  return instant.safeParse(document.get('updatedAt')).data ?? 0;
}

/** The cache is only a copy: where it cannot be written or checked, the next launch reads more. */
function ignore(): void {}

/** The phone's copy of one of the owner's collections. It opens from disk, then reads only what changed. */
export async function openMirror<C extends MirroredName>(
  db: Firestore,
  files: Files,
  uid: string,
  name: C,
): Promise<Mirror<C>> {
  const cache = await openRecordCache<RecordOf<C>>(files, `${cacheFolder(uid)}/${name}`);
  const changeOf = (document: DocumentSnapshot): Change<RecordOf<C>> => [
    document.id,
    readRecord(name, document),
  ];
  let unsubscribe: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let connected = false;
  let counted = false;
  let closed = false;

  function stop(): void {
    connected = false;
    unsubscribe?.();
    clearTimeout(timer);
  }

  /** Records restored from a backup or removed outright are not changes; a count finds them. */
  async function checkCount(): Promise<void> {
    const held = cache.size();
    const { count } = (await getCountFromServer(owned(db, name, uid))).data();
    counted = true;
    if (count !== held && count !== cache.size()) listen(null);
  }

  /** Only the order of change is safe to page in, since a record that changes moves to its end. */
  function turnPage({ docs }: QuerySnapshot, inOrderOfChange: boolean): void {
    const last = inOrderOfChange ? docs[PAGE - 1] : undefined;
    const reached = last ? Math.min(changedAt(last), Date.now() - SETTLE_MS) : 0;
    cache[last ? 'apply' : 'replace'](docs.map(changeOf), reached).catch(ignore);
    listen(reached, last);
  }

  function listen(since: number | null, after?: DocumentSnapshot): void {
    stop();
    if (closed) return;
    let next = after ? changedAt(after) + 1 : (since ?? 0);

    function receive(snapshot: QuerySnapshot): void {
      if (snapshot.metadata.fromCache) {
        // A listener that reconnects reads its whole query again, so it starts over from the newest.
        if (connected) follow();
        else if (snapshot.empty) cache.store.setState({ failed: true });
        return;
      }
      if (snapshot.size === PAGE) return turnPage(snapshot, since !== null);
      const changes = connected ? snapshot.docChanges() : [];
      if (changes.some(({ type }) => type === 'removed')) return listen(null);
      const documents = connected ? changes.map((change) => change.doc) : snapshot.docs;
      const whole = !connected && since === null;
      connected = true;

      next = documents.reduce(
        (latest, document) => Math.max(latest, changedAt(document) + 1),
        next,
      );
      const settled = (): number => Math.max(since ?? 0, Math.min(next, Date.now() - SETTLE_MS));
      cache[whole ? 'replace' : 'apply'](documents.map(changeOf), settled()).catch(ignore);
      if (cache.store.getState().failed) cache.store.setState({ failed: false });

      clearTimeout(timer);
      timer = setTimeout(() => {
        cache.apply([], settled()).catch(ignore);
        if (!counted) checkCount().catch(ignore);
      }, SETTLE_MS);
    }

    const query = since === null ? owned(db, name, uid) : changedSince(db, name, uid, since);
    unsubscribe = onSnapshot(
      pageOf(query, PAGE, after),
      { includeMetadataChanges: true },
      receive,
      () => {
        stop();
        cache.store.setState({ failed: true });
        timer = setTimeout(follow, RETRY_MS);
      },
    );
  }

  function follow(): void {
    listen(cache.store.getState().since);
  }

  follow();
  return {
    store: cache.store,
    follow,
    isConnected: () => connected,
    async catchUp(id) {
      await cache.apply([changeOf(await getDocFromServer(doc(db, name, id)))]);
    },
    close() {
      closed = true;
      stop();
      return cache.close();
    },
  };
}

export type Mirrors = { [C in MirroredName]: Mirror<C> };
