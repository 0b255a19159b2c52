import type { PartOptions } from './mediaStore';
import { createLane, onAbort, unlessAborted } from './waiting';

/** Parts that start together end together, and leave the link idle while they await their answers. */
const HEAD_START_MS = 150;
const FIRST_PATIENCE_MS = 30_000;

export type Pacer = (
  sizeBytes: number,
  send: (options: Required<PartOptions>) => Promise<void>,
) => Promise<void>;

/**
 * Decides when each part of one upload may start, and when a silent one is given up.
 *
 * A drop loses every part under way. So parts share the link only until one fails; after that,
 * each starts as the one before it has left the device.
 */
export function createPacer(signal: AbortSignal): Pacer {
  const turn = createLane(1);
  let steady = true;
  let patienceMs = FIRST_PATIENCE_MS;

  return (sizeBytes, send) =>
    turn(signal, async (letNextStart) => {
      const attempt = new AbortController();
      const forget = onAbort(signal, () => attempt.abort());
      const headStart = setTimeout(() => steady && letNextStart(), HEAD_START_MS);
      const allowedMs = patienceMs;

      function giveUp(): void {
        // The link may only be slow, so the next try gets longer.
        patienceMs = Math.max(patienceMs, allowedMs * 3);
        attempt.abort();
      }
      let silence = setTimeout(giveUp, allowedMs);

      function onProgress(sentBytes: number): void {
        clearTimeout(silence);
        if (!attempt.signal.aborted) silence = setTimeout(giveUp, allowedMs);
        if (sentBytes >= sizeBytes) letNextStart();
      }

      try {
        await unlessAborted(attempt.signal, () => send({ signal: attempt.signal, onProgress }));
      } catch (error) {
        steady = false;
        throw attempt.signal.aborted ? new Error('The connection went silent.') : error;
      } finally {
        clearTimeout(headStart);
        clearTimeout(silence);
        forget();
      }
    });
}
