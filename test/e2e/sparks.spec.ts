import { DAY } from '@domain/limits';

import { expect, expectAccessible, linkIn, test, uniqueEmail } from '../support/browserTest';
import { addPersonFromCompose, answer, button, shown, textbox } from '../support/compose';
import { openTab, row } from '../support/storyholders';

test('a request is made from an idea, for a group and someone new, and waits for a connection', async ({
  page,
  context,
  admin,
  owner,
  signIn,
  inbox,
}) => {
  const ruth = await admin.person(owner.id, { name: 'Ruth Lind', relationship: 'Mother' });
  await admin.group(owner.id, { memberIds: [ruth.id] });
  const idea = 'Tell me about the day I was born, from where you were.';
  const ivo = uniqueEmail('ivo');
  await signIn();
  await openTab(page, 'Sparks');
  await expect(button(page, 'Ask a question')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New request').click();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Write what you would like to ask',
    'Choose someone to ask',
  ]);
  await expectAccessible(page);

  await page.getByRole('checkbox', { name: 'Family' }).click();
  await textbox(page, 'Your question').fill('Something about');
  await button(page, 'Browse all ideas').click();
  await expect(button(page, 'For a parent or grandparent')).toBeVisible();
  await openTab(page, 'You and me');
  await expectAccessible(page);
  await button(page, idea).click();
  await answer(page, 'Replace your question?', 'Replace');
  await addPersonFromCompose(page, 'Ivo Lind', ivo);

  await context.setOffline(true);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('This needs a connection');
  await expect(textbox(page, 'Your question')).toHaveValue(idea);
  await context.setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
  await button(page, 'Send').dblclick();

  for (const name of ['Ivo Lind', 'Ruth Lind'])
    await expect(row(page, name)).toContainText('Email · Sent');
  for (const address of [ivo, ruth.email]) await inbox.waitFor(address, /day I was born/);
  expect(await admin.all('sparks', { ownerId: owner.id })).toHaveLength(1);
});

test('a person’s Ask starts a request for them, and asks before a question is dropped', async ({
  page,
  admin,
  owner,
  signIn,
}) => {
  await admin.person(owner.id);
  await signIn();
  await openTab(page, 'Storyholders');
  await row(page, 'Ada Lind').click();
  await button(page, 'Ask').click();
  await expect(page.getByRole('checkbox', { name: 'Ada Lind' })).toBeChecked();
  await textbox(page, 'Your question').fill('What did you dream?');
  await button(page, 'Close').click();
  await answer(page, 'Discard this request?', 'Discard');
  await expect(page.getByRole('heading', { name: 'Ada Lind' })).toBeVisible();
});

test('invites are reminded, asked again and fixed, then the request is closed and deleted', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
}) => {
  const [ada, jonas, mateo] = await Promise.all(
    ['Ada Lind', 'Jonas Lind', 'Mateo Ortiz'].map((name) => admin.person(owner.id, { name })),
  );
  const spark = await admin.spark(owner.id);
  const sent = await admin.invite(spark, ada);
  const lapsed = await admin.invite(spark, jonas, { expiresAt: Date.now() - DAY });
  await admin.invite(spark, mateo, { sentAt: null, failure: 'addressNotFound' });
  await signIn();
  await openTab(page, 'Sparks');
  await expect(row(page, spark.prompt)).toContainText('1 not delivered');
  await row(page, spark.prompt).click();
  await expect(row(page, 'Jonas Lind')).toContainText('Expired');
  await expect(row(page, 'Mateo Ortiz')).toContainText('Not delivered: address not found');
  await expectAccessible(page);

  await button(page, 'Remind, Ada Lind').click();
  await expect(row(page, 'Ada Lind')).toContainText('Reminded');
  expect(linkIn(await inbox.waitFor(ada.email), 'invite')).toContain(sent.token);

  await button(page, 'Ask again, Jonas Lind').click();
  await expect(row(page, 'Jonas Lind')).toContainText('Email · Sent');
  expect(linkIn(await inbox.waitFor(jonas.email), 'invite')).not.toContain(lapsed.token);

  const corrected = uniqueEmail('mateo');
  await button(page, 'Fix, Mateo Ortiz').click();
  await answer(page, 'It did not reach Mateo', 'Check their address');
  await textbox(page, 'Email').fill(corrected);
  await button(page, 'Save').click();
  await button(page, 'Ask again, Mateo Ortiz').click();
  await expect(row(page, 'Mateo Ortiz')).toContainText('Email · Sent');
  await inbox.waitFor(corrected);

  await button(page, 'Close request').click();
  await answer(page, 'Close this request?', 'Close request');
  await expect(button(page, 'Closed')).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Remind/ })).toHaveCount(0);
  await button(page, 'Back').click();
  await openTab(page, 'Closed 1');
  await row(page, spark.prompt).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete this request?', 'Delete');
  await expect(page.getByRole('tab', { name: 'Closed 0' })).toBeVisible();
  expect(await admin.all('sparkInvites', { ownerId: owner.id })).toEqual([]);
});
