import { expect, test } from '../support/browserTest';
import { takePhoto } from '../support/capture';
import { button, sendAs } from '../support/compose';

test('a card shows the photo on this phone, then its upload, then that it was sent', async ({
  page,
  context,
  admin,
  owner,
  signIn,
}) => {
  await admin.person(owner.id);
  await admin.memory(owner.id);
  await signIn();
  await page.getByRole('tab', { name: 'Storyholders' }).click();
  await page.getByText('Ada Lind').waitFor();
  await page.getByRole('tab', { name: 'Archive' }).click();
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  await page.route('**', async (route) => {
    if (route.request().method() === 'PUT') await held;
    await route.fallback();
  });

  await context.setOffline(true);
  await takePhoto(page);
  await sendAs(page, 'The pier', 'Ada Lind');
  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: /^The pier, Photo, Ada/ });
  await expect(card).toContainText('Waiting to upload');
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await context.setOffline(false);
  await expect(card).toContainText(/Uploading \d+%/);
  letThrough();
  await expect(card).toHaveAccessibleName(/, Sent$/);
  await expect(card.locator('img[src^=http]')).not.toHaveJSProperty('naturalWidth', 0);
});
