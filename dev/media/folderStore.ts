import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { MB } from '@domain/limits';
import type { ObjectStore, StoredPart } from '../../functions/src/media/objectStore';
import { folderAt, isMissing } from './folder';
import { sealGrant } from './grants';

// What the usual object stores enforce.
const MIN_PART_BYTES = 5 * MB;
const MAX_PARTS = 10_000;

export interface FolderStoreOptions {
  folder: string;
  /** Where `createMediaServer` serves the same folder, with the same secret. */
  url: string;
  secret: string;
}

function removeTree(folder: string): Promise<void> {
  return rm(folder, { recursive: true, force: true, maxRetries: 3 });
}

export function createFolderStore({ folder: root, url, secret }: FolderStoreOptions): ObjectStore {
  const folder = folderAt(root);

  async function listParts(key: string, uploadId: string): Promise<StoredPart[] | null> {
    const upload = folder.upload(key, uploadId);
    try {
      const parts = await Promise.all(
        (await readdir(upload)).map(async (name) => ({
          number: Number(name),
          sizeBytes: (await stat(path.join(upload, name))).size,
        })),
      );
      return parts.sort((a, b) => a.number - b.number);
    } catch (error) {
      if (isMissing(error)) return null;
      throw error;
    }
  }

  return {
    origin: new URL(url).origin,
    listParts,

    async beginUpload(key) {
      const uploadId = randomUUID();
      await mkdir(folder.upload(key, uploadId), { recursive: true });
      return uploadId;
    },

    async finishUpload(key, uploadId) {
      const upload = folder.upload(key, uploadId);
      const parts = (await listParts(key, uploadId)) ?? [];
      if (!parts.length) throw new Error('The upload has no parts.');
      if (parts.slice(0, -1).some((part) => part.sizeBytes < MIN_PART_BYTES)) {
        throw new Error('Only the last part may be under 5 MiB.');
      }
      async function* joined(): AsyncGenerator<Uint8Array> {
        for (const { number } of parts) {
          yield* createReadStream(path.join(upload, String(number)), { highWaterMark: MB });
        }
      }
      await folder.place(folder.object(key), joined());
      await removeTree(upload);
    },

    abortUpload: async (key, uploadId) => removeTree(folder.upload(key, uploadId)),

    async signUrl(grant) {
      if (grant.method === 'PUT' && (grant.part.number < 1 || grant.part.number > MAX_PARTS)) {
        throw new Error(`Parts are numbered from 1 to ${MAX_PARTS}.`);
      }
      return `${url}/${sealGrant(grant, secret)}`;
    },

    async size(key) {
      try {
        return (await stat(folder.object(key))).size;
      } catch (error) {
        if (isMissing(error)) return null;
        throw error;
      }
    },

    async read(key, range) {
      return (await open(folder.object(key))).createReadStream({ ...range, highWaterMark: MB });
    },

    write: async (key, body) => folder.place(folder.object(key), body),

    remove: async (key) => rm(folder.object(key), { force: true }),

    async removeAll(prefix) {
      if (!prefix.endsWith('/')) throw new Error('A prefix ends in a slash.');
      await removeTree(folder.upload(prefix));
      await removeTree(folder.object(prefix));
    },
  };
}
