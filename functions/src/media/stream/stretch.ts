import { MB } from '@domain/limits';
import { unusable } from '../prepare/prepared';
import type { Span } from '../prepare/source';
import { headingOf, initSegment, type TrackSample } from './headings';
import { follows, interleave } from './interleave';
import { HEAD_START_SEC, shownSec, type Movie, type StreamTrack } from './movie';
import { continuation, LONGEST_STRETCH_SEC, type StretchQuery } from './query';
import { keyFinder, sampleAt, sampleOf } from './samples';
import type { Fragment, Stretch } from './shapes';

/** The first stretch is all that loads before Play. Each later one is longer, up to a limit. */
const FIRST_STRETCH_SEC = 1;
const GROWTH = 4;
const MOST_SAMPLES = 4_000;

// For each second that a stretch is meant to last.
const MOST_BYTES = 0.75 * MB;
/** A browser plays nothing of a fragment until it has all of it, so the first ones are small. */
const FRAGMENT_BYTES = 4 * 1024;

// How far a page loads ahead of what it plays: the lesser of these.
const AHEAD_SEC = 40;
const AHEAD_BYTES = 24 * MB;

function sampleAtSec(track: StreamTrack, seconds: number): number {
  return sampleAt(track, seconds * track.scale - track.shift);
}

/** The last key frame that is shown by `seconds`, and the sound from just before it. */
function placesAt({ tracks: [picture, ...sounds] }: Movie, seconds: number): number[] {
  if (seconds === 0) return [0, ...sounds.map(() => 0)];
  const keyBefore = keyFinder(picture);
  let key = sampleOf(picture, keyBefore(sampleAtSec(picture, seconds)));
  while (key.number > 0 && shownSec(picture, key) > seconds) {
    const earlier = keyBefore(key.number - 1);
    if (earlier >= key.number) throw unusable('damaged');
    key = sampleOf(picture, earlier);
  }
  const soundAt = (sound: StreamTrack): number =>
    Math.max(0, sampleAtSec(sound, shownSec(picture, key)) - 1);
  return [key.number, ...sounds.map(soundAt)];
}

/** A fragment takes in a small gap before it, so that one request can fetch a row of them. */
function fragmentsOf(samples: readonly TrackSample[], fragmentBytes: number): Fragment[] {
  const groups: (Span & { members: TrackSample[] })[] = [];
  for (const sample of samples) {
    const last = groups.at(-1);
    const joins = last && follows(sample.start, last.end);
    if (joins && last.end - last.start < fragmentBytes) {
      last.members.push(sample);
      last.end = sample.end;
    } else {
      groups.push({ start: joins ? last.end : sample.start, end: sample.end, members: [sample] });
    }
  }
  return groups.map(({ members, ...span }) => ({
    ...span,
    heading: headingOf(span, members).toString('base64'),
  }));
}

/** Throws where the index contradicts itself, or names bytes that the file lacks. */
export function planStretch(movie: Movie, asked: StretchQuery): Omit<Stretch, 'url'> {
  const { tracks, durationSec, fileBytes } = movie;
  const order = interleave(tracks, 'at' in asked ? placesAt(movie, asked.at) : asked.from);
  const [fromSec, seconds] =
    'at' in asked ? [asked.at, FIRST_STRETCH_SEC] : [order.reachedSec(), asked.seconds];

  const samples: TrackSample[] = [];
  let bytes = 0;
  while (
    order.reachedSec() < fromSec + seconds &&
    bytes < MOST_BYTES * seconds &&
    samples.length < MOST_SAMPLES
  ) {
    const sample = order.take();
    if (!sample || sample.end > fileBytes) throw unusable('damaged');
    samples.push(sample);
    bytes += sample.end - sample.start;
  }

  const untilSec = Math.min(order.reachedSec(), durationSec);
  const next = {
    query: continuation(order.places(), Math.min(seconds * GROWTH, LONGEST_STRETCH_SEC)),
    dueSec: untilSec - Math.min(AHEAD_SEC, (durationSec * AHEAD_BYTES) / fileBytes),
  };
  return {
    type: `video/mp4; codecs="${tracks.map(({ codec }) => codec.name).join()}"`,
    init: initSegment(movie).toString('base64'),
    durationSec,
    offsetSec: -HEAD_START_SEC,
    fragments: fragmentsOf(samples, FRAGMENT_BYTES * seconds),
    untilSec,
    next: order.reachedSec() === Infinity ? null : next,
  };
}
