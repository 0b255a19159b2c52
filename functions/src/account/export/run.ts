import type { ExportJob, ExportZip } from '@domain/records/exportJob';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { setInterval } from 'node:timers/promises';
import { dispatchNotices } from '../../delivery/dispatchNow';
import type { Deps } from '../../lib/deps';
import { read } from '../../lib/records';
import { newToken } from '../../lib/tokens';
import { RUN_TIMEOUT_SEC } from '../jobRuns';
import { changeJob, ended, LEASE_MS, nextRun } from './jobs';
import { queueReadyNotice } from './notices';
import type { Part } from './part';
import { planExport } from './plan';
import { exportFolder, shelfOf } from './shelf';
import { BrokenFile } from './storedFile';
import { writePart } from './writePart';

const REPORT_EVERY_MS = 2_000;
/** A Function that times out is not always stopped, so a run stops itself just before. */
const RUN_MS = (RUN_TIMEOUT_SEC - 20) * 1000;
const RETRY_MS = 15_000;
const MISSING_NAMED = 20;

function planKey(firstZipKey: string, index: number): string {
  return `${firstZipKey}.plan-${index}.json`;
}

/** The first run plans every zip, so that all of them show the account at the same moment. */
async function nextPart(deps: Deps, job: ExportJob, zipKey: string): Promise<Part> {
  const shelf = shelfOf(deps, job.ownerId);
  if (job.downloadKey)
    return (await json(await shelf.read(planKey(job.downloadKey, job.zips.length)))) as Part;

  const [first, ...later] = await planExport(deps, job.ownerId, deps.clock());
  if (!first) throw new Error('An export has at least one part');
  for (const part of later)
    await shelf.write(
      planKey(zipKey, part.index),
      Readable.from(Buffer.from(JSON.stringify(part))),
    );
  return first;
}

/** Reports progress, which also renews the lease, and stops a run that has lost its job. */
async function keepReporting(
  deps: Deps,
  job: ExportJob,
  progress: () => number,
  stop: AbortController,
): Promise<void> {
  const deadline = performance.now() + RUN_MS;
  for await (const report of setInterval(REPORT_EVERY_MS, progress, { signal: stop.signal })) {
    const change = { progress: report(), resumeAt: deps.clock() + LEASE_MS };
    // One report that fails is no reason to give up a zip that is half made.
    const stillOurs = await changeJob(deps, job, () => change).catch(() => true);
    if (!stillOurs || performance.now() > deadline) stop.abort();
  }
}

/** Adds a finished zip to the job, and then either starts the next or tells the owner. */
async function recordZip(
  deps: Deps,
  job: ExportJob,
  part: Part,
  zip: ExportZip,
  missing: string[],
): Promise<boolean> {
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
    if (made.zips.length < part.names.length) return { ...made, ...nextRun(deps, tx, job, now) };
    const ready = { ...made, ...ended('ready', now), progress: 1, token: newToken() };
    noticeId = await queueReadyNotice(deps, tx, { ...job, ...ready });
    return ready;
  });
  if (recorded && noticeId) await dispatchNotices(deps, [noticeId]);
  return recorded;
}

/** Makes a job's next zip, in a folder that no other run writes to. */
export async function runExport(deps: Deps, exportId: string, runId: string): Promise<void> {
  const job = await read(deps, 'exportJobs', exportId);
  if (job?.runId !== runId) return;
  const shelf = shelfOf(deps, job.ownerId);
  const folder = `${exportFolder(job)}${runId}/`;
  const key = `${folder}export.zip`;

  let { progress } = job;
  const stop = new AbortController();
  // It ends only by being stopped, which its timer reports as an error.
  const reporting = keepReporting(deps, job, () => progress, stop).catch(() => undefined);

  async function make(of: ExportJob): Promise<[Part, ExportZip, string[]]> {
    try {
      const part = await nextPart(deps, of, key);
      let bytes = part.bytesBefore;
      const { sizeBytes, missing } = await writePart(deps, part, {
        brokenKeys: of.brokenKeys,
        signal: stop.signal,
        save: (zip) => shelf.write(key, zip),
        onBytes(count) {
          bytes += count;
          progress = Math.max(progress, Math.min(0.99, bytes / part.bytesInAll));
        },
      });
      const { folder: name, period } = part.name;
      return [part, { key, fileName: `${name}.zip`, sizeBytes, period }, missing];
    } finally {
      stop.abort();
      await reporting;
    }
  }

  const made = await make(job).catch(async (error: unknown) => {
    deps.log.warn('export.interrupted', { exportId, error });
    await changeJob(deps, job, (_job, tx) =>
      error instanceof BrokenFile
        ? { brokenKeys: [...job.brokenKeys, error.key], ...nextRun(deps, tx, job, deps.clock()) }
        : { resumeAt: deps.clock() + RETRY_MS },
    );
    return null;
  });
  if (!made || !(await recordZip(deps, job, ...made))) await shelf.removeAll(folder);
}
