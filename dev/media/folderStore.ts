import { open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '@domain/limits';
import type { ObjectStore } from '../../functions/src/media/objectStore';
import { folderAt } from './folder';
import { sealGrant } from './grants';

export interface FolderStoreOptions {
  folder: string;
  /** Where `createMediaServer` serves the same folder, with the same secret. */
  url: string;
  secret: string;
}

function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  return work.catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

export function createFolderStore({ folder: root, url, secret }: FolderStoreOptions): ObjectStore {
  const folder = folderAt(root);

  function under(prefix: string): string {
    if (!prefix.endsWith('/')) throw new Error('A prefix ends in a slash.');
    return folder.object(prefix);
  }

  return {
    origin: new URL(url).origin,

    signUrl: async (grant) => `${url}/${sealGrant(grant, secret)}`,

    size: async (key) => (await unlessMissing(stat(folder.object(key))))?.size ?? null,

    async list(prefix) {
      const names = (await unlessMissing(readdir(under(prefix), { recursive: true }))) ?? [];
      const found = await Promise.all(
        names.map(async (name) => {
          const key = prefix + name.replaceAll(path.sep, '/');
          const entry = await unlessMissing(stat(folder.object(key)));
          return entry?.isFile() ? [{ key, sizeBytes: entry.size }] : [];
        }),
      );
      return found.flat();
    },

    async read(key, range) {
      return (await open(folder.object(key))).createReadStream({ ...range, highWaterMark: MB });
    },

    write: async (key, body) => folder.place(folder.object(key), body),

    remove: async (key) => rm(folder.object(key), { force: true }),

    removeAll: async (prefix) => rm(under(prefix), { recursive: true, force: true, maxRetries: 3 }),
  };
}
