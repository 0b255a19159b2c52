import { addMany } from '../support/archive';
import { expect, expectAccessible, test } from '../support/browserTest';
import { takePhoto, writeLetter } from '../support/capture';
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

test('someone among hundreds is found under More, and then shows in the row', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const names = [...Array.from({ length: 200 }, (_, index) => `Cousin ${index}`), 'Zoë Ødegård'];
  await addMany(
    admin,
    'people',
    names.map((name) => ({ ownerId: owner.id, name, email: 'cousin@example.com' })),
  );
  await signIn();
  await writeLetter(page, 'For the one who moved north.');

  await button(page, 'More people').click();
  const sheet = page.getByRole('dialog', { name: 'Choose people' });
  await expect(sheet.getByRole('checkbox', { name: /^Me,/ })).toBeVisible();
  expect(await sheet.getByRole('checkbox').count()).toBeLessThan(50);
  await sheet.getByRole('searchbox').pressSequentially('zoe odeg');
  await expect(sheet.getByRole('checkbox')).toHaveCount(1);
  await sheet.getByRole('checkbox').click();
  await expectAccessible(page);
  await button(sheet, 'Done').click();

  await expect(sheet).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'Zoë Ødegård' })).toBeChecked();
});
