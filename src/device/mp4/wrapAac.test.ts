import fc from 'fast-check';
import { fixture } from '../../../test/support/phoneFiles';
import { readMovie } from './readMovie';
import { wrapAac } from './wrapAac';

const reader = (bytes: Uint8Array) => async (at: number, length: number) =>
  bytes.subarray(at, at + length);

async function wrap(stream: Uint8Array) {
  const parts: Uint8Array[] = [];
  const seconds = await wrapAac(reader(stream), (part) => parts.push(part));
  return { seconds, file: Buffer.concat(parts) };
}

/** AAC-LC, 44.1 kHz, mono. */
function framed(sound: Uint8Array) {
  const size = sound.length + 7;
  const header = [0xff, 0xf1, 0x50, 0x40 | (size >> 11), size >> 3, (size << 5) | 0x1f, 0xfc];
  return Buffer.concat([Uint8Array.from(header), sound]);
}

test('a real stream becomes an M4A that states its length and format', async () => {
  const { seconds, file } = await wrap(fixture('voice.aac'));
  expect(seconds).toBeCloseTo(1, 1);
  expect(await readMovie(reader(file))).toEqual({
    isMp4: true,
    durationSec: seconds,
    video: null,
    audioCodec: 'mp4a',
  });
  expect(file.includes(Buffer.from('05021208', 'hex'))).toBe(true);
});

test('wherever a stream is cut off, every whole frame before the cut is kept and indexed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.integer({ min: 1, max: 8000 }), { minLength: 1, maxLength: 400, size: 'max' }),
      fc.integer({ min: 0, max: 1000 }),
      async (sizes, share) => {
        const sounds = sizes.map((size, index) => Buffer.alloc(size, 255 - (index % 256)));
        const stream = Buffer.concat(sounds.map(framed));
        const cut = Math.floor((stream.length * share) / 1000);
        let end = 0;
        const whole = sounds.filter((sound) => (end += sound.length + 7) <= cut);

        const { seconds, file } = await wrap(stream.subarray(0, cut));
        if (whole.length === 0) return void expect([seconds, file.length]).toEqual([null, 0]);
        expect(seconds).toBe((whole.length * 1024) / 44_100);
        const firstChunk = file.readUInt32BE(file.indexOf('stco') + 12);
        expect(file.subarray(firstChunk).equals(Buffer.concat(whole))).toBe(true);
      },
    ),
    { seed: 7, numRuns: 40 },
  ));
