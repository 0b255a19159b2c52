import type { Page } from '@playwright/test';

import { type TestIdentity, unsignedIdToken } from '../../dev/auth/identity';

const SIGN_IN_REQUEST = 'accounts:signInWithIdp';
const APP_START_MS = 120_000;

/** Opens the app cut off from Metro's sockets, so that saving a file does not reload it. */
export async function openApp(page: Page) {
  await page.routeWebSocket(/\/(hot|message)\b/, () => {});
  await page.goto('/', { timeout: APP_START_MS });
}

export async function chooseTestLogin(page: Page, login: string) {
  await page.getByRole('button', { name: 'Sign in with Apple' }).click({ timeout: APP_START_MS });
  await page.getByRole('dialog').getByRole('button', { name: login }).click();
}

async function finishSignIn(page: Page, login: string) {
  const [response] = await Promise.all([
    page.waitForResponse(
      (answer) => answer.url().includes(SIGN_IN_REQUEST) && answer.request().method() === 'POST',
      { timeout: APP_START_MS },
    ),
    chooseTestLogin(page, login),
  ]);
  const { localId } = await response.json();
  await page.getByRole('heading', { name: 'Archive' }).waitFor({ timeout: APP_START_MS });
  return localId as string;
}

/** Signs in as a visitor to the dev app would, and returns the uid. */
export async function signInWith(page: Page, login: 'New account' | 'Sample account') {
  await openApp(page);
  return finishSignIn(page, login);
}

/**
 * Signs in to an account that exists, by putting its Apple ID in place of a new one. That is done in
 * the page, because Playwright never reports a request that is under way when its last route is removed.
 */
export async function signInAs(page: Page, identity: TestIdentity) {
  await openApp(page);
  await page.evaluate(
    ({ address, idToken }) => {
      const plainFetch = window.fetch;
      window.fetch = (url, init) => {
        if (typeof url !== 'string' || !url.includes(address)) return plainFetch(url, init);
        window.fetch = plainFetch;
        const request = JSON.parse(init?.body as string);
        const credential = new URLSearchParams(request.postBody);
        credential.set('id_token', idToken);
        const body = JSON.stringify({ ...request, postBody: `${credential}` });
        return plainFetch(url, { ...init, body });
      };
    },
    { address: SIGN_IN_REQUEST, idToken: unsignedIdToken(identity) },
  );
  await finishSignIn(page, 'New account');
}
