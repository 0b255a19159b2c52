import { expect, expectAccessible, test } from '../support/browserTest';
import { stack } from '../support/environment';
import { chooseTestLogin, openApp, signInWith } from '../support/signIn';

test('a failed or cancelled sign-in says so, and trying again works', async ({ page }) => {
  const choose = (name: string) => page.getByRole('dialog').getByRole('button', { name }).click();
  await openApp(page);

  await chooseTestLogin(page, 'Fail sign-in');
  await expect(page.getByRole('alert')).toContainText('We couldn’t sign you in');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Try again' }).click();
  await choose('Cancel');
  await expect(page.getByRole('alert')).toContainText('Sign-in was cancelled');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Try again' }).click();
  await choose('New account');
  await expect(page.getByRole('alert')).toContainText('Signing in needs a connection');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await choose('New account');
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
});

test('the first sign-in keeps the name from Apple, and lasts over a restart', async ({
  page,
  admin,
}) => {
  const uid = await signInWith(page, 'New account');
  const { providerData } = await admin.auth.getUser(uid);
  await expect
    .poll(() => admin.get('users', uid))
    .toMatchObject({ displayName: 'Robin Hale', appleSub: providerData[0]?.uid });

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
});

test('an owner with no name is asked for one', async ({ page, owner, admin, signIn }) => {
  await signIn();
  await admin.update('users', owner.id, { displayName: '' });

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Enter your name')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Your name' }).fill('  Åsa   Berg ');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
  await expect.poll(() => admin.get('users', owner.id)).toMatchObject({ displayName: 'Åsa Berg' });
});

test('a wide window shows a phone-width column, with the inbox beside it', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page);
  await page.getByRole('button', { name: 'Sign in with Apple' }).click();

  const column = { x: 445, width: 390 };
  expect(await page.locator('#root').boundingBox()).toMatchObject(column);
  expect(await page.getByRole('dialog').boundingBox()).toMatchObject(column);
  await expect(page.getByRole('link', { name: 'Open inbox' })).toHaveAttribute(
    'href',
    stack.url('inbox'),
  );
});
