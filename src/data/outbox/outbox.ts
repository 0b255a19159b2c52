import { createStore, type StoreApi } from 'zustand/vanilla';
import { captureActions, type CaptureActions } from './captureActions';
import type { Activity, OutboxContext, OutboxDeps } from './context';
import { directoryActions, type DirectoryActions } from './directoryActions';
import { directoryJob, profileJob } from './directoryJobs';
import { editActions, type EditActions } from './editActions';
import { describeJob, uploadJob } from './fileJobs';
import { discardJob, finishJob } from './finishJobs';
import { createJobRunner, type Job } from './jobRunner';
import { planActions, type PlanActions } from './planActions';
import { recordJob } from './recordJobs';
import type { MemoryEntry, OutboxState } from './state';
import { openStorage } from './storage';

/** The one road from this phone to the server, online or not. Every step on it can be repeated. */
export interface Outbox extends CaptureActions, EditActions, PlanActions, DirectoryActions {
  store: StoreApi<OutboxState>;
  activity: StoreApi<Activity>;
  /** Keeps whatever is captured on the phone until the returned function is called, for retakes. */
  holdNew(): () => void;
  /** Tries everything again now, as when the connection or the app comes back. */
  wake(): void;
  /** Stops all work, and resolves once everything is on disk. */
  close(): Promise<void>;
}

function backOff(failures: number): number {
  return Math.min(500 * 2 ** failures, 20_000);
}

export async function openOutbox(deps: OutboxDeps): Promise<Outbox> {
  const activity = createStore<Activity>(() => ({
    progress: {},
    refusedIds: [],
    cannotSave: false,
  }));
  const storage = await openStorage(deps.files, deps.uid, (succeeded) =>
    activity.setState({ cannotSave: !succeeded }),
  );
  const runner = createJobRunner(listJobs, deps.retryDelay ?? backOff);
  const context: OutboxContext = { ...deps, storage, activity, runner };
  let held: Set<string> | null = null;

  function jobsFor(entry: MemoryEntry): (Job | null)[] {
    if (entry.discarded) return [discardJob(context, entry)];
    const local = describeJob(context, entry);
    if (!deps.isOnline() || held?.has(entry.id)) return [local];
    return [local, recordJob(context, entry), uploadJob(context, entry), finishJob(context, entry)];
  }

  function listJobs(): Job[] {
    const account = deps.isOnline() ? [profileJob(context), directoryJob(context)] : [];
    const memories = Object.values(storage.store.getState().memories).flatMap(jobsFor);
    return [...account, ...memories].filter((job) => job !== null);
  }

  storage.store.subscribe(() => runner.poke());
  runner.poke();

  const changes = { ...editActions(context), ...directoryActions(context) };
  return {
    ...changes,
    ...planActions(context, changes),
    ...captureActions(context, (id) => held?.add(id)),
    store: storage.store,
    activity,
    holdNew() {
      const mine = (held = new Set());
      return () => {
        if (held === mine) held = null;
        runner.wake();
      };
    },
    wake() {
      activity.setState({ refusedIds: [] });
      runner.wake();
    },
    close() {
      runner.stop();
      return storage.close();
    },
  };
}
