import type { RecordOf } from '@domain/collections';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { Deps } from '../lib/deps';
import { read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';

export type JobRun = RecordOf<'jobRuns'>;

/** The longest that a triggered Function may live. */
export const RUN_TIMEOUT_SEC = 540;

/** Starts a Function run once the transaction commits, without waiting for it. Returns its id. */
export function queueRun(deps: Deps, tx: Transaction, run: Omit<JobRun, 'id'>): string {
  const runId = randomUUID();
  tx.create(refOf(deps, 'jobRuns', runId), stored('jobRuns', run));
  return runId;
}

/** A trigger can fire more than once. Only the first caller gets the run. */
export function claimRun(deps: Deps, runId: string): Promise<JobRun | null> {
  return transact(deps, async (tx) => {
    const run = await read(deps, 'jobRuns', runId, tx);
    if (run) tx.delete(refOf(deps, 'jobRuns', runId));
    return run;
  });
}
