import { deleteConfirmation } from '@domain/calls/account';
import type { MemoryStatus } from '@domain/records/memory';
import { useState } from 'react';
import { showToast } from '@/components/Toast';
import { useMemories } from '@/data/memories/useMemories';
import { useServerAction } from '@/data/server/useAction';
import { useSession } from '@/data/session/session';
import { useSyncState } from '@/data/sync/useSyncState';
import { useServices } from '@/services/services';
import { neverArriveLine } from '../wording';

interface Deletion {
  /** What would never be delivered, or null where nothing is waiting. */
  undelivered: string | null;
  typed: string;
  setTyped: (typed: string) => void;
  confirmed: boolean;
  busy: boolean;
  error: string | null;
  deleteAccount: () => Promise<void>;
}

export function useDeleteAccount(): Deletion {
  const { auth } = useServices().backend;
  const { uid, wipeAndSignOut } = useSession();
  const memories = useMemories();
  const counted = useSyncState('memories').state === 'ready';
  const { run, busy, error } = useServerAction('deleteAccount', { inline: true });
  const [typed, setTyped] = useState('');
  const count = (status: MemoryStatus): number =>
    memories.filter((memory) => memory.status === status).length;

  return {
    undelivered: counted
      ? neverArriveLine(count('scheduled'), count('held'))
      : 'Scheduled and held memories would never arrive',
    typed,
    setTyped,
    confirmed: deleteConfirmation.safeParse(typed).success,
    busy,
    error,
    async deleteAccount() {
      if (!(await run({ confirmation: typed }))) return;
      // The deletion mark can end the session before the answer comes, and another may have begun.
      if ((auth.currentUser?.uid ?? uid) !== uid) return;
      await wipeAndSignOut();
      showToast('Your account has been deleted');
    },
  };
}
