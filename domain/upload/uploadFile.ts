import { Refusal } from '../refusal';
import { createGauge, MOST_AT_ONCE, type Gauge } from './gauge';
import type { PartOptions, PartStore, UploadFile, UploadState, UploadTarget } from './mediaStore';
import { createPacer } from './pacing';
import { LONGEST_RUN, missingRuns, partCount, runAt, type Run } from './parts';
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

/** In parts. */
const SMALL_FILE = 8 * LONGEST_RUN;

// All uploads share these, which bounds the runs in memory. Small files never queue behind large.
const largeFiles = createLane(MOST_AT_ONCE);
const smallFiles = createLane(MOST_AT_ONCE);
const reading = createLane(1);

/** By file id. An upload that starts again must not repeat the runs that were too long for its link. */
const gauges = new Map<string, Gauge>();

async function sendMissingParts<Target extends UploadTarget>(
  { store, file, readPart, onProgress }: Upload<Target>,
  { partBytes, storedParts }: UploadState,
  signal: AbortSignal,
): Promise<void> {
  const layout = { sizeBytes: file.sizeBytes, partBytes };
  const gauge = gauges.get(file.id) ?? createGauge();
  gauges.set(file.id, gauge);
  const pace = createPacer(gauge, signal);
  const missing = missingRuns(layout, new Set(storedParts), gauge.runLength);
  const inMemory = partCount(layout) <= SMALL_FILE ? smallFiles : largeFiles;
  let sentBytes = storedParts.reduce((sum, number) => sum + runAt(layout, number, 1).sizeBytes, 0);
  let arrivals = 0;
  onProgress?.(sentBytes);

  async function read({ offset, sizeBytes }: Run): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await reading(signal, () => readPart(offset, sizeBytes));
    if (bytes.length !== sizeBytes) throw new Error('The file changed while it was being sent.');
    return bytes;
  }

  async function send(run: Run): Promise<void> {
    const bytes = await retry(signal, () => read(run));
    let furthest = 0;
    function reached(position: number): void {
      if (position <= furthest || signal.aborted) return;
      sentBytes += position - furthest;
      furthest = position;
      onProgress?.(sentBytes);
    }

    async function put({ number, offset, sizeBytes }: Run, attempt: PartOptions): Promise<void> {
      const start = offset - run.offset;
      await store.uploadPart(file.id, number, bytes.subarray(start, start + sizeBytes), {
        signal: attempt.signal,
        onProgress: (position) => {
          attempt.onProgress?.(position);
          reached(start + Math.min(position, sizeBytes));
        },
      });
      reached(start + sizeBytes);
      arrivals += 1;
    }

    // If the link has worsened since the run was read, it goes in shorter ones.
    for (let done = 0; done * partBytes < run.sizeBytes;) {
      const attempt = (): Promise<number> =>
        pace(() => {
          const next = runAt(layout, run.number + done, Math.min(gauge.runLength(), run.count));
          return { parts: next.count, send: (options) => put(next, options) };
        });
      done += await retry(signal, attempt, () => arrivals);
    }
  }

  async function sendNext(): Promise<boolean> {
    const run = missing.next().value;
    if (run) await send(run);
    return run !== undefined;
  }

  async function work(): Promise<void> {
    while (await inMemory(signal, sendNext));
  }

  await Promise.all(Array.from({ length: MOST_AT_ONCE }, work));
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
    gauges.delete(file.id);
  } catch (error) {
    if (error instanceof Refusal) gauges.delete(file.id);
    throw error;
  } finally {
    forget();
    run.abort();
  }
}
