import type { ExportJob, ExportZip } from '@domain/records/exportJob';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { dispatchNotices } from '../../delivery/dispatchNow';
import type { Deps } from '../../lib/deps';
import { read } from '../../lib/records';
import { newToken } from '../../lib/tokens';
import { changeJob, ended, nextRun } from './jobs';
import { underLease, type Lease } from './lease';
import { queueReadyNotice } from './notices';
import type { Part } from './part';
import { planExport } from './plan';
import { exportFolder, shelfOf } from './shelf';
import { BrokenFile } from './storedFile';
import { writePart } from './writePart';

const RETRY_MS = 15_000;
const MISSING_NAMED = 20;
const ALMOST_DONE = 0.99;

interface MadeZip {
  zip: ExportZip;
  missing: string[];
  last: boolean;
}

function planKey(firstZipKey: string, index: number): string {
  return `${firstZipKey}.plan-${index}.json`;
}

/** A store may be out for a moment, so no file is given up on at a zip's first try. */
function skipsUnreadable(job: ExportJob): boolean {
  return job.stalls > 0;
}

/** The first run plans every zip, so that all of them show the account at the same moment. */
async function nextPart(deps: Deps, job: ExportJob, zipKey: string): Promise<Part> {
  const shelf = shelfOf(deps, job.ownerId);
  if (job.downloadKey)
    return (await json(await shelf.read(planKey(job.downloadKey, job.zips.length)))) as Part;

  const [first, ...later] = await planExport(deps, job.ownerId, deps.clock());
  if (!first) throw new Error('An export has at least one part');
  for (const part of later) {
    const plan = Readable.from(Buffer.from(JSON.stringify(part)));
    await shelf.write(planKey(zipKey, part.index), plan);
  }
  return first;
}

async function makeZip(deps: Deps, job: ExportJob, key: string, lease: Lease): Promise<MadeZip> {
  const part = await nextPart(deps, job, key);
  let bytes = part.bytesBefore;
  const { sizeBytes, missing } = await writePart(deps, part, {
    brokenKeys: job.brokenKeys,
    skipsUnreadable: skipsUnreadable(job),
    signal: lease.signal,
    save: (zip) => shelfOf(deps, job.ownerId).write(key, zip),
    onBytes: (count) => lease.reached(Math.min(ALMOST_DONE, (bytes += count) / part.bytesInAll)),
  });
  const { folder, period } = part.name;
  const zip = { key, fileName: `${folder}.zip`, sizeBytes, period };
  return { zip, missing, last: part.index === part.names.length - 1 };
}

/** Adds a finished zip to the job, and then either starts the next or tells the owner. */
async function recordZip(
  deps: Deps,
  job: ExportJob,
  { zip, missing, last }: MadeZip,
): Promise<void> {
  const made = {
    zips: [...job.zips, zip],
    downloadKey: job.downloadKey ?? zip.key,
    missing: [...job.missing, ...missing].slice(0, MISSING_NAMED),
    missingCount: job.missingCount + missing.length,
    stalls: 0,
    brokenKeys: [],
  };
  let noticeId: string | undefined;
  const recorded = await changeJob(deps, job, async (_job, tx) => {
    const now = deps.clock();
    if (!last) return { ...made, ...nextRun(deps, tx, job, now) };
    const ready = { ...made, ...ended('ready', now), progress: 1, token: newToken() };
    noticeId = await queueReadyNotice(deps, tx, { ...job, ...ready });
    return ready;
  });
  if (recorded && noticeId) await dispatchNotices(deps, [noticeId]);
}

async function recordSetback(deps: Deps, job: ExportJob, error: unknown): Promise<void> {
  deps.log.warn('export.interrupted', { exportId: job.id, error });
  await changeJob(deps, job, (_job, tx) =>
    error instanceof BrokenFile && skipsUnreadable(job)
      ? { brokenKeys: [...job.brokenKeys, error.key], ...nextRun(deps, tx, job, deps.clock()) }
      : { resumeAt: deps.clock() + RETRY_MS },
  );
}

/** Makes a job's next zip, in a folder that no other run writes to. */
export async function runExport(deps: Deps, exportId: string, runId: string): Promise<void> {
  const job = await read(deps, 'exportJobs', exportId);
  if (job?.runId !== runId) return;
  const folder = `${exportFolder(job)}${runId}/`;
  const key = `${folder}export.zip`;

  await underLease(deps, job, (lease) => makeZip(deps, job, key, lease)).then(
    (made) => recordZip(deps, job, made),
    (error: unknown) => recordSetback(deps, job, error),
  );

  // The job may have gone to another run meanwhile, or the account may have been erased.
  const taken = (await read(deps, 'exportJobs', exportId))?.zips.some((zip) => zip.key === key);
  if (!taken) await shelfOf(deps, job.ownerId).removeAll(folder);
}
