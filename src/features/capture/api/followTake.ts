import { MB } from '@domain/limits';
import { toWaveform } from '@domain/waveform';
import { MAX_TAKE_BYTES, type Ending, type Recording } from '@/services/recording';
import { noteTake, type TakeDeps, type TakeNote } from './takes';

const LEVELS_PER_SECOND = 10;
const CHECK_MS = 3000;
/** A recorder that hits the very end of the disk cannot finish its file. */
const RESERVE_BYTES = 40 * MB;

export async function isDiskFull({ system }: Pick<TakeDeps, 'system'>): Promise<boolean> {
  return (await system.freeBytes().catch(() => Infinity)) < RESERVE_BYTES;
}

/** Stays with a take to its end: keeps its note current, and stops it short of the limits. */
export async function followTake(
  deps: TakeDeps,
  recording: Recording,
  about: Pick<TakeNote, 'id' | 'kind' | 'audience'>,
  onProgress: (seconds: number, levels: readonly number[]) => void,
): Promise<{ note: TakeNote; ending: Ending }> {
  const levels: number[] = [];
  let seconds = 0;
  let limit: Ending | undefined;

  function note(): TakeNote {
    return { ...about, version: 1, path: recording.path, seconds, waveform: toWaveform(levels) };
  }

  function stopAt(reached: Ending): void {
    limit ??= reached;
    recording.stop();
  }

  function sample(): void {
    const progress = recording.progress();
    seconds = progress.seconds;
    // Timers run late or not at all behind the lock screen, and the levels must stay evenly spaced.
    while (levels.length < seconds * LEVELS_PER_SECOND) levels.push(progress.level);
    if (progress.bytes >= MAX_TAKE_BYTES) stopAt('size-limit');
    onProgress(seconds, levels);
  }

  async function check(): Promise<void> {
    // The note is only a safety net: the take goes on without it.
    await noteTake(deps, note()).catch(() => undefined);
    if (await isDiskFull(deps)) stopAt('disk-full');
  }

  let checked = check();
  const sampling = setInterval(sample, 1000 / LEVELS_PER_SECOND);
  const checking = setInterval(() => (checked = checked.then(check)), CHECK_MS);
  const ending = await recording.ended;
  clearInterval(sampling);
  clearInterval(checking);
  // A recorder that ran out of room by itself does not always say so.
  await (ending === 'stopped' ? checked : checked.then(check));
  return { note: note(), ending: limit ?? ending };
}
