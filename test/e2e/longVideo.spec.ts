import { HOUR } from '@domain/limits';
import type { Page, Route } from '@playwright/test';
import sharp from 'sharp';

import { expect, expectAccessible, test as base } from '../support/browserTest';
import { stack } from '../support/environment';
import { longVideo, pageFixture, sentMemory } from '../support/pageFixtures';

const STORE = `${stack.url('media')}/**`;
const STREAM = /\/stream\?/;

type Fields = Parameters<typeof sentMemory>[2];

const test = base.extend<{ open: (fields?: Fields) => ReturnType<typeof sentMemory> }>({
  open: ({ admin, owner, page }, provide) =>
    provide(async (fields) => {
      const sent = await sentMemory(admin, owner.id, { ...longVideo(), ...fields });
      // The plain file's first request gets no answer, as if its index were slow to come.
      await page.route(
        `${sent.url}/media`,
        (route) => route.request().method() === 'HEAD' && route.continue(),
      );
      await page.goto(sent.url, { waitUntil: 'domcontentloaded' });
      return sent;
    }),
});

const videoOn = (page: Page) => page.locator('video');
const read = <T>(page: Page, what: (video: HTMLVideoElement) => T) => videoOn(page).evaluate(what);
const bufferedUntil = (page: Page) =>
  read(page, ({ buffered }) => buffered.length && buffered.end(buffered.length - 1));
const seek = (page: Page, seconds: number) =>
  videoOn(page).evaluate((video: HTMLVideoElement, to) => void (video.currentTime = to), seconds);
const pause = (page: Page) => read(page, (video) => video.pause());
const resume = (page: Page) => read(page, (video) => void video.play().catch(() => undefined));

const expectStream = (page: Page) => expect(videoOn(page)).toHaveAttribute('src', /^blob:/);
const expectFile = (page: Page) => expect(videoOn(page)).toHaveAttribute('src', /\/media\?/);

/** Waits until the video has played from a time, and is still near it. */
async function expectPlayingFrom(page: Page, seconds: number) {
  const hasPlayed = ({ played, currentTime, seeking }: HTMLVideoElement, from: number) =>
    !seeking &&
    currentTime > from + 0.2 &&
    currentTime < from + 35 &&
    Array.from({ length: played.length }).some(
      (_, index) => played.start(index) < from + 0.1 && played.end(index) > from + 0.2,
    );
  await expect.poll(() => videoOn(page).evaluate(hasPlayed, seconds)).toBe(true);
}

async function play(page: Page) {
  await page.getByRole('button', { name: 'Play' }).click();
  await expectPlayingFrom(page, 0);
}

async function expectNoTrouble(page: Page) {
  await expect(page.getByText('This browser cannot')).toBeHidden();
  await expect(page.getByText('could not be loaded')).toBeHidden();
}

/** Fails the next request for the far half of the file, which no stretch under way can be. */
async function failOnce(page: Page, fail: (route: Route) => unknown) {
  const far = longVideo().bytes.length / 2;
  const failure = { happened: false };
  await page.route(STORE, (route) => {
    const start = Number(/\d+/.exec(route.request().headers().range ?? ''));
    if (failure.happened || start < far) return route.fallback();
    failure.happened = true;
    return fail(route);
  });
  return failure;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a long video loads a second before Play, and keeps a bounded way ahead after it', async ({
  page,
  open,
}) => {
  const asked: string[] = [];
  page.on('request', (request) => STREAM.test(request.url()) && asked.push(request.url()));
  await open();
  await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(0.5);
  await expectAccessible(page);
  await expect.poll(() => asked).toHaveLength(2);
  expect(await bufferedUntil(page)).toBeLessThan(2);
  expect(await read(page, ({ duration, paused }) => ({ duration, paused }))).toEqual({
    duration: expect.closeTo(180, 0),
    paused: true,
  });

  await play(page);
  await pause(page);
  await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(40);
  await expectAccessible(page);
  const position = await read(page, (video) => video.currentTime);
  expect(await bufferedUntil(page)).toBeLessThan(position + 62);
  await expectStream(page);
});

test('Play that is pressed before the stream has come starts it', async ({ page, open }) => {
  const held = new Promise<Route>((resolve) => void page.route(STREAM, resolve, { times: 1 }));
  await open();
  await page.getByRole('button', { name: 'Play' }).click();
  await (await held).continue();
  await expectPlayingFrom(page, 0);
  await expectStream(page);
});

test('a video that is stored sideways is upright', async ({ page, open }) => {
  await open();
  await play(page);
  await expectStream(page);
  expect(await read(page, (video) => [video.videoWidth, video.videoHeight])).toEqual([64, 96]);
  await read(page, (video) => void (video.controls = false));
  const quarters = await sharp(await videoOn(page).screenshot())
    .resize(2, 2, { fit: 'fill' })
    .extractChannel('red')
    .raw()
    .toBuffer();
  expect([...quarters].map((red) => red > 128)).toEqual([false, true, false, false]);
});

test('it seeks far, back and rapidly, ends, and plays again', async ({ page, open }) => {
  await open();
  await play(page);
  for (const seconds of [130.5, 61]) {
    await seek(page, seconds);
    await expectPlayingFrom(page, seconds);
  }
  await read(page, async (video) => {
    for (const seconds of [170, 3, 179, 40, 150, 20, 101]) {
      video.currentTime = seconds;
      await new Promise((resolve) => setTimeout(resolve, seconds % 60));
    }
  });
  await expectPlayingFrom(page, 101);

  await seek(page, 179);
  await expect(videoOn(page)).toHaveJSProperty('ended', true);
  expect(await read(page, (video) => video.duration)).toBeCloseTo(180, 0);
  await resume(page);
  await expectPlayingFrom(page, 0);
  await seek(page, 999);
  await expect(videoOn(page)).toHaveJSProperty('ended', true);
  await expectStream(page);
});

test('it plays from start to end without a gap', async ({ page, open }) => {
  await open();
  await play(page);
  await read(page, (video) => void (video.playbackRate = 16));
  await expect(videoOn(page)).toHaveJSProperty('ended', true, { timeout: 120_000 });
  expect(await read(page, ({ played, buffered }) => [played.length, buffered.length])).toEqual([
    1, 1,
  ]);
  await expectStream(page);
});

test('after a pause of two hours, and at an address that has expired, it streams on', async ({
  page,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/403/);
  await open();
  await play(page);
  await pause(page);
  await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(40);
  await page.clock.setSystemTime(Date.now() + 2 * HOUR);
  const failure = await failOnce(page, (route) => route.fulfill({ status: 403 }));
  await seek(page, 120);
  await resume(page);
  await expectPlayingFrom(page, 120);
  expect(failure.happened).toBe(true);
  await expectStream(page);
  await expectNoTrouble(page);
});

test('a lost connection is said, and the stream carries on when it is back', async ({
  page,
  context,
  open,
}) => {
  await open();
  await play(page);
  await context.setOffline(true);
  await seek(page, 120);
  await expect(page.getByText('Check your connection')).toBeVisible();
  await context.setOffline(false);
  await expectPlayingFrom(page, 120);
  await expectStream(page);
  await expectNoTrouble(page);
});

test('a request that hangs is made again', async ({ page, open }) => {
  await open();
  await play(page);
  await pause(page);
  await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(40);
  const failure = await failOnce(page, () => undefined);
  await seek(page, 120);
  await resume(page);
  await expectPlayingFrom(page, 120);
  expect(failure.happened).toBe(true);
  await expectStream(page);
});

test('one failure of the server does not end the stream', async ({ page, open, consoleErrors }) => {
  consoleErrors.allow(/503/);
  await open();
  await play(page);
  const refused = page.waitForResponse((response) => response.status() === 503);
  await page.route(/\/stream\?at=120/, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await seek(page, 120);
  await refused;
  await expectPlayingFrom(page, 120);
  await expectStream(page);
});

test('a file that was cut off plays as far as it goes, and says so', async ({ page, open }) => {
  const { bytes } = longVideo();
  await open({ bytes: bytes.subarray(0, bytes.length * 0.9) });
  await play(page);
  await read(page, (video) => void (video.playbackRate = 16));
  await expect(page.getByText('could not be played from that point')).toBeVisible({
    timeout: 120_000,
  });
  await expectNoTrouble(page);
  await expect(videoOn(page)).toHaveJSProperty('currentTime', 0);
  await expect(videoOn(page)).toHaveJSProperty('paused', true);
  await read(page, (video) => void (video.playbackRate = 1));
  await resume(page);
  await expectPlayingFrom(page, 0);
  await expect(page.getByText('could not be played from that point')).toBeHidden();
});

test('a link that is revoked meanwhile ends at the next stretch', async ({
  page,
  admin,
  open,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const { delivery } = await open();
  await play(page);
  await pause(page);
  await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(40);
  await expect.poll(async () => (await admin.get('deliveries', delivery.id)).status).toBe('opened');
  await admin.update('deliveries', delivery.id, { status: 'revoked' });
  await seek(page, 120);
  await expect(page.getByRole('heading')).toHaveText('This memory is no longer available');
});

test.describe('the plain file takes over', () => {
  test('where the store lets no script read', async ({ page, open, consoleErrors }) => {
    consoleErrors.allow(/CORS|ERR_FAILED/);
    const headers = { 'Access-Control-Allow-Origin': 'https://elsewhere.test' };
    await page.route(STORE, (route) =>
      route.request().resourceType() === 'fetch'
        ? route.fulfill({ status: 206, headers })
        : route.continue(),
    );
    await open();
    await play(page);
    await expectFile(page);
    await expectNoTrouble(page);
  });

  const failures: Record<string, (page: Page) => Promise<unknown>> = {
    'the server fails': (page) => page.route(STREAM, (route) => route.fulfill({ status: 500 })),
    'the browser cannot use a fragment': (page) =>
      page.route(STREAM, async (route) => {
        const json = await (await route.fetch()).json();
        for (const fragment of json.fragments) fragment.heading = btoa('\0\0\0\x08moof');
        await route.fulfill({ json });
      }),
  };
  for (const [what, fail] of Object.entries(failures)) {
    test(`at the same place, when ${what}`, async ({ page, open, consoleErrors }) => {
      consoleErrors.allow(/500/);
      await open();
      await play(page);
      await pause(page);
      await expect.poll(() => bufferedUntil(page)).toBeGreaterThan(40);
      await fail(page);
      await read(page, (video) => {
        video.playbackRate = 1.5;
        video.currentTime = 120;
        video.play().catch(() => undefined);
      });
      await expectFile(page);
      await expectPlayingFrom(page, 120);
      await expect(videoOn(page)).toHaveJSProperty('playbackRate', 1.5);
      await expectNoTrouble(page);
    });
  }
});

test.describe('the plain file stays', () => {
  test('if its index came first', async ({ page, admin, owner }) => {
    const held = new Promise<Route>((resolve) => void page.route(STREAM, resolve));
    await page.goto((await sentMemory(admin, owner.id, longVideo())).url);
    await play(page);
    await Promise.all([
      page.waitForEvent('requestfinished', (request) => STREAM.test(request.url())),
      (await held).continue(),
    ]);
    await seek(page, 120);
    await expectPlayingFrom(page, 120);
    await expect(videoOn(page)).toHaveAttribute('src', /\/media$/);
  });

  test('with scripts off', async ({ newPage, admin, owner }) => {
    const page = await newPage({ javaScriptEnabled: false });
    await page.goto((await sentMemory(admin, owner.id, longVideo())).url);
    await videoOn(page).press('Space');
    await expectPlayingFrom(page, 0);
  });

  test('in Apple’s browsers', async ({ page, admin, owner }) => {
    const asked: string[] = [];
    page.on('request', (request) => STREAM.test(request.url()) && asked.push(request.url()));
    await page.addInitScript(() =>
      Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }),
    );
    await page.goto((await sentMemory(admin, owner.id, longVideo())).url);
    await play(page);
    expect(asked).toEqual([]);
  });

  test('for a picture that cannot be shown, which is said', async ({ page, admin, owner }) => {
    const fields = { ...longVideo(), bytes: pageFixture('hevc.mp4') };
    await page.goto((await sentMemory(admin, owner.id, fields)).url);
    await expect(page.getByText('This browser cannot show this video')).toBeVisible();
  });
});
