import type { Deps } from '../lib/deps';
import { eraseAccount } from './erasure';
import { runExport } from './export/run';
import { claimRun } from './jobRuns';

/** Does one queued run. It never rejects: the sweep is what tries again. */
export async function runJob(deps: Deps, runId: string): Promise<void> {
  try {
    const run = await claimRun(deps, runId);
    if (!run) return;
    await (run.exportId ? runExport(deps, run.exportId, runId) : eraseAccount(deps, run.ownerId));
  } catch (error) {
    deps.log.error('job.failed', { runId, error });
  }
}
