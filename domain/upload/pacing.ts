import type { Gauge } from './gauge';
import type { PartOptions } from './mediaStore';
import { createLane, onAbort, sleep, unlessAborted } from './waiting';

const FIRST_PATIENCE_MS = 30_000;

type Send = (options: Required<PartOptions>) => Promise<void>;

/** `plan` is called when the request may start. This resolves with the parts that it carried. */
export type Pacer = (plan: () => { parts: number; send: Send }) => Promise<number>;

/** Decides when each request of one upload may start, and when a silent one is given up. */
export function createPacer(gauge: Gauge, signal: AbortSignal): Pacer {
  const turn = createLane(1);
  const underWay = new Set<Promise<unknown>>();
  let partsUnderWay = 0;
  let patienceMs = FIRST_PATIENCE_MS;

  async function unlessSilent(send: Send): Promise<void> {
    const attempt = new AbortController();
    const forget = onAbort(signal, () => attempt.abort());
    const allowedMs = patienceMs;

    function giveUp(): void {
      // The link may only be slow, so the next try gets longer.
      patienceMs = Math.max(patienceMs, allowedMs * 3);
      attempt.abort();
    }
    let silence = setTimeout(giveUp, allowedMs);

    function onProgress(): void {
      clearTimeout(silence);
      if (!attempt.signal.aborted) silence = setTimeout(giveUp, allowedMs);
    }

    try {
      await unlessAborted(attempt.signal, () => send({ signal: attempt.signal, onProgress }));
    } catch (error) {
      throw attempt.signal.aborted ? new Error('The connection went silent.') : error;
    } finally {
      clearTimeout(silence);
      forget();
    }
  }

  return (plan) =>
    turn(signal, async (letNextStart) => {
      while (underWay.size > 0 && partsUnderWay + gauge.runLength() / 2 > gauge.allowance())
        await Promise.race(underWay);
      const startedAt = Date.now();
      const { parts, send } = plan();
      const sending = unlessSilent(send);
      const ended: Promise<unknown> = sending
        .then(
          () => gauge.arrived(startedAt, parts),
          () => gauge.lost(startedAt),
        )
        .then(() => {
          underWay.delete(ended);
          partsUnderWay -= parts;
        });
      underWay.add(ended);
      partsUnderWay += parts;

      void sleep(gauge.headStartMs(parts)).then(letNextStart);
      await ended;
      await sending;
      return parts;
    });
}
