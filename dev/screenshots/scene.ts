import type { Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { test } from '../../test/support/browserTest';
import { phone } from '../../test/support/chromium';
import { ROOT } from '../stack/stack';

const FOLDER = path.join(ROOT, 'screenshots');
const VIEWPORTS = [{ width: 320, height: 640 }, phone.viewport];
const SCHEMES = ['dark', 'light'] as const;
const SETTLE_MS = 500;

type Shot = (name: string, options?: { page?: Page; fullPage?: boolean }) => Promise<void>;

async function drawEachLook(page: Page, name: string, fullPage: boolean): Promise<Buffer[]> {
  const pictures: Buffer[] = [];
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_MS);
      const file = path.join(FOLDER, `${colorScheme}-${viewport.width}`, `${name}.png`);
      pictures.unshift(await page.screenshot({ path: file, fullPage }));
    }
  }
  return pictures;
}

/**
 * A browser test with one more fixture. `shot(name)` draws the page in both themes at both widths,
 * and puts the four side by side in screenshots/<name>.png.
 */
export const scene = test.extend<{ shot: Shot }>({
  shot: ({ page: mainPage }, provide) =>
    provide(async (name, { page = mainPage, fullPage = false } = {}) => {
      const pictures = await drawEachLook(page, name, fullPage);
      await sharp(pictures, {
        join: { across: pictures.length, shim: 32, background: 'gray' },
      }).toFile(path.join(FOLDER, `${name}.png`));
    }),
});
