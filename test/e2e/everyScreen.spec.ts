import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, test } from '../support/browserTest';
import { button, textbox } from '../support/compose';
import { openTab } from '../support/storyholders';
import { tours } from '../support/tour';

const MOST_STOPS = 25;

/** Tabs on to a control. Focus must never be lost, or leave the page, on the way. */
async function tabTo(page: Page, control: Locator, key?: 'Enter' | 'Space') {
  const focused = page.locator(':focus');
  await control.waitFor();
  for (let stop = 0; stop < MOST_STOPS && !(await control.and(focused).count()); stop += 1) {
    await expect(focused).toBeInViewport();
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  if (key) await page.keyboard.press(key);
}

for (const [part, tour] of Object.entries(tours)) {
  test(`axe finds nothing in either theme: ${part}`, async ({ page, admin, owner, signIn }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await admin.sample(owner.id);
    await signIn();
    await tour(page, async (name) => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await test.step(`${name}, ${colorScheme}`, () => expectAccessible(page));
      }
    });
  });
}

test('a memory is made and sent by keyboard alone', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
}) => {
  const ada = await admin.person(owner.id);
  await signIn();
  await tabTo(page, button(page, 'New memory'), 'Enter');
  await tabTo(page, page.getByRole('tab', { name: 'Write' }), 'Space');
  await tabTo(page, textbox(page, 'Your words'));
  await page.keyboard.type('The key is under the blue pot.');
  await page.keyboard.press('Shift+Tab');
  await tabTo(page, button(page, 'Done'), 'Enter');
  await tabTo(page, textbox(page, 'Title'));
  await page.keyboard.type('The key');
  await tabTo(page, page.getByRole('checkbox', { name: ada.name }), 'Space');
  await tabTo(page, button(page, 'Send'), 'Enter');
  await inbox.waitFor(String(ada.email), /Nora/);

  await tabTo(page, button(page, 'Delete'), 'Enter');
  await expect(button(page, 'Keep it')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Delete')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(button(page, 'New memory')).toBeFocused();
});

test('the browser’s Back closes what is in front, and asks first', async ({ page, signIn }) => {
  await signIn();
  await openTab(page, 'Storyholders');
  await button(page, 'Add').click();
  await textbox(page, 'Name').fill('Ada');
  await page.goBack();
  await button(page, 'Keep editing').click({ trial: true });
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(textbox(page, 'Name')).toHaveValue('Ada');
});
