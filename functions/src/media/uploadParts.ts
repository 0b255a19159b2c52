import { DAY, limits } from '@domain/limits';
import type { UploadRecord } from '@domain/records/upload';
import { URLS_AT_ONCE, type PartUrl } from '@domain/upload/addressBook';
import { missingRuns, partCount, type Run } from '@domain/upload/parts';
import type { Deps } from '../lib/deps';
import { read } from '../lib/records';
import { runKey } from './keys';
import { amendIfUnmoved, requireStore, STALE_MS } from './ledger';

/** Signs the first of `runs`, and keeps an upload that is being worked on from going stale. */
export async function partUrls(
  deps: Deps,
  upload: UploadRecord,
  runs: Iterable<Run>,
): Promise<PartUrl[]> {
  if (upload.status !== 'open' || upload.version === 1) return [];
  const now = deps.clock();
  if ((upload.dueAt ?? 0) < now + STALE_MS - DAY) {
    await amendIfUnmoved(deps, upload, { dueAt: now + STALE_MS });
  }
  const first: Run[] = [];
  for (const run of runs) if (first.push(run) === URLS_AT_ONCE) break;
  return Promise.all(
    first.map(async (run) => ({
      number: run.number,
      sizeBytes: run.sizeBytes,
      url: await requireStore(deps).signUrl({
        method: 'PUT',
        key: runKey(upload.folder, run),
        sizeBytes: run.sizeBytes,
        expiresAt: now + limits.signedUrlLifeMs,
      }),
    })),
  );
}

export async function signParts(
  deps: Deps,
  uploadId: string,
  { from, sizeBytes }: { from: number; sizeBytes: number },
): Promise<PartUrl[]> {
  requireStore(deps);
  const upload = await read(deps, 'uploads', uploadId);
  if (!upload) return [];
  const length = 2 ** Math.ceil(Math.log2(partCount({ ...upload, sizeBytes })));
  return partUrls(
    deps,
    upload,
    missingRuns(upload, new Set(), () => length, from),
  );
}
