// Every maker has its own spot for the location, so all goes but what a player needs.
import { MB } from '@domain/limits';
import type { Patch } from '../rewrite';
import type { Source, Span } from '../source';
import { blank, boxHeader, children, type Box, type FileBox } from './boxes';
import { chunkStarts, exactSpans, type Track } from './tracks';

const NEEDED_IN_FILE = ['ftyp', 'mdat', 'moof', 'mfra', 'sidx', 'styp'];
const NEEDED_IN = new Map([
  ['moov', ['mvhd', 'iods', 'trak', 'mvex']],
  ['trak', ['tkhd', 'tapt', 'tref', 'edts', 'mdia']],
  ['mdia', ['mdhd', 'hdlr', 'elng', 'minf']],
  ['minf', ['vmhd', 'smhd', 'gmhd', 'nmhd', 'sthd', 'hdlr', 'dinf', 'stbl']],
]);

const PLAYED_TRACKS = ['vide', 'soun', 'auxv', 'pict', 'tmcd', 'clcp'];
const SUBTITLE_TRACKS = ['text', 'sbtl', 'subt'];

/** Drones and dashboard cameras write their position as subtitles. */
const POSITION = /GPS|latitude|\$G[PN][A-Z]{3}|\d\.\d{4,}\D{1,20}\d{1,3}\.\d{4,}/i;
const SUBTITLES_CHECKED = 8;

/** A longer gap is no old index. It may be recording that a damaged index has lost track of. */
const LONGEST_GAP = 4 * MB;

export async function mayHoldPlace(
  source: Source,
  track: Track,
  spans: () => Span[],
): Promise<boolean> {
  if (!SUBTITLE_TRACKS.includes(track.handler)) return !PLAYED_TRACKS.includes(track.handler);
  for (const { start, end } of spans().slice(0, SUBTITLES_CHECKED)) {
    const text = await source.read(start, Math.min(end - start, 4_096));
    if (POSITION.test(text.toString('latin1'))) return true;
  }
  return false;
}

/** Blanks user data, metadata keys, XMP and makers' own boxes, at every level of the movie. */
export function blankNotes(box: Box): void {
  const needed = NEEDED_IN.get(box.type);
  if (!needed) return;
  for (const part of children(box)) {
    if (needed.includes(part.type)) blankNotes(part);
    else blank(part);
  }
}

/** Blanks what lies beside the movie: XMP, trailers, and padding, where editors leave old indexes. */
export function blankStrays(boxes: readonly FileBox[], sampleStarts: readonly number[]): Patch[] {
  const starts = Float64Array.from(sampleStarts).sort();
  let next = 0;
  return boxes
    .filter(({ type, start, end }) => {
      while ((starts[next] ?? Infinity) < start) next++;
      // After a wrong size, the recording itself can look like a stray box.
      return !NEEDED_IN_FILE.includes(type) && (starts[next] ?? Infinity) >= end;
    })
    .map(({ start, end }) => ({ start, end, bytes: boxHeader('free', end - start - 8) }));
}

/** Blanks the gaps between samples, where a recorder leaves the indexes that it wrote on the way. */
export function blankGaps(boxes: readonly FileBox[], tracks: readonly Track[]): Patch[] {
  const inUse = tracks
    .flatMap(
      (track) => exactSpans(track) ?? chunkStarts(track).map((start) => ({ start, end: Infinity })),
    )
    .concat(
      boxes.map((box) =>
        box.type === 'mdat' ? { ...box, end: box.start + box.headerBytes } : box,
      ),
    )
    .sort((a, b) => a.start - b.start);
  const fileEnd = boxes.at(-1)?.end ?? 0;
  let reached = 0;
  return inUse.flatMap((span, index) => {
    const end = inUse[index + 1]?.start ?? fileEnd;
    reached = Math.max(reached, span.end === Infinity ? end : span.end);
    return reached < end && end - reached <= LONGEST_GAP ? { start: reached, end } : [];
  });
}
