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
}

/** Requests share the rate equally. A new connection costs a round trip, and a cut ends them all. */
function linkOf({ megabits, roundTripMs, cutEveryMs }: Link) {
  const sending = new Set<{ left: number; sent: () => void }>();
  const open = new Set<(error: Error) => void>();
  let idle = 0;

  const timers = [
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
    }, TICK_MS),
    cutEveryMs &&
      setInterval(() => {
        idle = 0;
        open.forEach((cut) => cut(new Error('The connection was lost.')));
        [open, sending].forEach((all) => all.clear());
      }, cutEveryMs),
  ];

  const request = (left: number) =>
    new Promise<void>((resolve, cut) => {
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
  return { request, close: () => timers.forEach(clearInterval) };
}

/** The share of the link that a file of a minute's length gets. */
async function shareUsed(conditions: Link) {
  const link = linkOf(conditions);
  const layout = { sizeBytes: conditions.megabits * 125 * 60_000, partBytes: PART_BYTES };
  async function urlsFrom(from: number, count: number) {
    await link.request(500).then(() => sleep(40));
    const runs = missingRuns(layout, new Set(), () => count, from);
    return Array.from({ length: URLS_AT_ONCE }, () => runs.next().value).flatMap((run) =>
      run ? { ...run, url: 'signed' } : [],
    );
  }
  const store = signedPartStore(
    {
      start: async () => ({
        ...{ completed: false, partBytes: PART_BYTES, storedParts: [] },
        urls: await urlsFrom(1, FIRST_RUN),
      }),
      sign: ({ from, sizeBytes }) =>
        urlsFrom(from, 2 ** Math.ceil(Math.log2(Math.ceil(sizeBytes / PART_BYTES)))),
      complete: () => link.request(500).then(() => 'done'),
    },
    (_url, bytes) => link.request(bytes.length + 700).then(() => 200),
  );

  const startedAt = Date.now();
  const upload = uploadFile({
    store,
    file: { id: 'file', target: { kind: 'profile' }, sizeBytes: layout.sizeBytes },
    readPart: async (_offset, length) => zeros.subarray(0, length),
  })
    .then(
      () => 60_000 / (Date.now() - startedAt),
      () => 0,
    )
    .finally(link.close);
  let ended = false;
  void upload.then(() => (ended = true));
  while (!ended) await vi.advanceTimersByTimeAsync(1_000);
  return upload;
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

test.each([
  { megabits: 0.3, roundTripMs: 300, cutEveryMs: 10_000 },
  { megabits: 1, roundTripMs: 100, cutEveryMs: 3_300 },
  { megabits: 5, roundTripMs: 600, cutEveryMs: 7_000 },
])('uses half of a link as poor as %o', async (link) => {
  expect(await shareUsed(link)).toBeGreaterThan(0.5);
});
