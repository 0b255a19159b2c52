// Writes the boxes that turn a plain MP4's bytes into the fragments that MediaSource takes.
import { boxHeader, makeBox, required, table, words } from '../prepare/mp4/boxes';
import { NOT_A_KEY_FRAME } from '../prepare/mp4/fragments';
import type { Span } from '../prepare/source';
import { HEAD_START_SEC, type Movie, type StreamTrack } from './movie';
import type { Sample } from './samples';

export interface TrackSample extends Sample {
  track: StreamTrack;
}

const VERSION_1 = 1 << 24;
const IN_THIS_FILE = 1;
const OFFSETS_FROM_FRAGMENT = 0x20000;
/** A run states where it starts, and each sample's duration, size, flags and delay. */
const ALL_RUN_FIELDS = 0xf01;
const STANDS_ALONE = 0x2000000;
const NEEDS_OTHERS = 0x1000000;

/** A track without its samples, its edits and QuickTime's extras. Its header holds the rotation. */
function emptyTrack({ box, handler, codec }: StreamTrack): Buffer {
  const samples = makeBox('stbl', [
    codec.description,
    ...['stts', 'stsc', 'stco'].map((type) => table(type, 1, [])),
    makeBox('stsz', [words([0, 0, 0])]),
  ]);
  const place = makeBox('dref', [words([0, 1]), makeBox('url ', [words([IN_THIS_FILE])])]);
  const kind =
    handler === 'vide' ? makeBox('vmhd', [words([1, 0, 0])]) : makeBox('smhd', [words([0, 0])]);
  return makeBox('trak', [
    required(box, 'tkhd').bytes,
    makeBox('mdia', [
      required(box, 'mdia', 'mdhd').bytes,
      makeBox('hdlr', [words([0, 0]), Buffer.from(handler), Buffer.alloc(13)]),
      makeBox('minf', [kind, makeBox('dinf', [place]), samples]),
    ]),
  ]);
}

export function initSegment({ header, tracks }: Movie): Buffer {
  const presets = tracks.map(({ id }) => makeBox('trex', [words([0, id, 1, 0, 0, 0])]));
  return Buffer.concat([
    makeBox('ftyp', [Buffer.from('iso6'), words([0]), Buffer.from('iso6')]),
    makeBox('moov', [header.bytes, ...tracks.map(emptyTrack), makeBox('mvex', presets)]),
  ]);
}

/** Samples that touch in the file share a run. */
function runsOf(samples: readonly Sample[]): [Sample, ...Sample[]][] {
  const runs: [Sample, ...Sample[]][] = [];
  for (const sample of samples) {
    const run = runs.at(-1);
    if (run?.at(-1)?.end === sample.start) run.push(sample);
    else runs.push([sample]);
  }
  return runs;
}

function runBox(run: [Sample, ...Sample[]], moved: number): Buffer {
  const rows = run.flatMap(({ duration, start, end, isKey, delay }) => [
    duration,
    end - start,
    isKey ? STANDS_ALONE : NEEDS_OTHERS | NOT_A_KEY_FRAME,
    delay,
  ]);
  const fields = [VERSION_1 | ALL_RUN_FIELDS, run.length, run[0].start + moved];
  return makeBox('trun', [words(fields), words(rows)]);
}

function trackPart(track: StreamTrack, samples: readonly Sample[], moved: number): Buffer {
  // A fragment's time cannot be negative, so all are late by the head start.
  const time = (samples[0]?.time ?? 0) + track.shift + HEAD_START_SEC * track.scale;
  return makeBox('traf', [
    makeBox('tfhd', [words([OFFSETS_FROM_FRAGMENT, track.id])]),
    makeBox('tfdt', [words([VERSION_1, Math.floor(time / 2 ** 32), time])]),
    ...runsOf(samples).map((run) => runBox(run, moved)),
  ]);
}

/** What must stand before a span of the file, to make a fragment of the samples in it. */
export function headingOf(span: Span, samples: readonly TrackSample[]): Buffer {
  const tracks = [...new Set(samples.map(({ track }) => track))];
  const withLength = (headingBytes: number): Buffer =>
    Buffer.concat([
      makeBox('moof', [
        // Fragments are numbered in rising order, as their places in the file are.
        makeBox('mfhd', [words([0, span.start])]),
        ...tracks.map((track) =>
          trackPart(
            track,
            samples.filter((sample) => sample.track === track),
            headingBytes - span.start,
          ),
        ),
      ]),
      boxHeader('mdat', span.end - span.start),
    ]);
  return withLength(withLength(0).length);
}
