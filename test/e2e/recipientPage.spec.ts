import { HOUR } from '@domain/limits';
import { memoryKinds } from '@domain/records/memory';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, test } from '../support/browserTest';
import { mediaFile } from '../support/mediaFiles';
import { hum, pageFixture, sentMemory } from '../support/pageFixtures';

const playerOn = (page: Page) => page.locator('audio, video');
const positionOn = (page: Page) =>
  playerOn(page).evaluate((player: HTMLMediaElement) => player.currentTime);
const press = (page: Page, name: string) => page.getByRole('button', { name }).click();

async function keep(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Keep' }).click(),
  ]);
  return download;
}

for (const kind of memoryKinds) {
  test(`the ${kind} page is accessible in both themes, fits 320 px and calls nobody else`, async ({
    page,
    admin,
    owner,
  }) => {
    const title = `<i>${'Donaudampfschifffahrt'.repeat(5)}</i>`;
    const { url } = await sentMemory(admin, owner.id, {
      kind,
      title,
      note: 'שלום, <b>Ada</b>',
      milestoneLabel: 'Wedding day',
    });
    const hosts = new Set<string>();
    page.on('request', (request) => hosts.add(new URL(request.url()).hostname));
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto(url);
    await expect(page.getByRole('heading')).toHaveText(title);
    await expect(page.getByText('שלום, <b>Ada</b>')).toHaveCSS('direction', 'rtl');
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expectAccessible(page);
    }
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    for (const player of await playerOn(page).all())
      await expect(player).toHaveJSProperty('paused', true);
    expect([...hosts]).toEqual([new URL(url).hostname]);
    expect(await page.context().cookies()).toEqual([]);
  });
}

test('a scanner that runs scripts opens nothing, and a key press does', async ({
  page,
  admin,
  owner,
}) => {
  const { url, delivery } = await sentMemory(admin, owner.id, {
    kind: 'video',
    note: 'A line.\n'.repeat(60),
  });
  const posts: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && posts.push(request.url()));
  await page.addInitScript(() =>
    addEventListener('load', async () => {
      scrollTo(0, 500);
      document.body.click();
      for (const type of ['pointerdown', 'keydown', 'wheel'])
        document.body.dispatchEvent(new Event(type, { bubbles: true }));
      await Object.assign(document.querySelector('video') as HTMLVideoElement, {
        muted: true,
      }).play();
      document.querySelector<HTMLElement>('a.button')?.click();
    }),
  );
  await Promise.all([page.waitForEvent('download'), page.goto(url)]);
  expect(posts).toEqual([]);
  expect((await admin.get('deliveries', delivery.id))?.status).toBe('sent');

  await page.keyboard.press('ArrowDown');
  await expect
    .poll(async () => (await admin.get('deliveries', delivery.id))?.status)
    .toBe('opened');
});

test('a recording with no length in its header shows one, and seeks by touch and key', async ({
  page,
  admin,
  owner,
}) => {
  const recording = {
    bytes: pageFixture('no-length.webm'),
    mimeType: 'audio/webm',
    durationSec: null,
  };
  await page.goto((await sentMemory(admin, owner.id, { kind: 'audio', ...recording })).url);
  const slider = page.getByRole('slider', { name: 'Position' });
  await expect(slider).toHaveAttribute('aria-valuetext', '0:00 of 0:20');
  await page.locator('.wave').tap();
  await expect.poll(() => positionOn(page)).toBeCloseTo(10, 0);
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '0:11 of 0:20');
  await press(page, 'Play');
  await expect.poll(() => positionOn(page)).toBeGreaterThan(11.2);
});

for (const noticed of ['by the clock', 'by the refusal']) {
  test(`after a pause of two hours, a seek plays on from there (${noticed})`, async ({
    page,
    admin,
    owner,
    consoleErrors,
  }) => {
    consoleErrors.allow(/403|ERR_BLOCKED_BY_ORB/);
    const { url, memory } = await sentMemory(admin, owner.id, {
      kind: 'audio',
      bytes: await hum(1_200),
      durationSec: 1_200,
    });
    let shortLived = '';
    await page.route(`${url}/media`, async (route) => {
      const grant = { key: memory.mediaKey ?? '', contentType: 'audio/wav', disposition: 'inline' };
      shortLived ||= await admin.store.signUrl({
        ...grant,
        method: 'GET',
        expiresAt: Date.now() + 3_000,
      });
      await route.fulfill({ status: 302, headers: { location: shortLived } });
    });
    await page.goto(url);
    await press(page, 'Play');
    await expect.poll(() => positionOn(page)).toBeGreaterThan(0);
    await press(page, 'Pause');
    await expect.poll(async () => (await fetch(shortLived, { method: 'HEAD' })).status).toBe(403);
    if (noticed === 'by the clock') await page.clock.setSystemTime(Date.now() + 2 * HOUR);

    await page.locator('.wave').tap();
    await press(page, 'Play');
    await expect
      .poll(() =>
        playerOn(page).evaluate(
          ({ played }: HTMLMediaElement) => played.length && played.start(played.length - 1),
        ),
      )
      .toBeGreaterThan(590);
    await expect(page.getByText('could not be loaded')).toBeHidden();
  });
}

for (const [what, fields] of Object.entries({
  video: { kind: 'video', bytes: pageFixture('hevc.mp4') },
  photo: { kind: 'photo', bytes: mediaFile('portrait.heic'), mimeType: 'image/heic' },
} as const)) {
  test(`a ${what} that the browser cannot show is explained, and can be kept`, async ({
    page,
    admin,
    owner,
  }) => {
    await page.goto((await sentMemory(admin, owner.id, fields)).url);
    await expect(page.getByText(`This browser cannot show this ${what}`)).toBeVisible();
    await expect(page.locator('video, .picture')).toBeHidden();
    expect(await readFile(await (await keep(page)).path())).toEqual(fields.bytes);
  });
}

test('a lost connection is not blamed on the format, and the video recovers', async ({
  page,
  admin,
  owner,
}) => {
  await page.route(/\/media/, (route) => route.abort('internetdisconnected'));
  await page.goto((await sentMemory(admin, owner.id, { kind: 'video' })).url);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await page.unrouteAll();
  await expect(page.getByText('Check your connection')).toBeHidden();
  await press(page, 'Play');
  await expect.poll(() => positionOn(page)).toBeGreaterThan(0);
});

test('a photo enlarges, zooms and closes by keyboard', async ({ page, admin, owner }) => {
  await page.goto((await sentMemory(admin, owner.id, { kind: 'photo' })).url);
  const link = page.getByRole('link', { name: 'Enlarge the photo' });
  await link.press('Enter');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  expect((await page.getByRole('dialog').locator('img').boundingBox())?.width).toBeGreaterThan(900);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(link).toBeFocused();
  await expect(link.getByRole('img', { name: 'How we met' })).toBeVisible();
});

test('with scripts off, a voice note plays, and Keep saves it and counts as opened', async ({
  newPage,
  admin,
  owner,
}) => {
  const { url, bytes, delivery } = await sentMemory(admin, owner.id, {
    kind: 'audio',
    title: "Åsa's día 1/2",
  });
  const page = await newPage({ javaScriptEnabled: false });
  await page.goto(url);
  await playerOn(page).press('Space');
  await expect.poll(() => positionOn(page)).toBeGreaterThan(0);
  const download = await keep(page);
  expect(download.suggestedFilename()).toBe("Åsa's día 1-2.wav");
  expect(bytes?.equals(await readFile(await download.path()))).toBe(true);
  await expect
    .poll(async () => (await admin.get('deliveries', delivery.id))?.status)
    .toBe('opened');
});

test('a kept letter opens from disk, offline, in its own type', async ({
  page,
  context,
  admin,
  owner,
}, info) => {
  await page.goto((await sentMemory(admin, owner.id, { title: "Åsa's día 1/2" })).url);
  const download = await keep(page);
  expect(download.suggestedFilename()).toBe("Åsa's día 1-2.html");
  await download.saveAs(info.outputPath('letter.html'));
  await context.setOffline(true);
  await page.goto(`file://${info.outputPath('letter.html')}`);
  await expect(page.getByText('It rained all day')).toBeVisible();
  const loadedFonts = () =>
    [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family);
  await expect.poll(() => page.evaluate(loadedFonts)).toContain('Instrument Serif');
});

test('the stop pages and an ended link are accessible', async ({ page, admin, owner }) => {
  const { url, delivery } = await sentMemory(admin, owner.id);
  await page.goto(url);
  await page.getByRole('link', { name: 'Stop messages' }).click();
  await expect(page.getByRole('heading')).toHaveText('Stop messages from Nora Lind?');
  await expectAccessible(page);
  await press(page, 'Stop messages');
  await expect(page.getByRole('heading')).toHaveText('Messages are stopped');
  await admin.update('deliveries', delivery.id, { status: 'revoked' });
  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText('This memory is no longer available');
  await expectAccessible(page);
});
