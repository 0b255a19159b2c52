import { expect, expectAccessible, linkIn, test } from '../support/browserTest';
import { sentMemory } from '../support/pageFixtures';

test('a recipient links their app through their own mail, and unlinks it', async ({
  page,
  newPage,
  admin,
  owner,
  signIn,
  inbox,
}) => {
  const sender = await admin.owner({ displayName: 'Ruth Lind' });
  const { url, person } = await sentMemory(admin, sender.id);
  const browser = await newPage();
  await browser.goto(url);
  await browser.getByRole('link', { name: 'Already have the app?' }).click();
  const appLink = await browser.getByRole('link', { name: 'Open the app' }).getAttribute('href');

  await signIn();
  await page.goto(String(appLink).replace('tillthen:/', ''));
  await page.getByRole('button', { name: 'Link this phone' }).click();
  const code = await page.getByText(/^\d{3} \d{3}$/).innerText();
  await expectAccessible(page);

  await browser.goto(linkIn(await inbox.waitFor(person.email ?? ''), 'confirmPush'));
  await expectAccessible(browser);
  await browser.getByLabel('The code in your app').fill(code);
  await browser.getByRole('button', { name: 'Link my app' }).click();
  await expect(page.getByRole('heading', { name: 'This phone is linked' })).toBeVisible();
  expect((await admin.get('people', person.id))?.pushUserId).toBe(owner.id);

  await page.getByRole('button', { name: 'Unlink' }).click();
  await expect(page.getByRole('button', { name: 'Link this phone' })).toBeVisible();
  expect((await admin.get('people', person.id))?.pushUserId).toBeNull();
});
