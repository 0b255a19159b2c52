import { DAY, HOUR } from '@domain/limits';
import { vi } from 'vitest';

import { describe, expect, type Harness, test } from '../support/harnessTest';
import { draftForAda, refusal, sweepAfter, twice } from '../support/sending';

const BYTES = Buffer.from('the only recording');

async function recordingForAda(h: Harness) {
  const draft = await draftForAda(h, { memory: { kind: 'audio', mimeType: 'audio/mp4' } });
  const mediaKey = `${draft.owner.id}/first/file.m4a`;
  await h.putFile(mediaKey, BYTES);
  await h.update('memories', draft.memory.id, { mediaKey });
  const copy = async (copyId: string) => {
    await h.call(draft.owner.id, 'copyMemory', { memoryId: draft.memory.id, copyId });
    return h.get('memories', copyId);
  };
  const remove = (memoryId: string) => h.call(draft.owner.id, 'deleteMemory', { memoryId });
  return { ...draft, mediaKey, copy, remove };
}

test('every call refuses another owner’s id and a signed-out caller, and changes nothing', async ({
  h,
}) => {
  const { owner, ada, memory } = await draftForAda(h);
  const delivery = await h.delivery(await h.memory(owner.id, { status: 'sent' }), ada);
  const spark = await h.spark(owner.id);
  const invite = await h.invite(spark, ada);
  const other = await draftForAda(h);
  const everything = () =>
    Promise.all(
      (['memories', 'deliveries', 'sparks', 'sparkInvites'] as const).map((name) => h.all(name)),
    );
  const before = await everything();

  const [memoryId, deliveryId, sparkId] = [memory.id, delivery.id, spark.id];
  const calls = [
    ['planMemory', { memoryId, timing: { mode: 'now' }, chosenAt: 1 }],
    ['cancelMemory', { memoryId }],
    ['deleteMemory', { memoryId }],
    ['copyMemory', { memoryId, copyId: 'copy' }],
    ['copyMemory', { memoryId: other.memory.id, copyId: memoryId }],
    ['revokeDelivery', { deliveryId }],
    ['resendDelivery', { deliveryId, channel: 'email' }],
    ['createSpark', { sparkId, prompt: 'Why?', personIds: [other.ada.id], groupIds: [] }],
    ['resendInvite', { inviteId: invite.id }],
    ['closeSpark', { sparkId }],
    ['deleteSpark', { sparkId }],
  ];
  for (const [name, input] of calls) {
    await expect(h.call(other.owner.id, name, input), name).rejects.toMatchObject(
      refusal('not-found'),
    );
    await expect(h.call(null, name, input), name).rejects.toMatchObject(refusal('unauthenticated'));
  }
  expect(await everything()).toEqual(before);
  expect(h.inbox.mails).toEqual([]);
});

test('another owner’s people and groups are never recipients', async ({ h }) => {
  const [mine, theirs] = await twice(() => draftForAda(h));
  const unchosen = await h.person(mine.owner.id);
  const myGroup = await h.group(mine.owner.id, { memberIds: [theirs.ada.id] });
  const theirGroup = await h.group(theirs.owner.id, { memberIds: [unchosen.id] });
  const audience = {
    personIds: [theirs.ada.id, mine.ada.id],
    groupIds: [myGroup.id, theirGroup.id],
  };
  await h.update('memories', mine.memory.id, audience);

  await mine.sendNow();
  await h.call(mine.owner.id, 'createSpark', { sparkId: 'spark', prompt: 'Why?', ...audience });

  expect(h.inbox.mails.map(({ to }) => to)).toEqual([mine.ada.email, mine.ada.email]);
});

describe('deleting', () => {
  test('leaves an empty marker, ends the links and removes the file', async ({ h }) => {
    const { owner, memory, mediaKey, sendNow, remove } = await recordingForAda(h);
    h.inbox.answer = () => 451;
    await sendNow();
    h.inbox.answer = () => 'accept';
    await twice(() => remove(memory.id));
    await sweepAfter(h, HOUR);

    const marker = (await h.deps.db.doc(`memories/${memory.id}`).get()).data();
    expect(marker).toEqual({ ownerId: owner.id, deleted: true, updatedAt: expect.anything() });
    expect(await h.all('deliveries')).toEqual([]);
    expect(await h.store.size(mediaKey)).toBeNull();
    expect(h.inbox.mails).toEqual([]);
  });

  test('takes the id of a draft that has not arrived', async ({ h }) => {
    const owner = await h.owner();
    await h.call(owner.id, 'deleteMemory', { memoryId: 'unseen' });
    expect((await h.deps.db.doc('memories/unseen').get()).get('deleted')).toBe(true);
  });

  test('is finished by the sweep when the store fails midway', async ({ h }) => {
    const { copy, remove } = await recordingForAda(h);
    const { mediaKey } = await copy('copy');
    const outages = (['remove', 'removeAll'] as const).map((method) =>
      vi.spyOn(h.store, method).mockRejectedValue(new Error('The store is down')),
    );
    await remove('copy');
    expect(await h.get('memories', 'copy')).toBeNull();
    expect(await h.store.size(mediaKey)).toBe(BYTES.length);

    for (const outage of outages) outage.mockRestore();
    await sweepAfter(h, DAY);
    expect(await h.store.size(mediaKey)).toBeNull();
  });
});

describe('copying', () => {
  test('forwards as one new draft, and deleting either leaves the other whole', async ({ h }) => {
    const { owner, memory, mediaKey, sendNow, copy, remove } = await recordingForAda(h);
    await sendNow();
    const [kept] = await twice(() => copy('kept'));
    expect(kept).toMatchObject({
      status: 'draft',
      title: memory.title,
      personIds: [],
      sentAt: null,
    });
    expect(await h.get('accounts', owner.id)).toMatchObject({ storedBytes: BYTES.length });

    await remove((await copy('dropped')).id);
    expect(await h.readFile(mediaKey)).toEqual(BYTES);
    await remove(memory.id);
    expect(await h.readFile(kept.mediaKey)).toEqual(BYTES);
  });

  test('keeps the recipients of a cancelled memory', async ({ h }) => {
    const { owner, ada, memory, copy } = await recordingForAda(h);
    await h.call(owner.id, 'cancelMemory', { memoryId: memory.id });
    expect(await copy('again')).toMatchObject({ status: 'draft', personIds: [ada.id] });
  });

  test('refuses a file that has not arrived, or is another owner’s', async ({ h }) => {
    const [mine, theirs] = await twice(() => recordingForAda(h));
    await h.update('memories', mine.memory.id, { mediaKey: null });
    await expect(mine.copy('copy')).rejects.toThrow('finish uploading');
    await h.update('memories', mine.memory.id, { mediaKey: theirs.mediaKey });
    await expect(mine.copy('copy')).rejects.toThrow('outside its owner’s folder');
  });
});
