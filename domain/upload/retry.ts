import { Refusal } from '../refusal';
import { sleep, unlessAborted } from './waiting';

const PAUSES_MS = [0, 500, 1_500, 4_000];

/** Tries a few times, and then throws the last error. After a Refusal or an abort it tries no more. */
export async function retry<T>(signal: AbortSignal, attempt: () => Promise<T>): Promise<T> {
  for (const pause of PAUSES_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (error instanceof Refusal) throw error;
      await unlessAborted(signal, () => sleep(pause));
    }
  }
  return attempt();
}
