import { MINUTE } from '@domain/limits';
import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import pMap from 'p-map';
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

  const putUrl = (sizeBytes: number, lifeMs = MINUTE) =>
    store.signUrl({ method: 'PUT', key, expiresAt: Date.now() + lifeMs, sizeBytes });

  async function accepted(url: string, body: Buffer<ArrayBuffer>) {
    const headers = { 'Content-Type': 'application/octet-stream' };
    return (await fetch(url, { method: 'PUT', headers, body })).ok;
  }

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

  test('takes an object at a signed address, however often it is sent', async () => {
    const url = await putUrl(70_000);
    expect(await accepted(url, noise(70_000, 1))).toBe(true);
    expect(await accepted(url, noise(70_000, 2))).toBe(true);
    expect((await buffer(await store.read(key))).equals(noise(70_000, 2))).toBe(true);
  });

  test('an address takes only the size that it was signed for', async () => {
    expect(await accepted(await putUrl(10), noise(11))).toBe(false);
    expect(await store.size(key)).toBeNull();
  });

  test('keeps nothing of a request that was cut off', async () => {
    const url = await putUrl(70_000);
    const headers = { 'Content-Type': 'application/octet-stream', 'Content-Length': 70_000 };
    const request = (url.startsWith('https:') ? https : http).request(url, {
      method: 'PUT',
      headers,
    });
    request.write(noise(30_000), () => request.socket?.end());
    await Promise.allSettled([once(request, 'response')]);
    request.destroy();
    expect(await store.list(prefix)).toEqual([]);
  });

  test('lists all under a prefix with its size, past a store’s usual page of 1,000', async () => {
    expect(await store.list(prefix)).toEqual([]);
    const keys = Array.from({ length: 1_001 }, (_, index) => `${prefix}media/1/parts/${index}`);
    await pMap([...keys, `${prefix}media/12/beside`], (to) => write(to, to), { concurrency: 32 });
    const listed = await store.list(`${prefix}media/1/`);
    expect(new Map(listed.map((each) => [each.key, each.sizeBytes]))).toEqual(
      new Map(keys.map((each) => [each, each.length])),
    );

    await store.removeAll(`${prefix}media/1/`);
    await store.removeAll(`${prefix}media/1/`);
    expect(await store.list(prefix)).toMatchObject([{ key: `${prefix}media/12/beside` }]);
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
    const asked = { Range: 'bytes=0-1', Origin: pagesOrigin };
    const start = await fetch(await getUrl(), { headers: asked });
    expect(['*', pagesOrigin]).toContain(start.headers.get('Access-Control-Allow-Origin'));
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
    expect(await accepted(await getUrl(), noise(7))).toBe(false);
    expect((await fetch(await putUrl(7))).ok).toBe(false);
    expect((await fetch(`${store.origin}/${key}`)).ok).toBe(false);

    const [get, put] = [await getUrl(1_000), await putUrl(7, 1_000)];
    await expect.poll(async () => (await fetch(get)).ok).toBe(false);
    await expect.poll(() => accepted(put, noise(7))).toBe(false);
  });

  test.for([
    ['the responder’s page send parts', 'PUT', 'content-type'],
    ['the recipient’s page read ranges', 'GET', 'range'],
  ])('lets %s from its own origin', async ([, method, header]) => {
    const response = await fetch(await (method === 'PUT' ? putUrl(7) : getUrl()), {
      method: 'OPTIONS',
      headers: {
        Origin: pagesOrigin,
        'Access-Control-Request-Method': method,
        'Access-Control-Request-Headers': header,
      },
    });
    expect(['*', pagesOrigin]).toContain(response.headers.get('Access-Control-Allow-Origin'));
    expect(response.headers.get('Access-Control-Allow-Methods')).toContain(method);
  });
}
