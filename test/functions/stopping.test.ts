import { DAY } from '@domain/limits';
import { hasStopped } from '@domain/records/delivery';
import type { Person } from '@domain/records/person';

import { readStop, setStopped } from '../../functions/src/delivery/stops';
import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { draftForAda, PHONE, plan, sweepAfter, tokenOf, twice } from '../support/sending';

async function sendTo(h: Harness, person: Person) {
  const memory = await h.memory(person.ownerId, { personIds: [person.id] });
  await plan(h, memory, { mode: 'now' });
  return (await h.all('deliveries', { memoryId: memory.id }))[0];
}

test('a stop holds for one sender on every channel, is shown to them, and can be undone', async ({
  h,
}) => {
  const { owner, ada, sendNow, mails, notices } = await draftForAda(h);
  await sendNow();
  const token = tokenOf(linkIn(mails()[0], 'stop'));
  expect(await readStop(h.deps, token)).toMatchObject({ stopped: false });
  await twice(() => setStopped(h.deps, token, true));

  const again = await h.person(owner.id, { email: ada.email?.toUpperCase(), phone: PHONE });
  const held = await sendTo(h, again);
  expect(held).toMatchObject({ status: 'failed', failure: 'stopped' });
  await expect(
    h.call(owner.id, 'resendDelivery', { deliveryId: held.id, channel: 'sms' }),
  ).rejects.toThrow('asked not to get messages');
  expect(hasStopped(again, await h.all('stops', { ownerId: owner.id }))).toBe(true);
  expect(notices()).toMatchObject([{ text: expect.stringContaining('asked not to get messages') }]);

  const known = await h.person((await h.owner()).id, { email: ada.email });
  expect(await sendTo(h, known)).toMatchObject({ status: 'sent' });

  await twice(() => setStopped(h.deps, token, false));
  expect(await sendTo(h, ada)).toMatchObject({ status: 'sent' });
});

test('a way to stop outlives its link being revoked, replaced and deleted', async ({ h }) => {
  const { owner, ada, memory, sendNow, delivery, mails } = await draftForAda(h);
  await sendNow();
  const { id: deliveryId, token } = await delivery();
  const steps = [
    () => h.call(owner.id, 'revokeDelivery', { deliveryId }),
    () => h.update('people', ada.id, { email: 'moved@example.com' }),
    () => h.call(owner.id, 'resendDelivery', { deliveryId, channel: 'email' }),
    () => h.call(owner.id, 'deleteMemory', { memoryId: memory.id }),
  ];
  for (const step of steps) {
    await step();
    for (const held of [token, tokenOf(linkIn(mails()[0], 'stop'))])
      expect(await readStop(h.deps, held)).toMatchObject({ ownerId: owner.id, address: ada.email });
  }
  expect(await readStop(h.deps, 'A'.repeat(43))).toBeNull();
});

test('a page’s link, which the owner can copy, undoes a stop only through the person’s own phone', async ({
  h,
}) => {
  const { sendNow, delivery } = await draftForAda(h, { person: { email: null, phone: PHONE } });
  await sendNow();
  const { token } = await delivery();
  await setStopped(h.deps, token, true);

  await twice(() => setStopped(h.deps, token, false));
  await sweepAfter(h, DAY);
  expect(await setStopped(h.deps, token, false)).toMatchObject({ stopped: true });
  expect(h.sms.texts).toHaveLength(2);

  // Someone who lost that text is not cut off for good.
  await sweepAfter(h, 30 * DAY);
  await twice(() => setStopped(h.deps, token, false));
  expect(h.sms.texts).toHaveLength(3);
  await setStopped(h.deps, tokenOf(linkIn(h.sms.texts[2], 'stop')), false);
  expect(await h.all('stops')).toEqual([]);
});

test('a number that opted out at the gateway is not tried again', async ({ h }) => {
  const { sendNow, delivery } = await draftForAda(h, { person: { email: null, phone: PHONE } });
  h.sms.answer = () => 410;
  await sendNow();
  expect(await delivery()).toMatchObject({ status: 'failed', failure: 'stopped', attempts: 1 });
});
