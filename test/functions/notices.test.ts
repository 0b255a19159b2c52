import { DAY, HOUR } from '@domain/limits';

import { dispatchNotices } from '../../functions/src/delivery/dispatchNow';
import { queueNotice } from '../../functions/src/delivery/notices';
import { expect, test } from '../support/harnessTest';
import { holdMail, PHONE, sweepAfter } from '../support/sending';

const words = { key: 'ready', title: 'It is ready', body: 'All of it.' };
const button = { label: 'Open', url: 'https://example.com/e/abc' };

test('a notice is sent once, however often and whenever it is queued', async ({ h }) => {
  const owner = await h.owner();
  const notice = { ...words, ownerId: owner.id, button };
  const id = await h.deps.db.runTransaction((tx) => queueNotice(h.deps, notice, tx));
  const { held, letGo } = holdMail(h);

  const sending = dispatchNotices(h.deps, [id]);
  await expect.poll(() => held).toHaveLength(1);
  await dispatchNotices(h.deps, [await queueNotice(h.deps, notice)]);
  letGo();
  await sending;
  await queueNotice(h.deps, notice);
  await sweepAfter(h, HOUR);

  expect(h.inbox.mails).toMatchObject([{ to: owner.email, subject: words.title }]);
  expect(h.inbox.mails[0].html).toContain(`href="${button.url}"`);
  expect(await h.get('notices', id)).toMatchObject({ title: '', body: '', button: null });
  await sweepAfter(h, 30 * DAY);
  expect(await h.all('notices')).toEqual([]);
});

test('a notice goes by push where the owner has a device, unless it is addressed otherwise', async ({
  h,
}) => {
  const { id: ownerId, email } = await h.owner();
  h.notifier.register(ownerId);
  const to = { channel: 'sms', address: PHONE } as const;
  await queueNotice(h.deps, { ...words, ownerId });
  await queueNotice(h.deps, { ...words, ownerId, key: 'mail', to: 'ownerEmail' });
  await queueNotice(h.deps, { ...words, ownerId, key: 'text', to, button });
  await h.sweep();

  expect(h.notifier.sent).toEqual([{ userId: ownerId, title: words.title, body: words.body }]);
  expect(h.inbox.to(email)).toHaveLength(1);
  expect(h.sms.texts).toEqual([
    { to: PHONE, text: `Tillthen: It is ready\nAll of it. ${button.url}` },
  ]);
});

test('a notice outlasts a mail outage of a day', async ({ h }) => {
  const owner = await h.owner();
  h.inbox.answer = () => 451;
  await queueNotice(h.deps, { ...words, ownerId: owner.id });
  for (let sweeps = 0; sweeps < 6; sweeps++) await sweepAfter(h, 4 * HOUR);
  h.inbox.answer = () => 'accept';
  await sweepAfter(h, DAY);

  expect(h.inbox.to(owner.email)).toHaveLength(1);
});
