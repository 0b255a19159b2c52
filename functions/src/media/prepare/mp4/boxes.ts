import { unusable } from '../prepared';
import type { Source, Span } from '../source';

/** A box in memory. Both buffers are views of its parent, so writing to them changes the parent. */
export interface Box {
  type: string;
  bytes: Buffer;
  body: Buffer;
}

export interface FileBox extends Span {
  type: string;
  headerBytes: number;
  /** The file ends before the box does. */
  cutOff: boolean;
}

/** A day's recording in one-second fragments has fewer. */
const MAX_BOXES = 200_000;

/** A box whose size makes no sense, or is 0, runs to `limit`. */
function headerOf(head: Buffer, start: number, limit: number): FileBox {
  const long = head.readUInt32BE(0) === 1 && head.length >= 16;
  const headerBytes = long ? 16 : 8;
  const size = long ? Number(head.readBigUInt64BE(8)) : head.readUInt32BE(0);
  const end = size < headerBytes ? limit : Math.min(limit, start + size);
  return {
    type: head.toString('latin1', 4, 8),
    start,
    end,
    headerBytes,
    cutOff: start + size > limit,
  };
}

/** All of the file's boxes, or those up to the first of the type `last`. */
export async function fileBoxes(source: Source, last?: string): Promise<FileBox[]> {
  const boxes: FileBox[] = [];
  for (let at = 0; at + 8 <= source.size;) {
    const box = headerOf(await source.read(at, 16), at, source.size);
    if (boxes.push(box) > MAX_BOXES) throw unusable('damaged');
    at = box.type === last ? source.size : box.end;
  }
  return boxes;
}

export async function load(source: Source, box: FileBox, maxBytes: number): Promise<Box> {
  if (box.cutOff || box.end - box.start > maxBytes) throw unusable('damaged');
  const bytes = Buffer.from(await source.read(box.start, box.end - box.start));
  if (box.headerBytes === 8) bytes.writeUInt32BE(bytes.length);
  return { type: box.type, bytes, body: bytes.subarray(box.headerBytes) };
}

export function children({ body }: Box, type?: string): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; at + 8 <= body.length;) {
    const header = headerOf(body.subarray(at), at, body.length);
    const bytes = body.subarray(at, header.end);
    const box = { type: header.type, bytes, body: bytes.subarray(header.headerBytes) };
    if (boxes.push(box) > MAX_BOXES) throw unusable('damaged');
    at = header.end;
  }
  return type ? boxes.filter((box) => box.type === type) : boxes;
}

export function child(box: Box, ...path: string[]): Box | undefined {
  return path.reduce<Box | undefined>((parent, type) => parent && children(parent, type)[0], box);
}

export function required(box: Box, ...path: string[]): Box {
  const found = child(box, ...path);
  if (!found) throw unusable('damaged');
  return found;
}

/** Turns a box into empty padding of the same size, so that nothing after it moves. */
export function blank(box: Box): void {
  box.bytes.write('free', 4, 'latin1');
  box.body.fill(0);
}

export function words(values: readonly number[]): Buffer {
  const bytes = Buffer.allocUnsafe(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value >>> 0, index * 4));
  return bytes;
}

export function boxHeader(type: string, bodyBytes: number): Buffer {
  return Buffer.concat([words([bodyBytes + 8]), Buffer.from(type, 'latin1')]);
}

export function makeBox(type: string, parts: Buffer[]): Buffer {
  const bodyBytes = parts.reduce((sum, part) => sum + part.length, 0);
  return Buffer.concat([boxHeader(type, bodyBytes), ...parts]);
}

export function table(type: string, columns: number, values: number[], version = 0): Buffer {
  return makeBox(type, [words([version << 24, values.length / columns]), words(values)]);
}

/** A copy of a box, with another in place of the one at the end of the path. */
export function replacing(box: Box, [type, ...path]: string[], replacement: Buffer): Buffer {
  if (!type) return replacement;
  const parts = children(box);
  const index = parts.findIndex((part) => part.type === type);
  return makeBox(
    box.type,
    parts.map((part, at) => (at === index ? replacing(part, path, replacement) : part.bytes)),
  );
}

/** Version 1 of a box holds its times in 64 bits, version 0 in 32. */
export function isWide({ body }: Box): boolean {
  return body[0] === 1;
}

export function readTime(box: Box, at: number): number {
  return isWide(box) ? Number(box.body.readBigUInt64BE(at)) : box.body.readUInt32BE(at);
}

export function writeTime(box: Box, at: number, time: number): void {
  if (isWide(box)) box.body.writeBigUInt64BE(BigInt(Math.round(time)), at);
  else box.body.writeUInt32BE(Math.min(Math.round(time), 0xffffffff), at);
}
