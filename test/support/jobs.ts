import { runJob } from '../../functions/src/account/runJob';
import type { Harness } from './harness';
import { linkIn } from './links';
import type { Owner } from './records';

/** Does what the trigger would for each queued run. A trigger may fire several `times` at once. */
export async function runQueued(h: Harness, { deps = h.deps, times = 1 } = {}) {
  const runs = await h.all('jobRuns');
  await Promise.all(
    runs.flatMap(({ id }) => Array.from({ length: times }, () => runJob(deps, id))),
  );
  return runs.length;
}

/** As `runQueued`, until a run queues no other. */
export async function finishJobs(h: Harness) {
  while (await runQueued(h));
}

/** Makes an export, and returns the link that the owner was mailed. */
export async function exportOf(h: Harness, owner: Owner) {
  await h.call(owner.id, 'requestExport', { replace: true });
  await finishJobs(h);
  return linkIn(h.inbox.to(owner.email).at(-1), 'export');
}
