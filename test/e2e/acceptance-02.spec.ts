import { expect, linkIn, test, uniqueEmail } from '../support/browserTest';
import { recordVoice } from '../support/capture';
import { addPersonFromCompose, button, fillCompose, shown } from '../support/compose';

test('acceptance 2: a three-minute voice note is sent, and its link plays without sign-in', async ({
  page,
  signIn,
  inbox,
  newPage,
}) => {
  test.setTimeout(420_000);
  const email = uniqueEmail();
  await signIn();
  await recordVoice(page, 180);
  await fillCompose(page, 'How we met');
  await addPersonFromCompose(page, 'Ada Lind', email);
  await expect(shown(page, 'Goes out now. Ada gets it by email.')).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, /^Email · Sent /)).toBeVisible({ timeout: 60_000 });

  const mail = await inbox.waitFor(email);
  expect(mail.from[0].name).toBe('Nora Lind via Tillthen');
  const ada = await newPage();
  await ada.goto(linkIn(mail));
  await expect(ada.getByRole('heading', { name: 'How we met' })).toBeVisible();
  await ada.getByRole('button', { name: 'Play' }).click();
  const audio = ada.locator('audio');
  await expect
    .poll(() => audio.evaluate((sound: HTMLAudioElement) => sound.currentTime))
    .toBeGreaterThan(1);
  expect(await audio.evaluate((sound: HTMLAudioElement) => sound.duration)).toBeGreaterThan(170);

  await expect(shown(page, /^Email · Opened /)).toBeVisible();
});
