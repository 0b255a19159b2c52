import type { MemoryContent } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import type { Timing } from '@domain/timing';
import { requireConnection } from '../server/errors';
import { recordKey, type OutboxContext } from './context';
import type { DirectoryActions } from './directoryActions';
import type { EditActions } from './editActions';
import { callPlan, saveChanges } from './recordJobs';
import { newEntry } from './state';

/**
 * Whatever the server may already be acting on can only be changed there, so each of these needs a
 * connection, and resolves only once it is true, unless that part has not left this phone.
 */
export interface PlanActions {
  /** Sends, schedules or holds a memory. For a draft this works offline. */
  plan(memoryId: string, timing: Timing, changes?: Partial<MemoryContent>): Promise<void>;
  /** Resolves with the state that it is left in: what had not left this phone is a draft again. */
  cancel(memoryId: string): Promise<'draft' | 'cancelled'>;
  discard(memoryId: string): Promise<void>;
  /** Makes a new draft from a memory, and resolves with its id. Always needs a connection. */
  copy(memoryId: string): Promise<string>;
  /** Resolves once the server has the draft as it now is. Always needs a connection. */
  sync(memoryId: string): Promise<void>;
}

function untilOnline(meanwhile: string): Refusal {
  return new Refusal(
    'failed-precondition',
    `This needs a connection, so try again once you are online. Meanwhile, ${meanwhile}.`,
  );
}

export function planActions(
  context: OutboxContext,
  { edit, forget, pause, syncDirectory }: EditActions & DirectoryActions,
): PlanActions {
  const { storage, runner, remote, clock, newId, isOnline } = context;

  function timingIsLocal(id: string): boolean {
    const status = remote.knownMemory(id)?.status ?? 'draft';
    return status === 'draft' && (storage.entry(id)?.choice?.stage ?? 'chosen') === 'chosen';
  }

  async function choose(id: string, timing: Timing): Promise<void> {
    const choice =
      timing.mode === 'draft' ? null : ({ timing, chosenAt: clock(), stage: 'chosen' } as const);
    const before = storage.entry(id) ?? newEntry(id, null);
    storage.put({ ...before, choice, problem: null });
    runner.wake();
    await storage.save().catch(() => {
      // What the owner is told has failed must not go out by itself once there is room.
      storage.patch(id, { choice: before.choice });
      throw new Refusal(
        'resource-exhausted',
        'This phone is too full to keep that choice. Free some space, and try again.',
      );
    });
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

  /** Where the server cannot be told to stop, the file stays back, or its arrival would send it. */
  function holdBack(id: string, error: unknown): never {
    const answered = isOnline() && error instanceof Refusal;
    if (answered || timingIsLocal(id) || storage.entry(id)?.recording?.uploaded !== false)
      throw error;
    pause(id);
    throw untilOnline('its upload is paused');
  }

  async function replan(
    id: string,
    timing: Timing,
    changes?: Partial<MemoryContent>,
  ): Promise<void> {
    const chosenAt = clock();
    await syncDirectory();
    await onServer(id, async () => {
      await saveChanges(context, id);
      if (changes) await saveAtOnce(id, changes);
      await callPlan(context, id, { timing, chosenAt });
      storage.patch(id, { choice: { timing, chosenAt, stage: 'accepted' }, problem: null });
    });
  }

  /** Not queued: changes meant for a new date must not arrive later by themselves, under the old one. */
  async function saveAtOnce(id: string, changes: Partial<MemoryContent>): Promise<void> {
    await remote.saveMemory({ id, draft: null, changes, beforeWrite: () => Promise.resolve() });
    storage.patch(id, { changes: { ...storage.entry(id)?.changes, ...changes } });
  }

  function sync(id: string): Promise<void> {
    return onServer(id, () => saveChanges(context, id));
  }

  return {
    sync,
    async plan(memoryId, timing, changes) {
      if (timingIsLocal(memoryId)) {
        if (changes) edit(memoryId, changes);
        await choose(memoryId, timing);
      } else {
        await replan(memoryId, timing, changes).catch((error: unknown) => {
          if (timing.mode === 'now' || !remote.knownMemory(memoryId)?.sendsOnArrival) throw error;
          holdBack(memoryId, error);
        });
      }
      if (timing.mode !== 'draft') storage.patchRecording(memoryId, { paused: false });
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
      }).catch((error: unknown) => holdBack(memoryId, error));
      storage.patchRecording(memoryId, { paused: false });
      return 'cancelled';
    },
    async discard(memoryId) {
      if (storage.entry(memoryId)?.place === 'phone') return forget(memoryId);
      // A queued Send would otherwise win the race when the connection returns.
      const queued = timingIsLocal(memoryId) && storage.entry(memoryId)?.choice;
      if (queued) storage.patch(memoryId, { choice: null });
      await onServer(memoryId, async () => {
        await remote.call('deleteMemory', { memoryId });
        forget(memoryId);
      }).catch((error: unknown) => {
        if (queued) throw untilOnline('it is a draft, and will not go out');
        holdBack(memoryId, error);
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
