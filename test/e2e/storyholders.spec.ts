import { DAY } from '@domain/limits';

import { expect, expectAccessible, test } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import { answer, button, openMemory, shown, textbox } from '../support/compose';
import { openTab, row } from '../support/storyholders';

test('a person is added as typed or pasted, with each mistake named first', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const family = await admin.group(owner.id);
  await signIn();
  await openTab(page, 'Storyholders');
  await expect(button(page, 'Add your first person')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add').click();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter their name',
    'Enter an email address or a phone number',
  ]);
  await textbox(page, 'Name').fill('  Camille   Roux ');
  await textbox(page, 'Phone').fill('06 39 98 12 34');
  await textbox(page, 'Birthday').fill('03/04/2016');
  await expect(page.getByRole('alert')).toHaveText([
    /United Kingdom/,
    /3 April 2016 or 4 March 2016/,
  ]);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'United Kingdom +44' }).click();
  await page.getByRole('searchbox', { name: 'Search countries' }).fill('fran');
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'France' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await textbox(page, 'Birthday').fill('April 3rd');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await textbox(page, 'Email').fill('Camille <Camille@Example.com>');
  await page.getByRole('checkbox', { name: 'Family' }).click();

  await button(page, 'Close').click();
  await answer(page, 'Discard your changes?', 'Keep editing');
  await button(page, 'Save').dblclick();

  await expect
    .poll(() => admin.all('people', { ownerId: owner.id }))
    .toMatchObject([
      {
        name: 'Camille Roux',
        email: 'camille@example.com',
        phone: '+33639981234',
        birthday: '--04-03',
      },
    ]);
  await expect.poll(async () => (await admin.get('groups', family.id)).memberIds).toHaveLength(1);
});

test('a child is added offline with a grown-up’s address, and found by search', async ({
  page,
  context,
  admin,
  owner,
  signIn,
}) => {
  const ada = await admin.person(owner.id, { phone: '+442079460958' });
  await admin.group(owner.id, { name: 'Choir' });
  await signIn();
  await openTab(page, 'Storyholders');
  await expect(row(page, 'Ada Lind')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Groups 1' })).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Add').click();
  await textbox(page, 'Name').fill('Åsa Lind');
  await textbox(page, 'Email').fill(ada.email);
  await expect(page.getByText('Ada Lind has this address too')).toBeVisible();
  await button(page, 'Save').click();

  const search = page.getByRole('searchbox', { name: 'Search people and groups' });
  for (const [query, found, other] of [
    ['asa', 'Åsa Lind', 'Ada Lind'],
    ['020 7946', 'Ada Lind', 'Åsa Lind'],
    ['choir', 'Choir', 'Ada Lind'],
  ]) {
    await search.fill(query);
    await expect(row(page, found)).toBeVisible();
    await expect(row(page, other)).toBeHidden();
  }
  await search.fill('zeppelin');
  await expect(shown(page, 'Nothing matches')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(() => admin.all('people', { ownerId: owner.id })).toHaveLength(2);
});

test('a person whom the server refuses is kept, marked, and can be saved again', async ({
  page,
  admin,
  owner,
  signIn,
  consoleErrors,
}) => {
  consoleErrors.allow(/403/);
  await signIn();
  await openTab(page, 'Storyholders');
  await page.route(/documents:commit/, (route) =>
    route.fulfill({
      status: 403,
      json: { error: { status: 'PERMISSION_DENIED', message: 'Refused' } },
    }),
  );
  await button(page, 'Add').click();
  await textbox(page, 'Name').fill('Ada Lind');
  await textbox(page, 'Email').fill('ada@example.com');
  await button(page, 'Save').click();
  await expect(row(page, 'Ada Lind')).toContainText('Not saved to your account');

  await page.unroute(/documents:commit/);
  await row(page, 'Ada Lind').click();
  await button(page, 'Check it').click();
  await button(page, 'Save').click();
  await expect.poll(() => admin.all('people', { ownerId: owner.id })).toHaveLength(1);
  await expect(shown(page, 'Not saved to your account')).toBeHidden();
});

test('a profile shows what is shared, waiting and stopped, and starts a memory for them', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const ada = await admin.person(owner.id, { birthday: '2016-02-29', pushUserId: 'linked' });
  await admin.memory(owner.id, { title: 'First swim', status: 'sent', recipientIds: [ada.id] });
  await admin.memory(owner.id, {
    title: 'For later',
    status: 'held',
    milestoneLabel: 'Wedding day',
    personIds: [ada.id],
  });
  const groupIds = [(await admin.group(owner.id)).id];
  await admin.memory(owner.id, { title: 'Midsummer', status: 'held', groupIds });
  await admin.add('stops', { ownerId: owner.id, address: ada.email });
  await signIn();
  await openTab(page, 'Storyholders');
  await row(page, 'Ada Lind').click();

  await expect(shown(page, 'Born 29 February 2016')).toBeVisible();
  await expect(shown(page, 'Ada has stopped your messages')).toBeVisible();
  await expect(row(page, 'For later')).toContainText('Held');
  await expect(row(page, 'First swim')).toContainText('Sent');
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await textbox(page, 'Relationship').fill('Daughter');
  await page.getByRole('checkbox', { name: 'Family' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ada Lind will also get “Midsummer”.');
  await answer(page, 'This changes what is waiting', 'Save changes');
  await expect
    .poll(() => admin.get('people', ada.id))
    .toEqual({ ...ada, relationship: 'Daughter', updatedAt: expect.any(Number) });

  await button(page, 'Record').click();
  await writeLetter(page, 'You asked about the moon.');
  await expect(page.getByRole('checkbox', { name: 'Ada Lind' })).toBeChecked();
});

test('deleting a person says what waits for them, and keeps what was sent', async ({
  page,
  context,
  admin,
  owner,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const personIds = [ada.id];
  const sent = await admin.memory(owner.id, {
    title: 'First swim',
    status: 'sent',
    personIds,
    recipientIds: personIds,
  });
  const delivery = await admin.delivery(sent, ada);
  await admin.memory(owner.id, {
    title: 'For later',
    status: 'scheduled',
    sendAt: Date.now() + 30 * DAY,
    personIds,
  });
  await signIn();
  await openTab(page, 'Storyholders');
  await expect(row(page, 'Ada Lind')).toContainText('2 memories, 1 waiting');
  await row(page, 'Ada Lind').click();

  await context.setOffline(true);
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('Ada Lind will no longer get “For later”.');
  await answer(page, 'Delete Ada Lind?', 'Delete');
  await expect(page.getByText('This needs a connection')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
  await button(page, 'Delete').click();
  await answer(page, 'Delete Ada Lind?', 'Delete');
  await expect(button(page, 'Add your first person')).toBeVisible();
  expect(await admin.get('people', ada.id)).toBeNull();

  await openTab(page, 'Archive');
  await openMemory(page, 'First swim');
  await page.getByRole('button', { name: /Removed person/ }).click();
  await answer(page, /Removed person/, 'Revoke');
  await answer(page, /^Revoke/, 'Revoke');
  await expect
    .poll(() => admin.get('deliveries', delivery.id))
    .toMatchObject({ status: 'revoked' });
});

test('a group is made, changed with word of what that affects, and deleted', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  await admin.person(owner.id, { name: 'Ada Lind' });
  const jonas = await admin.person(owner.id, { name: 'Jonas Lind' });
  const groups = () => admin.all('groups', { ownerId: owner.id });
  await signIn();
  await openTab(page, 'Storyholders');
  await openTab(page, 'Groups');
  await button(page, 'New group').click();
  await page.getByRole('checkbox', { name: 'Ada Lind' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Name the group');
  await expectAccessible(page);
  await textbox(page, 'Name').fill('Family');
  await button(page, 'Save').click();
  await expect(row(page, 'Ada Lind')).toBeVisible();

  await expect.poll(groups).toHaveLength(1);
  const groupIds = (await groups()).map(({ id }) => id);
  await admin.memory(owner.id, {
    title: 'Midsummer',
    status: 'held',
    milestoneLabel: 'Some day',
    groupIds,
  });
  await expect(row(page, 'Midsummer')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await textbox(page, 'Name').fill('The Linds');
  for (const name of ['Ada Lind', 'Jonas Lind']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Jonas Lind will also get “Midsummer”. Ada Lind will no longer get “Midsummer”.',
  );
  await answer(page, 'This changes what is waiting', 'Save changes');
  await expect.poll(groups).toMatchObject([{ name: 'The Linds', memberIds: [jonas.id] }]);

  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('with nobody to go to');
  await answer(page, 'Delete The Linds?', 'Delete');
  await expect(page.getByRole('tab', { name: 'Groups 0' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'People 2' })).toBeVisible();
  expect(await groups()).toEqual([]);
});
