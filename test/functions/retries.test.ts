import { DAY, HOUR, MINUTE } from '@domain/limits';

import { markOpened } from '../../functions/src/delivery/opened';
import { describe, expect, linkIn, test } from '../support/harnessTest';
import {
  draftForAda,
  holdMail,
  onceStored,
  PHONE,
  plan,
  sweepAfter,
  tokenOf,
  twice,
} from '../support/sending';

test('a failure is retried after 1, 5 and 30 minutes, then marked failed and reported', async ({
  h,
}) => {
  const { ada, memory, sendNow, saved, delivery, notices } = await draftForAda(h);
  h.inbox.answer = (address) => (address === ada.email ? 550 : 'accept');
  await sendNow();

  for (const [index, minutes] of [1, 5, 30].entries()) {
    await sweepAfter(h, minutes * MINUTE - 1);
    const waiting = { status: 'pending', failure: 'addressNotFound', attempts: index + 1 };
    expect(await delivery()).toMatchObject(waiting);
    expect(notices()).toEqual([]);
    await Promise.all([sweepAfter(h, 1), h.sweep()]);
  }
  await sweepAfter(h, DAY);

  expect(await delivery()).toMatchObject({ status: 'failed', attempts: 4, sentAt: null });
  expect(await saved()).toMatchObject({ failedIds: [ada.id] });
  expect(notices()).toMatchObject([{ text: expect.stringContaining('address not found') }]);
  expect(h.logs.filter(({ channel }) => channel === 'email')).toHaveLength(4);
  for (const secret of [ada.email, ada.name, memory.title, (await delivery()).token])
    expect(JSON.stringify(h.logs)).not.toContain(secret);
});

test('a retry goes to the address as it is then', async ({ h }) => {
  const { ada, sendNow, delivery } = await draftForAda(h);
  h.inbox.answer = (address) => (address === ada.email ? 550 : 'accept');
  await sendNow();
  await h.update('people', ada.id, { email: 'right@example.com' });
  await sweepAfter(h, MINUTE);

  const sent = { status: 'sent', address: 'right@example.com', failure: null };
  expect(await delivery()).toMatchObject(sent);
  expect(h.inbox.to('right@example.com')).toHaveLength(1);
});

test('a person removed before their message left gets nothing', async ({ h }) => {
  const { ada, sendNow, delivery } = await draftForAda(h);
  h.inbox.answer = () => 451;
  await sendNow();
  h.inbox.answer = () => 'accept';
  await h.deps.db.doc(`people/${ada.id}`).set({ ownerId: ada.ownerId, deleted: true });
  await sweepAfter(h, MINUTE);

  expect(h.inbox.mails).toEqual([]);
  expect(await delivery()).toMatchObject({ status: 'revoked', nextAttemptAt: null });
});

test('without a gateway, texts fail at once, and many failures share a notice', async ({ h }) => {
  h.deps.sms = null;
  const owner = await h.owner();
  const people = await Promise.all(
    Array.from({ length: 9 }, () => h.person(owner.id, { email: null, phone: PHONE })),
  );
  const memory = await h.memory(owner.id, { personIds: people.map(({ id }) => id) });
  await plan(h, memory, { mode: 'now' });

  const failed = { status: 'failed', channel: 'sms', failure: 'noChannel', sentAt: null };
  expect(await h.all('deliveries')).toMatchObject(people.map(() => failed));
  expect((await h.get('memories', memory.id))?.failedIds).toHaveLength(9);
  expect(h.inbox.to(owner.email)).toHaveLength(4);
  expect(await h.call(owner.id, 'capabilities', {})).toMatchObject({ sms: false, push: true });
});

test('a link revoked while its mail is on the way out stays revoked', async ({ h }) => {
  const { owner, sendNow, delivery } = await draftForAda(h);
  const { held, letGo } = holdMail(h);
  const { sending } = await onceStored(h, sendNow);
  await expect.poll(() => held).toHaveLength(1);
  const deliveryId = (await delivery()).id;
  await twice(() => h.call(owner.id, 'revokeDelivery', { deliveryId }));
  letGo();
  await sending;
  await sweepAfter(h, HOUR);

  expect(await delivery()).toMatchObject({ status: 'revoked', nextAttemptAt: null });
  expect(h.inbox.mails).toHaveLength(1);
});

describe('sending again', () => {
  test('replaces the link once, by the chosen channel, and forgets who opened the old one', async ({
    h,
  }) => {
    const { owner, sendNow, saved, delivery } = await draftForAda(h, { person: { phone: PHONE } });
    await sendNow();
    const old = await delivery();
    await markOpened(h.deps, old);

    await twice(() => h.call(owner.id, 'resendDelivery', { deliveryId: old.id, channel: 'sms' }));
    await markOpened(h.deps, old);

    expect(h.sms.texts).toHaveLength(1);
    const token = tokenOf(linkIn(h.sms.texts[0]));
    expect(token).not.toBe(old.token);
    expect(await delivery()).toMatchObject({
      token,
      channel: 'sms',
      status: 'sent',
      openedAt: null,
    });
    expect(await saved()).toMatchObject({ openedAt: null });
  });

  test('clears a failure once there is an address', async ({ h }) => {
    const { owner, ada, sendNow, saved, delivery } = await draftForAda(h, {
      person: { email: null },
    });
    await sendNow();
    const input = { deliveryId: (await delivery()).id, channel: 'email' } as const;
    await expect(h.call(owner.id, 'resendDelivery', input)).rejects.toThrow('cannot be reached');
    expect(await saved()).toMatchObject({ failedIds: [ada.id] });

    await h.update('people', ada.id, { email: 'ada@example.com' });
    await h.call(owner.id, 'resendDelivery', input);
    expect(await delivery()).toMatchObject({ status: 'sent', failure: null, attempts: 1 });
    expect(await saved()).toMatchObject({ failedIds: [] });
  });
});

describe('push', () => {
  const person = { pushUserId: 'ada-on-her-phone' };

  test('falls back to email at once where there is no device', async ({ h }) => {
    const { sendNow, delivery, mails } = await draftForAda(h, { person });
    await sendNow();
    expect(await delivery()).toMatchObject({ status: 'sent', channel: 'email', attempts: 1 });
    await sweepAfter(h, 2 * DAY);
    expect(mails()).toHaveLength(1);
  });

  test('is followed by an email with the same link when unopened after a day', async ({ h }) => {
    h.notifier.register(person.pushUserId);
    const { sendNow, delivery, mails } = await draftForAda(h, { person });
    await sendNow();
    await sweepAfter(h, DAY - 1);
    expect(await delivery()).toMatchObject({ status: 'sent', channel: 'push' });
    expect(mails()).toEqual([]);

    await sweepAfter(h, 1);
    await sweepAfter(h, 2 * DAY);
    expect(h.notifier.sent).toHaveLength(1);
    expect(mails().map((mail) => linkIn(mail))).toEqual([
      linkIn({ text: h.notifier.sent[0].body }),
    ]);
  });

  test('is not followed once it is opened', async ({ h }) => {
    h.notifier.register(person.pushUserId);
    const { sendNow, delivery, mails } = await draftForAda(h, { person });
    await sendNow();
    await markOpened(h.deps, await delivery());
    await sweepAfter(h, 2 * DAY);
    expect(mails()).toEqual([]);
  });
});

describe('opening', () => {
  test.for([true, false])('is recorded once, with notifyOpened %s', async (notifyOpened, { h }) => {
    const { sendNow, saved, delivery, notices } = await draftForAda(h, { owner: { notifyOpened } });
    await sendNow();
    const [link, openedAt] = [await delivery(), h.clock.now()];
    await twice(() => markOpened(h.deps, link));
    h.clock.advance(HOUR);
    await markOpened(h.deps, link);

    expect(await delivery()).toMatchObject({ status: 'opened', openedAt });
    expect(await saved()).toMatchObject({ openedAt });
    expect(notices()).toHaveLength(Number(notifyOpened));
  });

  test('is kept when it comes before the send is recorded', async ({ h }) => {
    const { ada, sendNow, delivery } = await draftForAda(h);
    const { held, letGo } = holdMail(h, (address) => address === ada.email);
    const { sending } = await onceStored(h, sendNow);
    await expect.poll(() => held).toHaveLength(1);
    await markOpened(h.deps, await delivery());
    letGo();
    await sending;

    const opened = { status: 'opened', sentAt: h.clock.now(), nextAttemptAt: null };
    expect(await delivery()).toMatchObject(opened);
  });
});
