import { DAY, limits, MINUTE } from '@domain/limits';
import {
  currentExport,
  exportJobSchema,
  EXPORTS_PER_DAY,
  type ExportJob,
} from '@domain/records/exportJob';
import { Refusal } from '@domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import type { Chore, Handler } from '../../lib/area';
import type { Deps } from '../../lib/deps';
import { liveAccount, requireLiveAccount } from '../../lib/liveAccount';
import { due, find, read, readQuery, refOf, stored } from '../../lib/records';
import { transact } from '../../lib/transact';
import { queueRun } from '../jobRuns';
import { queueFailedNotice } from './notices';
import { exportFolder, shelfOf } from './shelf';

/** A run that has not been heard from for this long is taken for dead. */
export const LEASE_MS = 2 * MINUTE;
const MOST_STALLS = 3;
const SWEEP_BATCH = 200;
const SIDE_BY_SIDE = { concurrency: 10, stopOnError: false };

type JobChange = Partial<ExportJob>;

/** Hands the job to a new run. An older one that is still alive can no longer write to it. */
export function nextRun(
  deps: Deps,
  tx: Transaction,
  job: Pick<ExportJob, 'id' | 'ownerId'>,
  now: number,
): JobChange {
  const runId = queueRun(deps, tx, { ownerId: job.ownerId, exportId: job.id });
  return { runId, resumeAt: now + LEASE_MS };
}

export function ended(status: 'ready' | 'failed', now: number): JobChange & { expiresAt: number } {
  return { status, runId: null, resumeAt: null, expiresAt: now + limits.exportLifeMs };
}

/** Changes a job that still has the run it had when `seen`. False where that run is over. */
export function changeJob(
  deps: Deps,
  seen: ExportJob,
  change: (job: ExportJob, tx: Transaction) => JobChange | null | Promise<JobChange | null>,
): Promise<boolean> {
  return transact(deps, async (tx) => {
    const account = await liveAccount(deps, seen.ownerId, tx);
    const job = await read(deps, 'exportJobs', seen.id, tx);
    if (!account || job?.status !== 'queued' || job.runId !== seen.runId) return false;
    const fields = await change(job, tx);
    if (fields) tx.update(refOf(deps, 'exportJobs', job.id), stored('exportJobs', fields));
    return true;
  });
}

export const requestExport: Handler<'requestExport'> = async (deps, uid, { replace }) => {
  await transact(deps, async (tx) => {
    const now = deps.clock();
    const account = await requireLiveAccount(deps, uid, tx);
    const current = currentExport(await find(deps, 'exportJobs', { ownerId: uid }, tx), now);
    if (current?.status === 'queued' || (current?.status === 'ready' && !replace)) return;

    const recentExports = [...account.recentExports.filter((at) => at > now - DAY), now];
    if (recentExports.length > EXPORTS_PER_DAY) {
      const message = `You can make ${EXPORTS_PER_DAY} exports a day. Ask again tomorrow.`;
      throw new Refusal('resource-exhausted', message);
    }
    // Two requests at once both write the account, so one of them runs again and sees the other's job.
    tx.set(refOf(deps, 'accounts', uid), stored('accounts', { recentExports }), { merge: true });
    if (current)
      tx.update(refOf(deps, 'exportJobs', current.id), stored('exportJobs', { expiresAt: now }));

    const asked = { id: randomUUID(), ownerId: uid, userId: uid, status: 'queued', createdAt: now };
    const job = exportJobSchema.parse({ ...asked, ...nextRun(deps, tx, asked, now) });
    tx.create(refOf(deps, 'exportJobs', job.id), stored('exportJobs', job));
  });
  return null;
};

export const resumeExports: Chore = async (deps, now) => {
  const query = due(deps, 'exportJobs', 'resumeAt', now).limit(SWEEP_BATCH);
  await pMap(
    await readQuery(deps, 'exportJobs', query),
    (stalled) =>
      changeJob(deps, stalled, async (job, tx) => {
        if ((job.resumeAt ?? 0) > now) return null;
        if (job.runId) tx.delete(refOf(deps, 'jobRuns', job.runId));
        if (job.stalls < MOST_STALLS)
          return { stalls: job.stalls + 1, ...nextRun(deps, tx, job, now) };
        await queueFailedNotice(deps, tx, job);
        return ended('failed', now);
      }),
    SIDE_BY_SIDE,
  );
};

export const eraseExpiredExports: Chore = async (deps, now) => {
  const query = due(deps, 'exportJobs', 'expiresAt', now).limit(SWEEP_BATCH);
  await pMap(
    await readQuery(deps, 'exportJobs', query),
    async (job) => {
      await shelfOf(deps, job.ownerId).removeAll(exportFolder(job));
      await refOf(deps, 'exportJobs', job.id).delete();
    },
    SIDE_BY_SIDE,
  );
};
