import { MB } from '@domain/limits';
import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import type { ObjectStore } from '../../media/objectStore';

const HEAD_BYTES = MB;
const RETRIES = 2;
const RETRY_MS = 200;

export class BrokenFile extends Error {
  override name = 'BrokenFile';
  readonly key: string;

  constructor(key: string) {
    super('A stored file cannot be read to its end');
    this.key = key;
  }
}

/** The bytes from `start` up to `end`. A read that drops is taken up where it stopped. */
async function* readSpan(
  store: ObjectStore,
  key: string,
  start: number,
  end: number,
): AsyncGenerator<Uint8Array> {
  let offset = start;
  for (let failures = 0; offset < end; failures += 1) {
    if (failures > RETRIES) throw new BrokenFile(key);
    if (failures) await sleep(failures * RETRY_MS);
    try {
      const chunks: AsyncIterable<Uint8Array> = await store.read(key, {
        start: offset,
        end: end - 1,
      });
      for await (const chunk of chunks) {
        offset += chunk.length;
        failures = 0;
        yield chunk;
      }
    } catch {
      // Counted by the loop, as is a read that ends early without an error.
    }
  }
}

/**
 * A stored file's bytes, or null where the store has none. Its first megabyte is fetched at once,
 * so that several small files can be on their way while another is written.
 */
export async function openStoredFile(
  store: ObjectStore,
  key: string,
): Promise<AsyncIterable<Uint8Array> | null> {
  const size = await pRetry(() => store.size(key), { retries: RETRIES, minTimeout: RETRY_MS });
  if (size === null) return null;
  const headBytes = Math.min(size, HEAD_BYTES);
  const head: Uint8Array[] = [];
  for await (const chunk of readSpan(store, key, 0, headBytes)) head.push(chunk);
  return (async function* () {
    yield* head;
    yield* readSpan(store, key, headBytes, size);
  })();
}
