import { effectOnWaiting, replacing, type Circle } from '@domain/contacts/effects';
import { REMOVED_PERSON, type Group, type Person } from '@domain/records/person';
import type { ActionCell } from '@/components/ActionCells';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/components/useConfirm';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';
import { useAction } from '@/data/server/useAction';
import { useOutbox } from '@/data/session/session';
import { useSyncState } from '@/data/sync/useSyncState';
import { useAppNavigation } from '@/lib/routes';

const PERSON_LEAVES = `What you already sent stays in your Archive under “${REMOVED_PERSON}”, where you can still revoke its links.`;
const GROUP_LEAVES = 'The people in it stay, and so does everything you sent them.';

/** The Delete action of a person or group. It first says what that does to waiting memories. */
export function useRemoval(record: Person | Group): ActionCell {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const outbox = useOutbox();
  const directory = useDirectory();
  const memories = useMemories();
  const known = useSyncState('memories').state === 'ready';
  const { id, name } = record;
  const isGroup = 'memberIds' in record;
  const { run, busy } = useAction(() =>
    isGroup ? outbox.removeGroup(id) : outbox.removePerson(id),
  );

  async function remove(): Promise<void> {
    const after: Circle = isGroup
      ? { ...directory, groupsById: replacing(directory.groupsById, id, null) }
      : { ...directory, peopleById: replacing(directory.peopleById, id, null) };
    const effect = known
      ? (effectOnWaiting(memories, directory, after) ?? 'No waiting memory is affected.')
      : 'Whatever is waiting for them will no longer reach them.';
    const confirmed = await confirm({
      title: `Delete ${name}?`,
      message: `${effect}\n\n${isGroup ? GROUP_LEAVES : PERSON_LEAVES}`,
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!confirmed || !(await run())) return;
    showToast(`${name} was deleted`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return { icon: 'trash-outline', label: 'Delete', onPress: () => void remove(), busy };
}
