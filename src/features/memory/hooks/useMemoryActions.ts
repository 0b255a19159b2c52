import { SELF_ID } from '@domain/recipients';
import { isWaiting } from '@domain/timing';
import { listNames } from '@domain/text';
import type { ActionCell } from '@/components/ActionCells';
import type { Action } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import type { MenuItem } from '@/components/MenuSheet';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/components/useConfirm';
import type { MemoryView } from '@/data/memories/memoryView';
import { usePreview } from '@/data/memories/usePreview';
import { whoGetsIt } from '@/data/people/routeWords';
import type { Route } from '@/data/people/useRoutes';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useOutbox } from '@/data/session/session';
import { useAppNavigation } from '@/lib/routes';

const NAMES_IN_A_QUESTION = 12;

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

function deletionWarning({ status }: MemoryView): string {
  const loss = 'It is erased for good, and cannot be brought back.';
  if (status === 'sent') return `Its links stop working at once. ${loss}`;
  return isWaiting(status) ? `It will never go out. ${loss}` : loss;
}

/** What the owner can do with a memory in the state that it is in. */
export function useMemoryActions(memory: MemoryView, routes: readonly Route[]): MemoryActions {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const confirm = useConfirm();
  const { id: memoryId, status } = memory;
  const preview = usePreview(memoryId);
  const reached = routes.filter(({ channel }) => channel);

  const sendNow = useAction(async () => {
    const names = reached.map(({ person }) => (person.id === SELF_ID ? 'yourself' : person.name));
    const message = `${whoGetsIt(routes, NAMES_IN_A_QUESTION)} Once sent, it cannot be edited.`;
    if (
      await confirm({
        title: `Send it now to ${listNames(names)}?`,
        message,
        confirmLabel: 'Send now',
        cancelLabel: 'Not yet',
      })
    ) {
      await outbox.plan(memoryId, { mode: 'now' });
    }
  });

  const cancel = useAction(async () => {
    const message =
      'It will not go out. The memory stays in your Archive, and you can use it again.';
    if (
      await confirm({
        title: 'Cancel sending?',
        message,
        confirmLabel: 'Cancel sending',
        cancelLabel: 'Leave it waiting',
        danger: true,
      })
    ) {
      const left = await outbox.cancel(memoryId);
      showToast(
        left === 'draft' ? 'It will not go out, and is kept as a draft' : 'It will not go out',
      );
    }
  });

  const remove = useAction(async () => {
    if (
      await confirm({
        title: 'Delete this memory?',
        message: deletionWarning(memory),
        confirmLabel: 'Delete',
        cancelLabel: 'Keep it',
        danger: true,
      })
    ) {
      await outbox.discard(memoryId);
      if (navigation.isFocused()) navigation.goBack();
      showToast('Memory deleted');
    }
  });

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
