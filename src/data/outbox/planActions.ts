import type { MemoryContent } from '@domain/records/memory';
import type { Timing } from '@domain/timing';
import { requireConnection } from '../server/errors';
import { recordKey, type OutboxContext } from './context';
import type { DirectoryActions } from './directoryActions';
import type { EditActions } from './editActions';
import { saveChanges } from './recordJobs';
import { newEntry } from './state';

/**
 * Whatever the server may already be acting on can only be changed there, so each of these needs a
 * connection, and resolves only once it is true, unless that part has not left this phone.
 */
export interface PlanActions {
  /** Sends, schedules or holds a memory. For a draft this works offline. */
  plan(memoryId: string, timing: Timing, changes?: MemoryContent): Promise<void>;
  /** Resolves with the state that it is left in: what had not left this phone is a draft again. */
  cancel(memoryId: string): Promise<'draft' | 'cancelled'>;
  discard(memoryId: string): Promise<void>;
  /** Makes a new draft from a memory, and resolves with its id. Always needs a connection. */
  copy(memoryId: string): Promise<string>;
  /** Resolves once the server has the draft as it now is. Always needs a connection. */
  sync(memoryId: string): Promise<void>;
}

export function planActions(
  context: OutboxContext,
  { edit, forget, syncDirectory }: EditActions & DirectoryActions,
): PlanActions {
  const { storage, runner, remote, clock, newId, isOnline } = context;

  function timingIsLocal(id: string): boolean {
    const status = remote.knownMemory(id)?.status ?? 'draft';
    return status === 'draft' && (storage.entry(id)?.choice?.stage ?? 'chosen') === 'chosen';
  }

  async function choose(id: string, timing: Timing): Promise<void> {
    const choice =
      timing.mode === 'draft' ? null : ({ timing, chosenAt: clock(), stage: 'chosen' } as const);
    storage.put({ ...(storage.entry(id) ?? newEntry(id, null)), choice, problem: null });
    runner.wake();
    await storage.save();
  }

  /** The change has happened whether or not this phone hears of it at once, so that is no failure. */
  function hearBack(id: string): Promise<void> {
    return remote.catchUp(id).catch(() => undefined);
  }

  async function onServer(id: string, work: () => Promise<void>): Promise<void> {
    requireConnection(isOnline());
    await runner.exclusive(recordKey(id), work);
    await hearBack(id);
  }

  /** Not queued: changes meant for a new date must not arrive later by themselves, under the old one. */
  async function saveAtOnce(id: string, changes: MemoryContent): Promise<void> {
    await remote.saveMemory({ id, draft: null, changes, beforeWrite: () => Promise.resolve() });
    storage.patch(id, { changes });
  }

  function sync(id: string): Promise<void> {
    return onServer(id, () => saveChanges(context, id));
  }

  return {
    sync,
    async plan(memoryId, timing, changes) {
      if (timingIsLocal(memoryId)) {
        if (changes) edit(memoryId, changes);
        return choose(memoryId, timing);
      }
      const chosenAt = clock();
      await syncDirectory();
      await onServer(memoryId, async () => {
        await saveChanges(context, memoryId);
        if (changes) await saveAtOnce(memoryId, changes);
        await remote.call('planMemory', { memoryId, timing, chosenAt, phoneNow: clock() });
        storage.patch(memoryId, { choice: { timing, chosenAt, stage: 'accepted' } });
      });
    },
    async cancel(memoryId) {
      if (timingIsLocal(memoryId)) {
        await choose(memoryId, { mode: 'draft' });
        return 'draft';
      }
      await onServer(memoryId, async () => {
        await saveChanges(context, memoryId);
        await remote.call('cancelMemory', { memoryId });
        storage.patch(memoryId, { choice: null });
      });
      return 'cancelled';
    },
    async discard(memoryId) {
      if (storage.entry(memoryId)?.place === 'phone') return forget(memoryId);
      await onServer(memoryId, async () => {
        await remote.call('deleteMemory', { memoryId });
        forget(memoryId);
      });
    },
    async copy(memoryId) {
      requireConnection(isOnline());
      const copyId = newId();
      await remote.call('copyMemory', { memoryId, copyId });
      await hearBack(copyId);
      return copyId;
    },
  };
}
