import { useStore } from 'zustand';
import { useOutbox, useSession } from '../session/session';
import { useDerived } from '../sync/derived';
import type { Directory } from './directory';

export function useDirectory(): Directory {
  return useDerived(useSession().directory);
}

/** The people and groups whose latest change the server refused. The change is still on this phone. */
export function useRefusedIds(): readonly string[] {
  return useStore(useOutbox().activity, ({ refusedIds }) => refusedIds);
}
