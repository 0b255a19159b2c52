import { MB } from '@domain/limits';
import { FileMode } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import type { MediaTools, SealedTake } from '@/services/mediaTools';
import { compressVideo, movieAt } from './compressVideo';
import { fileAt, files } from './files';
import { wrapAac } from './mp4/wrapAac';

/** Late enough for the exposure to have settled. */
const POSTER_MS = 500;
/** Video without its index does not play, but it can be repaired, so it is never thrown away. */
const WORTH_KEEPING_BYTES = MB;
/** The most that a recorder writes before any sound. */
const HEADER_BYTES = 4096;

async function sealVoice(path: string): Promise<SealedTake | null> {
  const take = fileAt(path);
  const wrapped = fileAt(`${path}.m4a`);
  try {
    wrapped.create({ overwrite: true });
    const handle = wrapped.open(FileMode.WriteOnly);
    const durationSec = await wrapAac(
      (offset, length) => files.readPart(path, offset, length),
      (bytes) => handle.writeBytes(bytes),
    ).finally(() => handle.close());
    if (wrapped.size < take.size / 2 - HEADER_BYTES) throw new Error('Not a bare AAC stream');
    if (durationSec !== null) return { uri: wrapped.uri, extension: 'm4a', durationSec };
    wrapped.delete();
    return null;
  } catch {
    // With no room for a second copy, or in a form that is not known, it goes as it is.
    if (wrapped.exists) wrapped.delete();
    return { uri: take.uri, extension: 'aac', durationSec: null };
  }
}

export const mediaTools: MediaTools = {
  compressVideo,

  async makePoster(source, target) {
    try {
      const halfway = ((await movieAt(source))?.durationSec ?? 0) * 500;
      const time = Math.floor(Math.min(POSTER_MS, halfway));
      const frame = await getThumbnailAsync(fileAt(source).uri, { time, quality: 0.8 });
      return await files.adopt(frame.uri, target);
    } catch {
      return null;
    }
  },

  // No library of ours decodes sound on a phone, so a picked file has no waveform.
  async measure(source) {
    return { durationSec: (await movieAt(source))?.durationSec ?? null, waveform: [] };
  },

  async sealTake(path) {
    const take = fileAt(path);
    if (!take.exists) return null;
    if (take.extension === '.aac') return sealVoice(path);
    const movie = await movieAt(path);
    if (!movie?.video && !movie?.audioCodec && take.size < WORTH_KEEPING_BYTES) return null;
    const durationSec = movie?.durationSec ?? null;
    return { uri: take.uri, extension: take.extension.slice(1), durationSec };
  },
};
