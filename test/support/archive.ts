import { collections, type RecordOf } from '@domain/collections';
import { expect, type Page } from '@playwright/test';

import { refOf, stored } from '../../functions/src/lib/records';
import type { Admin } from './admin';
import { uniqueId } from './records';

const BATCH = 250;

/** The emulator takes hundreds of records far faster in batches than one by one. */
export async function addMany<C extends 'memories' | 'people'>(
  admin: Admin,
  name: C,
  records: Partial<RecordOf<C>>[],
) {
  for (let from = 0; from < records.length; from += BATCH) {
    const batch = admin.db.batch();
    for (const fields of records.slice(from, from + BATCH)) {
      const record = collections[name].parse({ id: uniqueId(), ...fields }) as RecordOf<C>;
      batch.set(refOf(admin, name, record.id), stored(name, record));
    }
    await batch.commit();
  }
}

/** The cards or rows on screen. Each is named "title, kind, recipients · when, status". */
export const cards = (page: Page) =>
  page.getByRole('button', { name: /, (Video|Voice|Photo|Letter|File), .* · / });

export const searchBox = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search titles, notes and people' });

/** Compares in the order drawn, which in a recycling list need not be the document's. */
export async function expectTitles(page: Page, titles: string[]) {
  const drawn = () =>
    cards(page).evaluateAll((elements) =>
      elements
        .map((element) => ({ name: element.ariaLabel, box: element.getBoundingClientRect() }))
        .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
        .map(({ name }) => name?.split(', ')[0]),
    );
  await expect.poll(drawn).toEqual(titles);
}

type Choices = string[] | { from: string; to: string };

/** Opens a filter's sheet, ticks the named choices or types the two days, and closes it. */
export async function filterBy(page: Page, filter: 'Kind' | 'Person' | 'Dates', choices: Choices) {
  await page.getByRole('group', { name: 'Filters' }).getByRole('button', { name: filter }).click();
  const sheet = page.getByRole('dialog', { name: filter });
  if (Array.isArray(choices)) {
    const role = filter === 'Dates' ? 'radio' : 'checkbox';
    for (const name of choices) await sheet.getByRole(role, { name }).click();
  } else {
    await sheet.getByLabel('From, date').fill(choices.from);
    await sheet.getByLabel('To, date').fill(choices.to);
  }
  await sheet.getByRole('button', { name: /^(Show|Done)/ }).click();
  await expect(sheet).toBeHidden();
}
