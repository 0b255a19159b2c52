import { child, fileBoxes, load, required, type Box } from '../prepare/mp4/boxes';
import { MAX_INDEX_BYTES } from '../prepare/mp4/prepareMp4';
import { scaleOf, secondsOf, timescaleOf, tracksOf, type Track } from '../prepare/mp4/tracks';
import type { Source } from '../prepare/source';
import { codecOf, type Codec } from './codecs';
import { shiftOf } from './edits';
import { longestDuration, sampleOf, type Sample } from './samples';

export interface StreamTrack extends Track {
  codec: Codec;
  /** How many of its units make a second. */
  scale: number;
  /** From its own times to the movie's, in its units. */
  shift: number;
}

/** The index of a video that can be streamed. */
export interface Movie {
  header: Box;
  /** The picture, then the sound if it has any. */
  tracks: [StreamTrack, ...StreamTrack[]];
  durationSec: number;
  fileBytes: number;
  indexBytes: number;
}

/** A track may begin this long before the movie does, as sound does to prime its decoder. */
export const HEAD_START_SEC = 2;
// A stream plays only where it has every track, so they must begin and end with the movie.
const LATEST_START_SEC = 0.25;
const EARLIEST_END_SEC = 2;
/** A stream stalls at a longer still or silence, as a screen recording may have. */
const LONGEST_SAMPLE_SEC = 2;

export function decodedSec({ scale, shift }: StreamTrack, { time }: Sample): number {
  return (time + shift) / scale;
}

export function shownSec(track: StreamTrack, sample: Sample): number {
  return decodedSec(track, sample) + sample.delay / track.scale;
}

function forStreaming(track: Track, header: Box): StreamTrack | null {
  const codec = codecOf(track);
  const shift = shiftOf(track, timescaleOf(header));
  if (!codec || shift === null) return null;
  const streamed = { ...track, codec, shift, scale: scaleOf(track) };
  const first = sampleOf(track, 0);
  const startSec = shownSec(streamed, first);
  const endSec = startSec + secondsOf(required(track.box, 'mdia', 'mdhd'));
  // A stream drops a key frame that lies before its start, and with it every frame up to the next.
  const opens = track.handler === 'soun' || (first.isKey && first.delay + shift >= 0);
  const fits =
    longestDuration(track) <= LONGEST_SAMPLE_SEC * streamed.scale &&
    decodedSec(streamed, first) >= -HEAD_START_SEC &&
    startSec <= LATEST_START_SEC &&
    endSec >= secondsOf(header) - EARLIEST_END_SEC;
  return opens && fits ? streamed : null;
}

/** Null for anything but one H.264 picture and at most one AAC sound, played from start to end. */
export async function readMovie(source: Source): Promise<Movie | null> {
  const last = (await fileBoxes(source, 'moov')).at(-1);
  if (last?.type !== 'moov') return null;
  const index = await load(source, last, MAX_INDEX_BYTES);
  if (child(index, 'mvex')) return null;

  const header = required(index, 'mvhd');
  const all = tracksOf(index);
  const [pictures = [], sounds = []] = ['vide', 'soun'].map((handler) =>
    all.filter((track) => track.handler === handler),
  );
  if (pictures.length !== 1 || sounds.length > 1) return null;
  const [picture, sound] = [...pictures, ...sounds].map((track) => forStreaming(track, header));
  if (!picture || sound === null) return null;
  return {
    header,
    tracks: sound ? [picture, sound] : [picture],
    durationSec: secondsOf(header),
    fileBytes: source.size,
    indexBytes: index.bytes.length,
  };
}
