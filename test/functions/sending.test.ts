import { DAY, HOUR, limits, MINUTE } from '@domain/limits';
import { SELF_ID } from '@domain/recipients';

import { newToken } from '../../functions/src/lib/tokens';
import { expect, linkIn, test } from '../support/harnessTest';
import { draftForAda, errorsOf, holdMail, PHONE, plan, sweepAfter } from '../support/sending';

test('Send now mails a private link, and the memory and its delivery say so', async ({ h }) => {
  const { ada, sendNow, saved, delivery, mails } = await draftForAda(h);
  await sendNow();

  const sentAt = h.clock.now();
  expect(await saved()).toMatchObject({ status: 'sent', sentAt, recipientIds: [ada.id] });
  expect(await delivery()).toMatchObject({
    status: 'sent',
    channel: 'email',
    address: ada.email,
    attempts: 1,
    sentAt,
    expiresAt: null,
    nextAttemptAt: null,
  });
  expect(h.inbox.mails).toHaveLength(1);
  expect(linkIn(mails()[0])).toBe(`${h.pagesUrl}/m/${(await delivery()).token}`);
});

test('two sweeps and a Send now at the same moment send one message per person', async ({ h }) => {
  const owner = await h.owner();
  const people = await Promise.all([1, 2, 3].map(() => h.person(owner.id)));
  const personIds = people.map(({ id }) => id);
  const memory = await h.memory(owner.id, {
    personIds,
    status: 'scheduled',
    sendAt: h.clock.now(),
  });

  await Promise.all([h.sweep(), plan(h, memory, { mode: 'now' }), h.sweep()]);
  await sweepAfter(h, HOUR);

  expect(h.inbox.mails.map(({ to }) => to).sort()).toEqual(people.map(({ email }) => email).sort());
  expect(new Set(h.inbox.mails.map((mail) => linkIn(mail))).size).toBe(3);
  expect(errorsOf(h)).toEqual([]);
});

test('after three days without a sweep, the next sends all that is overdue and raises the alarm', async ({
  h,
}) => {
  const drafts = await Promise.all([1, 2, 4].map(() => draftForAda(h)));
  for (const [index, days] of [1, 2, 4].entries()) await drafts[index].schedule(days * DAY);

  await sweepAfter(h, 3 * DAY);

  expect(drafts.map(({ mails }) => mails().length)).toEqual([1, 1, 0]);
  expect(errorsOf(h)).toEqual(['sweep.behind']);
});

test('a person chosen directly and through two groups gets one delivery', async ({ h }) => {
  const { owner, ada, memory, sendNow } = await draftForAda(h);
  const groups = await Promise.all([1, 2].map(() => h.group(owner.id, { memberIds: [ada.id] })));
  await h.update('memories', memory.id, { groupIds: groups.map(({ id }) => id) });
  await sendNow();

  expect(await h.all('deliveries')).toHaveLength(1);
  expect(h.inbox.mails).toHaveLength(1);
});

test('groups, addresses and link expiry are taken as they are at sending', async ({ h }) => {
  const { owner, ada, memory, schedule, delivery } = await draftForAda(h);
  const family = await h.group(owner.id, { memberIds: [ada.id] });
  await h.update('memories', memory.id, { personIds: [], groupIds: [family.id] });
  await schedule(30 * DAY);

  const jonas = await h.person(owner.id, { name: 'Jonas' });
  await h.update('groups', family.id, { memberIds: [jonas.id] });
  await h.update('people', jonas.id, { email: 'moved@example.com' });
  await h.update('users', owner.id, { defaultLinkDays: 7 });
  await sweepAfter(h, 30 * DAY);

  expect(h.inbox.mails.map(({ to }) => to)).toEqual(['moved@example.com']);
  expect(h.inbox.mails[0].text).toContain('It works until');
  expect((await delivery()).expiresAt).toBe(h.clock.now() + 7 * DAY);
});

test('"Me" goes to the address that the owner signs in with', async ({ h }) => {
  const { owner, sendNow, delivery } = await draftForAda(h, { memory: { personIds: [SELF_ID] } });
  await sendNow();

  expect(await delivery()).toMatchObject({ personId: SELF_ID, status: 'sent' });
  expect(h.inbox.mails).toMatchObject([
    { to: owner.email, subject: 'A letter that you kept for yourself' },
  ]);
});

test('a text fits one segment, says whom it is for, and ends in a link without "_" or "-"', async ({
  h,
}) => {
  const { ada, memory, sendNow, delivery } = await draftForAda(h, { person: { phone: PHONE } });
  await h.update('memories', memory.id, { channels: { [ada.id]: 'sms' } });
  await sendNow();

  const [{ to, text }] = h.sms.texts;
  expect(to).toBe(PHONE);
  expect(text).toMatch(/^Nora Lind via Tillthen: A letter for Ada Lind\..*\/m\/[A-Za-z0-9]{43}$/);
  expect(text).toMatch(/^[ -z]{1,160}$/);
  expect(await delivery()).toMatchObject({ channel: 'sms', status: 'sent' });
  expect(h.inbox.mails).toEqual([]);
});

test('no token holds "_" or "-", and each is 32 bytes', () => {
  const tokens = Array.from({ length: 2_000 }, newToken);
  expect(tokens.filter((token) => !/^[A-Za-z0-9]{43}$/.test(token))).toEqual([]);
  expect(Buffer.from(tokens[0], 'base64url')).toHaveLength(32);
  expect(new Set(tokens).size).toBe(tokens.length);
});

test('a memory with nobody left is cancelled and kept, and its owner is told once', async ({
  h,
}) => {
  const { ada, memory, schedule, saved, notices } = await draftForAda(h);
  await schedule(DAY);
  await h.deps.db.doc(`people/${ada.id}`).set({ ownerId: ada.ownerId, deleted: true });
  await Promise.all([sweepAfter(h, DAY), h.sweep()]);
  await sweepAfter(h, DAY);

  expect(await saved()).toMatchObject({ status: 'cancelled', text: memory.text });
  expect(notices()).toMatchObject([{ subject: 'Your memory had nobody to go to' }]);
  expect(h.inbox.mails).toHaveLength(1);
});

test('nothing is sent for a deleted account', async ({ h }) => {
  const { owner, ada, sendNow } = await draftForAda(h);
  h.inbox.answer = () => 451;
  await sendNow();
  h.inbox.answer = () => 'accept';
  await h.memory(owner.id, { personIds: [ada.id], status: 'scheduled', sendAt: h.clock.now() });
  await h.update('accounts', owner.id, { deletedAt: h.clock.now() });

  await sweepAfter(h, MINUTE);
  expect(h.inbox.mails).toEqual([]);
});

test('records that hold only the required fields are swept and sent', async ({ h }) => {
  const write = (path: string, fields: object) =>
    h.deps.db.doc(path).set({ ownerId: 'nora', ...fields });
  const letter = { kind: 'text', title: 'Hello', text: 'Dear both' };
  await write('people/ada', { name: 'Ada', email: 'ada@example.com' });
  await write('people/ruth', { name: 'Ruth', email: 'ruth@example.com' });
  const sendAt = new Date(h.clock.now());
  await write('memories/due', { ...letter, status: 'scheduled', sendAt, personIds: ['ada'] });
  await write('memories/released', { ...letter, status: 'sent' });
  const pending = { channel: 'email', token: newToken(), status: 'pending', attempts: 0 };
  await write('deliveries/pending', { ...pending, memoryId: 'released', personId: 'ruth' });

  await Promise.all([h.sweep(), h.sweep()]);

  expect(h.inbox.mails.map(({ to }) => to).sort()).toEqual(['ada@example.com', 'ruth@example.com']);
  expect(h.inbox.mails[0].text).not.toMatch(/1970|undefined|null/);
  expect(await h.all('deliveries')).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
});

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

  const sending = plan(h, memory, { mode: 'now' });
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

  const sending = plan(h, memory, { mode: 'now' });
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
