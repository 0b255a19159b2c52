import type { Page } from '@playwright/test';

import { phoneSettings } from '../../dev/browser/settings';
import { expect, expectAccessible, test } from '../support/browserTest';
import { openCapture, startTake } from '../support/capture';
import { button, shown } from '../support/compose';

const drafts = (page: Page) => page.getByRole('button', { name: /^(Voice note|Video), / });

test.beforeEach(({ signIn }) => signIn());

test('a recorder that returns 0 or 28 bytes is said at once, and makes no memory', async ({
  page,
}) => {
  await openCapture(page, 'Voice');
  for (const bytes of [0, 28]) {
    await page.evaluate((size) => {
      const chunks = [new Blob([new Uint8Array(size)], { type: 'audio/webm' })];
      Object.defineProperty(BlobEvent.prototype, 'data', { get: () => chunks.pop() ?? new Blob() });
    }, bytes);
    await startTake(page, 1);
    await expect(page.getByText('Nothing was recorded.')).toHaveCount(0);
    await button(page, 'Stop recording').click();
    await expect(shown(page, 'Nothing was recorded.')).toBeVisible();
  }
  await button(page, 'Close').click();
  await expect(button(page, 'Make your first memory')).toBeVisible();
});

test('after a call, what was said is kept and the rest can be recorded', async ({ page }) => {
  await openCapture(page, 'Voice');
  const taken = await page.evaluateHandle(() => {
    const streams: MediaStream[] = [];
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (slice) {
      streams.push(this.stream);
      start.call(this, slice);
    };
    return streams;
  });
  await startTake(page);
  await taken.evaluate(([stream]) => stream.getTracks()[0].dispatchEvent(new Event('ended')));
  await expect(shown(page, /A call.* Everything until then is kept/)).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Record the rest').click();
  await startTake(page);
  // Closing in the middle of a take stops it, and shows it.
  await button(page, 'Close').click();
  await button(page, 'Retake').waitFor();
  await button(page, 'Close').click();
  await expect(drafts(page)).toHaveCount(2);
});

test('the screen stays awake until a full disk ends the take', async ({ page }) => {
  const screen = await page.evaluateHandle(() => {
    const state = { awake: false };
    navigator.wakeLock.request = async () => {
      state.awake = true;
      return { release: async () => void (state.awake = false) } as WakeLockSentinel;
    };
    return state;
  });
  await openCapture(page, 'Video');
  await startTake(page);
  expect(await screen.jsonValue()).toEqual({ awake: true });
  await page.evaluate((name) => localStorage.setItem(name, '0'), phoneSettings.freeBytes);
  await expect(shown(page, /ran out of space.* Everything until then is kept/)).toBeVisible();
  await expect.poll(() => screen.jsonValue()).toEqual({ awake: false });

  await button(page, 'Record the rest').click();
  await button(page, 'Start recording').click();
  await expect(shown(page, 'no room left to record')).toBeVisible();
  await button(page, 'Close').click();
  await expect(drafts(page)).toHaveCount(1);
});

for (const [mode, kind] of [
  ['Voice', 'audio'],
  ['Video', 'video'],
] as const) {
  test(`${mode}: a take under way when the app is killed is a draft at the next launch`, async ({
    page,
    admin,
    owner,
  }) => {
    await openCapture(page, mode);
    await startTake(page, 5);
    await page.reload();
    await expect(drafts(page)).toHaveCount(1);
    const memories = () => admin.all('memories', { ownerId: owner.id });
    await expect.poll(memories).toMatchObject([{ kind, mediaKey: expect.any(String) }]);
    expect((await memories())[0].durationSec).toBeGreaterThanOrEqual(2);

    await page.reload();
    await expect(drafts(page)).toHaveCount(1);
  });
}
