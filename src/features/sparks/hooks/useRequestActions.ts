import type { ActionCell } from '@/components/ActionCells';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/components/useConfirm';
import { useServerAction } from '@/data/server/useAction';
import { useAppNavigation } from '@/lib/routes';
import type { Request } from './useRequests';

const CLOSE = {
  title: 'Close this request?',
  message: 'Nobody will be able to answer it after this. The answers you have stay where they are.',
  confirmLabel: 'Close request',
};

const DELETE = {
  title: 'Delete this request?',
  message: 'Its links will stop working. The answers you have stay in your Archive.',
  confirmLabel: 'Delete',
  danger: true,
};

export function useRequestActions({ id: sparkId, status }: Request): ActionCell[] {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const closing = useServerAction('closeSpark');
  const deleting = useServerAction('deleteSpark');

  async function close(): Promise<void> {
    if ((await confirm(CLOSE)) && (await closing.run({ sparkId }))) showToast('Request closed');
  }

  async function remove(): Promise<void> {
    if (!(await confirm(DELETE)) || !(await deleting.run({ sparkId }))) return;
    showToast('Request deleted');
    if (navigation.isFocused()) navigation.goBack();
  }

  return [
    {
      icon: 'lock-closed-outline',
      label: status === 'open' ? 'Close request' : 'Closed',
      onPress: () => void close(),
      disabled: status === 'closed',
      busy: closing.busy,
    },
    { icon: 'trash-outline', label: 'Delete', onPress: () => void remove(), busy: deleting.busy },
  ];
}
