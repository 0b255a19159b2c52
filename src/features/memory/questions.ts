import { SELF_ID } from '@domain/recipients';
import type { MemoryStatus } from '@domain/records/memory';
import { listNames } from '@domain/text';
import { isWaiting } from '@domain/timing';
import type { Question } from '@/components/useConfirm';
import { whoGetsIt } from '@/data/people/routeWords';
import type { Route } from '@/data/people/useRoutes';

const MOST_NAMES = 12;

export function askToSend(routes: readonly Route[]): Question {
  const names = routes.map(({ person }) => (person.id === SELF_ID ? 'yourself' : person.name));
  return {
    title: `Send it now to ${listNames(names)}?`,
    message: `${whoGetsIt(routes, MOST_NAMES)} Once sent, it cannot be edited.`,
    confirmLabel: 'Send now',
    cancelLabel: 'Not yet',
  };
}

export const askToCancel: Question = {
  title: 'Cancel sending?',
  message: 'It will not go out. The memory stays in your Archive, and you can use it again.',
  confirmLabel: 'Cancel sending',
  cancelLabel: 'Leave it waiting',
  danger: true,
};

export function askToDelete(status: MemoryStatus): Question {
  const effect =
    status === 'sent'
      ? 'Its links stop working at once. '
      : isWaiting(status)
        ? 'It will never go out. '
        : '';
  return {
    title: 'Delete this memory?',
    message: `${effect}It is erased for good, and cannot be brought back.`,
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
    danger: true,
  };
}
