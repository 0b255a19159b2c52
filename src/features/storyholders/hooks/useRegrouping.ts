import { effectOnWaiting, type Circle } from '@domain/contacts/effects';
import { useConfirm } from '@/components/useConfirm';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';

/** Asks before a change of members that affects waiting memories. True means go ahead. */
export function useRegrouping(): (change: Partial<Circle>) => Promise<boolean> {
  const confirm = useConfirm();
  const directory = useDirectory();
  const memories = useMemories();
  return async (change) => {
    const message = effectOnWaiting(memories, directory, { ...directory, ...change });
    if (!message) return true;
    return confirm({
      title: 'This changes what is waiting',
      message,
      confirmLabel: 'Save changes',
      cancelLabel: 'Keep editing',
    });
  };
}
