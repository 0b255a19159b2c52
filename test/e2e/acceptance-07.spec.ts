import { expect, expectAccessible, test } from '../support/browserTest';
import { openCapture, writeLetter } from '../support/capture';
import { button, textbox } from '../support/compose';

test.use({ permissions: [] });

test('acceptance 7: a denied camera is explained, with a link to settings, and Write still works', async ({
  page,
  signIn,
  admin,
  owner,
}) => {
  await signIn();
  await openCapture(page, 'Video');
  await expect(page.getByText('needs your permission to use the camera')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
  await button(page, 'Back to Tillthen').click();

  await writeLetter(page, 'No camera needed.');
  await expect(textbox(page, 'Title')).toBeVisible();
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ kind: 'text', text: 'No camera needed.' }]);
});

test('what is missing is named, and is checked again on return from settings', async ({
  page,
  context,
  signIn,
}) => {
  await context.grantPermissions(['camera']);
  await signIn();
  await openCapture(page, 'Photo');
  await expect(button(page, 'Take photo')).toBeEnabled();
  await openCapture(page, 'Voice');
  await expect(page.getByText('the microphone to record your voice')).toBeVisible();
  await openCapture(page, 'Video');
  await expect(page.getByText('the microphone to record a video')).toBeVisible();

  await button(page, 'Open settings').click();
  await context.grantPermissions(['camera', 'microphone']);
  await button(page, 'Back to Tillthen').click();
  await expect(button(page, 'Start recording')).toBeEnabled();
});
