import { MB } from '@domain/limits';

/** Ten hours of video have an index of about this size. */
const MAX_INDEX_BYTES = 32 * MB;
const MAX_BOXES_BEFORE_INDEX = 2000;

export type ReadPart = (offset: number, length: number) => Promise<Uint8Array>;

export interface Movie {
  /** False for QuickTime. */
  isMp4: boolean;
  /** Null for a file in fragments, whose index covers only the first. */
  durationSec: number | null;
  /** Codecs go by their four letters: "avc1" is H.264, and "mp4a" is AAC. */
  video: { codec: string; width: number; height: number } | null;
  audioCodec: string | null;
}

function uint(bytes: Uint8Array, at: number, length: number): number {
  return bytes.subarray(at, at + length).reduce((value, byte) => value * 256 + byte, 0);
}

function letters(bytes: Uint8Array, at: number): string {
  return String.fromCharCode(...bytes.subarray(at, at + 4));
}

function headerOf(bytes: Uint8Array): { type: string; start: number; size: number } | null {
  const wide = uint(bytes, 0, 4) === 1;
  const [start, size] = wide ? [16, uint(bytes, 8, 8)] : [8, uint(bytes, 0, 4)];
  return bytes.length >= start && size >= start ? { type: letters(bytes, 4), start, size } : null;
}

/** The contents of every box at a path of types. */
function boxesAt(bytes: Uint8Array, [type, ...deeper]: string[]): Uint8Array[] {
  if (!type) return [bytes];
  const found: Uint8Array[] = [];
  let rest = bytes;
  for (let box = headerOf(rest); box; box = headerOf(rest)) {
    if (box.type === type) found.push(...boxesAt(rest.subarray(box.start, box.size), deeper));
    rest = rest.subarray(box.size);
  }
  return found;
}

function describe(index: Uint8Array): Omit<Movie, 'isMp4'> {
  const [video, audio] = ['vide', 'soun'].map((kind) => {
    const track = boxesAt(index, ['trak', 'mdia']).find((media) =>
      boxesAt(media, ['hdlr']).some((handler) => letters(handler, 8) === kind),
    );
    return track && boxesAt(track, ['minf', 'stbl', 'stsd'])[0];
  });
  const [header] = boxesAt(index, ['mvex']).length ? [] : boxesAt(index, ['mvhd']);
  const [at, length] = header?.[0] === 1 ? [20, 8] : [12, 4];
  return {
    durationSec: (header && uint(header, at + 4, length) / (uint(header, at, 4) || 1)) || null,
    video: video
      ? { codec: letters(video, 12), width: uint(video, 40, 2), height: uint(video, 42, 2) }
      : null,
    audioCodec: audio ? letters(audio, 12) : null,
  };
}

/** What an MP4 or QuickTime file holds. Null where it has no index, without which it cannot play. */
export async function readMovie(read: ReadPart): Promise<Movie | null> {
  const isMp4 = letters(await read(8, 4), 0) !== 'qt  ';
  let offset = 0;
  for (let passed = 0; passed < MAX_BOXES_BEFORE_INDEX; passed += 1) {
    const box = headerOf(await read(offset, 16));
    if (!box) break;
    if (box.type === 'moov' && box.size <= MAX_INDEX_BYTES) {
      return { isMp4, ...describe(await read(offset + box.start, box.size - box.start)) };
    }
    offset += box.size;
  }
  return null;
}
