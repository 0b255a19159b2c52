import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MB } from '@domain/limits';

/** Where the folder store and its server keep things. */
export interface Folder {
  /** The file of an object, or the folder of a prefix. */
  object(key: string): string;
  /** Writes aside and then moves into place, so that `file` appears whole or not at all. */
  place(file: string, body: AsyncIterable<Uint8Array>): Promise<void>;
}

export function folderAt(root: string): Folder {
  function inside(area: string, key: string): string {
    const segments = key.replace(/\/$/, '').split('/');
    if (segments.some((segment) => /^\.{0,2}$|\\/.test(segment))) throw new Error('Not a key.');
    return path.resolve(root, area, ...segments);
  }

  return {
    object: (key) => inside('objects', key),
    async place(file, body) {
      const aside = inside('incoming', randomUUID());
      await mkdir(path.dirname(aside), { recursive: true });
      try {
        await pipeline(body, createWriteStream(aside, { highWaterMark: 2 * MB }));
        await mkdir(path.dirname(file), { recursive: true });
        await rename(aside, file);
      } catch (error) {
        await rm(aside, { force: true });
        throw error;
      }
    },
  };
}
