import { DAY } from '@domain/limits';

import { addMany } from '../support/archive';
import { expect, expectAccessible, test, uniqueEmail } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import {
  answer,
  button,
  doubleTap,
  fillCompose,
  openMemory,
  sendAs,
  setSendAt,
  shown,
  textbox,
} from '../support/compose';
import { stack } from '../support/environment';
import { onPhone } from '../support/settings';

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
  const ada = await admin.person(owner.id);
  await signIn();
  await writeLetter(page, 'A few words.');
  await textbox(page, 'Note').fill('Read it slowly');
  await fillCompose(page, 'Half done', 'Ada Lind');
  await expect(button(page, 'Ada, by email')).toBeVisible();
  await expect.poll(() => onPhone(page, `"personIds":["${ada.id}"]`)).not.toEqual([]);

  await page.reload();
  await openMemory(page, 'Half done');
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Note')).toHaveValue('Read it slowly');
  await expect(page.getByRole('checkbox', { name: 'Ada Lind' })).toBeChecked();
});

test('someone among hundreds is found under More, and then shows in the row', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  const names = [...Array.from({ length: 200 }, (_, index) => `Cousin ${index}`), 'Zoë Ødegård'];
  await addMany(
    admin,
    'people',
    names.map((name) => ({ ownerId: owner.id, name, email: 'cousin@example.com' })),
  );
  await signIn();
  await writeLetter(page, 'For the one who moved north.');

  await button(page, 'More people').click();
  const sheet = page.getByRole('dialog', { name: 'Choose people' });
  await expect(sheet.getByRole('checkbox', { name: /^Me,/ })).toBeVisible();
  expect(await sheet.getByRole('checkbox').count()).toBeLessThan(50);
  await sheet.getByRole('searchbox').pressSequentially('zoe odeg');
  await expect(sheet.getByRole('checkbox')).toHaveCount(1);
  await sheet.getByRole('checkbox').click();
  await expectAccessible(page);
  await button(sheet, 'Done').click();

  await expect(sheet).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'Zoë Ødegård' })).toBeChecked();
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

test('a double tap on the way into Compose does not send', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const { id } = await admin.memory(owner.id, { personIds: [ada.id] });
  await signIn();
  await openMemory(page, 'How we met');
  await doubleTap(page, button(page, 'Choose who and when'), button(page, 'Send'));

  await textbox(page, 'Note').fill('Not yet');
  await expect
    .poll(() => admin.get('memories', id))
    .toMatchObject({ note: 'Not yet', status: 'draft' });
});

test('a double tap on the way out of Compose presses nothing behind it', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  await admin.memory(owner.id, { personIds: [ada.id] });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await expect(button(page, 'Ada, by email')).toBeVisible();
  await page.getByRole('radio', { name: 'On a date' }).click();
  await doubleTap(page, button(page, 'Save'), button(page, 'Send now'));

  await button(page, 'More').click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName('How we met');
});

test('someone with only a phone number is out of reach where there is no SMS gateway', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  await page.route(stack.functionUrl('api'), async (route) => {
    if (!route.request().postData()?.includes('"capabilities"')) return route.fallback();
    const response = await route.fetch();
    const { result } = await response.json();
    await route.fulfill({ response, json: { result: { ...result, sms: false } } });
  });
  const ada = await admin.person(owner.id, { email: null, phone: '+442079460958' });
  const { id } = await admin.memory(owner.id, { personIds: [ada.id] });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();

  await expect(shown(page, 'cannot send text messages yet. Add an email address.')).toBeVisible();
  await button(page, 'Send').click();
  await expect(shown(page, 'No one it is for can be reached')).toBeVisible();
  expect(await admin.get('memories', id)).toMatchObject({ status: 'draft' });

  await button(page, 'Ada, out of reach').click();
  await answer(page, 'Ada Lind', 'Edit their details');
  await textbox(page, 'Email').fill(uniqueEmail());
  await button(page, 'Save').click();
  await expect(shown(page, 'Goes out now. Ada gets it by email.')).toBeVisible();
});

test('Compose follows another device, and undoes none of its changes', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const jonas = await admin.person(owner.id, { name: 'Jonas Lind' });
  const { id } = await admin.memory(owner.id, {
    status: 'held',
    milestoneLabel: 'Wedding day',
    personIds: [ada.id, jonas.id],
  });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await textbox(page, 'Title').fill('How we first met');

  const elsewhere = {
    personIds: [ada.id],
    text: 'For Ada alone.',
    status: 'scheduled' as const,
    sendAt: Date.now() + 30 * DAY,
  };
  await admin.update('memories', id, elsewhere);
  await expect(shown(page, /^Goes out on .* Ada gets it by email/)).toBeVisible();
  await expect(textbox(page, 'Your words')).toHaveValue(elsewhere.text);
  await button(page, 'Save').click();
  await expect
    .poll(() => admin.get('memories', id))
    .toMatchObject({ ...elsewhere, title: 'How we first met' });
});

test('a memory that goes out while it is being edited says so, and the edits become a draft', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const { id } = await admin.memory(owner.id, {
    status: 'scheduled',
    sendAt: Date.now() + DAY,
    personIds: [ada.id],
  });
  await signIn();
  await openMemory(page, 'How we met');
  await button(page, 'Edit').click();
  await textbox(page, 'Your words').fill('A better ending.');

  await admin.update('memories', id, { sendAt: Date.now() });
  await admin.sweep();
  await expect(shown(page, 'This memory was sent while you were editing')).toBeVisible();
  await button(page, 'Keep as a new draft').click();
  await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();
  await expect
    .poll(() => admin.all('memories', { ownerId: owner.id, status: 'draft' }))
    .toMatchObject([{ text: 'A better ending.', personIds: [ada.id] }]);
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
