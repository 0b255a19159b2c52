import { expect, type Page } from '@playwright/test';

import { button, textbox } from './compose';

export const row = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** From a tab, and on to the screen behind one of its rows. */
export async function openSettings(page: Page, then?: string) {
  await button(page, 'Settings').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  if (then) await row(page, then).click();
}

/** From the Delete account screen. */
export async function confirmDeletion(page: Page) {
  await textbox(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();
}

export const expectSignedOut = (page: Page) =>
  expect(button(page, 'Sign in with Apple')).toBeVisible();

/** Every file name, saved text and saved value on this phone that mentions `text`. */
export function onPhone(page: Page, text: string) {
  return page.evaluate(async (sought) => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve) =>
        request.addEventListener('success', () => resolve(request.result)),
      );
    const database = await result(indexedDB.open('tillthen-files'));
    const files = database.transaction('files').objectStore('files');
    const [paths, texts] = await Promise.all([result(files.getAllKeys()), result(files.getAll())]);
    database.close();
    return [...paths, ...texts, ...Object.entries(localStorage)]
      .map(String)
      .filter((kept) => kept.includes(sought));
  }, text);
}
