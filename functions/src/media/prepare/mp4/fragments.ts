import { MB } from '@domain/limits';
import { unusable } from '../prepared';
import type { Source, Span } from '../source';
import { child, children, load, readTime, required, type Box, type FileBox } from './boxes';

/** One track's samples, gathered from all fragments. Times are in the track's own units. */
export interface Samples {
  startTime: number;
  endTime: number;
  durations: number[];
  sizes: number[];
  /** How much later than it is decoded each sample is shown. */
  delays: number[];
  /** Counted from 1. */
  keyFrames: number[];
  chunks: (Span & { count: number; description: number })[];
}

interface Defaults {
  description: number;
  duration: number;
  size: number;
  flags: number;
}

/** Some 23 hours of sound, or 14 of video with sound. */
const MAX_SAMPLES = 4_000_000;
export const NOT_A_KEY_FRAME = 0x10000;

/** Reads, in order, the fields that a box has only if its flags say so. */
function optionalFields({ body }: Box): (flag: number, bytes?: 4 | 8) => number | undefined {
  const flags = body.readUInt32BE(0);
  let at = 8;
  return (flag, bytes = 4) => (flags & flag ? body.readUInt32BE((at += bytes) - 4) : undefined);
}

/** A gap before a fragment, as when frames were dropped, lengthens the sample before it. */
function continueAt(samples: Samples, time: number): void {
  const last = samples.durations.pop();
  if (last === undefined) {
    samples.startTime = samples.endTime = time;
    return;
  }
  const duration = Math.max(1, last + time - samples.endTime);
  samples.durations.push(duration);
  samples.endTime += duration - last;
}

/** Adds a run's samples, as far as the file holds them, and returns where they end. */
function addRun(samples: Samples, run: Box, usual: Defaults, base: number, room: Span): number {
  const field = optionalFields(run);
  const offset = field(0x1);
  const firstFlags = field(0x4);
  const start = offset === undefined ? room.start : base + (offset | 0);
  let end = start;
  let count = 0;
  for (; count < run.body.readUInt32BE(4); count++) {
    const duration = field(0x100) ?? usual.duration;
    const size = field(0x200) ?? usual.size;
    const flags = field(0x400) ?? (count === 0 ? firstFlags : undefined) ?? usual.flags;
    if (end + size > room.end) break;
    samples.delays.push((field(0x800) ?? 0) | 0);
    samples.durations.push(duration);
    samples.sizes.push(size);
    if (!(flags & NOT_A_KEY_FRAME)) samples.keyFrames.push(samples.sizes.length);
    samples.endTime += duration;
    end += size;
  }
  if (count) samples.chunks.push({ start, end, count, description: usual.description });
  return end;
}

/** By track id. Browsers record in fragments, since they cannot go back to write an index. */
export async function readFragments(
  source: Source,
  movie: Box,
  fragments: readonly FileBox[],
): Promise<Map<number, Samples>> {
  const settings = children(movie, 'mvex').flatMap((box) => children(box, 'trex'));
  const presets = new Map(settings.map(({ body }) => [body.readUInt32BE(4), body]));
  const tracks = new Map<number, Samples>();
  let total = 0;

  for (const fragment of fragments) {
    // A recording that was cut off may end within the heading of a fragment.
    if (fragment.end === source.size) break;
    let reached = fragment.start;
    for (const part of children(await load(source, fragment, 16 * MB), 'traf')) {
      const header = required(part, 'tfhd');
      const id = header.body.readUInt32BE(4);
      const preset = presets.get(id);
      if (!preset) throw unusable('damaged');
      const field = optionalFields(header);
      const fromFragment = header.body.readUInt32BE(0) & 0x20000;
      const base = field(0x1, 8) ?? (fromFragment ? fragment.start : reached);
      const usual: Defaults = {
        description: field(0x2) ?? preset.readUInt32BE(8),
        duration: field(0x8) ?? preset.readUInt32BE(12),
        size: field(0x10) ?? preset.readUInt32BE(16),
        flags: field(0x20) ?? preset.readUInt32BE(20),
      };

      const lists = { durations: [], sizes: [], delays: [], keyFrames: [], chunks: [] };
      const samples = tracks.get(id) ?? { startTime: 0, endTime: 0, ...lists };
      tracks.set(id, samples);
      const time = child(part, 'tfdt');
      if (time) continueAt(samples, readTime(time, 4));
      reached = base;
      for (const run of children(part, 'trun')) {
        if ((total += run.body.readUInt32BE(4)) > MAX_SAMPLES) throw unusable('damaged');
        reached = addRun(samples, run, usual, base, { start: reached, end: source.size });
      }
    }
  }
  return new Map([...tracks].filter(([, samples]) => samples.chunks.length > 0));
}
