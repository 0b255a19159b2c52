import { limits, MB } from '@domain/limits';
import type { Page } from '@playwright/test';
import { randomBytes } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';

import { test as base, expect, expectAccessible } from '../support/browserTest';
import { hum, landscape, pageFixture, postForm, sentQuestion } from '../support/pageFixtures';

const test = base.extend<{ url: string }>({
  url: async ({ admin, owner }, provide) => provide((await sentQuestion(admin, owner.id)).url),
});

const button = (page: Page, name: string) => page.getByRole('button', { name });
const box = (page: Page) => page.getByRole('textbox', { name: 'Your answer' });

async function send(page: Page) {
  await button(page, 'Send').click();
  await expect(page.getByRole('heading')).toHaveText('Sent');
}

async function choose(page: Page, way: string, file: Parameters<Page['setInputFiles']>[1]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, way).click(),
  ]);
  await chooser.setFiles(file);
}

async function speak(page: Page, start = 'Record my voice') {
  await button(page, start).click();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[2-9]|[1-5])/);
}

test('a long answer survives a reload, is sent once under a double tap, and leaves no copy', async ({
  page,
  url,
  admin,
  owner,
}) => {
  const text = 'It smelled of cardamom.\n\n'.repeat(300).trim();
  await page.goto(url);
  await expect(page.getByText('who can keep it and pass it on')).toBeVisible();
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
  await box(page).fill(text);
  await page.reload();
  await expect(box(page)).toHaveValue(text);
  await button(page, 'Send').dblclick();
  await expect(page.getByRole('heading')).toHaveText('Sent');
  await expectAccessible(page);
  expect(await admin.all('memories', { ownerId: owner.id })).toMatchObject([
    { kind: 'text', text },
  ]);
  expect(await page.evaluate(() => localStorage.length)).toBe(0);
});

test('a voice answer can be heard and redone, and survives a reload during and after it', async ({
  page,
  url,
  admin,
  owner,
}) => {
  await page.goto(url);
  await speak(page);
  await expectAccessible(page);
  await page.reload();
  await button(page, 'Play').click();
  await expect
    .poll(() => page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(0);
  await speak(page, 'Record again');
  await button(page, 'Stop recording').click();
  await expect(button(page, 'Play')).toBeFocused();
  await expectAccessible(page);
  await page.reload();
  await button(page, 'Remove').click();
  await button(page, 'Bring back the last one').click();
  await send(page);
  const [memory] = await admin.all('memories', { ownerId: owner.id });
  expect(memory).toMatchObject({
    kind: 'audio',
    mimeType: expect.stringMatching(/audio\/(mp4|wav)/),
  });
  expect(memory?.durationSec).toBeGreaterThan(0);
  expect(new Set(memory?.waveform).size).toBeGreaterThan(1);
});

test('a photo, a video and a sound file each arrive with a real cover', async ({
  page,
  admin,
  owner,
}) => {
  const covered = { coverKey: expect.any(String) };
  for (const [way, mimeType, buffer, expected] of [
    ['Take a photo', 'image/jpeg', await landscape(), { kind: 'photo', ...covered }],
    [
      'Take a video',
      'video/mp4',
      pageFixture('h264.mp4'),
      { kind: 'video', durationSec: 6, ...covered },
    ],
    [
      'Add a file',
      'audio/wav',
      await hum(4),
      { kind: 'audio', durationSec: 4, waveform: expect.arrayContaining([100]) },
    ],
  ] as const) {
    await page.goto((await sentQuestion(admin, owner.id)).url);
    await choose(page, way, { name: 'answer', mimeType, buffer });
    await send(page);
    expect(await admin.all('memories', { ownerId: owner.id })).toContainEqual(
      expect.objectContaining(expected),
    );
  }
});

test('a file goes on through a dropped connection and arrives byte for byte', async ({
  page,
  context,
  url,
  admin,
  owner,
}) => {
  const buffer = Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(17 * MB)]);
  await page.goto(url);
  await choose(page, 'Add a file', { name: 'diary.pdf', mimeType: 'application/pdf', buffer });
  let parts = 0;
  await page.route('**/*', async (route) => {
    if (route.request().method() !== 'PUT' || (parts += 1) !== 4) return route.fallback();
    await context.setOffline(true);
    await route.abort('internetdisconnected');
  });
  await button(page, 'Send').click();
  await expect(page.getByRole('status')).toContainText('The connection dropped');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectAccessible(page);
  await context.setOffline(false);
  await expect(page.getByRole('heading')).toHaveText('Sent');
  const [memory] = await admin.all('memories', { ownerId: owner.id });
  expect(memory).toMatchObject({ kind: 'upload', fileName: 'diary.pdf' });
  expect(buffer.equals(await admin.readFile(memory?.mediaKey ?? ''))).toBe(true);
});

test('an answer with a file ends in "Sent" when the server’s reply is lost', async ({
  page,
  url,
  admin,
  owner,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  await page.goto(url);
  await box(page).fill('This is the kitchen.');
  const photo = { name: 'kitchen.jpg', mimeType: 'image/jpeg', buffer: await landscape() };
  await choose(page, 'Add a file', photo);
  await page.route(
    `${url}/answer`,
    (route) => route.fetch().then(() => route.abort('internetdisconnected')),
    { times: 1 },
  );
  await send(page);
  expect(await admin.all('memories', { ownerId: owner.id })).toMatchObject([
    { kind: 'photo', text: 'This is the kitchen.' },
  ]);
});

test('a request that hangs is given up on, and the answer goes again', async ({ page, url }) => {
  await page.clock.install();
  await page.goto(url);
  await box(page).fill('From the train.');
  let requests = 0;
  await page.route(`${url}/answer`, (route) => (requests += 1) > 1 && route.fallback());
  await button(page, 'Send').click();
  await expect.poll(() => requests).toBe(1);
  await page.clock.runFor('01:00');
  await expect(page.getByRole('heading')).toHaveText('Sent');
});

test('a form far over the limit is refused, also where the platform has parsed it', async ({
  url,
}) => {
  expect((await postForm(url, { text: 'a'.repeat(3 * MB) })).status).toBe(413);
});

test('an empty answer, too many words and too large a file are explained, and nothing typed is lost', async ({
  page,
  url,
}, info) => {
  await page.goto(url);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('nothing to send');
  const text = 'a'.repeat(limits.answerText + 1);
  await box(page).fill(text);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('up to 10,000 characters');
  const large = info.outputPath('large.bin');
  await writeFile(large, '').then(() => truncate(large, 600 * MB));
  await choose(page, 'Add a file', large);
  await expect(page.getByRole('alert')).toContainText(/600 MB.*500 MB/);
  await expect(box(page)).toHaveValue(text);
});

test('a second tab is told that the question is answered, and keeps its words', async ({
  page,
  newPage,
  url,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const second = await newPage();
  for (const tab of [page, second]) await tab.goto(url);
  await box(page).fill('First thoughts');
  await send(page);
  await box(second).fill('Second thoughts');
  await button(second, 'Send').click();
  await expect(second.getByRole('heading')).toHaveText('You have already answered');
  await expect(second.getByRole('textbox')).toHaveValue('Second thoughts');
  await expectAccessible(second);
});

test('without a microphone or a recorder, the page says so and offers the other ways', async ({
  newPage,
  url,
}) => {
  const page = await newPage({ permissions: [] });
  await page.goto(url);
  await button(page, 'Record my voice').click();
  await expect(page.getByRole('alert')).toContainText(
    /not allowed to use the microphone.*write your answer or add a file/,
  );
  await page.evaluate(() => Reflect.deleteProperty(window, 'MediaRecorder'));
  await button(page, 'Record my voice').click();
  await expect(page.getByRole('alert')).toContainText('This browser cannot record');
  await box(page).fill('In writing, then.');
  await send(page);
});

test('words alone go with scripts off', async ({ newPage, url, admin, owner }) => {
  const page = await newPage({ javaScriptEnabled: false });
  await page.goto(url);
  await expect(button(page, 'Record my voice')).toBeHidden();
  await box(page).fill('Smör & kaffe, 100%.\nMest kaffe.');
  await send(page);
  expect(await admin.all('memories', { ownerId: owner.id })).toMatchObject([
    { text: 'Smör & kaffe, 100%.\nMest kaffe.' },
  ]);
});
