import { expect, expectAccessible, test } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import {
  answer,
  button,
  fillCompose,
  openMemory,
  sendAs,
  setSendAt,
  shown,
  textbox,
} from '../support/compose';

test('Send asks for a title and a recipient, and Save keeps a draft without either', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  await signIn();
  await writeLetter(page, 'A few words.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Give it a title')).toBeVisible();
  await expect(shown(page, 'Choose who it is for')).toBeVisible();
  await expectAccessible(page);

  await textbox(page, 'Title').fill('x'.repeat(121));
  await expect(shown(page, 'A title can be up to 120 characters')).toBeVisible();
  await textbox(page, 'Title').fill('');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: /^Letter, \d+ \w+$/ })).toBeVisible();
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id }))
    .toMatchObject([{ status: 'draft', text: 'A few words.' }]);
});

test('what was typed in Compose outlives the app', async ({ page, owner, admin, signIn }) => {
  await admin.person(owner.id);
  await signIn();
  await writeLetter(page, 'A few words.');
  await textbox(page, 'Note').fill('Read it slowly');
  await fillCompose(page, 'Half done', 'Ada Lind');
  await expect(button(page, 'Ada, by email')).toBeVisible();

  await page.reload();
  await openMemory(page, 'Half done');
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Note')).toHaveValue('Read it slowly');
  await expect(page.getByRole('checkbox', { name: 'Ada Lind' })).toBeChecked();
});

test('a memory goes to the owner too, and by the channel chosen for each person', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
}) => {
  const phone = `+4475${String(Date.now()).slice(-8)}`;
  const ada = await admin.person(owner.id, { phone });
  await signIn();
  await writeLetter(page, 'For us both.');
  await page.getByRole('checkbox', { name: 'Ada Lind' }).click();
  await button(page, 'Ada, by email').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Text message' }).click();
  await expect(button(page, 'Ada, by text message')).toBeVisible();
  await sendAs(page, 'Us', 'Me');

  await inbox.waitFor(`${phone}@sms.test`);
  await inbox.waitFor(owner.email);
  expect(await inbox.to(ada.email)).toEqual([]);
});

test('the preview shows words that are not saved yet', async ({
  page,
  context,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const { id } = await admin.memory(owner.id, {
    status: 'held',
    milestoneLabel: 'Wedding day',
    personIds: [ada.id],
  });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await textbox(page, 'Title').fill('How we really met');
  const [preview] = await Promise.all([
    context.waitForEvent('page'),
    button(page, 'See what Ada will see').click(),
  ]);
  await expect(preview.getByRole('heading', { name: 'How we really met' })).toBeVisible();
  expect(await admin.get('memories', id)).toMatchObject({ title: 'How we met' });
});

test('edits to a waiting memory are kept on the phone, and apply only on Save', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const { id } = await admin.memory(owner.id, {
    status: 'held',
    milestoneLabel: 'Wedding day',
    personIds: [ada.id],
  });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await textbox(page, 'Title').fill('Thrown away');
  await button(page, 'Close').click();
  await answer(page, 'Discard your changes?', 'Discard');

  await button(page, 'Edit').click();
  await expect(textbox(page, 'Title')).toHaveValue('How we met');
  await textbox(page, 'Title').fill('The true version');
  await button(page, 'Close').click();
  await answer(page, 'Discard your changes?', 'Keep editing');
  await page.reload();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Title')).toHaveValue('The true version');
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.get('memories', id))
    .toMatchObject({ title: 'The true version', status: 'held' });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a winter time is the same instant after saving twice', async ({
    page,
    owner,
    admin,
    signIn,
  }) => {
    const ada = await admin.person(owner.id);
    const { id } = await admin.memory(owner.id, { personIds: [ada.id] });
    const year = new Date().getFullYear() + 1;
    const sendAt = Date.parse(`${year}-11-20T16:00Z`);
    await signIn();
    await openMemory(page, 'How we met');
    await button(page, 'Edit').click();
    await page.getByRole('radio', { name: 'On a date' }).click();
    await setSendAt(page, `${year}-07-01`, '17:00');
    await page.getByLabel('Send on, date').fill(`${year}-11-20`);
    await button(page, 'Save').click();
    await expect
      .poll(() => admin.get('memories', id))
      .toMatchObject({ status: 'scheduled', sendAt });

    await button(page, 'Edit').click();
    await expect(page.getByLabel('Send on, time')).toHaveValue('17:00');
    await textbox(page, 'Note').fill('Again');
    await button(page, 'Save').click();
    await expect.poll(() => admin.get('memories', id)).toMatchObject({ note: 'Again', sendAt });
  });
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a skipped hour and a leap-day birthday show as they will be, before saving', async ({
    page,
    owner,
    admin,
    signIn,
  }) => {
    const ada = await admin.person(owner.id, { birthday: '2016-02-29' });
    await admin.memory(owner.id, { personIds: [ada.id] });
    await signIn();
    await openMemory(page, 'How we met');
    await button(page, 'Edit').click();
    await page.getByRole('radio', { name: 'On a date' }).click();
    await setSendAt(page, '2028-03-12', '02:30');
    await expect(page.getByLabel('Send on, time')).toHaveValue('03:30');

    await page.getByRole('radio', { name: 'On a milestone' }).click();
    await button(page, '18th birthday').click();
    await expect(shown(page, 'Goes out on 28 February 2034')).toBeVisible();
  });
});
