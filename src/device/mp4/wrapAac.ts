import { join, m4aHeader, SAMPLES_PER_FRAME } from './m4aHeader';
import type { ReadPart } from './readMovie';

const BLOCK_BYTES = 512 * 1024;
const HEADER_BYTES = 7;
const SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];

/**
 * Hands over the sound of every whole ADTS frame, a block at a time, passing over anything else.
 * Returns the header bits that hold the profile, sample rate and channels.
 */
async function eachBlock(read: ReadPart, take: (frames: Uint8Array[]) => void): Promise<number> {
  let format = 0;
  for (let offset = 0; ;) {
    const block = await read(offset, BLOCK_BYTES);
    const view = new DataView(block.buffer, block.byteOffset, block.length);
    const frames: Uint8Array[] = [];
    let at = 0;
    while (at + HEADER_BYTES <= block.length) {
      const sync = view.getUint16(at);
      const bits = view.getUint16(at + 2) & 0xfdc0;
      const size = (view.getUint32(at + 3) >>> 13) & 0x1fff;
      const start = sync & 1 ? HEADER_BYTES : HEADER_BYTES + 2;
      if ((sync & 0xfff6) !== 0xfff0 || size <= start || (format && bits !== format)) {
        at += 1;
        continue;
      }
      if (at + size > block.length) break;
      format = bits;
      frames.push(block.subarray(at + start, at + size));
      at += size;
    }
    take(frames);
    if (block.length < BLOCK_BYTES) return format;
    offset += at;
  }
}

/**
 * Copies a bare AAC stream into an M4A, which has an exact length and seeks in every browser.
 * Returns that length in seconds, or null, with nothing written, where the stream holds no sound.
 */
export async function wrapAac(
  read: ReadPart,
  append: (bytes: Uint8Array) => void,
): Promise<number | null> {
  const frameSizes: number[] = [];
  const format = await eachBlock(read, (frames) => {
    for (const frame of frames) frameSizes.push(frame.length);
  });
  const [profile, rateIndex, channels] = [format >> 14, (format >> 10) & 15, (format >> 6) & 7];
  const sampleRate = SAMPLE_RATES[rateIndex];
  if (frameSizes.length === 0 || !sampleRate) return null;

  const config = ((profile + 1) << 11) | (rateIndex << 7) | (channels << 3);
  append(m4aHeader({ sampleRate, channels, config, frameSizes }));
  await eachBlock(read, (frames) => {
    if (frames.length > 0) append(join(frames));
  });
  return (frameSizes.length * SAMPLES_PER_FRAME) / sampleRate;
}
