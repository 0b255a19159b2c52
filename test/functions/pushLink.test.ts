import { DAY } from '@domain/limits';

import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { headingOf, postForm, sentMemory } from '../support/pageFixtures';

async function asked(h: Harness) {
  const sent = await sentMemory(h, (await h.owner()).id);
  const appUser = await h.owner({ displayName: 'Ada' });
  const input = { token: sent.delivery.token };
  const { waiting } = await h.call(appUser.id, 'requestPushLink', input);
  const mail = h.inbox.to(sent.person.email ?? '')[0];
  const linkedTo = async () => (await h.get('people', sent.person.id))?.pushUserId;
  return {
    ...sent,
    appUser,
    input,
    mail,
    linkedTo,
    code: waiting?.code ?? '',
    confirmUrl: linkIn(mail, 'confirmPush'),
  };
}

test('the app’s code, typed on the page from the person’s own mail, links the app', async ({
  h,
}) => {
  const { appUser, person, input, code, confirmUrl } = await asked(h);
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)} `;
  expect(await headingOf(postForm(confirmUrl, { code: typed }))).toBe('Your app is linked');
  expect(await h.get('people', person.id)).toMatchObject({
    pushUserId: appUser.id,
    pushAddress: person.email,
  });
  expect(await h.call(appUser.id, 'readPushLink', input)).toEqual({
    senderName: 'Nora Lind',
    linked: true,
    waiting: null,
  });
});

test.for(['app', 'memory page', 'confirmation'])(
  'it can be undone from the %s, and the old code is spent',
  async (from, { h }) => {
    const { appUser, input, url, code, confirmUrl, linkedTo } = await asked(h);
    await postForm(confirmUrl, { code });
    if (from === 'app') await h.call(appUser.id, 'undoPushLink', input);
    else await postForm(`${from === 'confirmation' ? confirmUrl : url}/unlink`);
    await postForm(confirmUrl, { code });
    expect(await linkedTo()).toBeNull();
  },
);

test('someone with a passed-on link gains nothing when the person taps through the mail', async ({
  h,
}) => {
  const { mail, code, confirmUrl, linkedTo, appUser } = await asked(h);
  expect(h.inbox.to(appUser.email)).toEqual([]);
  expect(mail?.text).not.toContain(code);
  expect((await (await fetch(confirmUrl)).text()).split('</style>')[1]).not.toContain(code);
  expect((await postForm(confirmUrl, { code: '' })).status).toBe(400);
  expect(await linkedTo()).toBeNull();
});

test('five wrong codes end a request', async ({ h }) => {
  const { code, confirmUrl, linkedTo } = await asked(h);
  for (let tries = 0; tries < 5; tries += 1)
    await postForm(confirmUrl, { code: code === '123456' ? '654321' : '123456' });
  expect(await headingOf(postForm(confirmUrl, { code }))).toBe('The app is not linked');
  expect(await linkedTo()).toBeNull();
});

test('a request ends with a corrected address, a deleted account, or the day', async ({ h }) => {
  const [moved, deleted, late] = [await asked(h), await asked(h), await asked(h)];
  await h.update('people', moved.person.id, { email: 'corrected@example.com' });
  await h.add('accounts', { id: deleted.appUser.id, deletedAt: h.clock.now() });
  for (const request of [moved, deleted, late]) {
    if (request === late) h.clock.advance(DAY);
    await postForm(request.confirmUrl, { code: request.code });
    expect(await request.linkedTo()).toBeNull();
  }
  await h.sweep();
  expect(await h.all('pushRequests')).toEqual([]);
});

test('a person gets one message for each app that asks, and five a day at most', async ({ h }) => {
  const { appUser, person, input, code } = await asked(h);
  expect((await h.call(appUser.id, 'requestPushLink', input)).waiting?.code).toBe(code);
  for (const uid of ['b', 'c', 'd', 'e']) await h.call(uid, 'requestPushLink', input);
  await expect(h.call('f', 'requestPushLink', input)).rejects.toMatchObject({
    code: 'resource-exhausted',
  });
  expect(h.inbox.to(person.email ?? '')).toHaveLength(5);
});

test('a person with only a phone confirms by text', async ({ h }) => {
  const { person, delivery } = await sentMemory(h, (await h.owner()).id);
  await h.update('people', person.id, { email: null, phone: '+442079460958' });
  const { waiting } = await h.call('ada', 'requestPushLink', { token: delivery.token });
  await postForm(linkIn(h.sms.texts[0], 'confirmPush'), { code: waiting?.code ?? '' });
  expect(await h.get('people', person.id)).toMatchObject({
    pushUserId: 'ada',
    pushAddress: '+442079460958',
  });
});

test('without push, the page offers no linking and the server refuses it', async ({ h }) => {
  h.deps.notifier = null;
  const { url, delivery } = await sentMemory(h, (await h.owner()).id);
  expect(await (await fetch(url)).text()).not.toContain('have the app');
  await expect(h.call('ada', 'requestPushLink', { token: delivery.token })).rejects.toThrow(
    'not available',
  );
});
