import { cards } from '../support/archive';
import { expect, expectAccessible, test } from '../support/browserTest';
import { signInWith } from '../support/signIn';

test('acceptance 1: a new account’s Archive shows the prompt and no records', async ({
  page,
  admin,
  owner: someoneElse,
}) => {
  await admin.memory(someoneElse.id);

  const uid = await signInWith(page, 'New account');

  const prompt = page.getByRole('button', { name: 'Make your first memory' });
  await expect(prompt).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  expect(await admin.all('memories', { ownerId: uid })).toEqual([]);
  await expectAccessible(page);

  await prompt.click();
  await expect(page.getByRole('tab', { name: 'Voice' })).toBeVisible();
});
