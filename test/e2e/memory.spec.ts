import { DAY } from '@domain/limits';
import { FIRST_RUN, PART_BYTES } from '@domain/upload/parts';

import { expect, expectAccessible, linkIn, test, uniqueEmail } from '../support/browserTest';
import {
  playForASecond,
  recordVoice,
  takePhoto,
  uploadFile,
  writeLetter,
} from '../support/capture';
import {
  answer,
  button,
  doubleTap,
  openMemory,
  sendAs,
  shown,
  textbox,
  waitForPerson,
} from '../support/compose';
import { stack } from '../support/environment';
import { noise } from '../support/mediaFiles';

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

test('a scheduled memory that cannot go out does not say that it will', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const ada = await admin.person(owner.id);
  const scheduled = { status: 'scheduled', sendAt: Date.now() + DAY } as const;
  await admin.memory(owner.id, { ...scheduled, title: 'For no one', personIds: ['deleted'] });
  await admin.memory(owner.id, {
    ...scheduled,
    title: 'Left on a phone',
    kind: 'audio',
    sendAt: Date.now() - DAY,
    personIds: [ada.id],
  });
  await signIn();

  await openMemory(page, 'For no one');
  await expect(shown(page, 'As things stand, it would reach no one.')).toBeVisible();
  await button(page, 'Back').click();
  await openMemory(page, 'Left on a phone');
  await expect(page.getByRole('heading', { name: 'Was due on' })).toBeVisible();
  await expect(shown(page, 'Open Tillthen there.')).toBeVisible();
  await expect(button(page, 'Play')).toHaveCount(0);
});

test('a double tap on Delete does not answer its question', async ({
  page,
  owner,
  admin,
  signIn,
}) => {
  const { id } = await admin.memory(owner.id);
  await signIn();
  await openMemory(page, 'How we met');
  await doubleTap(page, button(page, 'Delete'), button(page.locator('[aria-modal]'), 'Delete'));

  await answer(page, 'Delete this memory?', 'Keep it');
  expect(await admin.get('memories', id)).toMatchObject({ status: 'draft' });
});

test('an upload shows its progress, is cancelled, and resumes from the parts already sent', async ({
  page,
  owner,
  admin,
  signIn,
  inbox,
  request,
}) => {
  const ada = await admin.person(owner.id);
  const buffer = noise(2 * FIRST_RUN * PART_BYTES);
  let parts = 0;
  let stalled = true;
  // One of its two runs gets no answer until the test allows it.
  await page.route(`${stack.url('media')}/**`, (route) => {
    if (route.request().method() !== 'PUT') return route.fallback();
    if (++parts === 1 || !stalled) return route.continue();
  });
  await signIn();
  const firstPart = page.waitForResponse((answered) => answered.request().method() === 'PUT', {
    timeout: 0,
  });
  await uploadFile(page, { name: 'diary.bin', mimeType: 'application/octet-stream', buffer });
  await sendAs(page, 'The diary', 'Ada Lind');
  await firstPart;
  await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Uploading 50%')).toBeVisible();

  await openMemory(page, 'The diary');
  await button(page, 'Cancel upload').click();
  await expect(button(page, 'Resume upload')).toBeVisible();
  [parts, stalled] = [0, false];
  await page.reload();
  await openMemory(page, 'The diary');
  expect(await inbox.to(ada.email)).toEqual([]);

  await button(page, 'Resume upload').click();
  const kept = await request.get(`${linkIn(await inbox.waitFor(ada.email))}/keep`);
  expect((await kept.body()).equals(buffer)).toBe(true);
  expect(parts).toBe(1);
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
    await waitForPerson(page, 'Ada Lind');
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
    await waitForPerson(page, 'Ada Lind');
    await expect(page.getByText('Make your first memory')).toBeVisible();
    await context.setOffline(true);
    await recordVoice(page, 3);
    await sendAs(page, 'Second thoughts', 'Ada Lind');
    await playForASecond(page);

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
    await expect(page.getByRole('checkbox', { name: 'Ada Lind' })).toBeVisible();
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
    await waitForPerson(page, 'Ada Lind');
    await openMemory(page, 'How we met');
    await context.setOffline(true);
    await button(page, 'Edit').click();
    await textbox(page, 'Your words').fill('A better ending.');
    await button(page, 'Save').click();
    await expect(shown(page, 'Should it go out before then, it goes without them.')).toBeVisible();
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
