import { FIRST_RUN, LONGEST_RUN } from './parts';

/** As many as a browser opens to one host. */
export const MOST_AT_ONCE = 6;

/** How long a run may take: briefly at first, and longer as the link proves steady. */
const BRIEF_MS = 300;
const LONGEST_MS = 4_000;
const SHARE_OF_STEADY_TIME = 1 / 40;
/** A run that takes longer than this does so for its size, and not for the distance. */
const FARTHEST_MS = 1_000;

export interface Gauge {
  /** The most parts that one request should carry. */
  runLength(): number;
  /** How many parts to have under way. */
  allowance(): number;
  /** Runs that start together end together, and leave the link idle while they await their answers. */
  headStartMs(parts: number): number;
  arrived(startedAt: number, parts: number): void;
  lost(startedAt: number): void;
}

/**
 * Learns how much of one upload to have under way. Too little leaves the link idle, and all of it
 * has to be sent again after a drop. It grows while runs arrive soon, and shrinks only on a loss.
 */
export function createGauge(): Gauge {
  let runLength = FIRST_RUN;
  let allowance = 4 * FIRST_RUN;
  let msPerPart = 10;
  /** Since the last loss, and no older than the rate needs. */
  let arrivals: { at: number; parts: number }[] = [];
  let steadySince = 0;
  let lostAt = -Infinity;
  let quickestMs = Infinity;
  let quickestAtLoss = Infinity;

  const briefMs = (): number => Math.max(BRIEF_MS, 2 * Math.min(quickestMs, FARTHEST_MS));

  function allow(parts: number): void {
    allowance = Math.min(Math.max(parts, 1), MOST_AT_ONCE * LONGEST_RUN);
    while (allowance > runLength * MOST_AT_ONCE) runLength *= 2;
    while (allowance <= runLength * 2 && runLength > 1) runLength /= 2;
  }

  return {
    runLength: () => runLength,
    allowance: () => allowance,
    headStartMs: (parts) => Math.min(0.7 * parts * msPerPart, briefMs() / 5),

    arrived(startedAt, parts) {
      const now = Date.now();
      if (arrivals.length === 0) steadySince = startedAt;
      quickestMs = Math.min(quickestMs, now - startedAt);
      const since = Math.max(steadySince, now - 2 * Math.max(now - startedAt, 1));
      arrivals = [...arrivals.filter(({ at }) => at > since), { at: now, parts }];
      msPerPart = Math.max(now - since, 1) / arrivals.reduce((sum, run) => sum + run.parts, 0);
      const earnedMs = Math.min((now - steadySince) * SHARE_OF_STEADY_TIME, LONGEST_MS);
      allow(Math.max(allowance, Math.max(briefMs(), earnedMs) / msPerPart));
    },

    lost(startedAt) {
      // One drop takes all the runs under way, and those that then meet its dead connections.
      if (startedAt < lostAt + BRIEF_MS) return;
      lostAt = Date.now();
      // Runs that queue behind each other hide how near the store is, so fewer are tried for as long
      // as that shows it to be nearer.
      const probing = briefMs() > 3 * BRIEF_MS && quickestMs < 0.8 * quickestAtLoss;
      const fits = Math.min(allowance, briefMs() / msPerPart);
      allow(arrivals.length === 0 ? allowance / 4 : probing ? fits / 2.5 : fits);
      quickestAtLoss = quickestMs;
      arrivals = [];
    },
  };
}
