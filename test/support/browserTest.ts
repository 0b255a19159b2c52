import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';

import { deleteAll } from '../../functions/src/account/deleteAll';
import { matching } from '../../functions/src/lib/records';
import { type Admin, connectAdmin } from './admin';
import { inbox } from './inbox';
import type { Owner } from './records';
import { signInAs } from './signIn';

export { expect } from '@playwright/test';
export { expectAccessible } from './axe';
export { linkIn } from './links';
export { uniqueEmail } from './records';

interface Fixtures {
  /** A fresh account named Nora Lind, for this test alone. Seed it, then call `signIn()`. */
  owner: Owner;
  /** Opens the app and ends on the Archive. The defaults are `page` and `owner`. */
  signIn: (options?: { page?: Page; as?: Owner }) => Promise<void>;
  /** A page in a browser profile of its own: a recipient, or the owner's second device. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  inbox: typeof inbox;
  /** A test fails on any console error that it has not allowed. */
  consoleErrors: { allow(pattern: RegExp): void; watch(context: BrowserContext): void };
}

export const test = base.extend<Fixtures, { admin: Admin }>({
  admin: [
    async ({}, provide) => {
      const admin = connectAdmin();
      await provide(admin);
      await admin.close();
    },
    { scope: 'worker' },
  ],

  // Automatic, so that it is made before any page and cleared away after they have closed.
  owner: [
    async ({ admin }, provide) => {
      const owner = await admin.owner();
      await provide(owner);
      // The emulator keeps closed pages' listeners, and at each write runs them all over every record.
      for (const name of ['memories', 'deliveries', 'people'] as const) {
        await deleteAll(admin, matching(admin, name, { ownerId: owner.id }));
      }
    },
    { auto: true },
  ],

  inbox: ({}, provide) => provide(inbox),

  signIn: ({ page, owner }, provide) =>
    provide((options) => signInAs(options?.page ?? page, options?.as ?? owner)),

  consoleErrors: async ({}, provide) => {
    const errors: string[] = [];
    const allowed = [/ERR_INTERNET_DISCONNECTED/];
    await provide({
      allow: (pattern) => void allowed.push(pattern),
      watch(context) {
        const visited = new Set<string>();
        context.on('request', (sent) => sent.isNavigationRequest() && visited.add(sent.url()));
        context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
        context.on('console', (message) => {
          const { url } = message.location();
          // Chromium also reports a page's own status, such as that of a revoked link.
          const pageStatus = visited.has(url) && message.text().startsWith('Failed to load');
          if (message.type() === 'error' && !pageStatus) errors.push(`${message.text()} (${url})`);
        });
      },
    });
    const unexpected = errors.filter((error) => !allowed.some((pattern) => pattern.test(error)));
    expect(unexpected, 'errors in the console').toEqual([]);
  },

  context: ({ context, consoleErrors }, provide) => {
    consoleErrors.watch(context);
    return provide(context);
  },

  newPage: async ({ browser, consoleErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      consoleErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
