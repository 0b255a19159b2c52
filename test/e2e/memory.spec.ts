import { expect, expectAccessible, linkIn, test, uniqueEmail } from '../support/browserTest';
import { recordVoice, takePhoto, writeLetter } from '../support/capture';
import { answer, button, openMemory, sendAs, shown, textbox } from '../support/compose';

const held = { status: 'held', milestoneLabel: 'Wedding day' } as const;

test('a held memory is given a date, loses it, is cancelled and is used again', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
}) => {
  const ada = await admin.person(owner.id);
  const { id } = await admin.memory(owner.id, { ...held, personIds: [ada.id] });
  await signIn();
  await openMemory(page, 'How we met');

  await button(page, 'Reschedule').click();
  await button(page, 'Add a date').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Scheduled for' })).toBeVisible();
  expect(await admin.get('memories', id)).toMatchObject({
    status: 'scheduled',
    milestoneLabel: 'Wedding day',
  });

  await button(page, 'Reschedule').click();
  await button(page, 'Remove the date').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Held for' })).toBeVisible();
  expect(await admin.get('memories', id)).toMatchObject({ ...held, sendAt: null });

  await button(page, 'Cancel sending').click();
  await answer(page, 'Cancel sending?', 'Cancel sending');
  await button(page, 'Use again').click();
  await sendAs(page, 'After all');
  await inbox.waitFor(ada.email);
  expect(await admin.get('memories', id)).toMatchObject({
    status: 'cancelled',
    title: 'How we met',
  });
});

test('a forwarded photo stays whole when the first is deleted', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
  request,
}) => {
  const ada = await admin.person(owner.id);
  const jonas = await admin.person(owner.id, { name: 'Jonas Lind' });
  await signIn();
  await takePhoto(page);
  await sendAs(page, 'The first', 'Ada Lind');
  await button(page, 'Forward').click();
  await sendAs(page, 'The second', 'Jonas Lind');
  const second = linkIn(await inbox.waitFor(jonas.email));

  await button(page, 'Back').click();
  await openMemory(page, 'The first');
  await button(page, 'Delete').click();
  await answer(page, 'Delete this memory?', 'Delete');
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^The first, / })).toHaveCount(0);

  expect(await (await request.get(linkIn(await inbox.waitFor(ada.email)))).text()).toContain(
    'no longer available',
  );
  expect((await request.get(`${second}/keep`)).headers()['content-type']).toBe('image/jpeg');
});

test('a failed delivery says why, and is fixed with a new address and link', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
}) => {
  const mateo = await admin.person(owner.id, { name: 'Mateo Ortiz' });
  const memory = await admin.memory(owner.id, {
    status: 'sent',
    personIds: [mateo.id],
    failedIds: [mateo.id],
  });
  const { token } = await admin.delivery(memory, mateo, {
    status: 'failed',
    failure: 'addressNotFound',
    sentAt: null,
  });
  const email = uniqueEmail('mateo');
  await signIn();
  await openMemory(page, 'How we met');
  await expect(shown(page, 'Email · Failed: address not found')).toBeVisible();

  await page.getByRole('button', { name: /^Fix/ }).click();
  await textbox(page, 'Email').fill(` ${email.toUpperCase()} `);
  await expectAccessible(page);
  await button(page, 'Send again').click();
  await expect(shown(page, /^Email · Sent /)).toBeVisible();
  expect(linkIn(await inbox.waitFor(email))).not.toContain(token);
  expect(await admin.get('people', mateo.id)).toMatchObject({ email });
});

test.describe('offline', () => {
  test.beforeEach(({ consoleErrors }) => consoleErrors.allow(/Could not reach Cloud Firestore/));

  test('cancel, reschedule and delete say that they need a connection', async ({
    page,
    context,
    owner,
    admin,
    signIn,
  }) => {
    const ada = await admin.person(owner.id);
    const { id } = await admin.memory(owner.id, { ...held, personIds: [ada.id] });
    await signIn();
    await openMemory(page, 'How we met');
    await context.setOffline(true);

    await button(page, 'Cancel sending').click();
    await answer(page, 'Cancel sending?', 'Cancel sending');
    await expect(shown(page, 'This needs a connection')).toBeVisible();
    await button(page, 'Delete').click();
    await answer(page, 'Delete this memory?', 'Delete');
    await expect(page.getByRole('heading', { name: 'Held for' })).toBeVisible();
    await button(page, 'Reschedule').click();
    await button(page, 'Add a date').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('main').getByText('This needs a connection')).toBeVisible();

    await context.setOffline(false);
    await page.reload();
    await openMemory(page, 'How we met');
    expect(await admin.get('memories', id)).toMatchObject(held);
  });

  test('a recording that has not left the phone plays, and is deleted at once', async ({
    page,
    context,
    owner,
    admin,
    signIn,
  }) => {
    await admin.person(owner.id);
    await signIn();
    await expect(page.getByText('Make your first memory')).toBeVisible();
    await context.setOffline(true);
    await recordVoice(page, 3);
    await sendAs(page, 'Second thoughts', 'Ada Lind');
    await button(page, 'Play').click();
    await expect(page.getByRole('slider', { name: 'Position' })).not.toHaveAttribute(
      'aria-valuenow',
      '0',
    );

    await button(page, 'Delete').click();
    await answer(page, 'Delete this memory?', 'Delete');
    await expect(button(page, 'Make your first memory')).toBeVisible();
  });

  test('a Send that the server has not heard of is taken back at once', async ({
    page,
    context,
    owner,
    admin,
    signIn,
  }) => {
    await admin.person(owner.id);
    const memories = () => admin.all('memories', { ownerId: owner.id });
    await signIn();
    await writeLetter(page, 'Written in anger.');
    await expect.poll(memories).toHaveLength(1);
    await context.setOffline(true);
    await sendAs(page, 'Second thoughts', 'Ada Lind');
    await button(page, 'Cancel sending').click();
    await answer(page, 'Cancel sending?', 'Cancel sending');
    await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();

    await context.setOffline(false);
    await expect(shown(page, 'Waiting to upload')).toBeHidden();
    expect(await memories()).toMatchObject([{ title: 'Second thoughts', status: 'draft' }]);
  });

  test('an edit that arrives after sending is refused in place, and kept as a new draft', async ({
    page,
    context,
    owner,
    admin,
    signIn,
  }) => {
    const ada = await admin.person(owner.id);
    const { id } = await admin.memory(owner.id, { ...held, personIds: [ada.id] });
    await signIn();
    await openMemory(page, 'How we met');
    await context.setOffline(true);
    await button(page, 'Edit').click();
    await textbox(page, 'Your words').fill('A better ending.');
    await button(page, 'Save').click();
    await admin.update('memories', id, { status: 'sent' });

    await context.setOffline(false);
    await expect(
      shown(page, 'This memory was sent before your latest changes arrived.'),
    ).toBeVisible();
    await button(page, 'Keep as a new draft').click();
    await expect
      .poll(() => admin.all('memories', { ownerId: owner.id, status: 'draft' }))
      .toMatchObject([{ text: 'A better ending.' }]);
  });
});
