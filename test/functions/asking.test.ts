import { DAY, HOUR, MINUTE } from '@domain/limits';
import { inviteState } from '@domain/records/spark';

import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { PHONE, sweepAfter, twice } from '../support/sending';

const sparkId = 'kitchen';
const prompt = 'What did the kitchen smell like?';

async function askRuth(h: Harness) {
  const owner = await h.owner();
  const ruth = await h.person(owner.id, { name: 'Ruth', email: 'ruth@example.com' });
  await h.call(owner.id, 'createSpark', { sparkId, prompt, personIds: [ruth.id], groupIds: [] });
  const invite = async () => (await h.all('sparkInvites'))[0];
  const inviteId = (await invite()).id;
  return {
    owner,
    ruth,
    invite,
    state: async () => inviteState(await invite(), { createdAt: 0 }, h.clock.now()),
    resend: () => h.call(owner.id, 'resendInvite', { inviteId }),
    links: () => h.inbox.to('ruth@example.com').map((mail) => linkIn(mail, 'invite')),
  };
}

test('a request reaches each person once, by email or text', async ({ h }) => {
  const owner = await h.owner();
  const ruth = await h.person(owner.id, { name: 'Ruth' });
  const mateo = await h.person(owner.id, { name: 'Mateo', email: null, phone: PHONE });
  const family = await h.group(owner.id, { memberIds: [ruth.id, mateo.id] });
  const input = { sparkId, prompt: ` ${prompt}\n`, personIds: [ruth.id], groupIds: [family.id] };
  await Promise.all([twice(() => h.call(owner.id, 'createSpark', input)), h.sweep()]);

  expect(await h.get('sparks', sparkId)).toMatchObject({ prompt, status: 'open' });
  expect(h.inbox.mails).toMatchObject([
    { subject: 'A question for Ruth, from Nora Lind', text: expect.stringContaining(prompt) },
  ]);
  const links = [...h.inbox.mails, ...h.sms.texts].map((message) => linkIn(message, 'invite'));
  const invites = await h.all('sparkInvites');
  expect(links.sort()).toEqual(invites.map(({ token }) => `${h.pagesUrl}/s/${token}`).sort());
  expect(await h.get('accounts', owner.id)).toMatchObject({ messagesSent: 2, textsSent: 1 });
});

test('a request needs a question and somebody to ask', async ({ h }) => {
  const owner = await h.owner();
  const ask = (text: string) =>
    h.call(owner.id, 'createSpark', { sparkId, prompt: text, personIds: [], groupIds: [] });
  await expect(ask('  ')).rejects.toThrow('Write what you would like to ask');
  await expect(ask(prompt)).rejects.toThrow('Choose at least one person.');
  expect(await h.all('sparks')).toEqual([]);
});

test('a reminder keeps the link and its last day, and goes at most once a day', async ({ h }) => {
  const { invite, resend, links } = await askRuth(h);
  const { expiresAt } = await invite();
  h.clock.advance(DAY);
  await twice(resend);

  expect(links()).toEqual([links()[0], links()[0]]);
  expect(h.inbox.mails[1].messageId).not.toBe(h.inbox.mails[0].messageId);
  expect(await invite()).toMatchObject({ expiresAt, remindedAt: h.clock.now() });
  h.clock.advance(HOUR);
  await expect(resend()).rejects.toThrow('less than a day ago');
});

test('a reminder to a corrected address takes a new link', async ({ h }) => {
  const { ruth, resend, links } = await askRuth(h);
  await h.update('people', ruth.id, { email: 'right@example.com' });
  await resend();
  expect(linkIn(h.inbox.to('right@example.com')[0], 'invite')).not.toBe(links()[0]);
});

test('an invite expires after 30 days, and asking again makes a new link', async ({ h }) => {
  const { invite, resend, links } = await askRuth(h);
  await sweepAfter(h, 30 * DAY - 1);
  expect(await invite()).toMatchObject({ status: 'sent' });
  await sweepAfter(h, 1);
  expect(await invite()).toMatchObject({ status: 'expired' });

  await twice(resend);
  expect([links().length, new Set(links()).size]).toEqual([2, 2]);
  expect(await invite()).toMatchObject({ status: 'sent', expiresAt: h.clock.now() + 30 * DAY });
});

test('an invite that cannot be delivered is retried, then shown and reported', async ({ h }) => {
  h.inbox.answer = (address) => (address === 'ruth@example.com' ? 550 : 'accept');
  const { owner, state, resend } = await askRuth(h);
  for (const minutes of [1, 5, 30]) {
    expect(await state()).toBe('sending');
    await sweepAfter(h, minutes * MINUTE);
  }
  expect(await state()).toBe('notDelivered');
  expect(h.inbox.to(owner.email)).toMatchObject([{ subject: 'Your question did not reach Ruth' }]);

  h.inbox.answer = () => 'accept';
  await resend();
  expect(await state()).toBe('sent');
});

test('a closed request sends nothing more', async ({ h }) => {
  h.inbox.answer = () => 451;
  const { owner, state, resend } = await askRuth(h);
  h.inbox.answer = () => 'accept';
  await twice(() => h.call(owner.id, 'closeSpark', { sparkId }));
  await sweepAfter(h, MINUTE);

  await expect(resend()).rejects.toThrow('This request is closed.');
  expect(await state()).toBe('notDelivered');
  expect(h.inbox.mails).toEqual([]);
});

async function answered(h: Harness) {
  const asked = await askRuth(h);
  const { id: inviteId, ownerId } = await asked.invite();
  const response = await h.add('sparkResponses', { ownerId, inviteId, text: 'Cardamom' });
  const answer = await h.memory(ownerId, { sourceSparkResponseId: response.id });
  await h.update('sparkInvites', inviteId, { status: 'answered', memoryId: answer.id });
  return { ...asked, answer };
}

test('deleting a request keeps its answers in the Archive', async ({ h }) => {
  const { owner, answer, resend } = await answered(h);
  await expect(resend()).rejects.toThrow('They have already answered.');
  await twice(() => h.call(owner.id, 'deleteSpark', { sparkId }));

  for (const name of ['sparks', 'sparkInvites', 'sparkResponses'] as const)
    expect(await h.all(name)).toEqual([]);
  expect(await h.all('memories', { ownerId: owner.id })).toMatchObject([{ id: answer.id }]);
});

test('deleting an answer leaves none of its words with the request', async ({ h }) => {
  const { owner, answer, invite } = await answered(h);
  await h.call(owner.id, 'deleteMemory', { memoryId: answer.id });

  expect(await h.all('sparkResponses')).toEqual([]);
  expect(await invite()).toMatchObject({ status: 'answered', memoryId: null });
});
