export const SAMPLES_PER_FRAME = 1024;
/** About a second of sound: a player fetches a chunk at a time. */
const FRAMES_PER_CHUNK = 43;

export interface AacStream {
  sampleRate: number;
  channels: number;
  /** The two bytes of its AudioSpecificConfig. */
  config: number;
  frameSizes: number[];
}

export function join(parts: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
  }
  return joined;
}

function words(values: readonly number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

function letters(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function box(type: string, ...parts: Uint8Array[]): Uint8Array {
  const size = parts.reduce((sum, part) => sum + part.length, 8);
  return join([words([size]), letters(type), ...parts]);
}

function descriptor(tag: number, ...contents: number[]): number[] {
  return [tag, contents.length, ...contents];
}

function sampleEntry({ sampleRate, channels, config }: AacStream): Uint8Array {
  const unstatedRates = new Array<number>(11).fill(0);
  const aac = [0x40, 0x15, ...unstatedRates, ...descriptor(5, config >> 8, config & 0xff)];
  const stream = descriptor(3, 0, 1, 0, ...descriptor(4, ...aac), ...descriptor(6, 2));
  return box(
    'mp4a',
    words([0, 1, 0, 0, (channels << 16) | 16, 0, sampleRate * 0x10000]),
    box('esds', words([0]), Uint8Array.from(stream)),
  );
}

function sampleTable(stream: AacStream, soundAt: number): Uint8Array {
  const frames = stream.frameSizes.length;
  const offsets: number[] = [];
  stream.frameSizes.reduce((offset, size, frame) => {
    if (frame % FRAMES_PER_CHUNK === 0) offsets.push(offset);
    return offset + size;
  }, soundAt);
  const lastRun = [offsets.length, frames % FRAMES_PER_CHUNK || FRAMES_PER_CHUNK, 1];
  const runs = offsets.length > 1 ? [[1, FRAMES_PER_CHUNK, 1], lastRun] : [lastRun];
  return box(
    'stbl',
    box('stsd', words([0, 1]), sampleEntry(stream)),
    box('stts', words([0, 1, frames, SAMPLES_PER_FRAME])),
    box('stsc', words([0, runs.length, ...runs.flat()])),
    box('stsz', words([0, 0, frames]), words(stream.frameSizes)),
    box('stco', words([0, offsets.length]), words(offsets)),
  );
}

/** All of an M4A file that comes before the sound itself, laid out as ISO/IEC 14496-12 says. */
export function m4aHeader(stream: AacStream): Uint8Array {
  const { sampleRate, frameSizes } = stream;
  const length = frameSizes.length * SAMPLES_PER_FRAME;
  const [one, fullVolume, noLanguage] = [0x10000, 0x1000000, 0x55c40000];
  const identity = [one, 0, 0, 0, one, 0, 0, 0, 0x40000000];

  function layOut(soundAt: number): Uint8Array {
    const media = box(
      'mdia',
      box('mdhd', words([0, 0, 0, sampleRate, length, noLanguage])),
      box('hdlr', words([0, 0]), letters('soun'), new Uint8Array(13)),
      box(
        'minf',
        box('smhd', words([0, 0])),
        box('dinf', box('dref', words([0, 1]), box('url ', words([1])))),
        sampleTable(stream, soundAt),
      ),
    );
    const track = [3, 0, 0, 1, 0, length, 0, 0, 0, fullVolume, ...identity, 0, 0];
    const movie = [0, 0, 0, sampleRate, length, one, fullVolume, 0, 0, ...identity];
    return join([
      box('ftyp', letters('M4A '), words([0]), letters('M4A mp42isom')),
      box(
        'moov',
        box('mvhd', words(movie), new Uint8Array(24), words([2])),
        box('trak', box('tkhd', words(track)), media),
      ),
      words([frameSizes.reduce((sum, size) => sum + size, 8)]),
      letters('mdat'),
    ]);
  }

  return layOut(layOut(0).length);
}
