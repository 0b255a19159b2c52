import { expect, linkIn, test } from '../support/browserTest';
import { recordVideo } from '../support/capture';
import { answer, button, sendAs, shown } from '../support/compose';

test('acceptance 6: a revoked link is no longer available', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
  newPage,
}) => {
  const ada = await admin.person(owner.id);
  const jonas = await admin.person(owner.id, { name: 'Jonas Lind' });
  await signIn();
  await recordVideo(page);
  await sendAs(page, 'First swim', 'Ada Lind', 'Jonas Lind');

  const recipient = await newPage();
  await recipient.goto(linkIn(await inbox.waitFor(ada.email)));
  await expect(recipient.locator('video')).toBeVisible();

  await button(page, 'Options for Ada Lind').click();
  await answer(page, 'Ada Lind', 'Revoke link');
  await answer(page, 'Revoke this link?', 'Revoke link');
  await expect(shown(page, 'Email · Link revoked')).toBeVisible();

  await recipient.reload();
  await expect(
    recipient.getByRole('heading', { name: 'This memory is no longer available' }),
  ).toBeVisible();
  await recipient.goto(linkIn(await inbox.waitFor(jonas.email)));
  await expect(recipient.getByRole('heading', { name: 'First swim' })).toBeVisible();
});
