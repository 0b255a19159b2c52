import { MB } from '@domain/limits';
import { unusable, type Prepared } from '../prepared';
import type { Rewrite } from '../rewrite';
import type { Source, Span } from '../source';
import { blank, boxHeader, fileBoxes, load, required, type Box } from './boxes';
import { readFragments } from './fragments';
import { endSeconds, joinFragments } from './joinFragments';
import { blankGaps, blankNotes, blankStrays, mayHoldPlace } from './place';
import {
  chunkSpans,
  chunkStarts,
  eachChunk,
  exactSpans,
  pictureSize,
  secondsOf,
  tracksOf,
  type Track,
} from './tracks';

export const MAX_INDEX_BYTES = 64 * MB;

/** The file around its movie box: the brand, what lay before the movie, and what lay after. */
interface Layout {
  brand: Span;
  before: Span;
  after: Span;
}

/** Phones write the index last. With it first, playing starts without a look at the file's end. */
function indexFirst(movie: Box, { brand, before, after }: Layout): Rewrite['pieces'] {
  for (const track of tracksOf(movie)) {
    eachChunk(track, (start) => (start < before.end ? start + movie.bytes.length : start));
  }
  return [brand, movie.bytes, before, after];
}

/** Puts all fragments, headings and all, into one box of data behind their new index. */
function asOnePiece(joined: Box, { brand, after }: Layout): Rewrite['pieces'] {
  const data = boxHeader('mdat', after.end - after.start);
  const shift = brand.end + joined.bytes.length + data.length - after.start;
  for (const track of tracksOf(joined)) eachChunk(track, (start) => start + shift);
  return [brand, joined.bytes, data, after];
}

/** A copy that broke off keeps its whole index. What lacks only its end is still worth having. */
function isMostlyMissing(tracks: readonly Track[], fileBytes: number): boolean {
  const spans = tracks.flatMap((track) => exactSpans(track) ?? []);
  const bytesBefore = (limit: number): number =>
    spans.reduce((sum, { start, end }) => sum + Math.max(0, Math.min(end, limit) - start), 0);
  return bytesBefore(fileBytes) < bytesBefore(Infinity) / 2;
}

/** MP4, MOV, M4A and 3GP. Every byte of sound and picture is kept as it is. */
export async function prepareMp4(source: Source, detectedType: string): Promise<Prepared> {
  const boxes = await fileBoxes(source);
  const index = boxes.find((box) => box.type === 'moov');
  if (!index) throw unusable('empty');
  const movie = await load(source, index, MAX_INDEX_BYTES);
  const headings = boxes.filter((box) => box.type === 'moof');
  const fragments = await readFragments(source, movie, headings);

  const tracks: Track[] = [];
  let placeSpans: Span[] = [];
  for (const track of tracksOf(movie)) {
    const spans = (): Span[] => chunkSpans(track).concat(fragments.get(track.id)?.chunks ?? []);
    if (await mayHoldPlace(source, track, spans)) {
      placeSpans = placeSpans.concat(spans());
      blank(track.box);
    } else if (fragments.has(track.id) || chunkStarts(track).some((at) => at < source.size)) {
      tracks.push(track);
    }
  }
  blankNotes(movie);

  // The chapter pictures of an audiobook are a video track too.
  const sound = tracks.find((track) => track.handler === 'soun');
  const forListening = sound && detectedType === 'audio/mp4';
  const picture = forListening ? undefined : tracks.find((track) => track.handler === 'vide');
  if (!picture && !sound) throw unusable('empty');
  if (isMostlyMissing(tracks, source.size)) throw unusable('damaged');

  const fragmented = tracks.flatMap((track) => {
    const samples = fragments.get(track.id);
    return samples ? { ...track, samples } : [];
  });
  const indexed = tracks.flatMap(chunkStarts);
  const strays = blankStrays(
    boxes.filter((box) => box !== index),
    indexed.concat(fragmented.flatMap(({ samples }) => samples.chunks.map(({ start }) => start))),
  );

  const gaps = headings.length ? [] : blankGaps(boxes, tracks);

  const brandEnd = boxes[0]?.type === 'ftyp' ? boxes[0].end : 0;
  const layout: Layout = {
    brand: { start: 0, end: brandEnd },
    before: { start: brandEnd, end: index.start },
    after: { start: index.end, end: source.size },
  };
  // A movie with both an index and fragments stays in its order, since fragments point into it.
  const mixed = indexed.length > 0 && fragmented.length > 0;
  const joined = indexed.length ? null : joinFragments(movie, fragmented);
  const pieces = mixed
    ? [layout.brand, layout.before, movie.bytes, layout.after]
    : joined
      ? asOnePiece(joined, layout)
      : indexFirst(movie, layout);

  const videoType = /^video\/(quicktime|3gpp)$/.test(detectedType) ? detectedType : 'video/mp4';
  return {
    kind: picture ? 'video' : 'audio',
    mimeType: picture ? videoType : 'audio/mp4',
    durationSec: mixed ? endSeconds(fragmented) : secondsOf(required(joined ?? movie, 'mvhd')),
    ...(picture && pictureSize(picture)),
    body: { pieces, patches: strays.concat(placeSpans, gaps) },
  };
}
