import { DAY } from '@domain/limits';
import { FieldValue } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { coverKeyIn, mediaKeyIn, newFolder } from '../../functions/src/media/keys';
import { addMany, cards, expectTitles, filterBy, searchBox } from '../support/archive';
import { expect, expectAccessible, test as base } from '../support/browserTest';

const day = (date: string) => Date.parse(`${date}T12:00Z`);
const EVERYTHING = ['Fjord day', 'Как мы встретились', 'For your eighteenth', 'One summer on'];

const test = base.extend<{ ids: Record<'ada' | 'draft' | 'sent', string> }>({
  ids: [
    async ({ admin, owner: { id: uid } }, provide) => {
      const ada = await admin.person(uid, { name: 'Ada Lind' });
      const jose = await admin.person(uid, { name: 'José Ortiz' });
      const family = await admin.group(uid, { memberIds: [ada.id] });
      const folder = newFolder(uid);
      const files = { mediaKey: mediaKeyIn(folder, '.jpg'), coverKey: coverKeyIn(folder) };
      const create = { width: 64, height: 64, channels: 3, background: 'teal' } as const;
      await admin.putFile(files.coverKey, await sharp({ create }).jpeg().toBuffer());
      const sent = await admin.memory(uid, {
        ...files,
        title: 'Fjord day',
        note: 'Smørrebrød at the café',
        kind: 'photo',
        status: 'sent',
        personIds: [jose.id],
        recipientIds: [jose.id],
        openedAt: day('2025-08-10'),
        createdAt: day('2025-08-09'),
      });
      const draft = await admin.memory(uid, {
        title: 'Как мы встретились',
        text: `${'It rained. '.repeat(4000)}東京の思い出`,
        createdAt: day('2025-08-02'),
      });
      await admin.memory(uid, {
        title: 'For your eighteenth',
        status: 'held',
        milestoneLabel: '18th birthday',
        personIds: [ada.id],
        createdAt: day('2025-03-20'),
      });
      await admin.memory(uid, {
        title: 'One summer on',
        status: 'scheduled',
        sendAt: Date.now() + 7 * 365 * DAY,
        groupIds: [family.id],
        createdAt: day('2025-03-05'),
      });
      await provide({ ada: ada.id, draft: draft.id, sent: sent.id });
    },
    { auto: true },
  ],
});

test('cards by month, tabs, the timeline, and a layout that is remembered', async ({
  page,
  signIn,
}) => {
  await signIn();
  await expectTitles(page, EVERYTHING);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['August 2025', 'March 2025']);
  const photo = page.getByRole('button', { name: 'Fjord day, Photo, José · 9 Aug 2025, Opened' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 64);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Sent 1' }).click();
  await expectTitles(page, ['Fjord day']);
  await page.getByRole('tab', { name: 'Drafts 1' }).click();
  await expectTitles(page, ['Как мы встретились']);
  await page.getByRole('tab', { name: 'Waiting 2' }).click();
  await expectTitles(page, ['One summer on', 'For your eighteenth']);
  await expect(page.getByRole('button', { name: /Family · .*, in 7 years$/ })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Held for a milestone' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'All 4' }).click();
  await page.getByRole('button', { name: 'Show as list' }).click();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Show as grid' })).toBeVisible();
  await photo.waitFor();
});

test('search ignores case and accents, in any script, and combines with chips offline', async ({
  page,
  context,
  signIn,
}) => {
  await signIn();
  await expectTitles(page, EVERYTHING);
  await expect(page.getByText(/^Family · /)).toBeVisible();
  await expect(page.getByText(/^José · /)).toBeVisible();
  await context.setOffline(true);

  const searches = {
    ' SMORREBROD  cafe ': ['Fjord day'],
    ВСТРЕТ: ['Как мы встретились'],
    jose: ['Fjord day'],
    思い出: ['Как мы встретились'],
    ada: ['For your eighteenth', 'One summer on'],
    'summer ada': ['One summer on'],
    '.*': [],
  };
  for (const [query, titles] of Object.entries(searches)) {
    await searchBox(page).fill(query);
    await expectTitles(page, titles);
  }
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await expect(searchBox(page)).toBeFocused();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Clear search' }).click();
  await filterBy(page, 'Person', ['Ada Lind']);
  await expectTitles(page, ['For your eighteenth', 'One summer on']);
  await searchBox(page).fill('eight');
  await expectTitles(page, ['For your eighteenth']);
  await filterBy(page, 'Dates', ['Last 7 days']);
  await expect(page.getByText('Nothing matches')).toBeVisible();

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expectTitles(page, EVERYTHING);
  await expect(searchBox(page)).toHaveValue('');
});

test('changes from elsewhere show at once, and what needs the owner is one tap away', async ({
  page,
  admin,
  owner,
  ids,
  signIn,
}) => {
  await signIn();
  await expectTitles(page, EVERYTHING);

  const marker = { ownerId: owner.id, deleted: true, updatedAt: FieldValue.serverTimestamp() };
  await admin.db.doc(`memories/${ids.draft}`).set(marker);
  await admin.update('memories', ids.sent, { failedIds: [ids.ada] });
  const source = { personId: ids.ada, personName: 'Ada Lind', prompt: 'Your first job?' };
  await admin.memory(owner.id, { title: 'The bakery', source, unseen: true });
  await expect(page.getByRole('button', { name: /^Как мы/ })).toBeHidden();

  await page.getByRole('button', { name: 'Needs you: 1 failed delivery, 1 Spark answer' }).click();
  await expectTitles(page, ['The bakery', 'Fjord day']);
  await expect(page.getByRole('button', { name: /From Ada · .*, New answer$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Fjord day.*Not delivered$/ })).toBeVisible();
});

test('a long archive scrolls to its oldest memory, and search reaches it', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const diary = Array.from({ length: 90 }, (_, index) => ({
    ownerId: owner.id,
    kind: 'text' as const,
    status: 'draft' as const,
    title: `Diary ${index + 1}`,
    createdAt: day('2024-12-31') - index * DAY,
  }));
  await addMany(admin, 'memories', diary);
  await signIn();
  await searchBox(page).fill('diary 90');
  await expectTitles(page, ['Diary 90']);
  await searchBox(page).clear();
  await page.getByRole('tab', { name: 'All 94' }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('button', { name: /^Diary 90,/ })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });
  expect(await cards(page).count()).toBeLessThan(60);

  await page.getByRole('tab', { name: 'Archive' }).click();
  await expect(searchBox(page)).toBeInViewport();
});

test('a sheet closes on a tap outside it, and when dragged down', async ({ page, signIn }) => {
  await signIn();
  const sheet = page.getByRole('dialog');
  const open = async () => {
    await page.getByRole('button', { name: 'Kind' }).click();
    await expect(sheet.getByRole('button', { name: /^Show/ })).toBeInViewport({ ratio: 1 });
    await sheet.getByRole('heading').hover();
  };

  await open();
  await page.touchscreen.tap(200, 100);
  await expect(sheet).toBeHidden();

  await open();
  await page.mouse.down();
  await page.mouse.move(200, 830, { steps: 10 });
  await page.mouse.up();
  await expect(sheet).toBeHidden();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet works by keyboard alone (motion: ${reducedMotion})`, async ({ page, signIn }) => {
    await page.emulateMedia({ reducedMotion });
    await signIn();
    const chip = page.getByRole('button', { name: /^Kind/ });
    const sheet = page.getByRole('dialog', { name: 'Kind' });

    await chip.press('Enter');
    await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
    await expect(sheet.getByRole('button', { name: /^Show/ })).toBeInViewport({ ratio: 1 });
    for (const key of ['Tab', 'Tab', 'Tab', 'Space']) await page.keyboard.press(key);
    await expect(sheet.getByRole('checkbox', { name: 'Photo' })).toBeChecked();
    await expectAccessible(page);

    await page.keyboard.press('Escape');
    await expect(sheet).toBeHidden();
    await expect(chip).toBeFocused();
    await expectTitles(page, ['Fjord day']);
  });
}
