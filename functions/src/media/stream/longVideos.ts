// A browser plays a plain MP4 only once it has the whole index, which grows with the video's length.
// So for a long one the server reads the index, and tells the page about a few seconds at a time.
import type { Memory } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import type { Deps } from '../../lib/deps';
import { sourceOf } from '../prepare/source';
import { inlineUrl } from '../urls';
import { readMovie } from './movie';
import type { StretchQuery } from './query';
import { recentMovies } from './recentMovies';
import type { Stretch } from './shapes';
import { planStretch } from './stretch';

/** A shorter video's index loads in about a tenth of a second on a slow link. */
const LONG_SEC = 20;
const MP4_TYPES = ['video/mp4', 'video/quicktime'];

export function isLongVideo({ kind, mimeType, durationSec }: Memory): boolean {
  return kind === 'video' && MP4_TYPES.includes(mimeType ?? '') && (durationSec ?? 0) >= LONG_SEC;
}

/** Gives null for a file that is to be played as it is. */
export function longVideos(
  deps: Pick<Deps, 'store' | 'clock'>,
): (memory: Memory, asked: StretchQuery) => Promise<Stretch | null> {
  const recent = recentMovies(deps.clock);
  return async (memory, asked) => {
    const { store } = deps;
    const { mediaKey, sizeBytes } = memory;
    if (!store || !mediaKey || !sizeBytes || !isLongVideo(memory)) return null;
    try {
      const [movie, url] = await Promise.all([
        recent(mediaKey, () => readMovie(sourceOf(store, mediaKey, sizeBytes))),
        inlineUrl(deps, memory),
      ]);
      return movie && url ? { url, ...planStretch(movie, asked) } : null;
    } catch (error) {
      // The index is at fault, and a browser may yet make something of it.
      if (error instanceof Refusal || error instanceof RangeError) return null;
      throw error;
    }
  };
}
