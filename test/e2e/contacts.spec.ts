import type { Page } from '@playwright/test';

import { phoneSettings } from '../../dev/browser/settings';
import { expect, expectAccessible, test } from '../support/browserTest';
import { button, shown, textbox } from '../support/compose';
import { giveContacts, openImport } from '../support/storyholders';

const search = (page: Page, query: string) =>
  page.getByRole('searchbox', { name: 'Search contacts' }).fill(query);

async function tick(page: Page, name: string) {
  await search(page, name);
  await page.getByRole('checkbox', { name: `${name},` }).click();
}

test('only the chosen contacts leave the phone, and duplicates are skipped and counted', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  await admin.person(owner.id, { name: 'Aunt Bea', phone: '+442079460958' });
  let sent = '';
  page.on('request', (request) => (sent += request.postData() ?? ''));
  await signIn();
  await openImport(page);
  await expect(shown(page, /those you choose leave the phone/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Continue').click();

  await expect(page.getByRole('checkbox', { name: 'Beatrice Hall' })).toContainText(
    'Already saved as Aunt Bea',
  );
  await expectAccessible(page);
  await page
    .getByRole('button', { name: 'United Kingdom +44, change country for Camille Roux' })
    .click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('+33');
  await page.getByRole('radio', { name: 'France' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const chosen = [
    'Beatrice Hall',
    'Camille Roux',
    'Dev Patel',
    'Dev Patel (work)',
    'Elsie Moore',
    '+1 202 555 0166',
  ];
  for (const name of chosen) await tick(page, name);
  await search(page, 'grandpa');
  await expect(shown(page, 'Cannot be imported · No phone number or email')).toBeVisible();
  await expect(shown(page, '2 duplicates will be skipped.')).toBeVisible();
  await button(page, 'Import 4 people').click();
  await expect(page.getByText('Added 4 people. Skipped 2 duplicates.')).toBeVisible();

  const people = () => admin.all('people', { ownerId: owner.id });
  await expect.poll(people).toHaveLength(5);
  expect(Object.fromEntries((await people()).map((person) => [person.name, person]))).toMatchObject(
    {
      'Camille Roux': { phone: '+33639981234' },
      'Dev Patel': { email: 'dev@example.com', birthday: '--03-01' },
      'Elsie Moore': { birthday: '--12-31' },
      '+1 202 555 0166': { phone: '+12025550166' },
    },
  );
  expect(sent).toContain('Elsie');
  expect(sent).not.toMatch(/Amara|Grandpa|Beatrice/);
});

test('a refused permission offers adding by hand, and is checked again on return', async ({
  page,
  signIn,
}) => {
  await giveContacts(page, 'refuses');
  await signIn();
  await openImport(page);
  await button(page, 'Continue').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add by hand').click();
  await expect(textbox(page, 'Name')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'Import').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await page.evaluate((key) => {
    localStorage.setItem(key, 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  }, phoneSettings.contactsAccess);
  await expect(page.getByRole('checkbox', { name: 'Amara Okafor' })).toBeVisible();
});

test('access to only some contacts says so, and offers to choose more', async ({
  page,
  signIn,
}) => {
  await giveContacts(page, 'limited');
  await signIn();
  await openImport(page);
  await expect(shown(page, 'only some of your contacts')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Amara Okafor' }).click();
  await button(page, 'Choose more').click();
  await expect(page.getByRole('checkbox', { name: 'Dev Patel,' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Amara Okafor' })).toBeChecked();
});

test('of 5,000 contacts only those in view are drawn, and the last is found', async ({
  page,
  signIn,
}) => {
  await giveContacts(page, 'granted', 5_000);
  await signIn();
  await openImport(page);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
  await search(page, '.4999@');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});
