import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { launchOptions, phone } from './test/support/chromium';

// Workers inherit it, so that runs side by side each keep their own results.
process.env.TILLTHEN_RUN ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  tsconfig: path.join(__dirname, 'tsconfig.json'),
  outputDir: path.join(__dirname, 'test-results', process.env.TILLTHEN_RUN),
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: { ...phone, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
