import { DAY, HOUR, limits, MINUTE } from '@domain/limits';

import { expect, test } from '../support/harnessTest';
import {
  draftForAda,
  errorsOf,
  holdMail,
  onceStored,
  PHONE,
  plan,
  sweepAfter,
} from '../support/sending';

test('a malformed record, or one that names another owner’s file, holds up nobody else', async ({
  h,
}) => {
  const due = { status: 'scheduled', sendAt: h.clock.now() } as const;
  const [broken, foreign, ...sound] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => draftForAda(h, { memory: due })),
  );
  await h.deps.db.doc(`people/${broken.ada.id}`).update({ name: 7 });
  const jonas = await h.person(broken.owner.id);
  await h.update('memories', broken.memory.id, { personIds: [broken.ada.id, jonas.id] });
  const mediaKey = `${broken.owner.id}/a/file.m4a`;
  await h.update('memories', foreign.memory.id, { kind: 'audio', mediaKey });

  await h.sweep();
  expect(h.inbox.mails.map(({ to }) => to).sort()).toEqual(
    [jonas.email, ...sound.map(({ ada }) => ada.email)].sort(),
  );
  h.logs.length = 0;
  await h.sweep();
  expect(errorsOf(h)).toEqual(['dispatch.failed', 'dispatch.failed']);

  await h.update('people', broken.ada.id, { name: 'Ada' });
  await h.sweep();
  expect(broken.mails()).toHaveLength(1);
});

test('a domain that hangs holds up no other, and no other’s record', async ({ h }) => {
  const owner = await h.owner();
  const slow = await Promise.all(
    Array.from({ length: 40 }, (_, n) => h.person(owner.id, { email: `${n}@slow.example` })),
  );
  const personIds = slow.map(({ id }) => id);
  await h.memory(owner.id, { personIds, status: 'scheduled', sendAt: h.clock.now() - 1 });
  const other = await draftForAda(h, { memory: { status: 'scheduled', sendAt: h.clock.now() } });
  const { letGo } = holdMail(h, (address) => address.endsWith('@slow.example'));

  const sweeping = h.sweep();
  await expect.poll(other.delivery).toMatchObject({ status: 'sent' });
  expect(h.inbox.mails).toHaveLength(1);

  letGo();
  await sweeping;
  expect(h.inbox.mails).toHaveLength(41);
});

test('what a call has no time left to send is handed to the sweep', async ({ h }) => {
  const owner = await h.owner();
  const people = await Promise.all(Array.from({ length: 15 }, () => h.person(owner.id)));
  const memory = await h.memory(owner.id, { personIds: people.map(({ id }) => id) });
  const { held, letGo } = holdMail(h);

  const { sending } = await onceStored(h, () => plan(h, memory, { mode: 'now' }));
  await expect.poll(() => held.length).toBe(12);
  h.clock.advance(MINUTE);
  letGo();
  await sending;
  expect(h.inbox.mails).toHaveLength(12);

  await h.sweep();
  expect(h.inbox.mails).toHaveLength(15);
  expect(await h.get('accounts', owner.id)).toMatchObject({ messagesSent: 15 });
});

test('mail that waits its turn does not leave once the account is deleted', async ({ h }) => {
  const owner = await h.owner();
  const people = await Promise.all(Array.from({ length: 15 }, () => h.person(owner.id)));
  const memory = await h.memory(owner.id, { personIds: people.map(({ id }) => id) });
  const { held, letGo } = holdMail(h);

  const { sending } = await onceStored(h, () => plan(h, memory, { mode: 'now' }));
  await expect.poll(() => held.length).toBe(12);
  await h.update('accounts', owner.id, { deletedAt: h.clock.now() });
  h.clock.advance(10_000);
  letGo();
  await sending;
  await h.sweep();

  expect(h.inbox.mails).toHaveLength(12);
});

test.for([
  ['messagesSent', limits.messagesPerDay, {}],
  ['textsSent', limits.textsPerDay, { email: null, phone: PHONE }],
] as const)(
  'past the limit on %s, a delivery waits for the next day',
  async ([count, limit, person], { h }) => {
    const quotaDay = Math.floor(h.clock.now() / DAY) + 1;
    h.clock.set(quotaDay * DAY + HOUR);
    const owner = await h.owner();
    await h.add('accounts', { id: owner.id, quotaDay, [count]: limit - 1 });
    const people = await Promise.all([1, 2, 3].map(() => h.person(owner.id, person)));
    const personIds = people.map(({ id }) => id);
    await h.memory(owner.id, { personIds, status: 'scheduled', sendAt: h.clock.now() });
    const sent = () => h.inbox.mails.length + h.sms.texts.length;

    await h.sweep();
    await sweepAfter(h, 22 * HOUR);
    expect(sent()).toBe(1);
    const waiting = { failure: 'dailyLimit', attempts: 0 };
    expect(await h.all('deliveries', { status: 'pending' })).toMatchObject([waiting, waiting]);

    await sweepAfter(h, HOUR);
    expect(sent()).toBe(3);
    expect(errorsOf(h)).toEqual([]);
  },
);

test('many memories sent at once by one owner all go, and are all counted', async ({ h }) => {
  const { owner, ada } = await draftForAda(h);
  const memories = await Promise.all(
    Array.from({ length: 8 }, () => h.memory(owner.id, { personIds: [ada.id] })),
  );
  await Promise.all(memories.map((memory) => plan(h, memory, { mode: 'now' })));

  expect(h.inbox.mails).toHaveLength(8);
  expect(await h.get('accounts', owner.id)).toMatchObject({ messagesSent: 8 });
});

test('too many recipients are refused, and a group that grew too large waits', async ({ h }) => {
  const { owner, memory, schedule, sendNow, saved, notices, mails } = await draftForAda(h);
  const group = await h.group(owner.id);
  await h.update('memories', memory.id, { groupIds: [group.id] });
  await schedule(DAY);
  const memberIds = Array.from({ length: limits.recipients }, (_, n) => `guest${n}`);
  const batch = h.deps.db.batch();
  for (const id of memberIds)
    batch.set(h.deps.db.doc(`people/${id}`), { ownerId: owner.id, name: id });
  await batch.commit();
  await h.update('groups', group.id, { memberIds });

  await expect(sendNow()).rejects.toThrow('That is 501 people. Choose up to 500.');
  await sweepAfter(h, DAY);
  await sweepAfter(h, MINUTE);
  expect(await saved()).toMatchObject({ status: 'scheduled' });
  expect(notices()).toMatchObject([{ subject: 'Your memory is waiting for you' }]);

  await h.update('groups', group.id, { memberIds: [] });
  await h.sweep();
  expect(mails()).toHaveLength(1);
});

test('thousands of memories that wait for their files crowd out nobody behind them', async ({
  h,
}) => {
  const { owner, mails } = await draftForAda(h, {
    memory: { status: 'scheduled', sendAt: h.clock.now() },
  });
  const waiting = { ownerId: owner.id, kind: 'video', title: 'Waiting', status: 'scheduled' };
  const overdue = { sendAt: new Date(h.clock.now() - DAY), sendsOnArrival: true };
  const batch = h.deps.db.batch();
  for (let n = 0; n < 2_000; n++)
    batch.set(h.deps.db.doc(`memories/m${n}`), { ...waiting, ...overdue });
  await batch.commit();

  await h.sweep();
  expect(mails()).toHaveLength(1);
  expect(errorsOf(h)).toEqual([]);
});
