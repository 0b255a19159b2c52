import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mediaFile } from '../../../../test/support/mediaFiles';
import {
  children,
  fileBoxes,
  load,
  makeBox,
  replacing,
  required,
  table,
  words,
  type Box,
} from '../prepare/mp4/boxes';
import { readFragments } from '../prepare/mp4/fragments';
import { scaleOf, setSeconds, timescaleOf, tracksOf, type Track } from '../prepare/mp4/tracks';
import { bufferSource } from '../prepare/source';
import { readMovie } from './movie';
import { stretchQuery } from './query';
import { planStretch } from './stretch';

const asBox = (bytes: Buffer): Box => ({
  type: bytes.toString('latin1', 4, 8),
  bytes,
  body: bytes.subarray(8),
});
const topBoxes = (body: Buffer, type: string) => children({ type: '', bytes: body, body }, type);
const [template] = topBoxes(mediaFile('android.mp4'), 'moov');
const [picture, sound] = tracksOf(template);

const trackPlan = fc.record({
  // Repeated until the track is long enough. Times are in hundredths of a second.
  pattern: fc.array(
    fc.record({
      size: fc.integer({ min: 4, max: 900 }),
      duration: fc.constantFrom(4, 4, 10, 50),
      delay: fc.constantFrom(0, 0, 8, -4),
      isKey: fc.boolean(),
    }),
    { minLength: 1, maxLength: 9 },
  ),
  perChunk: fc.array(fc.constantFrom(1, 1, 2, 7, 400), { minLength: 1, maxLength: 3 }),
  skipped: fc.constantFrom(0, 8),
  waited: fc.constantFrom(0, 10),
});
const filePlan = fc.record({
  seconds: fc.integer({ min: 1, max: 45 }),
  tracks: fc.array(trackPlan, { minLength: 1, maxLength: 2 }),
  layout: fc.constantFrom('by time', 'by track', 'backwards'),
  gaps: fc.array(fc.constantFrom(0, 0, 0, 0, 0, 3), { minLength: 1, maxLength: 5 }),
  farApart: fc.boolean(),
  wide: fc.boolean(),
});
type FilePlan = typeof filePlan extends fc.Arbitrary<infer Plan> ? Plan : never;

/** Pairs of how many times, and what, cut every few samples as some writers do. */
function runs(values: number[]) {
  const pairs: number[][] = [];
  for (const [index, value] of values.entries()) {
    if (pairs.at(-1)?.[1] === value && index % 50) pairs.at(-1)[0]++;
    else pairs.push([1, value]);
  }
  return pairs.flat();
}

function samplesOf(track: Track, plan: FilePlan['tracks'][number], seconds: number) {
  const unit = Math.round(scaleOf(track) / 100);
  const samples = [];
  let time = 0;
  for (let number = 0; time < seconds * scaleOf(track); number++) {
    const { size, duration, delay, isKey } = plan.pattern[number % plan.pattern.length];
    const bytes = Buffer.alloc(size, words([(track.id << 24) | number]));
    samples.push({
      bytes: bytes.toString('base64'),
      time: time + (plan.waited * scaleOf(track)) / 100 - plan.skipped * unit,
      duration: duration * unit,
      delay: track === picture ? (delay * Math.sign(number) + plan.skipped) * unit : 0,
      isKey: track === sound || number === 0 || isKey,
    });
    time += duration * unit;
  }
  const chunks = [];
  for (let at = 0; at < samples.length; at += chunks.at(-1).members.length) {
    const members = samples.slice(at, at + plan.perChunk[chunks.length % plan.perChunk.length]);
    chunks.push({ members, seconds: members[0].time / scaleOf(track), start: 0 });
  }
  return { track, samples, chunks, skipped: plan.skipped * unit, waitedSec: plan.waited / 100 };
}

function trackBox(made: ReturnType<typeof samplesOf>, { seconds, wide }: FilePlan) {
  const { track, samples, chunks, skipped, waitedSec } = made;
  const sizes = samples.map(({ bytes }) => Buffer.byteLength(bytes, 'base64'));
  const keys = samples.flatMap(({ isKey }, index) => (isKey ? index + 1 : []));
  const perChunk = chunks.flatMap(({ members }, index) =>
    members.length === chunks[index - 1]?.members.length ? [] : [index + 1, members.length, 1],
  );
  const starts = chunks.flatMap(({ start }) => (wide ? [0, start] : start));
  const tables = makeBox('stbl', [
    required(track.table, 'stsd').bytes,
    table('stts', 2, runs(samples.map(({ duration }) => duration))),
    ...(track === picture ? [table('ctts', 2, runs(samples.map(({ delay }) => delay)), 1)] : []),
    ...(keys.length < samples.length ? [table('stss', 1, keys)] : []),
    table('stsc', 3, perChunk),
    makeBox('stsz', [
      words(new Set(sizes).size > 1 ? [0, 0, sizes.length, ...sizes] : [0, sizes[0], sizes.length]),
    ]),
    wide ? table('co64', 2, starts) : table('stco', 1, starts),
  ]);
  const media = asBox(replacing(required(track.box, 'mdia'), ['minf', 'stbl'], tables));
  setSeconds(required(media, 'mdhd'), seconds);
  const scale = timescaleOf(required(template, 'mvhd'));
  const edits = [
    ...(waitedSec ? [waitedSec * scale, -1, 0x10000] : []),
    ...[seconds * scale, skipped, 0x10000],
  ];
  const header = required(track.box, 'tkhd').bytes;
  return makeBox('trak', [header, makeBox('edts', [table('elst', 3, edits)]), media.bytes]);
}

/** An MP4 with a real file's codecs, and the samples that it was made of. */
async function make(plan: FilePlan) {
  const tracks = plan.tracks.map((one, at) => samplesOf([picture, sound][at], one, plan.seconds));
  const chunks = tracks.flatMap((track) => track.chunks);
  if (plan.layout !== 'by track') chunks.sort((a, b) => a.seconds - b.seconds);
  if (plan.layout === 'backwards') chunks.reverse();
  let at = 8;
  const data = chunks.map((chunk, index) => {
    const far = plan.farApart && index === chunks.length >> 1;
    const gap = Buffer.alloc(far ? 100_000 : plan.gaps[index % plan.gaps.length]);
    const parts = chunk.members.map(({ bytes }) => Buffer.from(bytes, 'base64'));
    const bytes = Buffer.concat([gap, ...parts]);
    chunk.start = at + gap.length;
    at += bytes.length;
    return bytes;
  });
  const header = asBox(Buffer.from(required(template, 'mvhd').bytes));
  setSeconds(header, plan.seconds);
  const index = makeBox('moov', [header.bytes, ...tracks.map((one) => trackBox(one, plan))]);
  const file = Buffer.concat([makeBox('mdat', data), index]);
  return { file, tracks, movie: await readMovie(bufferSource(file)) };
}

/** Follows the stretches from a time to the end as a page does, and reads back what they make. */
async function streamed({ file, movie }: Awaited<ReturnType<typeof make>>, at: number) {
  let stretch = planStretch(movie, { at });
  const fragments = [...stretch.fragments];
  while (stretch.next) {
    const query = Object.fromEntries(new URLSearchParams(stretch.next.query));
    stretch = planStretch(movie, stretchQuery.parse(query));
    fragments.push(...stretch.fragments);
  }
  const whole = Buffer.concat([
    Buffer.from(stretch.init, 'base64'),
    ...fragments.flatMap(({ heading, start, end }) => [
      Buffer.from(heading, 'base64'),
      file.subarray(start, end),
    ]),
  ]);

  const source = bufferSource(whole);
  const boxes = await fileBoxes(source);
  expect(boxes.map(({ type }) => type).join(' ')).toMatch(/^ftyp moov( moof mdat)+$/);
  const init = await load(source, boxes[1], Infinity);
  const headings = boxes.filter(({ type }) => type === 'moof');
  const found = await readFragments(source, init, headings);
  return tracksOf(init).map((track) => {
    const { startTime, durations, sizes, delays, keyFrames, chunks } = found.get(track.id);
    const samples = [];
    let time = startTime + stretch.offsetSec * scaleOf(track);
    for (const chunk of chunks) {
      for (let start = chunk.start; start < chunk.end; start += sizes[samples.length - 1]) {
        const number = samples.length;
        samples.push({
          bytes: whole.toString('base64', start, start + sizes[number]),
          time,
          duration: durations[number],
          delay: delays[number],
          isKey: keyFrames.includes(number + 1),
        });
        time += durations[number];
      }
    }
    return samples;
  });
}

test('from the start, every sample comes once, in order, with its bytes and times', async () => {
  await fc.assert(
    fc.asyncProperty(filePlan, async (plan) => {
      const made = await make(plan);
      expect(await streamed(made, 0)).toEqual(made.tracks.map(({ samples }) => samples));
    }),
    { seed: 4, numRuns: 80 },
  );
});

test('from any time, the picture begins at the key frame before it, and the sound with it', async () => {
  await fc.assert(
    fc.asyncProperty(filePlan, fc.nat(110), async (plan, percent) => {
      const made = await make(plan);
      const at = (plan.seconds * percent) / 100 + 0.001;
      const found = await streamed(made, at);
      for (const [index, { samples }] of made.tracks.entries()) {
        expect(found[index]).toEqual(samples.slice(-found[index].length));
      }

      const [frames, sounds] = found;
      const shownSec = ({ time, delay }) => (time + delay) / scaleOf(picture);
      const isPast = (frame) => Math.max(shownSec(frame), frame.time / scaleOf(picture)) <= at;
      const all = made.tracks[0].samples;
      expect(frames[0]).toEqual(all.findLast((frame) => frame.isKey && isPast(frame)) ?? all[0]);
      if (sounds && sounds.length < made.tracks[1].samples.length) {
        const leadSec = shownSec(frames[0]) - sounds[0].time / scaleOf(sound);
        expect(leadSec).toBeGreaterThanOrEqual(0);
        expect(leadSec).toBeLessThan(1.5);
      }
    }),
    { seed: 4, numRuns: 80 },
  );
});
