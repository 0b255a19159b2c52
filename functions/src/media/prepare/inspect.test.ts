import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { parseBuffer } from 'music-metadata';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { mediaFile, noise, PLACE } from '../../../../test/support/mediaFiles';
import { inspect } from './inspect';
import { fileBoxes, load } from './mp4/boxes';
import { chunkSpans, tracksOf } from './mp4/tracks';
import { rewritten } from './rewrite';
import { bufferSource } from './source';

async function prepared(file: string | Buffer) {
  const source = bufferSource(typeof file === 'string' ? mediaFile(file) : file);
  const found = await inspect(source);
  return { ...found, bytes: await buffer(rewritten(source, found.body)) };
}

/** As the pixels lie, with no regard to an orientation tag. */
async function redQuarter(picture?: Buffer) {
  const reds = await sharp(picture)
    .resize(2, 2, { fit: 'fill' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return ['top left', 'top right', 'bottom left', 'bottom right'][reds.indexOf(Math.max(...reds))];
}

/** The bytes that the index of an MP4 points to, by track. */
async function samplesOf(file: Buffer) {
  const source = bufferSource(file);
  const [index] = (await fileBoxes(source)).filter((box) => box.type === 'moov');
  return tracksOf(await load(source, index, Infinity)).map((track) =>
    Buffer.concat(chunkSpans(track).map(({ start, end }) => file.subarray(start, end))).toString(
      'latin1',
    ),
  );
}

test.each([
  ['photo.jpg', 'photo', 'image/jpeg'],
  ['progressive.jpg', 'photo', 'image/jpeg'],
  ['portrait.jpg', 'photo', 'image/jpeg'],
  ['portrait.heic', 'photo', 'image/jpeg'],
  ['photo.png', 'photo', 'image/jpeg'],
  ['photo.webp', 'photo', 'image/jpeg'],
  ['cut-out.png', 'photo', 'image/png'],
  ['moving.png', 'photo', 'image/png'],
  ['moving.gif', 'photo', 'image/gif'],
  ['moving.webp', 'photo', 'image/webp'],
  ['raw.dng', 'upload', 'image/x-adobe-dng'],
  ['pages.tif', 'upload', 'image/tiff'],
  ['phone.mov', 'video', 'video/quicktime'],
  ['android.mp4', 'video', 'video/mp4'],
  ['drone.mp4', 'video', 'video/mp4'],
  ['fragmented.mp4', 'video', 'video/mp4'],
  ['converted.mkv', 'video', 'video/matroska'],
  ['voice.m4a', 'audio', 'audio/mp4'],
])('%s is of kind %s (%s), and no longer says where it was made', async (name, kind, mimeType) => {
  expect(mediaFile(name).toString('latin1')).toMatch(PLACE);
  const { bytes, cover, screen, ...found } = await prepared(name);
  expect(found).toMatchObject({ kind, mimeType });
  for (const file of [bytes, cover, screen])
    expect(file?.toString('latin1') ?? '').not.toMatch(PLACE);
});

describe('a picture', () => {
  test.each(['portrait.jpg', 'portrait.heic'])(
    '%s, stored sideways, comes out upright',
    async (name) => {
      const { bytes, cover, width = 0, height } = await prepared(name);
      expect(height).toBeGreaterThan(width);
      expect([await redQuarter(bytes), await redQuarter(cover)]).toEqual([
        'top right',
        'top right',
      ]);
      expect((await sharp(bytes).metadata()).orientation).toBeUndefined();
    },
  );

  test.each(['photo.jpg', 'progressive.jpg', 'cut-out.png', 'moving.gif', 'pages.tif', 'raw.dng'])(
    '%s keeps every pixel of every frame',
    async (name) => {
      const pixels = (file: Buffer) => sharp(file, { pages: -1 }).ensureAlpha().raw().toBuffer();
      expect(await pixels((await prepared(name)).bytes)).toEqual(await pixels(mediaFile(name)));
    },
  );

  test('keeps the colour profile of a HEIC', async () => {
    const { icc } = await sharp(mediaFile('portrait.heic')).metadata();
    expect(icc).toBeDefined();
    expect((await sharp((await prepared('portrait.heic')).bytes).metadata()).icc).toEqual(icc);
  });

  test('loses the video that a motion photo carries after its end', async () => {
    const motion = Buffer.concat([mediaFile('photo.jpg'), mediaFile('android.mp4')]);
    expect((await prepared(motion)).bytes).toEqual((await prepared('photo.jpg')).bytes);
  });

  test('in a raw file loses its coordinates, and so does the preview inside it', async () => {
    const degreesAndMinutes = /;\0{3}\x01\0{3}\x13\0{3}\x01/g;
    const raw = Buffer.concat([mediaFile('raw.dng'), mediaFile('photo.jpg')]);
    expect(raw.toString('latin1').match(degreesAndMinutes)).toHaveLength(2);
    expect((await prepared(raw)).bytes.toString('latin1')).not.toMatch(degreesAndMinutes);
  });

  test('that is large gets a cover and a copy for the screen, and keeps its own size', async () => {
    const large = await sharp(mediaFile('photo.jpg')).resize(3_000).jpeg().toBuffer();
    const { bytes, screen, cover } = await prepared(large);
    const sizes = await Promise.all([bytes, screen, cover].map((file) => sharp(file).metadata()));
    expect(sizes.map(({ width }) => width)).toEqual([3_000, 1_600, 960]);
  });
});

describe('a recording', () => {
  test.each(['phone.mov', 'android.mp4', 'drone.mp4', 'fragmented.mp4'])(
    '%s keeps every byte of picture and sound, behind one index',
    async (name) => {
      const { bytes } = await prepared(name);
      expect((await samplesOf(bytes)).slice(0, 2)).toEqual(
        await samplesOf(mediaFile('android.mp4')),
      );
      const types = (await fileBoxes(bufferSource(bytes))).map((box) => box.type);
      expect(types.filter((type) => type !== 'free')).toEqual(['ftyp', 'moov', 'mdat']);
    },
  );

  test('loses a timed track of positions in any notation, and keeps real subtitles', async () => {
    const text = mediaFile('drone.mp4').toString('latin1');
    const timed = text
      .replace('sbtl', 'meta')
      .replace(/GPS \(.{20}\)/g, (found) => 'here'.padEnd(found.length, '!'));
    expect(timed).toContain('here!');
    const { bytes } = await prepared(Buffer.from(timed, 'latin1'));
    expect(bytes.includes('here!')).toBe(false);
    expect((await samplesOf(bytes)).slice(2)).toEqual([expect.stringContaining('Happy birthday')]);
  });

  test('loses an early index that the recorder left among its frames', async () => {
    const movie = mediaFile('phone.mov');
    const [, index, data] = (await fileBoxes(bufferSource(movie))).filter(
      (box) => box.type !== 'wide',
    );
    const stale = Buffer.from(movie.subarray(index.start, index.end)).fill('hoov', 4, 8);
    const file = Buffer.concat([movie, stale]);
    file.writeUInt32BE(file.length - data.start, data.start);
    const { bytes } = await prepared(file);
    expect(bytes.toString('latin1')).not.toMatch(PLACE);
    expect(await samplesOf(bytes)).toEqual(await samplesOf(movie));
  });

  test('from a phone held upright is measured upright', async () => {
    expect(await prepared('phone.mov')).toMatchObject({ width: 48, height: 64, durationSec: 4 });
  });

  test.each([
    ['browser-voice.webm', 'audio', '.webm'],
    ['browser-voice.mp4', 'audio', '.m4a'],
    ['browser-video.webm', 'video', '.webm'],
    ['browser-video.mp4', 'video', '.mp4'],
    ['tone.mp3', 'audio', '.mp3'],
  ])('%s is %s, and states its length', async (name, kind, extension) => {
    const { bytes, ...found } = await prepared(name);
    expect(found).toMatchObject({ kind, extension, durationSec: expect.closeTo(4, 0) });
    expect((await parseBuffer(bytes)).format.duration).toBeCloseTo(4, 0);
  });

  test.each(['browser-voice.webm', 'browser-video.mp4'])(
    '%s, cut off, keeps what was said',
    async (name) => {
      const whole = mediaFile(name);
      const { durationSec } = await prepared(whole.subarray(0, whole.length * 0.75));
      expect(durationSec).toBeGreaterThan(2);
      expect(durationSec).toBeLessThan(4);
    },
  );

  test.each([
    ['voice.m4a', 28],
    ['voice.m4a', 3_000],
    ['browser-voice.webm', 146],
  ])('%s with only %i bytes written is refused', async (name, length) => {
    await expect(prepared(mediaFile(name).subarray(0, length))).rejects.toThrow(
      'no sound or picture',
    );
  });
});

test.each([
  ['a page', '<!doctype html><script>alert(1)</script>'],
  ['a drawing', '<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'],
  ['a drawing with a prolog', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['text saved as UTF-16', Buffer.from('\ufeffDear Ada, it rained all day.'.repeat(40), 'utf16le')],
  ['anything unknown', noise(5_000)],
])('%s stays a file, byte for byte', async (_name, content) => {
  const bytes = Buffer.from(content);
  expect(await prepared(bytes)).toMatchObject({ kind: 'upload', extension: '', bytes });
});

test('a file cut off anywhere is refused in plain words, or comes out without its place', async () => {
  const names = ['photo.jpg', 'moving.png', 'raw.dng', 'phone.mov', 'drone.mp4'];
  const files = fc.constantFrom(...names, 'fragmented.mp4', 'converted.mkv', 'browser-video.webm');
  await fc.assert(
    fc.asyncProperty(files, fc.integer({ min: 5, max: 999 }), async (name, thousandths) => {
      const whole = mediaFile(name);
      await prepared(whole.subarray(0, (whole.length * thousandths) / 1_000)).then(
        ({ bytes }) => expect(bytes.toString('latin1')).not.toMatch(/Stockholm|59[.,](3293|19\.7)/),
        (error) => expect(error).toMatchObject({ name: 'Refusal' }),
      );
    }),
    { seed: 6, numRuns: 600 },
  );
});

test('a video whose index is whole but whose recording is mostly gone is refused', async () => {
  const { bytes } = await prepared('android.mp4');
  const data = bytes.lastIndexOf('mdat');
  const cutTo = (share: number) => bytes.subarray(0, data + (bytes.length - data) * share);
  await expect(prepared(cutTo(0.2))).rejects.toThrow('damaged');
  expect(await prepared(cutTo(0.9))).toMatchObject({ kind: 'video' });
});
