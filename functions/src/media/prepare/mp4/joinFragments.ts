import {
  child,
  isWide,
  makeBox,
  readTime,
  replacing,
  required,
  table,
  words,
  writeTime,
  type Box,
} from './boxes';
import type { Samples } from './fragments';
import { scaleOf, setSeconds, timescaleOf, type Track } from './tracks';

export interface FragmentedTrack extends Track {
  samples: Samples;
}

/** Pairs of how many times, and what. */
function runLengths(values: readonly number[]): number[] {
  const runs: number[] = [];
  let from = 0;
  values.forEach((value, index) => {
    if (value === values[index + 1]) return;
    runs.push(index + 1 - from, value);
    from = index + 1;
  });
  return runs;
}

function sampleTable({ table: old, handler, samples }: FragmentedTrack): Buffer {
  const { durations, delays, keyFrames, sizes, chunks } = samples;
  const parts = [required(old, 'stsd').bytes, table('stts', 2, runLengths(durations))];
  if (delays.some(Boolean)) {
    parts.push(table('ctts', 2, runLengths(delays), delays.some((delay) => delay < 0) ? 1 : 0));
  }
  if (handler === 'vide' && keyFrames.length) parts.push(table('stss', 1, keyFrames));
  const counts = chunks.flatMap((chunk, index) => [index + 1, chunk.count, chunk.description || 1]);
  const starts = chunks.map((chunk) => chunk.start);
  return makeBox('stbl', [
    ...parts,
    table('stsc', 3, counts),
    makeBox('stsz', [words([0, 0, sizes.length]), words(sizes)]),
    table('stco', 1, starts),
  ]);
}

function setTrackLength({ box }: Track, seconds: number, movieScale: number): void {
  setSeconds(required(box, 'mdia', 'mdhd'), seconds);
  const header = required(box, 'tkhd');
  writeTime(header, isWide(header) ? 28 : 20, seconds * movieScale);

  // Among fragments, a last edit of no length means "to the end". Anywhere else it means nothing.
  const edits = child(box, 'edts', 'elst');
  if (!edits?.body.readUInt32BE(4)) return;
  const last = 8 + (edits.body.readUInt32BE(4) - 1) * (isWide(edits) ? 20 : 12);
  if (readTime(edits, last) === 0) writeTime(edits, last, seconds * movieScale);
}

export function endSeconds(tracks: readonly FragmentedTrack[]): number {
  return Math.max(0, ...tracks.map((track) => track.samples.endTime / scaleOf(track)));
}

/** The index that a fragmented recording lacks. With it, any player shows the length and can seek. */
export function joinFragments(movie: Box, tracks: readonly FragmentedTrack[]): Box {
  const header = required(movie, 'mvhd');
  const startSec = Math.min(...tracks.map((track) => track.samples.startTime / scaleOf(track)));
  setSeconds(header, endSeconds(tracks) - startSec);

  const boxes = tracks.map((track) => {
    const { samples } = track;
    // A track that starts late holds its first sample for longer, which keeps the rest in step.
    const late = Math.round(samples.startTime - startSec * scaleOf(track));
    samples.durations[0] = (samples.durations[0] ?? 0) + late;
    setTrackLength(track, endSeconds([track]) - startSec, timescaleOf(header));
    return replacing(track.box, ['mdia', 'minf', 'stbl'], sampleTable(track));
  });
  const bytes = makeBox('moov', [header.bytes, ...boxes]);
  return { type: 'moov', bytes, body: bytes.subarray(8) };
}
