// What the store holds of an upload, by its own count.
import { Readable } from 'node:stream';
import { MB } from '@domain/limits';
import type { UploadRecord } from '@domain/records/upload';
import { LONGEST_RUN, partCount, runAt, type Layout, type Run } from '@domain/upload/parts';
import { pMapIterable } from 'p-map';
import { partsFolder, receivedKey, runKey } from './keys';
import type { ObjectStore } from './objectStore';
import { sourceOf, type Source } from './prepare/source';

type Upload = Layout & Pick<UploadRecord, 'folder'>;

/** Each run is a request of its own to the store, so several are read at once. */
const READ_AHEAD_BYTES = 4 * MB;
const MOST_READS = 32;

/** In order, and with no part twice. A run of the wrong size does not count. */
async function storedRuns(store: ObjectStore, upload: Upload): Promise<Run[]> {
  const objects = await store.list(partsFolder(upload.folder));
  const sizes = new Map(objects.map(({ key, sizeBytes }) => [key, sizeBytes]));

  function longestAt(number: number, most: number): Run | undefined {
    const run = runAt(upload, number, most);
    if (sizes.get(runKey(upload.folder, run)) === run.sizeBytes) return run;
    return run.count > 1 ? longestAt(number, run.count / 2) : undefined;
  }

  const runs: Run[] = [];
  for (let number = 1; sizes.size > 0 && number <= partCount(upload);) {
    const run = longestAt(number, LONGEST_RUN);
    if (run) runs.push(run);
    number += run?.count ?? 1;
  }
  return runs;
}

export async function isJoined(store: ObjectStore, upload: Upload): Promise<boolean> {
  return (await store.size(receivedKey(upload.folder))) === upload.sizeBytes;
}

/** The numbers of the parts that need not be sent again. */
export async function storedParts(store: ObjectStore, upload: Upload): Promise<number[]> {
  const [joined, runs] = await Promise.all([isJoined(store, upload), storedRuns(store, upload)]);
  return (joined ? [{ number: 1, sizeBytes: upload.sizeBytes }] : runs).flatMap((run) =>
    Array.from({ length: partCount({ ...upload, ...run }) }, (_, index) => run.number + index),
  );
}

function acrossRuns(store: ObjectStore, upload: Upload, runs: Run[]): Source {
  const runsAhead = Math.ceil((READ_AHEAD_BYTES * runs.length) / upload.sizeBytes);
  const concurrency = Math.min(runsAhead, MOST_READS);

  async function* chunks(start: number, end: number): AsyncGenerator<Buffer> {
    const within = runs.filter((run) => run.offset <= end && run.offset + run.sizeBytes > start);
    async function chunksOf(run: Run): Promise<Buffer[]> {
      const range = {
        start: Math.max(0, start - run.offset),
        end: Math.min(run.sizeBytes - 1, end - run.offset),
      };
      return (await store.read(runKey(upload.folder, run), range)).toArray();
    }
    for await (const some of pMapIterable(within, chunksOf, { concurrency })) yield* some;
  }

  const read: ObjectStore['read'] = async (_key, range) =>
    Readable.from(chunks(range?.start ?? 0, range?.end ?? Infinity), { objectMode: false });
  return sourceOf({ read }, receivedKey(upload.folder), upload.sizeBytes);
}

/** The file as it was uploaded, read where it lies. Null unless the store holds every byte. */
export async function receivedFile(store: ObjectStore, upload: Upload): Promise<Source | null> {
  const [joined, runs] = await Promise.all([isJoined(store, upload), storedRuns(store, upload)]);
  if (joined) return sourceOf(store, receivedKey(upload.folder), upload.sizeBytes);
  const storedBytes = runs.reduce((sum, run) => sum + run.sizeBytes, 0);
  return storedBytes === upload.sizeBytes ? acrossRuns(store, upload, runs) : null;
}

/** Makes one object of the parts, which an export can take. */
export async function joinParts(store: ObjectStore, upload: Upload): Promise<void> {
  const file = !(await isJoined(store, upload)) && (await receivedFile(store, upload));
  if (!file) return;
  const whole = file.stream({ start: 0, end: file.size });
  await store.write(receivedKey(upload.folder), Readable.from(whole, { objectMode: false }));
}
