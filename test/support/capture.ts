import { expect, type FileChooser, type Page } from '@playwright/test';

import { button, textbox } from './compose';

type Mode = 'Video' | 'Voice' | 'Photo' | 'Write' | 'Upload';
type Upload = Parameters<FileChooser['setFiles']>[0];

const captureTitle = (page: Page) => page.getByRole('heading', { name: 'Make a memory' });

/** From the Archive, or from a Capture screen that is already open. */
export async function openCapture(page: Page, mode: Mode) {
  await captureTitle(page).or(button(page, 'New memory')).first().waitFor();
  if ((await captureTitle(page).count()) === 0) await button(page, 'New memory').click();
  await page.getByRole('tab', { name: mode, exact: true }).click();
}

export async function secondsRecorded(page: Page) {
  const parts = (await page.getByRole('timer').innerText()).split(':');
  return parts.reduce((sum, part) => sum * 60 + Number(part), 0);
}

/** Leaves the take running. */
export async function startTake(page: Page, seconds = 2) {
  await button(page, 'Start recording').click();
  await expect
    .poll(() => secondsRecorded(page), { intervals: [100], timeout: (seconds + 60) * 1000 })
    .toBeGreaterThanOrEqual(seconds);
}

/** Ends on the review of the take. */
export async function recordTake(page: Page, mode: 'Video' | 'Voice', seconds = 2) {
  await openCapture(page, mode);
  await startTake(page, seconds);
  await button(page, 'Stop recording').click();
  await button(page, 'Retake').waitFor();
}

export async function chooseFile(page: Page, file: Upload, from = 'Choose a file') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, from).click(),
  ]);
  await chooser.setFiles(file);
}

async function leaveCapture(page: Page, by?: string) {
  if (by) await button(page, by).click();
  await expect(captureTitle(page)).toHaveCount(0);
}

// Each of these ends on Compose.

export async function recordVoice(page: Page, seconds = 2) {
  await recordTake(page, 'Voice', seconds);
  await leaveCapture(page, 'Next');
}

export async function recordVideo(page: Page, seconds = 2) {
  await recordTake(page, 'Video', seconds);
  await leaveCapture(page, 'Next');
}

export async function takePhoto(page: Page) {
  await openCapture(page, 'Photo');
  await button(page, 'Take photo').click();
  await leaveCapture(page, 'Next');
}

export async function writeLetter(page: Page, text: string) {
  await openCapture(page, 'Write');
  await page.getByLabel('Your words').fill(text);
  await leaveCapture(page, 'Done');
}

export async function uploadFile(page: Page, file: Upload, from?: 'Photo library') {
  await openCapture(page, 'Upload');
  await chooseFile(page, file, from);
  // A photo, video or sound is shown first.
  await button(page, 'Next').or(textbox(page, 'Title')).waitFor();
  await leaveCapture(page, (await button(page, 'Next').count()) ? 'Next' : undefined);
}

/** Watches every frame, because a short sound is soon back at its start. */
export async function playForASecond(page: Page) {
  await Promise.all([
    page.waitForFunction(() => document.querySelector('[role=slider][aria-valuenow="1"]')),
    button(page, 'Play').click(),
  ]);
}
