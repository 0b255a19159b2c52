import { limits } from '@domain/limits';
import { sleep, unlessAborted } from '@domain/upload/waiting';
import { File } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { fileAt, files } from './files';
import { readMovie, type Movie } from './mp4/readMovie';

export const VIDEO_BIT_RATE = 5_000_000;
const LONG_EDGE = 1920;
const SHORT_EDGE = 1080;

export function movieAt(path: string): Promise<Movie | null> {
  return readMovie((offset, length) => files.readPart(path, offset, length));
}

/** The longest edge that keeps a picture of this shape within 1080p. */
function edgeLimit(video: Movie['video'] | undefined): number {
  if (!video?.width || !video.height) return LONG_EDGE;
  const ratio = Math.max(video.width / video.height, video.height / video.width);
  return Math.min(LONG_EDGE, Math.round(SHORT_EDGE * ratio));
}

function playsEverywhere({ isMp4, video, audioCodec }: Movie): boolean {
  return (
    isMp4 &&
    video?.codec === 'avc1' &&
    Math.max(video.width, video.height) <= edgeLimit(video) &&
    (audioCodec ?? 'mp4a') === 'mp4a'
  );
}

/** The compressor has been known to drop the picture, the sound or the end without an error. */
function lostNothing(before: Movie | null, after: Movie | null): boolean {
  if (!after?.video || !after.durationSec) return false;
  const wasSilent = before !== null && before.audioCodec === null;
  return (
    (wasSilent || after.audioCodec !== null) && after.durationSec > (before?.durationSec ?? 0) - 1
  );
}

/** iOS takes the encoder from an app that leaves the front. That is no fault of the video's. */
async function againOnReturn(encode: () => Promise<string>, signal: AbortSignal): Promise<string> {
  const isAway = (): boolean => Platform.OS === 'ios' && AppState.currentState === 'background';
  while (isAway()) await unlessAborted(signal, () => sleep(500));
  let left = false;
  const listener = AppState.addEventListener('change', () => (left ||= isAway()));
  return encode()
    .finally(() => listener.remove())
    .catch((error: unknown) => {
      if (!left || signal.aborted) throw error;
      return againOnReturn(encode, signal);
    });
}

export async function compressVideo(
  source: string,
  target: string,
  signal: AbortSignal,
): Promise<number | null> {
  const original = fileAt(source);
  const before = await movieAt(source);
  const fitToSend = before !== null && playsEverywhere(before);
  const bitRate = before?.durationSec ? (original.size * 8) / before.durationSec : Infinity;
  if (signal.aborted || (fitToSend && bitRate < VIDEO_BIT_RATE * 1.25)) return null;

  const encode = (): Promise<string> =>
    Video.compress(original.uri, {
      compressionMethod: 'manual',
      maxSize: edgeLimit(before?.video),
      // H.264 needs about twice the bits of HEVC for the same picture.
      bitrate: Math.round(Math.min(VIDEO_BIT_RATE, bitRate * 2)),
      getCancellationId: (id) =>
        signal.addEventListener('abort', () => Video.cancelCompression(id)),
    });

  try {
    const uri = await againOnReturn(encode, signal);
    // Where it gives up it hands back the original, which must not be moved.
    if (new File(uri).name === original.name) return null;
    const size = await files.adopt(uri, target);
    const gained = !fitToSend || size < original.size;
    if (gained && size <= limits.fileBytes && lostNothing(before, await movieAt(target)))
      return size;
  } catch {
    // The original goes instead.
  }
  await files.remove(target);
  return null;
}
