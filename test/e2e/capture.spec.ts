import { GB } from '@domain/limits';
import type { Page } from '@playwright/test';
import { rm, truncate, writeFile } from 'node:fs/promises';

import { expect, expectAccessible, test } from '../support/browserTest';
import {
  chooseFile,
  openCapture,
  playForASecond,
  recordTake,
  recordVideo,
  secondsRecorded,
  startTake,
  takePhoto,
  uploadFile,
} from '../support/capture';
import { answer, button, shown, textbox } from '../support/compose';

const position = async (page: Page) =>
  Number(await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuenow'));

test.beforeEach(({ signIn }) => signIn());

test('voice pauses, goes on, plays back, and arrives with its waveform', async ({
  page,
  admin,
  owner,
}) => {
  await openCapture(page, 'Voice');
  await startTake(page, 1);
  await expect(page.getByRole('tab', { name: 'Write' })).toBeDisabled();
  await button(page, 'Pause').click();
  await expectAccessible(page);
  const paused = await secondsRecorded(page);
  await page.waitForTimeout(1500);
  expect(await secondsRecorded(page)).toBe(paused);
  await button(page, 'Resume').click();
  await expect.poll(() => secondsRecorded(page)).toBeGreaterThan(paused + 2);
  await button(page, 'Stop recording').click();

  await button(page, 'Play').click();
  await expect.poll(() => position(page), { intervals: [100] }).toBeGreaterThan(0);
  await expect(button(page, 'Play')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Next').click();
  const memories = () => admin.all('memories', { ownerId: owner.id });
  await expect.poll(memories).toMatchObject([{ kind: 'audio', mediaKey: expect.any(String) }]);
  const [{ waveform, durationSec }] = await memories();
  expect(new Set(waveform).size).toBeGreaterThan(1);
  expect(durationSec).toBeGreaterThan(paused);
});

test('Retake asks first, and only the take that was kept leaves the phone', async ({
  page,
  admin,
  owner,
}) => {
  await recordTake(page, 'Video');
  await expectAccessible(page);
  await button(page, 'Retake').click();
  await answer(page, 'Discard this recording?', 'Keep it');
  await button(page, 'Retake').click();
  await answer(page, 'Discard this recording?', 'Discard');
  await button(page, 'Flip camera').click();
  await expectAccessible(page);
  await recordVideo(page);
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ kind: 'video', mediaKey: expect.any(String), coverKey: expect.any(String) }]);
});

test('a photo and a first word are drafts before Next or Done', async ({ page }) => {
  await openCapture(page, 'Write');
  await textbox(page, 'Your words').fill('Dear');
  await openCapture(page, 'Photo');
  await button(page, 'Take photo').click();
  await button(page, 'Enlarge the photo').click();
  await button(page, 'Zoom in').click();
  await expect(button(page, 'Zoom out')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(page.getByRole('button', { name: /^(Photo|Letter), / })).toHaveCount(2);
});

test('a letter that is empty or too long cannot go on, and is never cut', async ({
  page,
  admin,
  owner,
}) => {
  await openCapture(page, 'Write');
  await button(page, 'Done').click();
  await expect(shown(page, 'Write a few words first.')).toBeVisible();

  const full = 'moon.'.repeat(10_000);
  await textbox(page, 'Your words').fill(`${full}x`);
  await button(page, 'Done').click();
  await expect(shown(page, 'up to 50,000 characters. Nothing has been cut.')).toBeVisible();
  await expect(textbox(page, 'Your words')).toHaveValue(`${full}x`);
  await expectAccessible(page);

  await textbox(page, 'Your words').press('Backspace');
  await button(page, 'Done').click();
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ text: full }]);
});

test('a letter left while too long is whole in Compose, which says what to do', async ({
  page,
  admin,
  owner,
}) => {
  const long = `${'moon.'.repeat(10_000)} The end.`;
  await openCapture(page, 'Write');
  await textbox(page, 'Your words').fill(long);
  await button(page, 'Close').click();
  await expect(shown(page, 'Shorten the letter there')).toBeVisible();
  await expect.poll(() => admin.all('memories', { ownerId: owner.id })).toHaveLength(1);

  await page.reload();
  await page.getByRole('button', { name: /^Letter, / }).click();
  await button(page, 'Choose who and when').click();
  await expect(textbox(page, 'Your words')).toHaveValue(long);
  await button(page, 'Send').click();
  await expect(shown(page, 'A letter can be up to 50,000 characters')).toBeVisible();
});

test('a picked sound can be played and changed for another before it leaves the phone', async ({
  page,
  admin,
  owner,
}) => {
  await openCapture(page, 'Upload');
  await chooseFile(page, 'test/support/media/tone.mp3');
  await playForASecond(page);
  await button(page, 'Choose another').click();
  await answer(page, 'Discard this copy?', 'Discard');

  await uploadFile(page, 'test/support/media/android.mp4');
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ fileName: 'android.mp4' }]);
});

test('an oversized or empty file is refused, and another can be chosen', async ({
  page,
  admin,
  owner,
}, info) => {
  // Sparse, so it takes no room.
  const huge = info.outputPath('wedding.mov');
  await writeFile(huge, '');
  await truncate(huge, 2.5 * GB);
  await openCapture(page, 'Upload');
  await chooseFile(page, huge);
  await expect(shown(page, 'That file is 2.5 GB, and a memory can be up to 2 GB.')).toBeVisible();
  await rm(huge);
  await chooseFile(page, { name: 'a.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(0) });
  await expect(shown(page, 'That file is empty.')).toBeVisible();
  await expectAccessible(page);

  await uploadFile(page, 'test/support/media/photo.jpg', 'Photo library');
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ kind: 'photo', fileName: 'photo.jpg', mimeType: 'image/jpeg' }]);
});

test('a draft is for the person that Capture was opened from', async ({ page, admin, owner }) => {
  const ada = await admin.person(owner.id);
  await page.getByRole('tab', { name: 'Storyholders' }).click();
  await page.getByRole('button', { name: /^Ada Lind/ }).click();
  await page
    .getByRole('button', { name: /^Record/ })
    .first()
    .click();
  await takePhoto(page);
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ kind: 'photo', personIds: [ada.id] }]);
});

test('a letter that is left while too long is still whole at the next launch', async ({
  page,
  consoleErrors,
}) => {
  // The rules refuse it, so it stays on the phone.
  consoleErrors.allow(/403.*documents:commit/);
  const long = 'moon.'.repeat(10_001);
  await openCapture(page, 'Write');
  await textbox(page, 'Your words').fill(long);
  await button(page, 'Close').click();
  const card = page.getByRole('button', { name: /^Letter, / });
  await card.waitFor();
  await page.reload();
  await card.click();
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Your words')).toHaveValue(long);
});
