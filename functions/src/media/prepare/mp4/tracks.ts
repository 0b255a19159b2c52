import { unusable } from '../prepared';
import type { Span } from '../source';
import { child, children, isWide, readTime, required, writeTime, type Box } from './boxes';

export interface Track {
  id: number;
  /** "vide", "soun", "meta" and so on. */
  handler: string;
  box: Box;
  /** The sample table, which says where in the file each sample lies. */
  table: Box;
}

const MAX_TRACKS = 256;

export function tracksOf(movie: Box): Track[] {
  const boxes = children(movie, 'trak');
  if (boxes.length > MAX_TRACKS) throw unusable('damaged');
  return boxes.map((box) => {
    const header = required(box, 'tkhd');
    return {
      id: header.body.readUInt32BE(isWide(header) ? 20 : 12),
      handler: required(box, 'mdia', 'hdlr').body.toString('latin1', 8, 12),
      box,
      table: required(box, 'mdia', 'minf', 'stbl'),
    };
  });
}

// A movie's header and a track's media header begin alike, so these three serve both.

export function timescaleOf(header: Box): number {
  const timescale = header.body.readUInt32BE(isWide(header) ? 20 : 12);
  if (timescale === 0) throw unusable('damaged');
  return timescale;
}

export function secondsOf(header: Box): number {
  return readTime(header, isWide(header) ? 24 : 16) / timescaleOf(header);
}

export function setSeconds(header: Box, seconds: number): void {
  writeTime(header, isWide(header) ? 24 : 16, seconds * timescaleOf(header));
}

/** How many of the track's own units make a second. */
export function scaleOf(track: Track): number {
  return timescaleOf(required(track.box, 'mdia', 'mdhd'));
}

/** As it is shown: a phone held upright stores its picture sideways, with a turn in the matrix. */
export function pictureSize(track: Track): { width: number; height: number } {
  const header = required(track.box, 'tkhd');
  const matrix = header.body.subarray(isWide(header) ? 52 : 40);
  const [width, height] = [matrix.readUInt16BE(36), matrix.readUInt16BE(40)];
  const turned = matrix.readInt32BE(0) === 0 && matrix.readInt32BE(4) !== 0;
  return turned ? { width: height, height: width } : { width, height };
}

export function chunkTable({ table }: Track): Box | undefined {
  return child(table, 'co64') ?? child(table, 'stco');
}

/** Where that table holds the start of a chunk, counted from 1. */
export function chunkEntry({ type }: Box, chunk: number): number {
  // No file reaches 4 GB, so the low half of a 64-bit offset is all of it.
  return 4 + chunk * (type === 'co64' ? 8 : 4);
}

/** Visits where each chunk starts. A number that `visit` returns becomes the chunk's new start. */
export function eachChunk(track: Track, visit: (start: number) => number | void): void {
  const box = chunkTable(track);
  if (!box) return;
  for (let chunk = 1; chunk <= box.body.readUInt32BE(4); chunk++) {
    const moved = visit(box.body.readUInt32BE(chunkEntry(box, chunk)));
    if (typeof moved === 'number') box.body.writeUInt32BE(moved, chunkEntry(box, chunk));
  }
}

export function chunkStarts(track: Track): number[] {
  const starts: number[] = [];
  eachChunk(track, (start) => void starts.push(start));
  return starts;
}

export function chunkSpans(track: Track): Span[] {
  const starts = chunkStarts(track);
  if (!starts.length) return [];
  const runs = required(track.table, 'stsc').body;
  const sizes = required(track.table, 'stsz').body;
  const commonSize = sizes.readUInt32BE(4);
  let run = 0;
  let sample = 0;
  return starts.map((start, index) => {
    while (run + 1 < runs.readUInt32BE(4) && runs.readUInt32BE(20 + run * 12) <= index + 1) run++;
    const count = Math.min(runs.readUInt32BE(12 + run * 12), sizes.readUInt32BE(8) - sample);
    let length = commonSize * count;
    for (let at = sample; !commonSize && at < sample + count; at++) {
      length += sizes.readUInt32BE(12 + at * 4);
    }
    sample += count;
    return { start, end: start + length };
  });
}

/** Null where the table may not tell the whole length of each chunk, as with uncompressed sound. */
export function exactSpans(track: Track): Span[] | null {
  const sizes = child(track.table, 'stsz')?.body;
  if (!sizes || sizes.readUInt32BE(4) !== 0) return null;
  const spans = chunkSpans(track);
  let unplaced = spans.reduce((sum, { start, end }) => sum - (end - start), 0);
  for (let at = 0; at < sizes.readUInt32BE(8); at++) unplaced += sizes.readUInt32BE(12 + at * 4);
  return unplaced === 0 ? spans : null;
}
