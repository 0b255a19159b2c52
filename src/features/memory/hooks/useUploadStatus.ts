import { isWhole } from '@domain/records/memory';
import { isUnsent } from '@domain/timing';
import type { Action } from '@/components/Button';
import type { MemoryView } from '@/data/memories/memoryView';
import { NO_MEDIA_STORE } from '@/data/server/errors';
import { useAction } from '@/data/server/useAction';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useOutbox } from '@/data/session/session';
import { standings } from '@/data/views/standing';
import { useStanding } from '@/data/views/useStanding';
import { useOnline } from '@/lib/network';
import { useAppNavigation } from '@/lib/routes';

interface Status {
  title: string;
  message: string;
  actions: Action[];
  progress?: number;
  trouble?: boolean;
}

export function useUploadStatus(memory: MemoryView): Status | null {
  const navigation = useAppNavigation();
  const outbox = useOutbox();
  const online = useOnline();
  const { media } = useCapabilities();
  const { label, progress } = useStanding(memory);
  const { id, pending } = memory;
  const rescue = useAction(async () =>
    navigation.popTo('Memory', { memoryId: await outbox.rescue(id) }),
  );
  const retry = { label: 'Try again', onPress: () => outbox.retry(id) };
  const pause = { label: 'Cancel upload', onPress: () => outbox.pause(id) };
  const asDraft = {
    label: 'Keep as a new draft',
    busy: rescue.busy,
    onPress: () => void rescue.run(),
  };
  const waiting = standings.uploading.label;

  if (pending?.problem) {
    const tooLate = !isUnsent(memory.status) && !pending.fileWaiting;
    const actions = tooLate
      ? [asDraft, { label: 'Discard the changes', onPress: () => outbox.forget(id) }]
      : [retry, ...(pending.onServer ? [] : [asDraft])];
    return {
      title: 'It did not go through',
      message:
        pending.problem === memory.mediaProblem
          ? pending.problem
          : `${pending.problem} Nothing on this phone was removed.`,
      actions,
      trouble: true,
    };
  }
  if (pending?.paused) {
    return {
      title: standings.paused.label,
      message: 'It is safe on this phone, but cannot go out until it has uploaded.',
      actions: [{ ...retry, label: 'Resume upload' }],
    };
  }
  if (progress !== undefined && online) {
    return {
      title: label,
      progress,
      message: 'It stays on this phone until all of it has arrived. Keep Tillthen open.',
      // Once the server has every part, stopping here would no longer stop it.
      actions: progress < 1 ? [pause] : [],
    };
  }
  if (pending?.fileWaiting && !media)
    return { title: waiting, message: NO_MEDIA_STORE, actions: [] };
  if (pending?.waiting && memory.status !== 'sent') {
    const once = online ? 'once Tillthen answers' : 'once you are back online';
    const message = pending.editsWaiting
      ? `Your changes are safe on this phone, and go up by themselves ${once}. Should it go out before then, it goes without them.`
      : `It is safe on this phone, and goes up by itself ${once}.`;
    const actions = [online && retry, pending.fileWaiting && pause].filter(
      (action) => action !== false,
    );
    return { title: waiting, message, actions };
  }
  if (memory.mediaProblem)
    return {
      title: standings.stuck.label,
      message: memory.mediaProblem,
      actions: [],
      trouble: true,
    };
  if (pending || isWhole(memory)) return null;
  return {
    title: waiting,
    message: 'Its file is still on the phone that it was made on. Open Tillthen there.',
    actions: [],
  };
}
