import { Image } from 'expo-image';
import { signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { newId } from '@/lib/ids';
import { isOnline, onComeBack } from '@/lib/network';
import { createQueries } from '@/lib/queryClient';
import type { Services } from '@/services/services';
import { memoryViews } from '../memories/memoryView';
import { openOutbox } from '../outbox/outbox';
import { deriveDirectory } from '../people/directory';
import { firestoreRemote } from '../sync/firestoreRemote';
import { cacheFolder, openMirror } from '../sync/mirror';
import type { SignedIn } from './device';
import type { Session } from './session';

export interface OpenSession extends Session {
  /** Stops all work and erases nothing. */
  close: () => Promise<void>;
  /** Stops all work, and erases what the server can give back. */
  forget: () => Promise<void>;
}

export async function openSession(
  { backend, files, mediaTools, mediaStore }: Services,
  account: SignedIn,
): Promise<OpenSession> {
  const { db, auth } = backend;
  const { uid } = account;
  const [memories, people, groups] = await Promise.all([
    openMirror(db, files, uid, 'memories'),
    openMirror(db, files, uid, 'people'),
    openMirror(db, files, uid, 'groups'),
  ]);
  const mirrors = { memories, people, groups };
  const remote = firestoreRemote(backend, uid, mirrors);
  const outbox = await openOutbox({
    uid,
    files,
    mediaTools,
    mediaStore,
    remote,
    clock: () => Date.now(),
    newId,
    isOnline,
  });
  const queries = createQueries(uid);

  const stopWaking = onComeBack(() => {
    outbox.wake();
    // Firestore would sit out its own wait, of up to a minute, before it tried again.
    if (!memories.isConnected()) void Promise.all([disableNetwork(db), enableNetwork(db)]);
  });

  async function close(): Promise<void> {
    stopWaking();
    await Promise.all([outbox, memories, people, groups].map((part) => part.close()));
  }

  async function erase(folder: string): Promise<void> {
    await close();
    await Promise.all([files.remove(folder), queries.erase(), Image.clearDiskCache()]);
  }

  return {
    ...account,
    outbox,
    mirrors,
    queries,
    memories: memoryViews(memories.store, outbox.store),
    directory: deriveDirectory(account, mirrors, outbox.store),
    markSeen: remote.markSeen,
    close,
    forget: () => erase(cacheFolder(uid)),
    signOut: () => signOut(auth),
    wipeAndSignOut: () => erase(uid).finally(() => signOut(auth)),
  };
}
