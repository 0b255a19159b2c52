import { expect, type Locator, type Page } from '@playwright/test';

export function button(within: Page | Locator, name: string): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function textbox(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

/** Text on the screen in front. Those beneath it stay in the page. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Taps one button and then the one that it brings up, while the page's clock stands still. */
export async function doubleTap(page: Page, first: Locator, second: Locator) {
  await first.click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  for (const target of [first, second]) {
    const { x, y, width, height } = await target.evaluate((element) =>
      element.getBoundingClientRect().toJSON(),
    );
    await page.mouse.click(x + width / 2, y + height / 2);
  }
  await page.clock.resume();
}

/** Waits until this phone has heard of a person, so that it can go offline. Ends on the Archive. */
export async function waitForPerson(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Storyholders' }).click();
  await expect(shown(page, name)).toBeVisible();
  await page.getByRole('tab', { name: 'Archive' }).click();
}

export async function fillCompose(page: Page, title: string, ...recipients: string[]) {
  await textbox(page, 'Title').fill(title);
  for (const name of recipients) await page.getByRole('checkbox', { name }).click();
}

/** Presses Send, and waits for Memory Detail. */
export async function sendAs(page: Page, title: string, ...recipients: string[]) {
  await fillCompose(page, title, ...recipients);
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

export async function addPersonFromCompose(page: Page, name: string, email: string) {
  await button(page, 'Add a person').click();
  await textbox(page, 'Name').fill(name);
  await textbox(page, 'Email').fill(email);
  await button(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name })).toBeChecked();
}

export async function setSendAt(page: Page, date: string, time: string) {
  await page.getByLabel('Send on, date').fill(date);
  await page.getByLabel('Send on, time').fill(time);
  await page.getByLabel('Send on, time').blur();
}

export async function openMemory(page: Page, title: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${title}, `) })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Presses a button in the sheet or dialog with this title. */
export async function answer(page: Page, title: string | RegExp, label: string) {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .click();
}
