import { GB } from '@domain/limits';
import type { Page } from '@playwright/test';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, expectAccessible, linkIn, test } from '../support/browserTest';
import { button, shown } from '../support/compose';
import { unpackExport } from '../support/exports';
import { createHarness, type Harness } from '../support/harness';
import { exportOf } from '../support/jobs';
import { sentMemory, sentQuestion } from '../support/pageFixtures';
import { openSettings, row } from '../support/settings';

const MARKUP = '<img src=x onerror=alert(1)></noscript> 100% #1?';

const indexOf = (zip?: { folder: string }) =>
  pathToFileURL(path.join(zip!.folder, 'index.html')).href;
const open = (page: Page, title: string) => page.getByRole('link', { name: title }).click();
const property = (page: Page, selector: string, name: string) =>
  expect.poll(() =>
    page
      .getByRole('dialog')
      .locator(selector)
      .evaluate((element, key) => Reflect.get(element, key), name),
  );

test('the owner asks for an export, and gets its link by mail and in the app', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
}, { outputDir }) => {
  const { bytes } = await sentMemory(admin, owner.id, { kind: 'audio' });
  await admin.memory(owner.id, {
    kind: 'video',
    title: 'Gone astray',
    mediaKey: `${owner.id}/none.mp4`,
  });
  await admin.add('exportJobs', { ownerId: owner.id, userId: owner.id, status: 'failed' });
  await signIn();
  await openSettings(page, 'Export everything');
  await expect(shown(page, 'Your export could not be made')).toBeVisible();

  await button(page, 'Try again').dblclick();

  const link = linkIn(await inbox.waitFor(owner.email, /export is ready/), 'export');
  await expect(shown(page, link)).toBeVisible();
  await expect(shown(page, /Gone astray.mp4 could not be read/)).toBeVisible();
  await expectAccessible(page);
  const [downloads] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Download').click(),
  ]);
  await expect(downloads.getByRole('heading')).toHaveText('Your export is ready');
  await expectAccessible(downloads);
  const [download] = await Promise.all([
    downloads.waitForEvent('download'),
    open(downloads, 'Download'),
  ]);
  expect(download.suggestedFilename()).toMatch(/^Tillthen \d{4}-\d\d-\d\d\.zip$/);
  const [zip] = await unpackExport(link, outputDir);
  expect([...zip!.files.values()].some((file) => file.equals(bytes!))).toBe(true);
  expect(await inbox.to(owner.email)).toHaveLength(1);
  await button(page, 'Back').click();
  await expect(row(page, 'Export everything, Ready')).toBeVisible();
});

test.describe('index.html, from disk and offline', () => {
  let h: Harness;
  let parts: Awaited<ReturnType<typeof unpackExport>>;

  test.use({ offline: true });

  test.beforeAll(async () => {
    h = await createHarness();
    const owner = await h.owner();
    const createdAt = Date.UTC(2020, 5);
    await sentMemory(h, owner.id, { kind: 'audio', title: 'A lullaby', createdAt });
    await sentMemory(h, owner.id, { kind: 'video', title: 'First swim', createdAt });
    await sentMemory(h, owner.id, { kind: 'photo', title: MARKUP, createdAt });
    await sentMemory(h, owner.id, {
      kind: 'upload',
      title: 'A web page',
      mimeType: 'text/html',
      fileName: 'a.html',
      createdAt,
    });
    await sentMemory(h, owner.id, {
      title: 'For your eighteenth',
      text: `Café by the moon\n\n${MARKUP}`,
      createdAt,
    });
    const { invite } = await sentQuestion(h, owner.id);
    await h.add('sparkResponses', { ownerId: owner.id, inviteId: invite.id, text: 'The bakery.' });
    for (const year of [2021, 2022, 2023])
      await sentMemory(h, owner.id, {
        kind: 'video',
        title: `Summer ${year}`,
        sizeBytes: 2 * GB,
        createdAt: Date.UTC(year, 6),
      });
    parts = await unpackExport(await exportOf(h, owner), path.join(h.storeFolder, '../download'));
  });

  test.afterAll(() => h.close());

  test('plays and shows every kind of memory', async ({ page }) => {
    const requested: string[] = [];
    page.on('request', (request) => requested.push(request.url()));
    await page.goto(indexOf(parts[0]));
    await expect(page.getByText('The bakery.')).toBeVisible();
    await expectAccessible(page);

    await open(page, 'A lullaby');
    await button(page, 'Play').click();
    await property(page, 'audio', 'currentTime').toBeGreaterThan(0);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);
    await page.keyboard.press('Escape');
    await expect(page.locator('audio')).toHaveJSProperty('paused', true);
    await expect(page.getByRole('link', { name: 'A lullaby' })).toBeFocused();
    await expectAccessible(page);

    await open(page, 'First swim');
    await page.locator('video').press('Space');
    await property(page, 'video', 'currentTime').toBeGreaterThan(0);
    await page.goBack();

    await open(page, MARKUP);
    await property(page, 'img', 'naturalWidth').toBe(1200);
    await open(page, 'All memories');

    await open(page, 'A web page');
    await expect(page.getByRole('dialog')).toContainText('A web page.html');
    await expect(page.getByRole('link', { name: 'Open the file' })).toHaveCount(0);
    await open(page, 'All memories');

    await page.getByRole('searchbox').fill('MOON cafe');
    await expect(page.getByRole('status')).toHaveText('1 memory');
    await open(page, 'For your eighteenth');
    await expect(page.getByRole('dialog')).toContainText(MARKUP);
    expect(requested.filter((url) => !/^(file|data):/.test(url))).toEqual([]);
  });

  test('leads from one part to the next, and plays with scripts off', async ({ newPage }) => {
    const page = await newPage({ javaScriptEnabled: false, offline: true });
    await page.goto(indexOf(parts[0]));
    await page.getByText('Part 1 of 2', { exact: true }).click();
    await open(page, 'Part 2');
    await open(page, 'Summer 2023');
    await property(page, 'video', 'readyState').toBeGreaterThan(0);
    await page.locator('video').press('Space');
    await property(page, 'video', 'currentTime').toBeGreaterThan(0);
  });
});
