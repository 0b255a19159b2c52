import { createContext, use } from 'react';
import type { Queries } from '@/lib/queryClient';
import type { MemoryViews } from '../memories/memoryView';
import type { Outbox } from '../outbox/outbox';
import type { Directory } from '../people/directory';
import type { Derived } from '../sync/derived';
import type { Mirrors } from '../sync/mirror';
import type { SignedIn } from './device';

/** Everything on this phone that belongs to the signed-in account. */
export interface Session extends SignedIn {
  outbox: Outbox;
  mirrors: Mirrors;
  queries: Queries;
  memories: MemoryViews;
  directory: Derived<Directory>;
  markSeen: (memoryId: string) => Promise<void>;
  /** Erases the saved archive, and keeps what waits to upload for this account's next sign-in. */
  signOut: () => Promise<void>;
  /** For a deleted account: erases the outbox and its recordings too. */
  wipeAndSignOut: () => Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in account');
  return session;
}

export function useOutbox(): Outbox {
  return useSession().outbox;
}
