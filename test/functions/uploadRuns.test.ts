import { MB } from '@domain/limits';
import { LONGEST_RUN, PART_BYTES, runAt } from '@domain/upload/parts';
import fc from 'fast-check';
import { buffer } from 'node:stream/consumers';

import { nodePut } from '../../dev/media/nodePut';
import { receivedKey, runKey } from '../../functions/src/media/keys';
import { receivedFile, storedParts } from '../../functions/src/media/received';
import { uploadIdOf } from '../../functions/src/media/startUpload';
import { describe, expect, test, type Harness } from '../support/harnessTest';
import { draftFor, noise, storedSizes } from '../support/mediaFiles';
import { uniqueId } from '../support/records';

test('runs of any lengths, some sent twice, read as the one file once none is missing', async ({
  h,
}) => {
  const sent = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: LONGEST_RUN })));
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: 200 }), sent, fc.nat(), async (size, runs, at) => {
      const upload = { folder: `nora/media/${uniqueId()}/`, sizeBytes: size, partBytes: 5 };
      const [bytes, all] = [
        noise(size),
        Array.from({ length: Math.ceil(size / 5) }, (_, n) => n + 1),
      ];
      const covered = new Set<number>();
      async function put(number: number, most: number) {
        const run = runAt(upload, number, most);
        await h.putFile(
          runKey(upload.folder, run),
          bytes.subarray(run.offset).subarray(0, run.sizeBytes),
        );
        all.slice(number - 1, number - 1 + run.count).forEach((part) => covered.add(part));
      }

      for (const [index, most] of runs) await put(all[index % all.length], most);
      expect(await storedParts(h.store, upload)).toEqual(all.filter((n) => covered.has(n)));
      expect((await receivedFile(h.store, upload)) !== null).toBe(covered.size === all.length);

      for (const number of all) if (!covered.has(number)) await put(number, 4);
      const file = await receivedFile(h.store, upload);
      const span = { start: at % size, end: Math.min(size, (at % size) + 23) };
      expect(await buffer(file.stream(span))).toEqual(bytes.subarray(span.start, span.end));
      expect(await buffer(file.stream({ start: 0, end: size }))).toEqual(bytes);
    }),
    { seed: 6, numRuns: 60 },
  );
});

test('a run of the wrong size is missing, and no address is for bytes past the file', async ({
  h,
}) => {
  const { uid, target, store } = await draftFor(h);
  const file = { id: 'file', target, sizeBytes: PART_BYTES + 9 };
  await store.startUpload(file);
  const [upload] = await h.all('uploads');
  await h.putFile(runKey(upload.folder, runAt(upload, 1, 2)), noise(9));

  expect((await store.startUpload(file)).storedParts).toEqual([]);
  expect(await h.call(uid, 'completeUpload', { id: 'file' })).toBe('incomplete');
  const sign = (from: number) => h.call(uid, 'signParts', { id: 'file', from, sizeBytes: 2 ** 50 });
  expect(await sign(1)).toMatchObject([{ number: 1, sizeBytes: file.sizeBytes }]);
  expect(await sign(3)).toEqual([]);
});

test('a phone that sends single parts, and names no size, gets its file through', async ({ h }) => {
  const { uid, target, memory } = await draftFor(h);
  const bytes = noise(2 * PART_BYTES + 9);
  const { partBytes } = await h.call(uid, 'startUpload', {
    id: 'file',
    target,
    sizeBytes: bytes.length,
  });
  for (const { number, url } of await h.call(uid, 'signParts', { id: 'file', from: 1 }))
    await nodePut(url, bytes.subarray((number - 1) * partBytes, number * partBytes));

  expect(await h.call(uid, 'completeUpload', { id: 'file' })).toBe('done');
  expect((await h.readFile((await memory()).mediaKey)).equals(bytes)).toBe(true);
});

describe('an upload of version 1', () => {
  const bytes = noise(3 * PART_BYTES);

  async function storedAs(h: Harness, status: 'open' | 'preparing' | 'failed') {
    const draft = await draftFor(h);
    const folder = `${draft.uid}/media/old/`;
    await h.add('accounts', { id: draft.uid, storedBytes: bytes.length });
    await h.deps.db.doc(`uploads/${uploadIdOf(draft.uid, 'file')}`).set({
      ...{ ownerId: draft.uid, version: 1, target: 'memory', memoryId: draft.id, inviteId: null },
      ...{ status, folder, storeUploadId: 'multipart', attempts: 0, media: null },
      ...{ sizeBytes: bytes.length, partBytes: 5 * MB, chargedBytes: bytes.length },
      dueAt: status === 'failed' ? null : new Date(h.clock.now()),
    });
    if (status !== 'open') await h.putFile(receivedKey(folder), bytes);
    return {
      ...draft,
      async expectWhole() {
        expect((await h.readFile((await draft.memory()).mediaKey)).equals(bytes)).toBe(true);
        expect([storedSizes(h), await draft.storedBytes()]).toEqual([[bytes.length], bytes.length]);
      },
    };
  }

  test('that was under way starts again from the phone’s original', async ({ h }) => {
    const { uid, send, expectWhole } = await storedAs(h, 'open');
    expect(await h.call(uid, 'signParts', { id: 'file', from: 2 })).toEqual([]);
    await send(bytes);
    await expectWhole();
  });

  test('that had arrived is prepared by the sweep', async ({ h }) => {
    const { expectWhole } = await storedAs(h, 'preparing');
    await h.sweep();
    await expectWhole();
  });

  test('that had failed is tried again without being sent again', async ({ h }) => {
    const { store, target, expectWhole } = await storedAs(h, 'failed');
    const state = await store.startUpload({ id: 'file', target, sizeBytes: bytes.length });
    expect(state).toMatchObject({ partBytes: 5 * MB, storedParts: [1] });
    await store.complete('file');
    await expectWhole();
  });
});
