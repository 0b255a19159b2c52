import { Readable } from 'node:stream';
import { MB } from '@domain/limits';
import type { ObjectStore } from '../objectStore';

/** From `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

/** A stored file, read in place: it may be far larger than memory. */
export interface Source {
  size: number;
  /** Shorter than asked at the end of the file. The bytes are shared, so copy them to change them. */
  read(start: number, length: number): Promise<Buffer>;
  stream(span: Span): AsyncIterable<Buffer>;
}

const SMALLEST_READ = 64 * 1024;
const LARGEST_READ = 4 * MB;

export function sourceOf(store: Pick<ObjectStore, 'read'>, key: string, size: number): Source {
  let held = { start: 0, end: 0, bytes: Buffer.alloc(0) };
  let reach = SMALLEST_READ;

  async function* stream({ start, end }: Span): AsyncGenerator<Buffer> {
    if (start >= end) return;
    let count = 0;
    for await (const chunk of await store.read(key, { start, end: end - 1 })) {
      count += (chunk as Buffer).length;
      yield chunk as Buffer;
    }
    if (count !== end - start) throw new Error('The store gave a part of what was asked.');
  }

  async function read(start: number, length: number): Promise<Buffer> {
    if (start < held.start || Math.min(size, start + length) > held.end) {
      // Each read is a request to the store, so a walk through the file takes ever longer strides.
      const walking = start >= held.start && start < held.end + reach;
      reach = walking ? Math.min(reach * 2, LARGEST_READ) : SMALLEST_READ;
      const end = Math.min(size, start + Math.max(length, reach));
      const bytes = Buffer.allocUnsafe(Math.max(0, end - start));
      let filled = 0;
      for await (const chunk of stream({ start, end })) filled += chunk.copy(bytes, filled);
      held = { start, end, bytes };
    }
    return held.bytes.subarray(start - held.start, start - held.start + length);
  }

  return { size, read, stream };
}

export function bufferSource(bytes: Buffer): Source {
  return {
    size: bytes.length,
    read: async (start, length) => bytes.subarray(start, start + length),
    stream: ({ start, end }) => Readable.from(bytes.subarray(start, end)),
  };
}
