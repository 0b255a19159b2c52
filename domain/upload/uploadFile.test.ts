import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { HOUR, MINUTE } from '../limits';
import { Refusal } from '../refusal';
import type { PartOptions } from './mediaStore';
import { signedPartStore } from './signedParts';
import { uploadFile } from './uploadFile';
import { sleep } from './waiting';

const PART = 10;
const LARGE = 300 * PART;
const target = { kind: 'profile' } as const;
const bytesOf = (length: number) => Uint8Array.from({ length }, (_, index) => index % 251);
const never = () => new Promise<void>(() => undefined);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** `carry` stands for the network, and decides how each try at a part goes. */
function storeOver(carry: (n: number, options: PartOptions) => Promise<unknown>) {
  const parts = new Map<number, Uint8Array>();
  return {
    parts,
    joined: () => [...parts].sort(([a], [b]) => a - b).flatMap(([, part]) => [...part]),
    startUpload: vi.fn(async () => ({
      completed: false,
      partBytes: PART,
      storedParts: [...parts.keys()],
    })),
    uploadPart: vi.fn(
      async (_id: string, n: number, bytes: Uint8Array, options: PartOptions = {}) => {
        await carry(n, options);
        for (let at = 0; at < bytes.length && !options.signal?.aborted; at += PART)
          parts.set(n + at / PART, bytes.subarray(at, at + PART));
      },
    ),
    complete: vi.fn(async () => undefined),
  };
}

/** Resolves with "sent", or with the error. */
function start(store, bytes: Uint8Array, more = {}) {
  return uploadFile({
    store,
    file: { id: crypto.randomUUID(), target, sizeBytes: bytes.length },
    readPart: async (offset, length) => bytes.slice(offset, offset + length),
    ...more,
  }).then(
    () => 'sent',
    (error) => error,
  );
}

async function finished<T>(outcome: Promise<T>) {
  await vi.runAllTimersAsync();
  return outcome;
}

test('any file arrives whole, whatever is already stored and whichever parts fail', async () => {
  const fate = fc.record({
    stored: fc.nat(3).map((n) => n === 0),
    failures: fc.nat(4),
    takesMs: fc.nat(2_000),
  });
  const fates = fc.array(fate, { minLength: 40, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 40 * PART }), fates, async (size, plan) => {
      const bytes = bytesOf(size);
      const left = plan.map(({ failures }) => failures);
      const store = storeOver(async (n, { onProgress }) => {
        onProgress?.(1);
        await sleep(plan[n - 1].takesMs);
        if (left[n - 1]-- > 0) throw new TypeError('Network request failed');
      });
      plan.forEach(({ stored }, index) => {
        const part = bytes.slice(index * PART, (index + 1) * PART);
        if (stored && part.length) store.parts.set(index + 1, part);
      });
      const storedAtFirst = store.joined().length;
      const progress: number[] = [];

      const onProgress = (sent: number) => progress.push(sent);
      expect(await finished(start(store, bytes, { onProgress }))).toBe('sent');

      expect(store.joined()).toEqual([...bytes]);
      expect(store.complete).toHaveBeenCalledOnce();
      const sent = store.uploadPart.mock.calls.flatMap(([, n, { length }]) =>
        plan.slice(n - 1, n - 1 + Math.ceil(length / PART)),
      );
      expect(sent.filter(({ stored }) => stored)).toEqual([]);
      expect(progress).toEqual(progress.toSorted((a, b) => a - b));
      expect([progress[0], progress.at(-1)]).toEqual([storedAtFirst, size]);
    }),
    { seed: 6 },
  );
});

test('a completed upload reads and sends nothing', async () => {
  const store = storeOver(never);
  store.startUpload.mockResolvedValue({ completed: true, partBytes: PART, storedParts: [] });
  const readPart = vi.fn();
  expect(await finished(start(store, bytesOf(50), { readPart }))).toBe('sent');
  expect(readPart).not.toHaveBeenCalled();
});

test('many uploads read one run at a time, send several at once, and hold at most twelve', async () => {
  const now = { reading: 0, held: 0 };
  const most = { ...now };
  const outcomes = [LARGE, LARGE, LARGE, 200, 200, 200, 200].map((size) => {
    const store = storeOver(() => sleep(1_000).then(() => now.held--));
    async function readPart(_offset: number, length: number) {
      most.reading = Math.max(most.reading, ++now.reading);
      most.held = Math.max(most.held, ++now.held);
      await sleep(5);
      now.reading--;
      return bytesOf(length);
    }
    return start(store, bytesOf(size), { readPart });
  });
  expect(new Set(await finished(Promise.all(outcomes)))).toEqual(new Set(['sent']));
  expect(most).toEqual({ reading: 1, held: 12 });
});

test('a photo does not wait for the videos before it', async () => {
  const videos = [1, 2].map(() =>
    start(
      storeOver(() => sleep(20_000)),
      bytesOf(LARGE),
    ),
  );
  await vi.advanceTimersByTimeAsync(1_000);
  const photo = storeOver(() => sleep(100));
  void start(photo, bytesOf(PART));
  await vi.advanceTimersByTimeAsync(200);
  expect(photo.complete).toHaveBeenCalled();
  await finished(Promise.all(videos));
});

test('a silent part is cut off and sent again', async () => {
  const carry = vi.fn(() => sleep(10)).mockImplementationOnce(never);
  const store = storeOver(carry);
  expect(await finished(start(store, bytesOf(PART)))).toBe('sent');
  expect(store.uploadPart.mock.calls.map((call) => call[3]?.signal?.aborted)).toEqual([
    true,
    false,
  ]);
});

test('a part that keeps moving is never cut off, however long it takes', async () => {
  const store = storeOver(async (_n, { onProgress }) => {
    for (let step = 1; step <= 200; step++) await sleep(20_000).then(() => onProgress?.(step / 20));
  });
  expect(await finished(start(store, bytesOf(PART)))).toBe('sent');
  expect(store.uploadPart).toHaveBeenCalledOnce();
});

test('a slow link that reports no progress still finishes', async () => {
  const store = storeOver(() => sleep(10 * MINUTE));
  expect(await finished(start(store, bytesOf(80)))).toBe('sent');
  expect(store.joined()).toEqual([...bytesOf(80)]);
});

test('a refusal is final, and any other error is thrown after five tries', async () => {
  for (const [error, tries] of [
    [new Refusal('resource-exhausted', 'No room.'), 1],
    [new Error('Offline'), 5],
  ] as const) {
    const store = storeOver(() => Promise.reject(error));
    expect(await finished(start(store, bytesOf(PART)))).toBe(error);
    expect(store.uploadPart).toHaveBeenCalledTimes(tries);
    expect(store.complete).not.toHaveBeenCalled();
  }
});

test('a run that keeps failing goes in shorter ones, and is not given up while others arrive', async () => {
  let failures = 6;
  const store = storeOver(async (n) => {
    await sleep(5_000);
    if (n === 1 && failures-- > 0) throw new Error('Lost');
  });
  expect(await finished(start(store, bytesOf(LARGE)))).toBe('sent');
  expect(store.joined()).toEqual([...bytesOf(LARGE)]);

  const narrow = storeOver(() => sleep(500));
  const { uploadPart } = narrow;
  const onlySingleParts = (id, n, bytes, options) =>
    bytes.length > PART ? Promise.reject(new Error('Lost')) : uploadPart(id, n, bytes, options);
  const outcome = start({ ...narrow, uploadPart: onlySingleParts }, bytesOf(200));
  expect(await finished(outcome)).toBe('sent');
  expect(narrow.joined()).toEqual([...bytesOf(200)]);
});

test('a file that has become shorter is not completed', async () => {
  const store = storeOver(() => sleep(1));
  const outcome = start(store, bytesOf(25), { readPart: async () => bytesOf(3) });
  expect(await finished(outcome)).toMatchObject({ message: expect.stringContaining('changed') });
  expect(store.uploadPart).not.toHaveBeenCalled();
});

test('stopping ends it at once, and frees its place for the next upload', async () => {
  const stop = new AbortController();
  const stuck = storeOver(never);
  const outcome = start(stuck, bytesOf(LARGE), { signal: stop.signal });
  await vi.advanceTimersByTimeAsync(1_000);
  stop.abort();
  expect(await outcome).toMatchObject({ name: 'AbortError' });
  expect(
    await finished(
      start(
        storeOver(() => sleep(1)),
        bytesOf(LARGE),
      ),
    ),
  ).toBe('sent');
  expect(stuck.uploadPart.mock.calls.map((call) => call[3]?.signal?.aborted)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test.each([
  ['that the store turns down', 0, ['old', 'new']],
  ['that has grown old', HOUR, ['new']],
])('an address %s is renewed', async (_name, readingMs, tried) => {
  const put = vi.fn(async (url: string) => (url === 'new' ? 200 : 403));
  const complete = vi.fn().mockResolvedValueOnce('preparing').mockResolvedValue('done');
  const urls = [{ number: 1, sizeBytes: PART, url: 'old' }];
  const server = {
    start: async () => ({ completed: false, partBytes: PART, storedParts: [], urls }),
    sign: async () => [{ number: 1, sizeBytes: PART, url: 'new' }],
    complete,
  };
  const readPart = () => sleep(readingMs).then(() => bytesOf(PART));
  expect(await finished(start(signedPartStore(server, put), bytesOf(PART), { readPart }))).toBe(
    'sent',
  );
  expect(put.mock.calls.map(([url]) => url)).toEqual(tried);
  expect(complete).toHaveBeenCalledTimes(2);
});

test('a question for addresses that hangs holds up no later try', async () => {
  const sign = vi
    .fn(async () => [{ number: 1, sizeBytes: PART, url: 'new' }])
    .mockImplementationOnce(() => new Promise(() => undefined));
  const server = {
    start: async () => ({ completed: false, partBytes: PART, storedParts: [], urls: [] }),
    sign,
    complete: async () => 'done' as const,
  };
  const store = signedPartStore(server, async () => 200);
  expect(await finished(start(store, bytesOf(PART)))).toBe('sent');
  expect(sign).toHaveBeenCalledTimes(2);
});
