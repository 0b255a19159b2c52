import { MINUTE } from '@domain/limits';
import { PART_BYTES } from '@domain/upload/parts';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test } from 'vitest';

import type { ObjectStore } from '../../functions/src/media/objectStore';
import { noise } from '../support/mediaFiles';
import { uniqueId } from '../support/records';

const disposition = `attachment; filename="Asa.m4a"; filename*=UTF-8''%C3%85sa.m4a`;

/** What the Functions rely on. Each test works under a prefix of its own, and removes it. */
export function objectStoreContract(store: ObjectStore, pagesOrigin: string) {
  let prefix: string, key: string;

  beforeEach(() => {
    prefix = `contract-${uniqueId()}/`;
    key = `${prefix}media/1/file`;
  });
  afterEach(() => store.removeAll(prefix));

  const write = (to: string, content: string) =>
    store.write(to, Readable.from(Buffer.from(content)));

  const getUrl = (lifeMs = MINUTE) =>
    store.signUrl({
      method: 'GET',
      key,
      expiresAt: Date.now() + lifeMs,
      contentType: 'audio/mp4',
      disposition,
    });

  const putUrl = (uploadId: string, number: number, sizeBytes: number, lifeMs = MINUTE) =>
    store.signUrl({
      method: 'PUT',
      key,
      expiresAt: Date.now() + lifeMs,
      uploadId,
      part: { number, sizeBytes },
    });

  async function accepted(url: string, body: Buffer<ArrayBuffer>) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    return (await fetch(url, { method: 'PUT', headers, body })).ok;
  }

  const putPart = async (uploadId: string, number: number, bytes: Buffer<ArrayBuffer>) =>
    accepted(await putUrl(uploadId, number, bytes.length), bytes);

  test('writes, replaces, measures, reads and removes an object', async () => {
    expect(await store.size(key)).toBeNull();
    await write(key, 'first');
    await write(key, '0123456789');
    expect(await store.size(key)).toBe(10);
    expect(await text(await store.read(key))).toBe('0123456789');
    expect(await text(await store.read(key, { start: 2, end: 4 }))).toBe('234');
    await store.remove(key);
    await store.remove(key);
    expect(await store.size(key)).toBeNull();
    await expect(store.read(key).then(text)).rejects.toThrow();
  });

  test('a write that fails leaves the object as it was', async () => {
    await write(key, 'whole');
    async function* broken() {
      yield noise(1_000);
      throw new Error('Cut off');
    }
    await expect(store.write(key, Readable.from(broken()))).rejects.toThrow();
    expect(await text(await store.read(key))).toBe('whole');
  });

  test('joins parts by number, however and however often they were sent', async () => {
    const [first, last] = [noise(PART_BYTES, 1), noise(7, 2)];
    const uploadId = await store.beginUpload(key);
    expect(await store.listParts(key, uploadId)).toEqual([]);
    await putPart(uploadId, 10, noise(7, 3));
    await Promise.all([putPart(uploadId, 10, last), putPart(uploadId, 2, first)]);
    expect(await store.listParts(key, uploadId)).toEqual([
      { number: 2, sizeBytes: PART_BYTES },
      { number: 10, sizeBytes: 7 },
    ]);
    expect(await store.size(key)).toBeNull();

    await store.finishUpload(key, uploadId);

    expect(await store.listParts(key, uploadId)).toBeNull();
    expect(await putPart(uploadId, 10, noise(7, 4))).toBe(false);
    expect((await buffer(await store.read(key))).equals(Buffer.concat([first, last]))).toBe(true);
  });

  test('a part’s address takes only the size that it was signed for', async () => {
    const uploadId = await store.beginUpload(key);
    expect(await accepted(await putUrl(uploadId, 1, 10), noise(11))).toBe(false);
    expect(await store.listParts(key, uploadId)).toEqual([]);
  });

  test('an aborted upload is gone, and takes no more parts', async () => {
    const uploadId = await store.beginUpload(key);
    await putPart(uploadId, 1, noise(10));
    await store.abortUpload(key, uploadId);
    await store.abortUpload(key, uploadId);
    expect(await putPart(uploadId, 1, noise(10))).toBe(false);
    expect(await store.listParts(key, uploadId)).toBeNull();
  });

  test('removes all under a prefix, unfinished uploads too, and nothing beside it', async () => {
    const uploadId = await store.beginUpload(key);
    await putPart(uploadId, 1, noise(10));
    await write(`${prefix}media/1/cover.jpg`, 'inside');
    await write(`${prefix}media/12/cover.jpg`, 'beside');
    await store.removeAll(`${prefix}media/1/`);
    expect(await store.listParts(key, uploadId)).toBeNull();
    expect(await store.size(`${prefix}media/1/cover.jpg`)).toBeNull();
    expect(await store.size(`${prefix}media/12/cover.jpg`)).toBe(6);
  });

  test('serves an object from its origin, with the signed headers and no caching', async () => {
    await write(key, '0123456789');
    const response = await fetch(await getUrl());
    expect(new URL(response.url).origin).toBe(store.origin);
    expect(await response.text()).toBe('0123456789');
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'audio/mp4',
      'content-disposition': disposition,
      'cache-control': expect.stringContaining('no-store'),
      'accept-ranges': 'bytes',
    });
  });

  test('answers a range with 206, and resumes a download under a new address', async () => {
    await write(key, '0123456789');
    const start = await fetch(await getUrl(), { headers: { Range: 'bytes=0-1' } });
    expect([start.status, await start.text()]).toEqual([206, '01']);
    expect(start.headers.get('Content-Range')).toBe('bytes 0-1/10');

    // Browsers resume only on a strong validator.
    const tag = start.headers.get('ETag') ?? '';
    expect(tag).toMatch(/^"/);
    const headers = { Range: 'bytes=2-', 'If-Range': tag };
    const rest = await fetch(await getUrl(2 * MINUTE), { headers });
    expect([rest.status, await rest.text()]).toEqual([206, '23456789']);
  });

  test('an address serves only its own method, and only until it expires', async () => {
    await write(key, 'private');
    const uploadId = await store.beginUpload(key);
    expect(await accepted(await getUrl(), noise(7))).toBe(false);
    expect((await fetch(await putUrl(uploadId, 1, 7))).ok).toBe(false);
    expect((await fetch(`${store.origin}/${key}`)).ok).toBe(false);

    const [get, put] = [await getUrl(1_000), await putUrl(uploadId, 1, 7, 1_000)];
    await expect.poll(async () => (await fetch(get)).ok).toBe(false);
    await expect.poll(() => accepted(put, noise(7))).toBe(false);
  });

  test('lets the responder’s page send parts from its own origin', async () => {
    const response = await fetch(await putUrl(await store.beginUpload(key), 1, 7), {
      method: 'OPTIONS',
      headers: {
        Origin: pagesOrigin,
        'Access-Control-Request-Method': 'PUT',
        'Access-Control-Request-Headers': 'content-type',
      },
    });
    expect(['*', pagesOrigin]).toContain(response.headers.get('Access-Control-Allow-Origin'));
    expect(response.headers.get('Access-Control-Allow-Methods')).toContain('PUT');
  });
}
