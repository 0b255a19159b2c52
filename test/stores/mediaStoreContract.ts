import type { Call } from '@domain/calls';
import type { MediaStore } from '@domain/upload/mediaStore';
import { LONGEST_RUN, PART_BYTES } from '@domain/upload/parts';
import { uploadFile } from '@domain/upload/uploadFile';
import { onTestFinished, vi } from 'vitest';

import type { ObjectStore } from '../../functions/src/media/objectStore';
import { expect, test, type Harness } from '../support/harnessTest';
import { draftFor, mediaFile, noise, partsOf, upload } from '../support/mediaFiles';

/** What the app relies on, with the real Functions between its store and theirs. */
export function mediaStoreContract(objects: ObjectStore, create: (call: Call) => MediaStore) {
  async function phone(h: Harness) {
    h.deps.store = objects;
    const draft = await draftFor(h);
    onTestFinished(() => objects.removeAll(`${draft.uid}/`));
    const launch = () => create((name, input) => h.call(draft.uid, name, input));
    return { ...draft, launch, store: launch() };
  }

  const download = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

  test('a restarted app goes on from the parts already sent, and the file comes back whole', async ({
    h,
  }) => {
    const { store, launch, target, memory } = await phone(h);
    const bytes = noise(2 * PART_BYTES + 100);
    const file = { id: 'file', target, sizeBytes: bytes.length };
    const { partBytes } = await store.startUpload(file);
    await store.uploadPart('file', 1, bytes.subarray(0, partBytes));
    await expect(store.complete('file')).rejects.not.toMatchObject({ name: 'Refusal' });

    const [readPart, onProgress] = [vi.fn(partsOf(bytes)), vi.fn()];
    await uploadFile({ store: launch(), file, readPart, onProgress });

    expect(onProgress.mock.calls[0]).toEqual([partBytes]);
    expect(readPart.mock.calls.map(([offset]) => offset)).toEqual([partBytes, 2 * partBytes]);
    expect((await download(await store.getUrl((await memory()).mediaKey))).equals(bytes)).toBe(
      true,
    );
  });

  test('takes runs of parts of every length, and a short last one', async ({ h }) => {
    const { store, target, memory } = await phone(h);
    const bytes = noise((2 * LONGEST_RUN - 1) * PART_BYTES + 100);
    await store.startUpload({ id: 'file', target, sizeBytes: bytes.length });
    let done = 0;
    for (const count of [LONGEST_RUN, 16, 8, 4, 1, 1, 2]) {
      const run = bytes.subarray(done * PART_BYTES, (done + count) * PART_BYTES);
      await store.uploadPart('file', done + 1, run);
      done += count;
    }
    await store.complete('file');
    const whole = await download(await store.getUrl((await memory()).mediaKey));
    expect(whole.equals(bytes)).toBe(true);
  });

  test('every step can be repeated after the end', async ({ h }) => {
    const { store, target } = await phone(h);
    await upload(store, 'file', target, noise(100));
    await store.complete('file');
    expect(await store.startUpload({ id: 'file', target, sizeBytes: 100 })).toMatchObject({
      completed: true,
    });
  });

  test('a stopped part is not stored', async ({ h }) => {
    const { store, target } = await phone(h);
    const file = { id: 'file', target, sizeBytes: 100 };
    await store.startUpload(file);
    await expect(
      store.uploadPart('file', 1, noise(100), { signal: AbortSignal.abort() }),
    ).rejects.toThrow();
    expect((await store.startUpload(file)).storedParts).toEqual([]);
  });

  test('the server’s refusals come through as refusals', async ({ h }) => {
    const { store, target } = await phone(h);
    const refusal = { name: 'Refusal' };
    await expect(store.startUpload({ id: 'file', target, sizeBytes: 0 })).rejects.toMatchObject(
      refusal,
    );
    await expect(store.getUrl('someone/media/1/media.jpg')).rejects.toMatchObject(refusal);
  });

  test('each of many keys asked for at once gets its own address', async ({ h }) => {
    const { store, target, uid, memory } = await phone(h);
    await upload(store, 'file', target, noise(100));
    const keys = Array.from({ length: 150 }, (_, index) => `${uid}/media/${index}/cover.jpg`);
    const urls = await Promise.all(
      [...keys, (await memory()).mediaKey].map((key) => store.getUrl(key)),
    );
    expect(new Set(urls).size).toBe(151);
    expect(await download(urls[150])).toEqual(noise(100));
  });

  test('removes an unfinished upload by its id, and the profile photo by its key', async ({
    h,
  }) => {
    const { store, target, uid } = await phone(h);
    const file = { id: 'file', target, sizeBytes: 100 };
    await store.startUpload(file);
    await store.uploadPart('file', 1, noise(100));
    await store.remove('file');
    expect((await store.startUpload(file)).storedParts).toEqual([]);

    await upload(store, 'photo', { kind: 'profile' }, mediaFile('photo.jpg'));
    const { photoKey } = await h.get('users', uid);
    const url = await store.getUrl(photoKey);
    await store.remove(photoKey);
    await store.remove(photoKey);
    expect((await fetch(url)).ok).toBe(false);
    expect(await h.get('users', uid)).toMatchObject({ photoKey: null });
  });
}
