import { expect, expectAccessible, linkIn, test } from '../support/browserTest';
import { button, sendAs, shown } from '../support/compose';
import { askFor, openTab, row } from '../support/storyholders';

const PROMPT = 'What did the kitchen smell like when you were small?';

test('acceptance 10: an answer from the web page becomes a draft tagged with its source', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
  newPage,
}) => {
  const ruth = await admin.person(owner.id, { name: 'Ruth Lind' });
  await signIn();
  await askFor(page, PROMPT, 'Ruth Lind');
  await expect(row(page, 'Ruth Lind')).toContainText('Email · Sent');

  const responder = await newPage();
  await responder.goto(linkIn(await inbox.waitFor(ruth.email), 'invite'));
  await expect(responder.getByRole('heading', { name: PROMPT })).toBeVisible();
  await responder.getByRole('textbox').fill('Cardamom, and wet wool drying by the stove.');
  await button(responder, 'Send').click();
  await expect(responder.getByRole('heading', { name: 'Sent' })).toBeVisible();

  await expect(row(page, 'Ruth Lind')).toContainText('Answered');
  await expect(row(page, 'Ruth answered')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(row(page, PROMPT)).toContainText('1 of 1 answered');
  await expectAccessible(page);

  await openTab(page, 'Archive');
  await openTab(page, 'Drafts');
  await page.getByRole('button', { name: /From Ruth.*New answer/ }).click();
  await expect(shown(page, 'Spark · Ruth Lind answered')).toBeVisible();
  await expect(shown(page, 'Cardamom, and wet wool drying by the stove.')).toBeVisible();

  const [response] = await admin.all('sparkResponses', { ownerId: owner.id });
  expect(await admin.all('memories', { ownerId: owner.id })).toMatchObject([
    {
      status: 'draft',
      kind: 'text',
      sourceSparkResponseId: response.id,
      source: { personId: ruth.id, prompt: PROMPT },
    },
  ]);
});

test('acceptance 10: a recorded voice answer is forwarded, and plays for its new recipient', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
  newPage,
}) => {
  const ruth = await admin.person(owner.id, { name: 'Ruth Lind' });
  const ada = await admin.person(owner.id, { name: 'Ada Lind' });
  await signIn();
  await askFor(page, PROMPT, 'Ruth Lind');

  const responder = await newPage();
  await responder.goto(linkIn(await inbox.waitFor(ruth.email), 'invite'));
  await button(responder, 'Record my voice').click();
  await expect(responder.getByRole('timer')).toHaveText(/^0:(0[3-9]|[1-5]\d)$/);
  await button(responder, 'Stop recording').click();
  await expect(button(responder, 'Record again')).toBeVisible();
  await button(responder, 'Send').click();
  await expect(responder.getByRole('heading', { name: 'Sent' })).toBeVisible();

  await expect(row(page, 'Ruth answered')).toContainText(/Voice · 0:\d\d/);
  await row(page, 'Ruth answered').click();
  await button(page, 'Forward').click();
  await sendAs(page, 'Your grandmother’s kitchen', 'Ada Lind');

  const recipient = await newPage();
  await recipient.goto(linkIn(await inbox.waitFor(ada.email)));
  await button(recipient, 'Play').click();
  await expect
    .poll(() => recipient.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime))
    .toBeGreaterThan(1);
});
