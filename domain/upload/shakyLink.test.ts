// The uploader on a modelled link, under a clock of the test's own.
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MB } from '../limits';
import { URLS_AT_ONCE } from './addressBook';
import { FIRST_RUN, missingRuns, PART_BYTES } from './parts';
import { signedPartStore } from './signedParts';
import { uploadFile } from './uploadFile';
import { sleep } from './waiting';

const TICK_MS = 4;
const zeros = new Uint8Array(2 * MB);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

interface Link {
  megabits: number;
  roundTripMs: number;
  cutEveryMs?: number;
  /** How long after each cut no request gets through. */
  downMs?: number;
}

/** Requests share the rate equally. A new connection costs a round trip, and a cut ends them all. */
function linkOf({ megabits, roundTripMs, cutEveryMs, downMs = 0 }: Link) {
  const sending = new Set<{ left: number; sent: () => void }>();
  const open = new Set<(error: Error) => void>();
  let idle = 0;
  let upAt = 0;

  setInterval(() => {
    const sharing = sending.size;
    let bytes = megabits * 125 * TICK_MS;
    for (const [index, request] of [...sending].sort((a, b) => a.left - b.left).entries()) {
      const share = Math.min(request.left, bytes / (sharing - index));
      bytes -= share;
      request.left -= share;
      if (request.left > 0) continue;
      sending.delete(request);
      request.sent();
    }
  }, TICK_MS);
  if (cutEveryMs)
    setInterval(() => {
      idle = 0;
      upAt = Date.now() + downMs;
      open.forEach((cut) => cut(new Error('The connection was lost.')));
      [open, sending].forEach((all) => all.clear());
    }, cutEveryMs);

  const request = (left: number) =>
    new Promise<void>((resolve, cut) => {
      if (Date.now() < upAt) return cut(new Error('There is no signal.'));
      open.add(cut);
      void (async () => {
        if (idle > 0) idle -= 1;
        else await sleep(roundTripMs);
        if (open.has(cut)) await new Promise<void>((sent) => sending.add({ left, sent }));
        await sleep(roundTripMs);
        if (open.delete(cut)) idle += 1;
        resolve();
      })();
    });
  return { request };
}

/** The share of the link that a file of a minute's length gets. */
async function shareUsed(conditions: Link) {
  const link = linkOf(conditions);
  const layout = { sizeBytes: conditions.megabits * 125 * 60_000, partBytes: PART_BYTES };
  const stored = new Set<number>();
  async function urlsFrom(from: number, count: number, skipped = new Set<number>()) {
    await link.request(500).then(() => sleep(40));
    const runs = missingRuns(layout, skipped, () => count, from);
    return Array.from({ length: URLS_AT_ONCE }, () => runs.next().value).flatMap((run) =>
      run ? { ...run, url: `${run.number}` } : [],
    );
  }
  const store = signedPartStore(
    {
      start: async () => ({
        ...{ completed: false, partBytes: PART_BYTES, storedParts: [...stored] },
        urls: await urlsFrom(1, FIRST_RUN, stored),
      }),
      sign: ({ from, sizeBytes }) =>
        urlsFrom(from, 2 ** Math.ceil(Math.log2(Math.ceil(sizeBytes / PART_BYTES)))),
      complete: () => link.request(500).then(() => 'done'),
    },
    async (url, { length }) => {
      await link.request(length + 700);
      for (let at = 0; at < length; at += PART_BYTES) stored.add(Number(url) + at / PART_BYTES);
      return 200;
    },
  );

  const file = { id: crypto.randomUUID(), target: { kind: 'profile' }, ...layout } as const;
  const readPart = async (_offset: number, length: number) => zeros.subarray(0, length);
  const startedAt = Date.now();
  let share = 0;
  /** As the outbox does, it starts again after an error. */
  function send() {
    uploadFile({ store, file, readPart }).then(
      () => (share = 60_000 / (Date.now() - startedAt)),
      () => setTimeout(send, 1_000),
    );
  }
  send();
  while (!share && Date.now() < startedAt + 600_000) await vi.advanceTimersByTimeAsync(1_000);
  vi.clearAllTimers();
  return share;
}

test.each([
  { megabits: 1, roundTripMs: 100 },
  { megabits: 20, roundTripMs: 100 },
  { megabits: 20, roundTripMs: 300 },
  { megabits: 200, roundTripMs: 40 },
  { megabits: 8, roundTripMs: 60, cutEveryMs: 10_000 },
  { megabits: 20, roundTripMs: 100, cutEveryMs: 10_000 },
  { megabits: 100, roundTripMs: 100, cutEveryMs: 10_000 },
])('uses nine tenths of %o', async (link) => {
  expect(await shareUsed(link)).toBeGreaterThan(0.9);
});

test('a fast link is not left idle while its runs grow', async () => {
  expect(await shareUsed({ megabits: 200, roundTripMs: 300 })).toBeGreaterThan(0.92);
});

test.each([
  { megabits: 0.3, roundTripMs: 300, cutEveryMs: 10_000 },
  { megabits: 1, roundTripMs: 100, cutEveryMs: 3_300 },
  { megabits: 5, roundTripMs: 600, cutEveryMs: 7_000 },
])('uses half of a link as poor as %o', async (link) => {
  expect(await shareUsed(link)).toBeGreaterThan(0.5);
});

test.each([
  { megabits: 0.5, roundTripMs: 100, cutEveryMs: 18_000, downMs: 8_000 },
  { megabits: 1, roundTripMs: 100, cutEveryMs: 17_000, downMs: 10_000 },
  { megabits: 0.2, roundTripMs: 300, cutEveryMs: 35_000, downMs: 10_000 },
])('finishes through outages that outlast its tries, on %o', async (link) => {
  const shareUp = 1 - link.downMs / link.cutEveryMs;
  expect(await shareUsed(link)).toBeGreaterThan(shareUp / 3);
});
