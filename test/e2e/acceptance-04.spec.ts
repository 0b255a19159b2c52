import { expect, expectAccessible, test } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import { button, fillCompose, shown } from '../support/compose';

test('acceptance 4: a scheduled memory goes out when its time has passed', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
}) => {
  const ada = await admin.person(owner.id);
  const phone = `+4474${String(Date.now()).slice(-8)}`;
  await admin.person(owner.id, { name: 'Ruth Lind', email: null, phone });
  await signIn();
  await writeLetter(page, 'The apples were small that year.');
  await fillCompose(page, 'The old orchard', 'Ada Lind', 'Ruth Lind');
  await page.getByRole('radio', { name: 'On a date' }).click();
  await button(page, 'Tomorrow morning').click();
  await button(page, 'Save').click();

  const memories = () => admin.all('memories', { ownerId: owner.id });
  await expect.poll(memories).toMatchObject([{ status: 'scheduled' }]);
  await expect(shown(page, /It goes out at 0?9:00, tomorrow/)).toBeVisible();
  await expectAccessible(page);
  expect(await admin.all('deliveries', { ownerId: owner.id })).toEqual([]);

  // The stack runs on the real clock, so the date comes to it.
  await admin.update('memories', (await memories())[0].id, { sendAt: Date.now() + 1000 });
  await expect(shown(page, /^Email · Sent /)).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, /^Text message · Sent /)).toBeVisible();
  expect(await memories()).toMatchObject([{ status: 'sent' }]);
  await inbox.waitFor(ada.email);
  await inbox.waitFor(`${phone}@sms.test`);
});
