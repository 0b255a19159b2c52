import { DAY } from '@domain/limits';

import { expect, expectAccessible, test } from '../support/browserTest';
import { button, shown, textbox } from '../support/compose';
import { sentMemory, sentQuestion } from '../support/pageFixtures';
import { confirmDeletion, expectSignedOut, onPhone, openSettings } from '../support/settings';

test('acceptance 12: deleting the account signs out, stops its links and cannot be undone', async ({
  page,
  admin,
  owner,
  signIn,
  newPage,
  consoleErrors,
}) => {
  // Whatever the app had just asked of the server is refused.
  consoleErrors.allow(/status of 40[0134]/);
  const { memory, person, url } = await sentMemory(admin, owner.id, { kind: 'photo' });
  const question = await sentQuestion(admin, owner.id);
  const personIds = [person.id];
  await admin.memory(owner.id, {
    title: 'Later',
    status: 'scheduled',
    sendAt: Date.now() + DAY,
    personIds,
  });
  for (const milestoneLabel of ['Wedding day', 'First child'])
    await admin.memory(owner.id, {
      title: milestoneLabel,
      status: 'held',
      milestoneLabel,
      personIds,
    });
  const recipient = await newPage();
  await recipient.goto(url);
  await expect(recipient.getByRole('heading', { name: memory.title })).toBeVisible();

  await signIn();
  await openSettings(page, 'Delete account');
  await expect(
    shown(page, '1 scheduled memory and 2 held memories would never arrive'),
  ).toBeVisible();
  await expect(button(page, 'Export everything first')).toBeVisible();
  await textbox(page, 'Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await expectAccessible(page);
  expect(await onPhone(page, owner.id)).not.toEqual([]);
  await confirmDeletion(page);

  await expectSignedOut(page);
  await recipient.reload();
  await expect(recipient.getByRole('heading')).toHaveText('This memory is no longer available');
  expect((await fetch(question.url)).ok).toBe(false);
  await expect.poll(() => onPhone(page, owner.id)).toEqual([]);

  await signIn();
  await expect(button(page, 'Make your first memory')).toBeVisible();
  expect((await admin.auth.getUserByEmail(owner.email)).uid).not.toBe(owner.id);
  await expect.poll(async () => (await admin.get('accounts', owner.id))?.erasedAt).toBeTruthy();
  expect(await admin.all('memories', { ownerId: owner.id })).toEqual([]);
  expect(await admin.store.size(memory.mediaKey!)).toBeNull();
  expect(await onPhone(page, owner.id)).toEqual([]);
});
