import { MINUTE } from '@domain/limits';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, expect, test } from 'vitest';

import { createFolderStore } from '../../dev/media/folderStore';
import { createMediaStore } from '../../dev/media/mediaStore';
import { nodePut } from '../../dev/media/nodePut';
import { createMediaServer } from '../../dev/media/server';
import { listen } from '../support/listen';
import { noise } from '../support/mediaFiles';
import { describeStoreContract } from './contract';

const folder = await mkdtemp(path.join(tmpdir(), 'tillthen-store-'));
const server = await listen(createMediaServer({ folder, secret: 'ours' }));
const store = createFolderStore({ folder, url: server.url, secret: 'ours' });
const [key, expiresAt] = ['nora/file', Date.now() + 10 * MINUTE];
const get = {
  method: 'GET',
  key,
  expiresAt,
  contentType: 'image/jpeg',
  disposition: 'inline',
} as const;

afterAll(async () => {
  server.close();
  await rm(folder, { recursive: true });
});

describeStoreContract({
  objectStore: store,
  mediaStore: (call) => createMediaStore(call, nodePut),
  pagesOrigin: 'http://localhost:5001',
});

test('answers HEAD, a range past the end, and a resume of a file that has changed', async () => {
  await store.write(key, Readable.from(noise(10)));
  const url = await store.signUrl(get);
  const { headers } = await fetch(url, { method: 'HEAD' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-length': '10',
    'x-content-type-options': 'nosniff',
  });
  expect((await fetch(url, { headers: { Range: 'bytes=10-' } })).status).toBe(416);
  await store.write(key, Readable.from(noise(12)));
  const resume = { Range: 'bytes=5-', 'If-Range': headers.get('ETag') };
  expect((await fetch(url, { headers: resume })).status).toBe(200);
});

test('serves no address that it did not sign, and takes no key outside its folder', async () => {
  const other = createFolderStore({ folder, url: server.url, secret: 'theirs' });
  expect((await fetch(await other.signUrl(get))).status).toBe(403);
  await expect(store.size('nora/../ada/file')).rejects.toThrow('Not a key');
  await expect(store.removeAll('/')).rejects.toThrow('Not a key');
});
