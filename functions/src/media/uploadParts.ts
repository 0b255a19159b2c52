import { DAY, limits } from '@domain/limits';
import type { UploadRecord } from '@domain/records/upload';
import { planParts, type Part } from '@domain/upload/parts';
import type { PartUrl } from '@domain/upload/signedParts';
import type { Deps } from '../lib/deps';
import { read } from '../lib/records';
import { receivedKey } from './keys';
import { amendIfUnmoved, requireStore, STALE_MS } from './ledger';

const URLS_AT_ONCE = 32;

/** By the store's own count; a part of the wrong size is missing. Null if it has lost the upload. */
export async function missingParts(deps: Deps, upload: UploadRecord): Promise<Part[] | null> {
  const store = requireStore(deps);
  const key = receivedKey(upload.folder);
  const parts = await store.listParts(key, upload.storeUploadId);
  if ((await store.size(key)) === upload.sizeBytes) return [];
  if (!parts) return null;
  const sizes = new Map(parts.map((part) => [part.number, part.sizeBytes]));
  return planParts(upload.sizeBytes, upload.partBytes).filter(
    (part) => sizes.get(part.number) !== part.sizeBytes,
  );
}

/** Signs the first of `parts`, and keeps an upload that is being worked on from going stale. */
export async function partUrls(
  deps: Deps,
  upload: UploadRecord,
  parts: readonly Part[],
): Promise<PartUrl[]> {
  if (upload.status !== 'open') return [];
  const now = deps.clock();
  if ((upload.dueAt ?? 0) < now + STALE_MS - DAY) {
    await amendIfUnmoved(deps, upload, { dueAt: now + STALE_MS });
  }
  return Promise.all(
    parts.slice(0, URLS_AT_ONCE).map(async ({ number, sizeBytes }) => ({
      number,
      url: await requireStore(deps).signUrl({
        method: 'PUT',
        key: receivedKey(upload.folder),
        uploadId: upload.storeUploadId,
        part: { number, sizeBytes },
        expiresAt: now + limits.signedUrlLifeMs,
      }),
    })),
  );
}

export async function signParts(deps: Deps, uploadId: string, from: number): Promise<PartUrl[]> {
  requireStore(deps);
  const upload = await read(deps, 'uploads', uploadId);
  if (!upload) return [];
  return partUrls(deps, upload, planParts(upload.sizeBytes, upload.partBytes).slice(from - 1));
}
