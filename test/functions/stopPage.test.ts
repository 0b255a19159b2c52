import { linkTo } from '@domain/links';

import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { headingOf, postForm, sentMemory, sentQuestion } from '../support/pageFixtures';

async function mailedStopLink(h: Harness) {
  const owner = await h.owner();
  const person = await h.person(owner.id);
  const { id: memoryId } = await h.memory(owner.id, { personIds: [person.id] });
  await h.call(owner.id, 'planMemory', {
    memoryId,
    timing: { mode: 'now' },
    chosenAt: h.clock.now(),
  });
  return linkIn(h.inbox.mails[0], 'stop');
}

test('stopping takes a confirming tap, and can be undone', async ({ h }) => {
  const url = await mailedStopLink(h);
  expect(await headingOf(fetch(url))).toBe('Stop messages from Nora Lind?');
  expect(await h.all('stops')).toEqual([]);
  expect(await headingOf(postForm(url))).toBe('Messages are stopped');
  expect(await headingOf(fetch(`${url}/undo`))).toBe('Messages are stopped');
  expect(await headingOf(postForm(`${url}/undo`))).toBe('Messages are on again');
  expect(await h.all('stops')).toEqual([]);
});

test('a mail program’s one-click request stops messages, without a redirect', async ({ h }) => {
  const body = new FormData();
  body.set('List-Unsubscribe', 'One-Click');
  const response = await fetch(await mailedStopLink(h), {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  expect(response.status).toBe(200);
  expect(await h.all('stops')).toHaveLength(1);
});

test('both kinds of page lead to it, and undoing from there is confirmed by mail', async ({
  h,
}) => {
  const owner = await h.owner();
  const [memory, question] = [await sentMemory(h, owner.id), await sentQuestion(h, owner.id)];
  for (const { url, person, token } of [
    { ...memory, token: memory.delivery.token },
    { ...question, token: question.invite.token },
  ]) {
    const stopUrl = linkTo(h.pagesUrl, 'stop', token);
    expect(await (await fetch(url)).text()).toContain(`href="${new URL(stopUrl).pathname}"`);
    await postForm(stopUrl);
    expect(await headingOf(postForm(`${stopUrl}/undo`))).toBe('One more step');
    expect(await h.all('stops')).toHaveLength(1);
    await postForm(`${linkIn(h.inbox.to(person.email ?? '')[0], 'stop')}/undo`);
    expect(await h.all('stops')).toEqual([]);
  }
});
