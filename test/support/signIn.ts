import type { Page } from '@playwright/test';

import { type TestIdentity, unsignedIdToken } from '../../dev/auth/identity';

const SIGN_IN_REQUEST = /accounts:signInWithIdp/;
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

/** Signs in as a visitor to the dev app would, and returns the uid. */
export async function signInWith(page: Page, login: 'New account' | 'Sample account') {
  await openApp(page);
  const [response] = await Promise.all([
    page.waitForResponse(
      (answer) => SIGN_IN_REQUEST.test(answer.url()) && answer.request().method() === 'POST',
      { timeout: APP_START_MS },
    ),
    chooseTestLogin(page, login),
  ]);
  const { localId } = await response.json();
  await page.getByRole('heading', { name: 'Archive' }).waitFor({ timeout: APP_START_MS });
  return localId as string;
}

/** Signs in to an account that exists, by putting its Apple ID in place of a new one. */
export async function signInAs(page: Page, identity: TestIdentity) {
  await page.route(SIGN_IN_REQUEST, (route) => {
    const request = route.request().postDataJSON();
    const credential = new URLSearchParams(request.postBody);
    credential.set('id_token', unsignedIdToken(identity));
    return route.continue({ postData: { ...request, postBody: `${credential}` } });
  });
  await signInWith(page, 'New account');
  await page.unroute(SIGN_IN_REQUEST);
}
