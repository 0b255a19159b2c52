import type { ExportJob } from '@domain/records/exportJob';
import { setInterval } from 'node:timers/promises';
import type { Deps } from '../../lib/deps';
import { RUN_TIMEOUT_SEC } from '../jobRuns';
import { changeJob, LEASE_MS } from './jobs';

const REPORT_EVERY_MS = 2_000;
/** A Function that times out is not always stopped, so a run stops itself just before. */
const RUN_MS = (RUN_TIMEOUT_SEC - 20) * 1000;

export interface Lease {
  /** Aborted once the run has lost its job or its time. */
  signal: AbortSignal;
  reached(progress: number): void;
}

/** Does `work` while reporting its progress, which also keeps the sweep from taking it for dead. */
export async function underLease<T>(
  deps: Deps,
  job: ExportJob,
  work: (lease: Lease) => Promise<T>,
): Promise<T> {
  const stop = new AbortController();
  const { signal } = stop;
  let { progress } = job;

  async function keepReporting(): Promise<void> {
    for await (const deadline of setInterval(REPORT_EVERY_MS, performance.now() + RUN_MS, {
      signal,
    })) {
      const report = { progress, resumeAt: deps.clock() + LEASE_MS };
      // One report that fails is no reason to give up a zip that is half made.
      const stillOurs = await changeJob(deps, job, () => report).catch(() => true);
      if (!stillOurs || performance.now() > deadline) stop.abort();
    }
  }

  // It ends only by being stopped, which its timer reports as an error.
  const reporting = keepReporting().catch(() => undefined);
  try {
    return await work({ signal, reached: (share) => (progress = Math.max(progress, share)) });
  } finally {
    stop.abort();
    await reporting;
  }
}
