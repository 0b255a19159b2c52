import { expect, type Page } from '@playwright/test';

import { phoneSettings } from '../../dev/browser/settings';
import { button, textbox } from './compose';

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** A row or card, whose name is its title followed by whatever else it shows. */
export const row = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title.replace(/[.?()+]/g, '\\$&')}, `) });

/** Sets up the make-believe phone's address book, before the app opens. */
export async function giveContacts(
  page: Page,
  access: 'granted' | 'limited' | 'refuses',
  count = 0,
) {
  const settings = { [phoneSettings.contactsAccess]: access, [phoneSettings.contactsCount]: count };
  await page.addInitScript(`Object.assign(localStorage, ${JSON.stringify(settings)})`);
}

export async function openImport(page: Page) {
  await openTab(page, 'Storyholders');
  await button(page, 'Import').click();
}

/** Ends on the request's own screen. */
export async function askFor(page: Page, prompt: string, ...recipients: string[]) {
  await openTab(page, 'Sparks');
  await button(page, 'New request').click();
  await textbox(page, 'Your question').fill(prompt);
  for (const name of recipients) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: prompt })).toBeVisible();
}
