// Send now reaches for the mail server while its commit is still on the way.
import { MINUTE } from '@domain/limits';
import type { Firestore } from 'firebase-admin/firestore';

import { runCall } from '../../functions/src/runCall';
import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { draftForAda, errorsOf, PHONE, sweepAfter, tokenOf } from '../support/sending';

type Commit = () => Promise<unknown>;

/** Send now, in a process whose first commit goes through `around`. */
function sendNow(
  h: Harness,
  memory: { id: string; ownerId: string },
  around: (commit: Commit) => Promise<unknown>,
) {
  let commits = 0;
  const db: Pick<Firestore, 'collection' | 'getAll' | 'batch'> = {
    collection: (name) => h.deps.db.collection(name),
    getAll: (...refs) => h.deps.db.getAll(...refs),
    batch() {
      const batch = h.deps.db.batch();
      const commit = batch.commit.bind(batch);
      return Object.assign(batch, { commit: () => (commits++ ? commit() : around(commit)) });
    },
  };
  const input = { memoryId: memory.id, timing: { mode: 'now' }, chosenAt: 1 };
  const caller = { uid: memory.ownerId, signedInAt: h.clock.now() };
  return runCall({ ...h.deps, db: db as Firestore }, caller, { name: 'planMemory', input });
}

/** Resolves once the mail server has been told whom a mail is for. */
function addressed(h: Harness, answer: 'accept' | number = 'accept') {
  return new Promise<void>((resolve) => {
    h.inbox.answer = () => {
      resolve();
      return answer;
    };
  });
}

test('a cancel that gets in first leaves the mail server with no mail', async ({ h }) => {
  const { memory, saved } = await draftForAda(h);
  const reached = addressed(h);

  const sending = sendNow(h, memory, async (commit) => {
    await reached;
    await h.call(memory.ownerId, 'cancelMemory', { memoryId: memory.id });
    return commit();
  });

  await expect(sending).rejects.toThrow('was cancelled');
  await sweepAfter(h, 60 * MINUTE);
  expect(await saved()).toMatchObject({ status: 'cancelled' });
  expect([h.inbox.mails, h.inbox.bytesReceived, await h.all('deliveries')]).toEqual([[], 0, []]);
  expect(h.logs.filter(({ event }) => event === 'dispatch.undelivered')).toEqual([]);
});

test('after an edit that gets in first, one mail goes, with the edit and the stored link', async ({
  h,
}) => {
  const { memory, delivery, mails } = await draftForAda(h);
  const reached = addressed(h);

  await sendNow(h, memory, async (commit) => {
    await reached;
    await h.update('memories', memory.id, { title: 'The true version' });
    return commit();
  });

  expect(mails()).toHaveLength(1);
  expect(mails()[0].text).toContain('The true version');
  const token = tokenOf(linkIn(mails()[0]));
  expect(await delivery()).toMatchObject({ status: 'sent', attempts: 1, token });
  expect(errorsOf(h)).toEqual([]);
});

test('a refusal that comes before the commit is recorded after it', async ({ h }) => {
  const { memory, delivery } = await draftForAda(h);
  const reached = addressed(h, 550);

  await sendNow(h, memory, (commit) => reached.then(commit));

  expect(await delivery()).toMatchObject({
    status: 'pending',
    attempts: 1,
    failure: 'addressNotFound',
  });
});

test('a link revoked while a slow commit was on its way is not mailed', async ({ h }) => {
  const { memory, delivery, mails } = await draftForAda(h);
  const reached = addressed(h);

  await sendNow(h, memory, async (commit) => {
    await reached.then(commit);
    await h.call(memory.ownerId, 'revokeDelivery', { deliveryId: (await delivery()).id });
    h.clock.advance(20_000);
  });

  expect([mails(), (await delivery()).status]).toEqual([[], 'revoked']);
});

test('a commit that fails sends no mail and no text', async ({ h }) => {
  const { owner, ada, memory, saved } = await draftForAda(h);
  const sam = await h.person(owner.id, { email: null, phone: PHONE });
  await h.update('memories', memory.id, { personIds: [sam.id, ada.id] });
  const reached = addressed(h);

  const sending = sendNow(h, memory, async () => {
    await reached;
    throw new Error('Firestore is away');
  });

  await expect(sending).rejects.toThrow('Firestore is away');
  expect([h.inbox.bytesReceived, h.sms.texts, (await saved()).status]).toEqual([0, [], 'draft']);
});
