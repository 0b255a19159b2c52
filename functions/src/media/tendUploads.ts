import { MINUTE } from '@domain/limits';
import type { UploadRecord } from '@domain/records/upload';
import pMap from 'p-map';
import type { Chore } from '../lib/area';
import type { Deps } from '../lib/deps';
import { due, readQuery } from '../lib/records';
import { completeUpload } from './completeUpload';
import { keepWhole } from './keepUnprepared';
import { amendIfUnmoved, discard } from './ledger';
import { awaitsAnswer, settle } from './putToUse';

const PER_SWEEP = 500;
const AFTER_FAILURE_MS = 5 * MINUTE;

async function tend(deps: Deps, upload: UploadRecord, now: number): Promise<void> {
  try {
    if (upload.status === 'preparing') await completeUpload(deps, upload.id, now);
    else if (upload.status === 'failed') await keepWhole(deps, upload);
    else if (upload.status === 'done' && !awaitsAnswer(upload)) await settle(deps, upload);
    else await discard(deps, upload, (current) => current.dueAt === upload.dueAt);
  } catch (error) {
    deps.log.warn('upload.notTended', { id: upload.id, error });
    await amendIfUnmoved(deps, upload, { dueAt: now + AFTER_FAILURE_MS });
  }
}

/** Resumes preparations and removals that died, and removes uploads that were abandoned. */
export const tendUploads: Chore = async (deps, now) => {
  if (!deps.store) return;
  const uploads = await readQuery(
    deps,
    'uploads',
    due(deps, 'uploads', 'dueAt', now).limit(PER_SWEEP),
  );
  const heavy = uploads.filter((upload) => upload.status === 'preparing');
  const light = uploads.filter((upload) => upload.status !== 'preparing');
  await Promise.all([
    // A large photo takes much of this Function's memory, so they go one at a time.
    pMap(heavy, (upload) => tend(deps, upload, now), { concurrency: 1, stopOnError: false }),
    pMap(light, (upload) => tend(deps, upload, now), { concurrency: 8, stopOnError: false }),
  ]);
};
