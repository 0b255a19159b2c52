import type { Span } from '../source';

export const ID = {
  file: 0x1a45dfa3,
  segment: 0x18538067,
  seekHead: 0x114d9b74,
  seek: 0x4dbb,
  seekId: 0x53ab,
  seekPosition: 0x53ac,
  info: 0x1549a966,
  timestampScale: 0x2ad7b1,
  duration: 0x4489,
  tracks: 0x1654ae6b,
  trackEntry: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  video: 0xe0,
  pixelWidth: 0xb0,
  pixelHeight: 0xba,
  cluster: 0x1f43b675,
  timestamp: 0xe7,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,
  referenceBlock: 0xfb,
  cues: 0x1c53bb6b,
  cuePoint: 0xbb,
  cueTime: 0xb3,
  cueTrackPositions: 0xb7,
  cueTrack: 0xf7,
  cueClusterPosition: 0xf1,
  chapters: 0x1043a770,
  attachments: 0x1941a469,
  tags: 0x1254c367,
  checksum: 0xbf,
  void: 0xec,
} as const;

export const LONGEST_HEADER = 12;

export interface Header extends Span {
  id: number;
  bodyStart: number;
  /** A recorder writes this where it cannot yet know the size. `end` is then Infinity. */
  open: boolean;
}

export interface Element {
  id: number;
  bytes: Buffer;
  body: Buffer;
}

/** A number's first byte says, by its leading zeros, how many bytes it has. */
export function widthAt(bytes: Buffer, at: number): number {
  return Math.clz32(bytes[at] ?? 0) - 23;
}

export function numberIn(bytes: Buffer, from = 0, to = bytes.length, high = 0): number {
  let value = high;
  for (let at = from; at < to; at++) value = value * 256 + bytes.readUInt8(at);
  return value;
}

/** A number without the bits that give its width. */
export function valueAt(bytes: Buffer, at: number): number {
  const width = widthAt(bytes, at);
  return numberIn(bytes, at + 1, at + width, bytes.readUInt8(at) & (0xff >> width));
}

/** The header at the front of `bytes`, which lie at `start` in the file. Null if there is none. */
export function headerOf(bytes: Buffer, start: number): Header | null {
  const idWidth = widthAt(bytes, 0);
  const sizeWidth = widthAt(bytes, idWidth);
  if (idWidth > 4 || sizeWidth > 8 || idWidth + sizeWidth > bytes.length) return null;
  const size = valueAt(bytes, idWidth);
  const open = size >= 2 ** (7 * sizeWidth) - 1;
  const bodyStart = start + idWidth + sizeWidth;
  const end = open ? Infinity : bodyStart + size;
  return { id: numberIn(bytes, 0, idWidth), start, bodyStart, end, open };
}

export function elementsIn(bytes: Buffer): Element[] {
  const elements: Element[] = [];
  for (let at = 0; ;) {
    const header = headerOf(bytes.subarray(at), at);
    if (!header) return elements;
    const body = bytes.subarray(header.bodyStart, header.end);
    elements.push({ id: header.id, bytes: bytes.subarray(at, header.end), body });
    at = header.end;
  }
}

export function bodyOf(bytes: Buffer | undefined, id: number): Buffer | undefined {
  return bytes && elementsIn(bytes).find((element) => element.id === id)?.body;
}

export function numberOf(bytes: Buffer | undefined, id: number): number | undefined {
  const body = bodyOf(bytes, id);
  return body && numberIn(body);
}

/** Always eight bytes, so that an element's length is known before its value is. */
function eightBytes(value: number): Buffer {
  const bytes = Buffer.alloc(8);
  bytes.writeUIntBE(value, 2, 6);
  return bytes;
}

export function sizeBytes(size: number): Buffer {
  return eightBytes(size).fill(1, 0, 1);
}

export function idBytes(id: number): Buffer {
  return Buffer.from(id.toString(16), 'hex');
}

export function element(id: number, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = body.length < 0x7f ? Buffer.of(0x80 | body.length) : sizeBytes(body.length);
  return Buffer.concat([idBytes(id), size, body]);
}

export function numberElement(id: number, value: number): Buffer {
  return element(id, [eightBytes(value)]);
}
