import { MB } from '@domain/limits';
import type { Movie } from './movie';

const MOST_MOVIES = 64;
const MOST_BYTES = 128 * MB;
const KEPT_MS = 60_000;

type Read = () => Promise<Movie | null>;

/**
 * Holds the indexes of videos that are being watched, so that a seek need not read one again, and
 * people who watch together share one. A stored file never changes under its key.
 */
export function recentMovies(clock: () => number): (key: string, read: Read) => ReturnType<Read> {
  /** The one that was used longest ago comes first. */
  const held = new Map<string, { movie: ReturnType<Read>; bytes: number; usedAt: number }>();

  function makeRoom(): void {
    let bytes = [...held.values()].reduce((sum, entry) => sum + entry.bytes, 0);
    for (const [key, entry] of held) {
      const isRecent = clock() - entry.usedAt < KEPT_MS;
      if (isRecent && bytes <= MOST_BYTES && held.size <= MOST_MOVIES) return;
      held.delete(key);
      bytes -= entry.bytes;
    }
  }

  return async (key, read) => {
    const entry = held.get(key) ?? { movie: read(), bytes: 0, usedAt: 0 };
    entry.usedAt = clock();
    held.delete(key);
    held.set(key, entry);
    try {
      const movie = await entry.movie;
      entry.bytes = movie?.indexBytes ?? 0;
      return movie;
    } catch (error) {
      held.delete(key);
      throw error;
    } finally {
      makeRoom();
    }
  };
}
