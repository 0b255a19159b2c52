// Reads a track's tables in place. Hours of video have a million samples, so none is listed ahead.
import { child, required } from '../prepare/mp4/boxes';
import { chunkEntry, chunkTable, type Track } from '../prepare/mp4/tracks';
import { unusable } from '../prepare/prepared';
import type { Span } from '../prepare/source';

/** Times are in the track's own units. */
export interface Sample extends Span {
  /** From 0. */
  number: number;
  /** When it is decoded. */
  time: number;
  duration: number;
  /** How much later than that it is shown. */
  delay: number;
  isKey: boolean;
}

export function sampleCount({ table }: Track): number {
  return required(table, 'stsz').body.readUInt32BE(8);
}

/** Walks a table of "how many times, and what". `skipped` is the sum of the values before `first`. */
function runsFrom(runs: Buffer, first: number): { skipped: number; next(): number } {
  let at = 8;
  let used = first;
  let skipped = 0;
  for (; used >= runs.readUInt32BE(at); at += 8) {
    used -= runs.readUInt32BE(at);
    skipped += runs.readUInt32BE(at) * runs.readInt32BE(at + 4);
  }
  return {
    skipped: skipped + used * runs.readInt32BE(at + 4),
    next() {
      for (; used >= runs.readUInt32BE(at); at += 8) used = 0;
      used++;
      return runs.readInt32BE(at + 4);
    },
  };
}

/** Where in the file each sample lies, from `first` on. */
function* spansFrom(track: Track, first: number): Generator<Span, never> {
  const starts = chunkTable(track);
  if (!starts) throw unusable('damaged');
  const runs = required(track.table, 'stsc').body;
  const sizes = required(track.table, 'stsz').body;
  const commonSize = sizes.readUInt32BE(4);
  const sizeOf = (sample: number): number => commonSize || sizes.readUInt32BE(12 + sample * 4);

  let sample = 0;
  for (let run = 0; run < runs.readUInt32BE(4); run++) {
    let chunk = runs.readUInt32BE(8 + run * 12);
    const perChunk = runs.readUInt32BE(12 + run * 12);
    const isLast = run + 1 === runs.readUInt32BE(4);
    const stop = isLast ? starts.body.readUInt32BE(4) + 1 : runs.readUInt32BE(20 + run * 12);
    if (stop < chunk || perChunk === 0) throw unusable('damaged');
    const passed = Math.min(stop - chunk, Math.floor(Math.max(0, first - sample) / perChunk));
    sample += passed * perChunk;
    for (chunk += passed; chunk < stop; chunk++) {
      let start = starts.body.readUInt32BE(chunkEntry(starts, chunk));
      for (const after = sample + perChunk; sample < after; start += sizeOf(sample++)) {
        if (sample >= first) yield { start, end: start + sizeOf(sample) };
      }
    }
  }
  throw unusable('damaged');
}

/** The last key frame that is not after a sample, or the very first. A track that lists none has only key frames. */
export function keyFinder({ table }: Track): (sample: number) => number {
  const keys = child(table, 'stss')?.body;
  if (!keys) return (sample) => Math.max(0, sample);
  const keyAt = (index: number): number => keys.readUInt32BE(8 + index * 4) - 1;
  return (sample) => {
    let [low, high] = [0, keys.readUInt32BE(4) - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (keyAt(middle) <= sample) low = middle;
      else high = middle - 1;
    }
    return keyAt(low);
  };
}

export function longestDuration({ table }: Track): number {
  const runs = required(table, 'stts').body;
  let longest = 0;
  for (let at = 8; at < 8 + runs.readUInt32BE(4) * 8; at += 8)
    longest = Math.max(longest, runs.readUInt32BE(at + 4));
  return longest;
}

/** The sample that is being decoded at a time, or the nearest one. */
export function sampleAt(track: Track, time: number): number {
  const runs = required(track.table, 'stts').body;
  let left = Math.max(0, time);
  let sample = 0;
  for (let at = 8; at < 8 + runs.readUInt32BE(4) * 8; at += 8) {
    const [count, duration] = [runs.readUInt32BE(at), runs.readUInt32BE(at + 4)];
    if (left < count * duration) return sample + Math.floor(left / duration);
    left -= count * duration;
    sample += count;
  }
  return sample - 1;
}

/** In the order of decoding. */
export function* samplesFrom(track: Track, first: number): Generator<Sample, undefined> {
  const count = sampleCount(track);
  if (first >= count) return;
  const durations = runsFrom(required(track.table, 'stts').body, first);
  const delayTable = child(track.table, 'ctts');
  const delays = delayTable && runsFrom(delayTable.body, first);
  const spans = spansFrom(track, first);
  const keyBefore = keyFinder(track);

  let time = durations.skipped;
  for (let number = first; number < count; number++) {
    const duration = durations.next();
    if (duration < 0) throw unusable('damaged');
    const isKey = keyBefore(number) === number;
    yield { ...spans.next().value, number, time, duration, delay: delays?.next() ?? 0, isKey };
    time += duration;
  }
}

export function sampleOf(track: Track, number: number): Sample {
  const [sample] = samplesFrom(track, number);
  if (!sample) throw unusable('damaged');
  return sample;
}
