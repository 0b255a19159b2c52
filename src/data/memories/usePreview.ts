import type { CallInput } from '@domain/calls';
import { useServices } from '@/services/services';
import { useAction, type RunningAction } from '../server/useAction';
import { useOutbox } from '../session/session';

/** Opens the memory's page as its recipients will see it. */
export function usePreview(
  memoryId: string,
): RunningAction<[CallInput<'previewMemory'>['unsaved']]> {
  const { backend, system } = useServices();
  const outbox = useOutbox();
  return useAction(async (unsaved) => {
    await outbox.sync(memoryId);
    const { url } = await backend.call('previewMemory', { memoryId, unsaved });
    await system.openUrl(url);
  });
}
