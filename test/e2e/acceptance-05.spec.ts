import { expect, expectAccessible, linkIn, test } from '../support/browserTest';
import { recordVoice } from '../support/capture';
import { answer, button, fillCompose, shown } from '../support/compose';

test('acceptance 5: Send now delivers a held memory, which can then not be edited', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
  newPage,
}) => {
  const ada = await admin.person(owner.id);
  await signIn();
  await recordVoice(page);
  await fillCompose(page, 'How we met', 'Ada Lind');
  await page.getByRole('radio', { name: 'On a milestone' }).click();
  await button(page, 'Wedding day').click();
  await expect(shown(page, 'Held until you send it. Ada gets it by email.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  const memories = () => admin.all('memories', { ownerId: owner.id });
  await expect.poll(memories).toMatchObject([{ status: 'held', mediaKey: expect.any(String) }]);
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Send now').click();
  await answer(page, 'Send it now to Ada Lind?', 'Send now');

  await expect(shown(page, /^Email · Sent /)).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await expectAccessible(page);
  expect(await memories()).toMatchObject([{ status: 'sent' }]);
  const recipient = await newPage();
  await recipient.goto(linkIn(await inbox.waitFor(ada.email)));
  await expect(recipient.getByText('Wedding day')).toBeVisible();
});
