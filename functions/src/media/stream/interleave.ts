import type { TrackSample } from './headings';
import { decodedSec, type StreamTrack } from './movie';
import { sampleCount, samplesFrom } from './samples';

/** Reading through this much costs less than another request. */
const LONGEST_GAP = 64 * 1024;
/** A track that is further ahead of the other waits, however the file is laid out. */
const LONGEST_LEAD_SEC = 2.5;

/** Whether a request that has come as far as `end` should go on to `start`. */
export function follows(start: number, end: number): boolean {
  return start >= end && start - end <= LONGEST_GAP;
}

export interface Interleaving {
  /** Undefined once all have been taken. */
  take(): TrackSample | undefined;
  /** How far every track has come. Infinite at the end. */
  reachedSec(): number;
  /** The number of each track's next sample. */
  places(): number[];
}

/** The tracks' samples in the order in which to fetch them: the file's own, where that is a fair one. */
export function interleave(tracks: readonly StreamTrack[], from: readonly number[]): Interleaving {
  const readers = tracks.map((track, index) => {
    const rest = samplesFrom(track, from[index] ?? 0);
    return { track, rest, sample: rest.next().value };
  });
  type Reader = (typeof readers)[number];
  const secOf = ({ track, sample }: Reader): number =>
    sample ? decodedSec(track, sample) : Infinity;
  const startOf = ({ sample }: Reader): number => sample?.start ?? Infinity;
  const reachedSec = (): number => Math.min(...readers.map(secOf));
  let end = -Infinity;

  return {
    reachedSec,
    places: () => readers.map(({ track, sample }) => sample?.number ?? sampleCount(track)),
    take() {
      const latestSec = reachedSec() + LONGEST_LEAD_SEC;
      const due = readers
        .filter((reader) => reader.sample && secOf(reader) <= latestSec)
        .sort((a, b) => startOf(a) - startOf(b));
      const reader = due.find((one) => follows(startOf(one), end)) ?? due[0];
      if (!reader?.sample) return undefined;
      const { track, sample } = reader;
      reader.sample = reader.rest.next().value;
      end = sample.end;
      return { ...sample, track };
    },
  };
}
