import { openApp } from '../../test/support/signIn';
import { scene } from './scene';

scene('sign-in', async ({ page, shot }) => {
  await openApp(page);
  const button = page.getByRole('button', { name: 'Sign in with Apple' });
  await button.waitFor();
  await shot('sign-in');
  await button.click();
  await shot('sign-in-test-logins');
  await page.getByRole('button', { name: 'Fail sign-in' }).click();
  await page.getByRole('alert').waitFor();
  await shot('sign-in-failed');
});

scene('name', async ({ page, owner, admin, signIn, shot }) => {
  await signIn();
  await admin.update('users', owner.id, { displayName: '' });
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await shot('sign-in-name');
});
