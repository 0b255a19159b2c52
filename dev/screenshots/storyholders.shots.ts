import { limits } from '@domain/limits';

import { answer, button, textbox } from '../../test/support/compose';
import { giveContacts, openImport, openTab, row } from '../../test/support/storyholders';
import { scene } from './scene';

scene('the first Storyholder', async ({ page, signIn, shot }) => {
  await signIn();
  await openTab(page, 'Storyholders');
  await button(page, 'Add your first person').waitFor();
  await shot('storyholders-empty');
  await button(page, 'Add').click();
  await shot('person-edit-empty');
  await textbox(page, 'Phone').fill('06 39 98 12 34');
  await textbox(page, 'Birthday').fill('03/04/2016');
  await button(page, 'Save').click();
  await shot('person-edit-errors');
  await page.getByRole('button', { name: 'change country' }).click();
  await shot('person-edit-country');
});

scene('a family', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  await openTab(page, 'Storyholders');
  await row(page, 'Ada Lind').waitFor();
  await shot('storyholders-people');
  await row(page, 'Ada Lind').click();
  await shot('person');
  await button(page, 'Delete').click();
  await shot('person-delete');
  await answer(page, /^Delete/, 'Cancel');
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Family' }).click();
  await shot('person-edit');
  await page.getByRole('checkbox', { name: 'Family' }).click();
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await openTab(page, 'Groups');
  await shot('storyholders-groups');
  await row(page, 'Family').click();
  await shot('group');
  await button(page, 'Edit').click();
  await shot('group-edit');
});

scene('Storyholders with very long names', async ({ page, admin, owner, signIn, shot }) => {
  const { id, name, email } = await admin.person(owner.id, {
    name: ''.padEnd(limits.name, 'Maximiliana Wolkenstein '),
    relationship: ''.padEnd(limits.relationship, 'Great-great-aunt by marriage, '),
    email: `${''.padEnd(64, 'maximiliana')}@example.com`,
    notes: ''.padEnd(400, 'Prefers large print. '),
  });
  await admin.group(owner.id, { name: ''.padEnd(limits.name, 'Unbroken'), memberIds: [id] });
  await admin.add('stops', { ownerId: owner.id, address: email ?? '' });
  await signIn();
  await openTab(page, 'Storyholders');
  await row(page, name).waitFor();
  await shot('storyholders-long');
  await row(page, name).click();
  await shot('person-long');
});

scene('importing contacts', async ({ page, admin, owner, signIn, shot }) => {
  await admin.person(owner.id, { name: 'Amara', email: 'amara@example.com' });
  await signIn();
  await openImport(page);
  await shot('import-why');
  await button(page, 'Continue').click();
  for (const name of ['Amara', 'Beatrice']) await page.getByRole('checkbox', { name }).click();
  await shot('import-picker');
});

scene('importing from only some contacts', async ({ page, signIn, shot }) => {
  await giveContacts(page, 'limited');
  await signIn();
  await openImport(page);
  await shot('import-limited');
});

scene('importing without permission', async ({ page, signIn, shot }) => {
  await giveContacts(page, 'refuses');
  await signIn();
  await openImport(page);
  await button(page, 'Continue').click();
  await shot('import-denied');
});
