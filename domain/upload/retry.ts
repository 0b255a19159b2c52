import { Refusal } from '../refusal';
import { sleep, unlessAborted } from './waiting';

const PAUSES_MS = [0, 500, 1_500, 4_000];

/**
 * Tries a few times, and then throws the last error. After a Refusal or an abort it tries no more.
 * The count starts again whenever `progress` has changed between two failures.
 */
export async function retry<T>(
  signal: AbortSignal,
  attempt: () => Promise<T>,
  progress = (): number => 0,
): Promise<T> {
  let failures = 0;
  for (let before = progress(); ;) {
    try {
      return await attempt();
    } catch (error) {
      if (progress() !== before) [failures, before] = [0, progress()];
      const pause = PAUSES_MS[failures++];
      if (error instanceof Refusal || pause === undefined) throw error;
      await unlessAborted(signal, () => sleep(pause));
    }
  }
}
