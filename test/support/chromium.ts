import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { findChromium } from '../../dev/stack/prerequisites';
import { stack } from './environment';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    '--no-first-run',
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${stack.host}, EXCLUDE 127.0.0.1`,
  ],
};

export const phone = {
  baseURL: stack.url('app'),
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
  permissions: ['camera', 'microphone'],
} satisfies BrowserContextOptions;
