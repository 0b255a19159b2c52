import { DAY, HOUR, MINUTE } from '@domain/limits';
import { SELF_ID } from '@domain/recipients';

import { newToken } from '../../functions/src/lib/tokens';
import { expect, linkIn, test } from '../support/harnessTest';
import { draftForAda, errorsOf, PHONE, plan, sweepAfter } from '../support/sending';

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
  expect(h.inbox.mails[0].text.replace(/\w{43}/g, '')).not.toMatch(/1970|undefined|null/);
  expect(await h.all('deliveries')).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
});
