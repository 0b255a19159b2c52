import { HOUR, limits } from '@domain/limits';
import { PART_BYTES } from '@domain/upload/parts';
import contentDisposition from 'content-disposition';
import sharp from 'sharp';

import { nodePut } from '../../dev/media/nodePut';
import { downloadUrl, inlineUrl, screenUrl } from '../../functions/src/media/urls';
import { describe, expect, test } from '../support/harnessTest';
import {
  draftFor,
  mediaFile,
  mediaStoreOf,
  noise,
  PLACE,
  storedSizes,
  storedTotal,
  upload,
} from '../support/mediaFiles';
import { sweepAfter, twice } from '../support/sending';

describe('starting an upload', () => {
  test('is refused for another owner’s memory, a letter, and a memory with its file', async ({
    h,
  }) => {
    const { uid, store, target, send } = await draftFor(h);
    const letter = { ...target, memoryId: (await h.memory(uid)).id };
    const stranger = mediaStoreOf(h, (await h.owner()).id);
    for (const kind of ['memory', 'cover'] as const) {
      await expect(upload(stranger, 'file', { ...target, kind }, noise(9))).rejects.toThrow(
        'no longer in your account',
      );
    }
    await expect(upload(store, 'letter', letter, noise(9))).rejects.toThrow('A letter has no file');
    await send(noise(100));
    await expect(upload(store, 'other', target, noise(9))).rejects.toThrow('already has its file');
    await expect(upload(store, 'file', { kind: 'profile' }, noise(9))).rejects.toThrow(
      'something else',
    );
    expect(storedSizes(h)).toEqual([100]);
  });

  test('gives another owner who uses the same id no hold on it', async ({ h }) => {
    const { sendOnePart, store, memory } = await draftFor(h);
    await sendOnePart(noise(100));
    const stranger = (await h.owner()).id;
    expect(await h.call(stranger, 'signParts', { id: 'file', from: 1, sizeBytes: 100 })).toEqual(
      [],
    );
    expect(await h.call(stranger, 'completeUpload', { id: 'file' })).toBe('incomplete');
    await h.call(stranger, 'removeMedia', { key: 'file' });
    await store.complete('file');

    const { mediaKey: key } = await memory();
    expect(await h.call(stranger, 'mediaUrls', { keys: [key, `${stranger}/../${key}`] })).toEqual([
      null,
      null,
    ]);
    await expect(h.call(stranger, 'removeMedia', { key })).rejects.toThrow('not in your account');
    await expect(store.remove(key)).rejects.toThrow('Delete its memory');
    expect(await h.readFile(key)).toEqual(noise(100));
  });

  test('holds a file to 2 GB and an account to its limit, unfinished uploads included', async ({
    h,
  }) => {
    const { uid, store, target } = await draftFor(h);
    const start = (sizeBytes: number) => store.startUpload({ id: 'file', target, sizeBytes });
    await expect(start(limits.fileBytes * 1.5)).rejects.toThrow(
      'This file is 3 GB, and the limit is 2 GB.',
    );
    await expect(start(limits.fileBytes + 1)).rejects.toThrow('just over 2 GB');
    await h.add('accounts', { id: uid, storedBytes: limits.accountBytes - limits.fileBytes });
    await start(limits.fileBytes);

    const photo = () => upload(store, 'photo', { kind: 'profile' }, mediaFile('photo.jpg'));
    await expect(photo()).rejects.toThrow('past its 200 GB');
    await store.remove('file');
    await photo();
  });

  test('begins afresh when the file under an id has another size', async ({ h }) => {
    const { sendOnePart, send, storedBytes } = await draftFor(h);
    await sendOnePart(noise(100));
    await send(noise(70));
    expect([storedSizes(h), await storedBytes()]).toEqual([[70], 70]);
  });

  test('is refused plainly where there is no store', async ({ h }) => {
    const { send } = await draftFor(h);
    h.deps.store = null;
    await expect(send(noise(100))).rejects.toThrow('cannot take recordings, photos or files yet');
  });
});

describe('a finished upload', () => {
  test('gives the memory the kind and measures of its bytes, and keeps only the prepared file', async ({
    h,
  }) => {
    const { send, memory, storedBytes } = await draftFor(h);
    await send(mediaFile('phone.mov'));
    const video = await memory();
    expect(video).toMatchObject({
      kind: 'video',
      mimeType: 'video/quicktime',
      durationSec: 4,
      height: 64,
    });
    expect((await h.readFile(video.mediaKey)).toString('latin1')).not.toMatch(PLACE);
    expect([storedSizes(h), await storedBytes()]).toEqual([[video.sizeBytes], video.sizeBytes]);
  });

  test('sends the memory that was waiting for it, once, though each step is asked twice at once', async ({
    h,
  }) => {
    const { uid, id, store, target, memory, storedBytes } = await draftFor(h);
    const person = await h.person(uid);
    await h.update('memories', id, {
      personIds: [person.id],
      status: 'scheduled',
      sendAt: h.clock.now(),
      sendsOnArrival: true,
    });
    const bytes = noise(PART_BYTES + 9);

    await twice(() => store.startUpload({ id: 'file', target, sizeBytes: bytes.length }));
    await twice(() => store.uploadPart('file', 1, bytes));
    await twice(() => store.complete('file'));

    expect(h.inbox.to(person.email)).toHaveLength(1);
    expect((await h.readFile((await memory()).mediaKey)).equals(bytes)).toBe(true);
    expect([storedSizes(h), await storedBytes()]).toEqual([[bytes.length], bytes.length]);
  });

  test('is taken for a cancelled memory, which keeps its recording', async ({ h }) => {
    const { id, send, memory } = await draftFor(h, 'audio');
    await h.update('memories', id, { status: 'cancelled' });
    await send(mediaFile('voice.m4a'));
    expect(await memory()).toMatchObject({ status: 'cancelled', mimeType: 'audio/mp4' });
  });

  test('got through although its addresses expired on the way', async ({ h }) => {
    const { uid, target, memory } = await draftFor(h);
    const statuses: number[] = [];
    const store = mediaStoreOf(h, uid, async (...request) => {
      if (!statuses.length) h.clock.advance(2 * HOUR);
      statuses.unshift(await nodePut(...request));
      return statuses[0];
    });
    await upload(store, 'file', target, noise(PART_BYTES));
    expect(statuses).toEqual([200, 403]);
    expect(await memory()).toMatchObject({ sizeBytes: PART_BYTES });
  });

  test('keeps a video’s poster as its cover, and goes without one that is unreadable', async ({
    h,
  }) => {
    const { id: memoryId, store, send, memory, storedBytes } = await draftFor(h, 'video');
    await upload(store, 'bad', { kind: 'cover', memoryId }, noise(500));
    expect(await memory()).toMatchObject({ coverKey: null, mediaProblem: null });
    await upload(store, 'poster', { kind: 'cover', memoryId }, mediaFile('photo.jpg'));
    await send(mediaFile('android.mp4'));
    const cover = await h.readFile((await memory()).coverKey);
    expect(await sharp(cover).metadata()).toMatchObject({ format: 'jpeg', width: 60 });
    expect(cover.toString('latin1')).not.toMatch(PLACE);
    expect(await storedBytes()).toBe(storedTotal(h));
  });

  test('of a profile photo replaces the old one, but only with a picture', async ({ h }) => {
    const { uid, store, storedBytes } = await draftFor(h);
    await upload(store, 'first', { kind: 'profile' }, mediaFile('photo.png'));
    await upload(store, 'second', { kind: 'profile' }, mediaFile('portrait.heic'));
    await expect(
      upload(store, 'third', { kind: 'profile' }, mediaFile('voice.m4a')),
    ).rejects.toThrow('picture');

    const { photoKey } = await h.get('users', uid);
    const photo = await h.readFile(photoKey);
    expect(await sharp(photo).metadata()).toMatchObject({
      format: 'jpeg',
      width: 512,
      height: 512,
    });
    expect([storedSizes(h), await storedBytes()]).toEqual([[photo.length], photo.length]);

    await Promise.all([store.remove(photoKey), store.remove(photoKey)]);
    expect([storedSizes(h), await storedBytes()]).toEqual([[], 0]);
  });

  test('can be removed again after a removal that broke off', async ({ h }) => {
    const { uid, store, storedBytes } = await draftFor(h);
    await upload(store, 'first', { kind: 'profile' }, mediaFile('photo.jpg'));
    const { photoKey } = await h.get('users', uid);
    h.deps.store = { ...h.store, remove: () => Promise.reject(new Error('The store is down.')) };
    await expect(store.remove(photoKey)).rejects.toThrow();

    h.deps.store = h.store;
    await store.remove(photoKey);
    await sweepAfter(h, HOUR);
    expect([storedSizes(h), await storedBytes()]).toEqual([[], 0]);
  });
});

describe('a signed address', () => {
  test('saves a photo under its title, shows a smaller copy, and lives an hour', async ({ h }) => {
    const { send, memory } = await draftFor(h);
    await send(await sharp(mediaFile('photo.jpg')).resize(3_000).webp().toBuffer());
    const photo = { ...(await memory()), title: "Åsa's día 1/2", fileName: 'IMG_1.webp' };

    const url = await downloadUrl(h.deps, photo);
    const header = (await fetch(url)).headers.get('Content-Disposition');
    expect(header).toMatch(/^attachment;[ -~]+$/);
    expect(contentDisposition.parse(header).parameters.filename).toBe("Åsa's día 1-2.jpg");
    const shown = await (await fetch(await screenUrl(h.deps, photo))).arrayBuffer();
    expect((await sharp(shown).metadata()).width).toBe(1_600);
    h.clock.advance(HOUR);
    expect((await fetch(url)).status).toBe(403);
  });

  test('never shows a page or drawing, even one that was sent as a photo', async ({ h }) => {
    const { id, store, send, memory } = await draftFor(h, 'photo');
    await h.update('memories', id, { fileName: 'card.svg' });
    await send(
      Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>'),
    );
    const file = await memory();
    expect(file.kind).toBe('upload');
    for (const url of [await inlineUrl(h.deps, file), await store.getUrl(file.mediaKey)]) {
      const { headers } = await fetch(url);
      expect(headers.get('Content-Type')).toBe('application/octet-stream');
      expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
    }
  });
});
