import { HOUR } from '@domain/limits';
import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, expectAccessible, test as base } from '../support/browserTest';
import { button, openMemory, shown } from '../support/compose';
import { stack } from '../support/environment';

const MINUTE_LONG = 'test/fixtures/capture/minute.mp4';
const MEDIA = `${stack.url('media')}/**`;

const test = base.extend<{
  open: (kind: 'audio' | 'video', file: string, durationSec: number) => Promise<void>;
}>({
  open: ({ admin, owner, page, signIn }, provide) =>
    provide(async (kind, file, durationSec) => {
      const mediaKey = `${owner.id}/media/one/take.${file.split('.').pop()}`;
      await admin.putFile(mediaKey, await readFile(file));
      await admin.memory(owner.id, { kind, title: 'The lake', mediaKey, durationSec });
      await signIn();
      await openMemory(page, 'The lake');
    }),
});

const slider = (page: Page) => page.getByRole('slider', { name: 'Position' });
const position = async (page: Page) => Number(await slider(page).getAttribute('aria-valuenow'));

/** Every element that has been asked to play. A sound's is not in the page. */
function watchPlayers(page: Page) {
  return page.evaluateHandle(() => {
    const players: HTMLMediaElement[] = [];
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (!players.includes(this)) players.unshift(this);
      return play.call(this);
    };
    return players;
  });
}

for (const kind of ['audio', 'video'] as const) {
  test(`${kind} seeks, plays on at a new address, and stops when left`, async ({ page, open }) => {
    await open(kind, MINUTE_LONG, 60);
    const players = await watchPlayers(page);
    const heard = () => players.evaluate(([latest]) => latest.currentTime);
    await button(page, 'Play').click();
    await expect.poll(() => position(page)).toBeGreaterThan(0);
    await button(page, 'Pause').click();
    await expectAccessible(page);

    await slider(page).tap();
    await expect.poll(heard).toBeCloseTo(30, -0.5);
    await slider(page).press('Home');
    for (const key of ['PageUp', 'PageUp', 'PageUp', 'ArrowRight']) await slider(page).press(key);
    await expect(slider(page)).toHaveAttribute('aria-valuetext', '0:23 of 1:00');

    await button(page, 'Play').click();
    await expect.poll(() => position(page)).toBeGreaterThan(23);
    const renewed = page.waitForRequest((request) => /mediaUrls/.test(request.postData() ?? ''));
    await players.evaluate(([latest]) => latest.dispatchEvent(new Event('error')));
    await renewed;
    await expect
      .poll(() =>
        players.evaluate(([latest, old]) =>
          old && latest.played.length ? latest.played.start(0) : 0,
        ),
      )
      .toBeGreaterThan(23);
    await expect(button(page, 'Pause')).toBeVisible();

    await button(page, 'Edit').click();
    await expect
      .poll(() => players.evaluate((all) => all.every(({ paused }) => paused)))
      .toBe(true);
  });
}

test('a file that cannot be reached says so, and plays on a second try', async ({
  page,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/403/);
  await page.route(MEDIA, (route) => route.fulfill({ status: 403 }));
  await open('audio', MINUTE_LONG, 60);
  await expect(shown(page, 'This did not open.')).toBeVisible();
  await page.unroute(MEDIA);
  await button(page, 'Try again').click();
  await expect.poll(() => position(page)).toBeGreaterThan(0);
});

test('a recording with no length in its header shows one, and seeks', async ({ page, open }) => {
  await open('audio', 'test/fixtures/pages/no-length.webm', 20);
  await expect(slider(page)).toHaveAttribute('aria-valuemax', '20');
  const players = await watchPlayers(page);
  await slider(page).tap();
  await button(page, 'Play').click();
  await expect
    .poll(() => players.evaluate(([one]) => (one?.played.length ? one.played.start(0) : 0)))
    .toBeCloseTo(20 / 2, 0);
});

test('a picture that cannot be shown is said, not left black', async ({ page, open }) => {
  // Some machines decode HEVC, so this file stands for it: it too opens with sound and no picture.
  await open('video', 'test/fixtures/capture/blind.mp4', 3);
  await expect(shown(page, 'cannot show the picture')).toBeVisible();
});

test('after a pause of two hours, a seek plays on from there', async ({ page, open }) => {
  await open('video', MINUTE_LONG, 60);
  const players = await watchPlayers(page);
  await button(page, 'Play').click();
  await expect.poll(() => position(page)).toBeGreaterThan(0);
  await button(page, 'Pause').click();
  await page.evaluate((later) => {
    const { now } = Date;
    Date.now = () => now() + later;
  }, 2 * HOUR);
  await slider(page).tap();
  await button(page, 'Play').click();
  await expect
    .poll(() =>
      players.evaluate(([latest, old]) =>
        old && latest.played.length ? latest.played.start(0) : 0,
      ),
    )
    .toBeCloseTo(30, -0.5);
});
