import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { Files } from '@/services/files';

// A Blob stays on disk until a part of it is read, however large it is.
const store = createStore('tillthen-files', 'files');
const handedOver = new Map<string, Blob>();
const addresses = new Map<string, string>();

function inside(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

function forgetAddresses(path: string): void {
  // They are not revoked: a phone's player also plays on from a file that has been removed.
  for (const known of addresses.keys()) {
    if (known === path || known.startsWith(`${path}/`)) addresses.delete(known);
  }
}

async function find(path: string): Promise<Blob | undefined> {
  const stored = await get<Blob | string>(path, store);
  return typeof stored === 'string' ? new Blob([stored]) : stored;
}

/** An address that `adopt` takes without reading the bytes. */
export function handOver(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  handedOver.set(uri, blob);
  return uri;
}

export async function readBlob(path: string): Promise<Blob> {
  const blob = await find(path);
  if (!blob) throw new Error(`No file at ${path}`);
  return blob;
}

export async function writeBlob(path: string, blob: Blob): Promise<number> {
  await set(path, blob, store);
  forgetAddresses(path);
  return blob.size;
}

/** In the order of their names. */
export function readBlobsIn(folder: string): Promise<Blob[]> {
  return store('readonly', (entries) => promisifyRequest<Blob[]>(entries.getAll(inside(folder))));
}

export const files: Files = {
  async adopt(uri, path) {
    const size = await writeBlob(path, handedOver.get(uri) ?? (await (await fetch(uri)).blob()));
    handedOver.delete(uri);
    return size;
  },

  async size(path) {
    return (await find(path))?.size ?? null;
  },

  async uri(path) {
    const address = addresses.get(path) ?? URL.createObjectURL(await readBlob(path));
    addresses.set(path, address);
    return address;
  },

  async readPart(path, offset, length) {
    const part = (await readBlob(path)).slice(offset, offset + length);
    return new Uint8Array(await part.arrayBuffer());
  },

  async readText(path) {
    const stored = await get<Blob | string>(path, store);
    return stored instanceof Blob ? stored.text() : (stored ?? null);
  },

  writeText(path, text) {
    return store('readwrite', (entries) => {
      entries.put(text, path);
      // Without this the commit waits for the page, which may be closing.
      entries.transaction.commit();
      return promisifyRequest(entries.transaction);
    });
  },

  async list(folder) {
    const paths = await store('readonly', (entries) =>
      promisifyRequest(entries.getAllKeys(inside(folder))),
    );
    return paths
      .filter((path) => typeof path === 'string')
      .map((path) => path.slice(folder.length + 1))
      .filter((name) => !name.includes('/'));
  },

  remove(path) {
    forgetAddresses(path);
    return store('readwrite', (entries) => {
      entries.delete(path);
      entries.delete(inside(path));
      return promisifyRequest(entries.transaction);
    });
  },
};
