import type { ActionCell } from '@/components/ActionCells';
import type { Action } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import type { MenuItem } from '@/components/MenuSheet';
import { showToast } from '@/components/Toast';
import type { MemoryView } from '@/data/memories/memoryView';
import { usePreview } from '@/data/memories/usePreview';
import type { Route } from '@/data/people/useRoutes';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useOutbox } from '@/data/session/session';
import { useAppNavigation } from '@/lib/routes';
import { askToCancel, askToDelete, askToSend } from '../questions';

export interface MemoryActions {
  cells: ActionCell[];
  menu: MenuItem[];
  /** The pinned button. */
  primary: Action | null;
  cancel: Action | null;
}

function offer(icon: IconName, label: string, { run, busy }: RunningAction<[]>): ActionCell {
  return { icon, label, busy, onPress: () => void run() };
}

/** What the owner can do with a memory in the state that it is in. */
export function useMemoryActions(memory: MemoryView, routes: readonly Route[]): MemoryActions {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const { id: memoryId, status } = memory;
  const preview = usePreview(memoryId);
  const reached = routes.filter(({ channel }) => channel);

  const sendNow = useAction(() => outbox.plan(memoryId, { mode: 'now' }), {
    ask: askToSend(reached),
  });

  const cancel = useAction(
    async () => {
      const left = await outbox.cancel(memoryId);
      showToast(
        left === 'draft' ? 'It will not go out, and is kept as a draft' : 'It will not go out',
      );
    },
    { ask: askToCancel },
  );

  const remove = useAction(
    async () => {
      await outbox.discard(memoryId);
      if (navigation.isFocused()) navigation.goBack();
      showToast('Memory deleted');
    },
    { ask: askToDelete(status) },
  );

  const copy = useAction(async () =>
    navigation.push('Compose', { memoryId: await outbox.copy(memoryId) }),
  );
  const toDraft = useAction(() => outbox.plan(memoryId, { mode: 'draft' }));

  const compose = (): void => navigation.navigate('Compose', { memoryId });
  const edit: ActionCell = { icon: 'create-outline', label: 'Edit', onPress: compose };
  const look = offer('eye-outline', 'Preview', { ...preview, run: () => preview.run(null) });
  const erase = offer('trash-outline', 'Delete', remove);
  const forward = offer('arrow-redo-outline', 'Forward', copy);
  const menu: MenuItem[] = [
    { ...forward, subtitle: 'Makes a new draft, and leaves this memory as it is' },
    { ...erase, danger: true },
  ];

  if (status === 'sent')
    return { cells: [look, forward, erase], menu, primary: null, cancel: null };
  if (status === 'cancelled') {
    return {
      cells: [look, erase],
      menu,
      primary: offer('refresh-outline', 'Use again', copy),
      cancel: null,
    };
  }
  if (status === 'draft') {
    // An answer is passed on as a copy, so that the answer itself stays as it came.
    const primary = memory.sourceSparkResponseId
      ? forward
      : { label: 'Choose who and when', onPress: compose };
    return { cells: [edit, look, erase], menu, primary, cancel: null };
  }
  const stop = offer('close-circle-outline', 'Cancel sending', cancel);
  return {
    cells: [
      edit,
      {
        icon: 'calendar-outline',
        label: 'Reschedule',
        onPress: () => navigation.navigate('Reschedule', { memoryId }),
      },
      look,
      erase,
    ],
    menu: [
      {
        ...offer('document-outline', 'Back to draft', toDraft),
        subtitle: 'It will not go out until you choose again',
      },
      stop,
      ...menu,
    ],
    primary: !reached.length
      ? { label: 'Choose who it is for', onPress: compose }
      : memory.sendsOnArrival
        ? null
        : offer('paper-plane-outline', 'Send now', sendNow),
    cancel: stop,
  };
}
