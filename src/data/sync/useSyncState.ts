import { useStore } from 'zustand';
import { useOnline } from '@/lib/network';
import { useSession } from '../session/session';
import type { MirroredName } from './queries';

export interface SyncState {
  /** Until 'ready', this phone has never seen the collection, so an empty list means nothing. */
  state: 'ready' | 'loading' | 'offline' | 'failed';
  retry: () => void;
}

export function useSyncState(name: MirroredName): SyncState {
  const { store, follow } = useSession().mirrors[name];
  const ready = useStore(store, (cache) => cache.ready);
  const failed = useStore(store, (cache) => cache.failed);
  const online = useOnline();
  return {
    state: ready ? 'ready' : !online ? 'offline' : failed ? 'failed' : 'loading',
    retry: follow,
  };
}
