import { expect, expectAccessible, test } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import { button, fillCompose, setSendAt } from '../support/compose';

test.use({ timezoneId: 'UTC' });

test('acceptance 3: a time two minutes ahead is refused', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  await admin.person(owner.id);
  await signIn();
  await writeLetter(page, 'Soon, but not that soon.');
  await fillCompose(page, 'Too soon', 'Ada Lind');
  await page.getByRole('radio', { name: 'On a date' }).click();
  const soon = new Date(Date.now() + 2 * 60_000).toISOString();
  await setSendAt(page, soon.slice(0, 10), soon.slice(11, 16));
  await button(page, 'Save').click();

  await expect(page.getByText('Choose a time at least 5 minutes from now')).toBeVisible();
  await expectAccessible(page);
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ title: 'Too soon', status: 'draft', sendAt: null }]);
});
