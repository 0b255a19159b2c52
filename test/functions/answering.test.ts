import { limits } from '@domain/limits';

import { expect, type Harness, test } from '../support/harnessTest';
import { storedSizes } from '../support/mediaFiles';
import {
  answerFile,
  headingOf,
  hum,
  landscape,
  pageFixture,
  postForm,
  postJson,
  sentQuestion,
  uploadAnswerFile,
} from '../support/pageFixtures';

async function question(h: Harness) {
  const owner = await h.owner();
  return { owner, ...(await sentQuestion(h, owner.id)) };
}

test('a written answer becomes a tagged draft, spends the invite and tells the owner', async ({
  h,
}) => {
  const { owner, url, invite, person, spark } = await question(h);
  expect(await headingOf(postForm(url, { text: ' Paper round.\r\n\r\nIn the rain. ' }))).toBe(
    'Sent',
  );
  const text = 'Paper round.\n\nIn the rain.';
  const [[memory], [response]] = [await h.all('memories'), await h.all('sparkResponses')];
  expect(response).toMatchObject({ ownerId: owner.id, inviteId: invite.id, text, mediaKey: null });
  expect(memory).toMatchObject({
    ownerId: owner.id,
    kind: 'text',
    status: 'draft',
    text,
    unseen: true,
    sourceSparkResponseId: response?.id,
    source: { personId: person.id, personName: 'Ruth Lind', prompt: spark.prompt },
  });
  expect(await h.get('sparkInvites', invite.id)).toMatchObject({
    status: 'answered',
    memoryId: memory?.id,
  });
  expect(h.inbox.to(owner.email).map(({ subject }) => subject)).toEqual([
    'Ruth Lind answered your question',
  ]);
  expect(await headingOf(fetch(url))).toBe('You have already answered');
});

test('the owner is not told where notifySparkAnswer is off', async ({ h }) => {
  const owner = await h.owner({ notifySparkAnswer: false });
  expect(await headingOf(postForm((await sentQuestion(h, owner.id)).url, { text: 'Yes.' }))).toBe(
    'Sent',
  );
  await h.sweep();
  expect(h.inbox.mails).toEqual([]);
});

test('a chat app’s preview spends nothing, and finds nothing private in the tags', async ({
  h,
}) => {
  const { url, invite } = await question(h);
  for (const rest of ['/sent', '/answer', '?text=hello']) await fetch(url + rest);
  expect((await (await fetch(url)).text()).split('</head>')[0]).not.toMatch(/Nora|first job/);
  expect((await h.get('sparkInvites', invite.id))?.status).toBe('sent');
});

test('a double tap says "Sent" twice and makes one answer', async ({ h }) => {
  const { url } = await question(h);
  const taps = [1, 2].map(() => headingOf(postForm(url, { text: 'Once.' })));
  expect(await Promise.all(taps)).toEqual(['Sent', 'Sent']);
  expect([(await h.all('memories')).length, h.inbox.mails.length]).toEqual([1, 1]);
});

test('of two tabs one answers, and the other gets its words back', async ({ h }) => {
  const { url } = await question(h);
  const texts = ['From the left tab', 'From the right tab'];
  const responses = await Promise.all(texts.map((text) => postForm(url, { text })));
  const late = responses.findIndex(({ status }) => status === 409);
  expect((await h.all('memories')).map(({ text }) => text)).toEqual([texts[1 - late]]);
  expect(await responses[late]?.text()).toContain(`${texts[late]}</textarea>`);
});

test('an empty or oversized answer is explained, and what was typed stays', async ({ h }) => {
  const { url } = await question(h);
  expect(await (await postForm(url, { text: ' \n ' })).text()).toContain(
    'role="alert">There is nothing to send',
  );
  const longest = `${'語\r\n'.repeat(limits.answerText / 2 - 1)}語語`;
  const markup = await (await postForm(url, { text: `${longest}語` })).text();
  expect(markup).toContain('up to 10,000 characters, and yours has 10,001');
  expect(markup).toContain(`${longest}語</textarea>`);
  expect((await postJson(`${url}/answer`, { text: `${longest}語`, file: null })).status).toBe(400);
  expect(await headingOf(postForm(url, { text: longest }))).toBe('Sent');
});

test('closed, expired and deleted each have their page, and take neither words nor files', async ({
  h,
}) => {
  const expired = await question(h);
  h.clock.advance(limits.inviteLifeMs);
  const [closed, deleted] = [await question(h), await question(h)];
  await h.call(closed.owner.id, 'closeSpark', { sparkId: closed.spark.id });
  await h.add('accounts', { id: deleted.owner.id, deletedAt: h.clock.now() });
  for (const [{ url }, heading] of [
    [expired, 'This question has expired'],
    [closed, 'This question is closed'],
    [deleted, 'This memory is no longer available'],
  ] as const) {
    expect(await headingOf(fetch(url))).toBe(heading);
    expect(await headingOf(postForm(url, { text: 'Too late' }))).toBe(heading);
    expect((await postJson(`${url}/start`, { id: 'late', sizeBytes: 10 })).ok).toBe(false);
  }
  expect([await h.all('memories'), await h.all('uploads')]).toEqual([[], []]);
});

test('words and a recording are both kept whole, with waveform and length', async ({ h }) => {
  const { url } = await question(h);
  const sound = await hum(3);
  const file = { ...(await uploadAnswerFile(url, 'take', sound)), waveform: [10, 90, 40] };
  await postJson(`${url}/answer`, { text: 'Listen to this.', file });
  const [memory] = await h.all('memories');
  expect(memory).toMatchObject({
    kind: 'audio',
    text: 'Listen to this.',
    durationSec: 3,
    waveform: [10, 90, 40],
  });
  expect((await h.readFile(memory?.mediaKey ?? '')).equals(sound)).toBe(true);
});

test('a video gets the poster that the browser drew, and its kind from its bytes', async ({
  h,
}) => {
  const { url } = await question(h);
  const file = {
    ...(await uploadAnswerFile(url, 'clip', pageFixture('h264.mp4'))),
    name: 'notes.txt',
  };
  await fetch(`${url}/poster/clip`, {
    method: 'POST',
    body: new Blob([await landscape()], { type: 'image/jpeg' }),
  });
  await postJson(`${url}/answer`, { text: '', file });
  expect(await h.all('memories')).toMatchObject([
    { kind: 'video', text: null, durationSec: 6, coverKey: expect.any(String) },
  ]);
});

test('a file that is too large or never arrives does not spend the invite', async ({ h }) => {
  const { url } = await question(h);
  const tooLarge = await postJson(`${url}/start`, { id: 'big', sizeBytes: limits.answerBytes + 1 });
  expect((await tooLarge.json()).message).toContain('the limit is 500 MB');
  await postJson(`${url}/start`, { id: 'dropped', sizeBytes: 100 });
  expect(
    (await postJson(`${url}/answer`, { text: 'With a file', file: answerFile('dropped') })).status,
  ).toBe(400);
  expect(await headingOf(postForm(url, { text: 'Words will do.' }))).toBe('Sent');
});

test('an invite stores one file, however many are sent', async ({ h }) => {
  const { url } = await question(h);
  for (const id of ['one', 'two', 'three']) await uploadAnswerFile(url, id, await hum(1));
  expect(storedSizes(h)).toHaveLength(1);
});
