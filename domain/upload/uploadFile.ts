import type { PartStore, UploadFile, UploadState, UploadTarget } from './mediaStore';
import { createPacer } from './pacing';
import { planParts, type Part } from './parts';
import { retry } from './retry';
import { createLane, onAbort, unlessAborted } from './waiting';

export interface Upload<Target extends UploadTarget> {
  store: PartStore<Target>;
  file: UploadFile<NoInfer<Target>>;
  readPart: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** Starts from what the store already has, and never goes back. */
  onProgress?: (sentBytes: number) => void;
  signal?: AbortSignal;
}

const PARTS_AT_ONCE = 3;
const SMALL_FILE_PARTS = 3;

// All uploads share these, which bounds the parts in memory. Small files never queue behind large.
const largeFiles = createLane(PARTS_AT_ONCE);
const smallFiles = createLane(PARTS_AT_ONCE);
const reading = createLane(1);

async function sendMissingParts<Target extends UploadTarget>(
  { store, file, readPart, onProgress }: Upload<Target>,
  { partBytes, storedParts }: UploadState,
  signal: AbortSignal,
): Promise<void> {
  const parts = planParts(file.sizeBytes, partBytes);
  const stored = new Set(storedParts);
  const missing = parts.filter((part) => !stored.has(part.number));
  const inMemory = parts.length <= SMALL_FILE_PARTS ? smallFiles : largeFiles;
  const pace = createPacer(signal);
  let sentBytes = missing.reduce((sum, part) => sum - part.sizeBytes, file.sizeBytes);
  onProgress?.(sentBytes);

  async function read({ offset, sizeBytes }: Part): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await reading(signal, () => readPart(offset, sizeBytes));
    if (bytes.length !== sizeBytes) throw new Error('The file changed while it was being sent.');
    return bytes;
  }

  async function send(part: Part): Promise<void> {
    const bytes = await retry(signal, () => read(part));
    let furthest = 0;
    function reached(position: number): void {
      if (position <= furthest || signal.aborted) return;
      sentBytes += position - furthest;
      furthest = position;
      onProgress?.(sentBytes);
    }
    await retry(signal, () =>
      pace(part.sizeBytes, (attempt) =>
        store.uploadPart(file.id, part.number, bytes, {
          signal: attempt.signal,
          onProgress: (position) => {
            attempt.onProgress(position);
            reached(Math.min(position, part.sizeBytes));
          },
        }),
      ),
    );
    reached(part.sizeBytes);
  }

  async function work(): Promise<void> {
    for (;;) {
      const part = missing.shift();
      if (!part) return;
      await inMemory(signal, () => send(part));
    }
  }

  await Promise.all(Array.from({ length: PARTS_AT_ONCE }, work));
}

/**
 * Sends what the store lacks of a file, and resolves once the server has accepted the whole.
 * A Refusal is final. After any other error, calling it again goes on from the stored parts.
 */
export async function uploadFile<Target extends UploadTarget>(
  upload: Upload<Target>,
): Promise<void> {
  const { store, file } = upload;
  const run = new AbortController();
  const forget = onAbort(upload.signal, () => run.abort());
  try {
    await unlessAborted(run.signal, async () => {
      const state = await retry(run.signal, () => store.startUpload(file));
      if (run.signal.aborted) return;
      if (state.completed) return upload.onProgress?.(file.sizeBytes);
      await sendMissingParts(upload, state, run.signal);
      await retry(run.signal, () => store.complete(file.id));
    });
  } finally {
    forget();
    run.abort();
  }
}
