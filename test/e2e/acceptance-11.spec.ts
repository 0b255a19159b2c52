import { cards, expectTitles, filterBy } from '../support/archive';
import { expect, test } from '../support/browserTest';

test.use({ timezoneId: 'America/New_York' });

test('acceptance 11: filtering by photo and a date range shows only what matches', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const made = [
    ['A minute early', 'photo', '2025-06-09T23:59'],
    ['First minute', 'photo', '2025-06-10T00:00'],
    ['A video between', 'video', '2025-06-14T12:00'],
    ['A letter between', 'text', '2025-06-15T12:00'],
    ['Last minute', 'photo', '2025-06-20T23:59'],
    ['A minute late', 'photo', '2025-06-21T00:00'],
  ] as const;
  for (const [title, kind, local] of made) {
    await admin.memory(owner.id, { title, kind, createdAt: Date.parse(`${local}-04:00`) });
  }
  await signIn();
  await expect(page.getByRole('tab', { name: 'All 6' })).toBeVisible();

  await filterBy(page, 'Kind', ['Photo']);
  await filterBy(page, 'Dates', { from: '2025-06-10', to: '2025-06-20' });

  await expectTitles(page, ['Last minute', 'First minute']);
  await expect(page.getByRole('tab', { name: 'All 2' })).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(cards(page)).toHaveCount(6);
});
