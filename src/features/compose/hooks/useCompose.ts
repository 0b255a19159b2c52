import { limits } from '@domain/limits';
import { isWhole, type MemoryContent } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import { plural } from '@domain/text';
import { isUnsent, type Timing } from '@domain/timing';
import { useWatch } from 'react-hook-form';
import { useStore } from 'zustand';
import type { Question } from '@/components/useConfirm';
import { DISCARD_CHANGES, useLeaveGuard } from '@/components/useLeaveGuard';
import type { MemoryView } from '@/data/memories/memoryView';
import { useRoutes, type Route } from '@/data/people/useRoutes';
import { useAction, type RunningAction } from '@/data/server/useAction';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useOutbox } from '@/data/session/session';
import { useAppNavigation } from '@/lib/routes';
import { editsIn, storable } from '../content';
import { useContentForm, type ContentForm } from './useContentForm';
import { useTimingForm, type TimingForm } from './useTimingForm';

export interface Compose {
  form: ContentForm;
  when: TimingForm;
  routes: Route[];
  /** False for a recording where this release has nowhere to put one. */
  sendable: boolean;
  /** Sends, schedules or holds it as chosen, or with 'draft' only keeps it. */
  finish: RunningAction<['chosen' | 'draft']>;
  /** Set where the memory was sent or cancelled while it was being edited. */
  keepAsDraft: RunningAction<[]> | null;
  /** What stands in the way, said by the button because its field may be out of sight. */
  problem: string | null;
}

const LEAVE_AS_DRAFT: Question = {
  title: 'Leave it as a draft?',
  message: 'The memory is kept, but not the timing that you chose, so it will not go out.',
  confirmLabel: 'Keep as a draft',
  cancelLabel: 'Keep editing',
};

function audienceProblem(routes: readonly Route[]): string | null {
  if (!routes.length) return 'Choose who it is for';
  if (routes.length > limits.recipients) {
    return `A memory can go to ${limits.recipients} people, and this is ${plural(routes.length, 'person', 'people')}`;
  }
  return routes.some(({ channel }) => channel) ? null : 'No one it is for can be reached';
}

export function useCompose(memory: MemoryView): Compose {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const form = useContentForm(memory);
  const when = useTimingForm(memory);
  const [personIds, groupIds, channels] = useWatch({
    control: form.control,
    name: ['personIds', 'groupIds', 'channels'],
  });
  const routes = useRoutes({ personIds, groupIds, channels });
  const sendable = useCapabilities().media || isWhole(memory);
  const isDraft = memory.status === 'draft';
  const unsaved = useStore(outbox.store, ({ unsavedEdits }) => memory.id in unsavedEdits);
  const allowLeaving = useLeaveGuard(
    unsaved || when.changed,
    isDraft && !unsaved ? LEAVE_AS_DRAFT : DISCARD_CHANGES,
    () => outbox.keepUnsaved(memory.id, null),
  );

  function checkedContent(): MemoryContent {
    const content = storable(form.getValues(), memory);
    if (content) return content;
    void form.trigger();
    throw new Refusal(
      'invalid-argument',
      'Something above is too long. Shorten it, and save again.',
    );
  }

  function leaveFor(memoryId: string): void {
    outbox.keepUnsaved(memory.id, null);
    outbox.wake();
    allowLeaving();
    navigation.popTo('Memory', { memoryId });
  }

  async function save(timing: Timing | 'unchanged'): Promise<void> {
    checkedContent();
    const edits = editsIn(form.getValues(), memory);
    if (timing === 'unchanged') {
      if (edits) outbox.edit(memory.id, edits);
    } else {
      // It goes to those named over the button, whatever this phone has yet to hear of.
      await outbox.plan(memory.id, timing, { ...edits, personIds, groupIds, channels });
    }
    leaveFor(memory.id);
  }

  const copy = useAction(async () => {
    const content = checkedContent();
    const copyId = await outbox.copy(memory.id);
    outbox.edit(copyId, content);
    leaveFor(copyId);
  });

  const finish = useAction(
    async (how: 'chosen' | 'draft') => {
      if (how === 'draft') return save('unchanged');
      const timing = isDraft || when.changed ? when.check() : 'unchanged';
      await form.handleSubmit(() =>
        timing && !audienceProblem(routes) ? save(timing) : undefined,
      )();
    },
    { inline: true },
  );

  const problem = finish.error ?? (form.formState.isSubmitted ? audienceProblem(routes) : null);
  const keepAsDraft = isUnsent(memory.status) || finish.busy ? null : copy;
  return { form, when, routes, sendable, finish, keepAsDraft, problem };
}
