import { DAY, HOUR } from '@domain/limits';
import { PART_BYTES } from '@domain/upload/parts';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { vi } from 'vitest';

import { nodePut } from '../../dev/media/nodePut';
import { LEASE_MS, PAUSES_MS } from '../../functions/src/media/completeUpload';
import { LAST_LOOK_MS } from '../../functions/src/media/ledger';
import { unpreparedFiles } from '../../functions/src/media/ownedFiles';
import { describe, expect, test, type Harness } from '../support/harnessTest';
import { draftFor, mediaFile, noise, storedSizes, storedTotal } from '../support/mediaFiles';
import { sweepAfter } from '../support/sending';

const never = () => new Promise<never>(() => undefined);

/** Runs `meanwhile` once Prepare has read the file, and resolves once its result is in the store. */
function duringPrepare(h: Harness, meanwhile: () => Promise<unknown>, { dies = false } = {}) {
  const { write } = h.store;
  return new Promise<void>((written) => {
    vi.spyOn(h.store, 'write').mockImplementationOnce(async (key, body) => {
      const bytes = await buffer(body);
      await meanwhile();
      await write(key, Readable.from(bytes));
      written();
      if (dies) await never();
    });
  });
}

/** The bytes and their charge go at once, and the last record once no address can bring more. */
async function expectNothingLeft(h: Harness, storedBytes: () => Promise<number>) {
  expect([storedSizes(h), await storedBytes()]).toEqual([[], 0]);
  await sweepAfter(h, LAST_LOOK_MS);
  expect([storedSizes(h), await h.all('uploads'), await storedBytes()]).toEqual([[], [], 0]);
}

test('a file that cannot be prepared is kept, is never sent, and its owner is told once', async ({
  h,
}) => {
  const { owner, id, send, memory } = await draftFor(h, 'audio');
  const person = await h.person(owner.id);
  await h.update('memories', id, {
    personIds: [person.id],
    status: 'scheduled',
    sendAt: h.clock.now(),
    sendsOnArrival: true,
  });
  const unfinished = mediaFile('voice.m4a').subarray(0, 28);

  await expect(send(unfinished)).rejects.toMatchObject({ name: 'Refusal' });
  await expect(send(unfinished)).rejects.toThrow('no sound or picture');
  await h.sweep();

  expect(h.inbox.to(owner.email).map((mail) => mail.subject)).toEqual([
    '“How we met” cannot be sent',
  ]);
  h.clock.advance(30 * DAY);
  await h.sweep();
  expect(await memory()).toMatchObject({
    mediaKey: null,
    mediaProblem: expect.stringContaining('is kept'),
  });
  expect(h.inbox.to(person.email)).toEqual([]);
  expect(await h.readFile((await unpreparedFiles(h.deps, owner.id)).get(id).key)).toEqual(
    unfinished,
  );

  await send(mediaFile('voice.m4a'));
  expect(await memory()).toMatchObject({ status: 'sent', mediaProblem: null });
  expect(storedSizes(h)).toHaveLength(1);
});

describe('the sweep', () => {
  test('finishes a preparation that died', async ({ h }) => {
    const { uid, sendOnePart, memory, storedBytes } = await draftFor(h);
    await sendOnePart(mediaFile('portrait.jpg'));
    const died = duringPrepare(h, async () => undefined, { dies: true });
    void h.call(uid, 'completeUpload', { id: 'file' });
    await died;
    expect(await h.call(uid, 'completeUpload', { id: 'file' })).toBe('preparing');
    await h.sweep();
    expect((await memory()).mediaKey).toBeNull();

    h.clock.advance(LEASE_MS);
    await Promise.all([h.sweep(), h.sweep()]);

    expect(await memory()).toMatchObject({ kind: 'photo', width: 40, height: 60 });
    expect(storedSizes(h)).toHaveLength(2);
    expect(await storedBytes()).toBe(storedTotal(h));
  });

  test('tells the owner only when the store stays broken, and a retry then mends it', async ({
    h,
  }) => {
    const { owner, sendOnePart, send, memory } = await draftFor(h);
    await sendOnePart(noise(100));
    const outage = vi.spyOn(h.store, 'write').mockRejectedValue(new Error('Unavailable'));
    expect(await h.call(owner.id, 'completeUpload', { id: 'file' })).toBe('preparing');
    for (const pause of PAUSES_MS) {
      expect(h.inbox.to(owner.email)).toEqual([]);
      h.clock.advance(pause);
      await h.sweep();
    }
    expect((await memory()).mediaProblem).toContain('on our side');
    expect(h.inbox.to(owner.email)).toHaveLength(1);

    outage.mockRestore();
    const [kept] = (await unpreparedFiles(h.deps, owner.id)).values();
    expect([await h.readFile(kept.key), storedSizes(h)]).toEqual([noise(100), [100]]);
    await send(noise(100));
    expect(await memory()).toMatchObject({ sizeBytes: 100, mediaProblem: null });
  });

  test('joins the parts of a failed file, where a store error left them', async ({ h }) => {
    const { send } = await draftFor(h, 'audio');
    vi.spyOn(h.store, 'write').mockRejectedValueOnce(new Error('Unavailable'));
    await expect(send(noise(28))).rejects.toThrow('is kept');
    await sweepAfter(h, HOUR);
    const [{ folder }] = await h.all('uploads', { status: 'failed' });
    expect([await h.readFile(`${folder}received`), storedSizes(h)]).toEqual([noise(28), [28]]);
  });

  test('keeps no joined original of a file that a retry brought through meanwhile', async ({
    h,
  }) => {
    const { sendOnePart, store } = await draftFor(h);
    await sendOnePart(noise(100));
    const [{ id }] = await h.all('uploads');
    await h.update('uploads', id, { status: 'failed', dueAt: h.clock.now() });
    void duringPrepare(h, () => store.complete('file'));
    await h.sweep();
    expect([storedSizes(h), (await h.get('uploads', id)).status]).toEqual([[100], 'done']);
  });

  test('removes the uploaded original, where a crash left it', async ({ h }) => {
    const { send } = await draftFor(h);
    vi.spyOn(h.store, 'removeAll').mockRejectedValueOnce(new Error('Unavailable'));
    await send(noise(100));
    expect(storedSizes(h)).toEqual([100, 100]);
    h.clock.advance(HOUR);
    await h.sweep();
    expect(storedSizes(h)).toEqual([100]);
  });

  test('removes an upload a week after it was last touched', async ({ h }) => {
    const { store, target, storedBytes } = await draftFor(h);
    const file = { id: 'file', target, sizeBytes: PART_BYTES + 9 };
    await store.startUpload(file);
    await store.uploadPart('file', 2, noise(9));
    for (const days of [6, 6]) {
      h.clock.advance(days * DAY);
      await h.sweep();
      expect((await store.startUpload(file)).storedParts).toEqual([2]);
    }
    h.clock.advance(7 * DAY);
    await Promise.all([h.sweep(), h.sweep()]);
    await expectNothingLeft(h, storedBytes);
  });
});

describe('nothing is left of an upload', () => {
  test('whose memory is deleted between two parts', async ({ h }) => {
    const { uid, id, sendOnePart, send, storedBytes } = await draftFor(h);
    await sendOnePart(noise(100));
    await h.call(uid, 'deleteMemory', { memoryId: id });
    await expect(send(noise(100))).rejects.toMatchObject({ code: 'not-found' });
    await expectNothingLeft(h, storedBytes);
  });

  test.for(['deleted', 'completed'])(
    'whose part arrives after it was %s',
    async (ending, { h }) => {
      const { uid, id, store, target, storedBytes } = await draftFor(h);
      const { urls } = await h.call(uid, 'startUpload', { id: 'file', target, sizeBytes: 100 });
      await nodePut(urls[0].url, noise(100));
      if (ending === 'deleted') await h.call(uid, 'deleteMemory', { memoryId: id });
      else await store.complete('file');
      const kept = storedSizes(h);

      h.clock.advance(HOUR - 1);
      await h.sweep();
      expect(await nodePut(urls[0].url, noise(100))).toBe(200);
      await sweepAfter(h, LAST_LOOK_MS - HOUR + 1);

      expect(kept).toEqual(ending === 'deleted' ? [] : [100]);
      expect([storedSizes(h), await storedBytes()]).toEqual([kept, storedTotal(h)]);
      expect(await h.all('uploads')).toHaveLength(kept.length);
    },
  );

  test('whose memory is deleted during its preparation', async ({ h }) => {
    const { uid, id, sendOnePart, storedBytes } = await draftFor(h);
    await sendOnePart(mediaFile('photo.jpg'));
    void duringPrepare(h, () => h.call(uid, 'deleteMemory', { memoryId: id }));
    expect(await h.call(uid, 'completeUpload', { id: 'file' })).toBe('incomplete');
    await expectNothingLeft(h, storedBytes);
  });

  test('whose memory is deleted during a preparation that then dies', async ({ h }) => {
    const { uid, id, sendOnePart, storedBytes } = await draftFor(h);
    await sendOnePart(noise(100));
    const died = duringPrepare(h, () => h.call(uid, 'deleteMemory', { memoryId: id }), {
      dies: true,
    });
    void h.call(uid, 'completeUpload', { id: 'file' });
    await died;
    await sweepAfter(h, LAST_LOOK_MS);
    await expectNothingLeft(h, storedBytes);
  });

  test('whose account is deleted during its preparation', async ({ h }) => {
    const { uid, sendOnePart, memory } = await draftFor(h);
    await sendOnePart(mediaFile('photo.jpg'));
    void duringPrepare(h, () => h.update('accounts', uid, { deletedAt: h.clock.now() }));
    expect(await h.call(uid, 'completeUpload', { id: 'file' })).toBe('incomplete');
    expect([storedSizes(h), (await memory()).mediaKey]).toEqual([[], null]);
    await sweepAfter(h, LAST_LOOK_MS);
    expect(await h.all('uploads')).toEqual([]);
  });
});

test('a copy has files of its own, and the account’s count follows both', async ({ h }) => {
  const { uid, id: memoryId, send, memory, storedBytes } = await draftFor(h);
  await send(mediaFile('photo.jpg'));
  const [photo, once] = [await h.readFile((await memory()).mediaKey), storedTotal(h)];

  await Promise.all([1, 2].map(() => h.call(uid, 'copyMemory', { memoryId, copyId: 'copy' })));
  expect([storedTotal(h), await storedBytes()]).toEqual([2 * once, 2 * once]);

  await Promise.all([1, 2].map(() => h.call(uid, 'deleteMemory', { memoryId })));
  expect([storedTotal(h), await storedBytes()]).toEqual([once, once]);
  expect(await h.readFile((await h.get('memories', 'copy')).mediaKey)).toEqual(photo);
});
