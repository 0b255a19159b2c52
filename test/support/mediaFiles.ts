import type { MemoryKind } from '@domain/records/memory';
import type { MediaStore, OwnerTarget } from '@domain/upload/mediaStore';
import { uploadFile } from '@domain/upload/uploadFile';
import { createCipheriv } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createMediaStore } from '../../dev/media/mediaStore';
import { nodePut } from '../../dev/media/nodePut';
import type { Harness } from './harness';

/**
 * A file from `media/`. Each recording lasts four seconds, and each picture is blue with one red
 * quarter. All but the browser's recordings and the MP3 say that they were made in Stockholm.
 */
export const mediaFile = (name: string) => readFileSync(path.join(__dirname, 'media', name));

/** The place as text, or any of the structures that hold it as numbers. */
export const PLACE = /Stockholm|59[.,](3293|19\.758)|GPS|Exif\0|eXIf|loci|\xa9xyz|ISO6709/;

/** The same bytes for the same seed, in no known format. */
export function noise(length: number, seed = 1) {
  const stream = createCipheriv('aes-128-ctr', Buffer.alloc(16, seed), Buffer.alloc(16));
  return stream.update(Buffer.alloc(length)).fill('~', 0, Math.min(length, 16));
}

export const mediaStoreOf = (h: Harness, uid: string, put = nodePut) =>
  createMediaStore((name, input) => h.call(uid, name, input), put);

export const partsOf = (bytes: Uint8Array) => async (offset: number, length: number) =>
  new Uint8Array(bytes.subarray(offset, offset + length));

export function upload(store: MediaStore, id: string, target: OwnerTarget, bytes: Uint8Array) {
  const file = { id, target, sizeBytes: bytes.length };
  return uploadFile({ store, file, readPart: partsOf(bytes) });
}

/** A new owner with a draft that waits for its file, and the app's store for them. */
export async function draftFor(h: Harness, kind: MemoryKind = 'upload') {
  const owner = await h.owner();
  const { id } = await h.memory(owner.id, { kind });
  const store = mediaStoreOf(h, owner.id);
  const target = { kind: 'memory', memoryId: id } as const;
  return {
    ...{ owner, uid: owner.id, id, store, target },
    send: (bytes: Uint8Array) => upload(store, 'file', target, bytes),
    /** Leaves only `complete('file')` to do. */
    async sendOnePart(bytes: Buffer<ArrayBuffer>) {
      await store.startUpload({ id: 'file', target, sizeBytes: bytes.length });
      await store.uploadPart('file', 1, bytes);
    },
    memory: () => h.get('memories', id),
    storedBytes: async () => (await h.get('accounts', owner.id))?.storedBytes ?? 0,
  };
}

/** The size of every object and part in the harness's store. */
export function storedSizes({ storeFolder }: Harness) {
  if (!existsSync(storeFolder)) return [];
  return readdirSync(storeFolder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => statSync(path.join(entry.parentPath, entry.name)).size);
}

export const storedTotal = (h: Harness) => storedSizes(h).reduce((sum, size) => sum + size, 0);
