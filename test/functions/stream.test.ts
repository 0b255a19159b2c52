import { HOUR } from '@domain/limits';
import { vi } from 'vitest';

import type { Stretch } from '../../functions/src/media/stream/shapes';
import { expect, type Harness, test } from '../support/harnessTest';
import { mediaFile } from '../support/mediaFiles';
import { longVideo, pageFixture, sentMemory } from '../support/pageFixtures';

const sent = async (h: Harness, fields: Parameters<typeof sentMemory>[2] = {}) =>
  sentMemory(h, (await h.owner()).id, { ...longVideo(), ...fields });
const stretchAt = async (url: string, query: string): Promise<Stretch> =>
  (await fetch(`${url}/stream?${query}`)).json();

/** The long video with one word changed, so far after the first place that names a box. */
function changed(type: string, at: number, value: number) {
  const { bytes } = longVideo();
  bytes.writeInt32BE(value, bytes.indexOf(type) + at);
  return bytes;
}

test('the first stretch is small and private, points into the file, and opens nothing', async ({
  h,
}) => {
  const { url, bytes, delivery } = await sent(h);
  const response = await fetch(`${url}/stream?at=0`);
  expect(response.headers.get('cache-control')).toBe('private, no-store');
  const text = await response.text();
  expect(text.length).toBeLessThan(4_000);

  const stretch: Stretch = JSON.parse(text);
  expect(stretch).toMatchObject({
    type: expect.stringMatching(/^video\/mp4; codecs="avc1\.\w{6},mp4a\.40\.2"$/),
    durationSec: expect.closeTo(180, 0),
    untilSec: expect.closeTo(1, 0),
  });
  const [{ start, end }] = stretch.fragments;
  const range = await fetch(stretch.url, { headers: { Range: `bytes=${start}-${end - 1}` } });
  expect(Buffer.from(await range.arrayBuffer())).toEqual(bytes.subarray(start, end));
  expect(await h.get('deliveries', delivery.id)).toMatchObject({ status: 'sent', openedAt: null });
});

test('each stretch is signed anew, and the index is read once for all', async ({ h }) => {
  const { url } = await sent(h);
  const first = await stretchAt(url, 'at=0');
  const read = vi.spyOn(h.store, 'read');
  h.clock.advance(2 * HOUR);
  const second = await stretchAt(url, first.next.query);
  expect(second.fragments[0].start).toBe(first.fragments.at(-1).end);
  expect([(await fetch(first.url)).status, (await fetch(second.url)).status]).toEqual([403, 200]);
  expect(read).not.toHaveBeenCalled();
});

test('a store that fails is a fault, and is asked again next time', async ({ h }) => {
  const { url } = await sent(h);
  vi.spyOn(h.store, 'read').mockRejectedValueOnce(new Error('Busy'));
  expect((await fetch(`${url}/stream?at=0`)).status).toBe(500);
  expect((await fetch(`${url}/stream?at=0`)).status).toBe(200);
});

test('a preview streams too, and no link does once it has ended', async ({ h }) => {
  const { url, memory, delivery } = await sent(h);
  const input = { memoryId: memory.id, unsaved: null };
  const links = [url, (await h.call(memory.ownerId, 'previewMemory', input)).url];
  const statuses = () =>
    Promise.all(links.map(async (link) => (await fetch(`${link}/stream?at=9`)).status));
  expect(await statuses()).toEqual([200, 200]);
  await h.call(memory.ownerId, 'revokeDelivery', { deliveryId: delivery.id });
  h.clock.advance(HOUR);
  expect(await statuses()).toEqual([404, 404]);
});

test('a time that is none is refused, and one past the end gives the end', async ({ h }) => {
  const { url } = await sent(h);
  for (const query of [
    ...['', 'at=', 'at=-1', 'at=soon', 'at=NaN', 'at=1e9', 'at=1&at=2'],
    ...['from=1-2', 'from=1-2&seconds=0', 'from=1-2&seconds=600', 'from=1-2-3&seconds=8'],
  ]) {
    expect((await fetch(`${url}/stream?${query}`)).status, query).toBe(400);
  }
  const last = await stretchAt(url, 'at=99999');
  expect(last.next).toBeNull();
  expect(last.fragments).not.toEqual([]);
  expect(h.logs).toEqual([]);
});

test('all but an ordinary long MP4 is left to play as it is', async ({ h }) => {
  const others = {
    short: { durationSec: 10 },
    sound: { kind: 'audio', mimeType: 'audio/mp4' },
    WebM: { bytes: mediaFile('browser-video.webm'), mimeType: 'video/webm' },
    HEVC: { bytes: pageFixture('hevc.mp4') },
    'in fragments': { bytes: mediaFile('fragmented.mp4') },
    'trimmed at its start': { bytes: changed('elst', 16, 15_000) },
    'trimmed at its end': { bytes: changed('elst', 12, 60_000) },
    slowed: { bytes: changed('elst', 20, 0x8000) },
    'with long stills': { bytes: changed('stts', 16, 900_000) },
    'with a table that is empty': { bytes: changed('stsc', 8, 0) },
    'with no index': { bytes: Buffer.from('Not a video at all.') },
  } as const;
  for (const [what, fields] of Object.entries(others)) {
    expect((await fetch(`${(await sent(h, fields)).url}/stream?at=0`)).status, what).toBe(204);
  }
  expect(h.logs).toEqual([]);
});

test('a file that lacks its end streams as far as it goes', async ({ h }) => {
  const { url } = await sent(h, { bytes: longVideo().bytes.subarray(0, -3_000) });
  expect((await fetch(`${url}/stream?at=60`)).status).toBe(200);
  expect((await fetch(`${url}/stream?at=178`)).status).toBe(204);
});
