import { DAY, HOUR } from '@domain/limits';
import path from 'node:path';

import { unpackExport } from '../support/exports';
import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { exportOf, finishJobs } from '../support/jobs';
import { mediaFile, PLACE, storedTotal } from '../support/mediaFiles';
import { postJson, sentQuestion, uploadAnswerFile } from '../support/pageFixtures';
import { allDocuments, allFiles } from '../support/scan';
import { errorsOf, plan, sweepAfter, tokenOf } from '../support/sending';

const WORDS = 'A paper round, in the rain.';
const bytesAt = async (url: string) => Buffer.from(await (await fetch(url)).arrayBuffer());

/** Ruth has answered with words and a photo, and the owner has forwarded both to Ada. */
async function forwardedAnswer(h: Harness) {
  const owner = await h.owner();
  const { url, spark } = await sentQuestion(h, owner.id);
  const file = await uploadAnswerFile(url, 'photo', mediaFile('portrait.jpg'));
  await postJson(`${url}/answer`, { text: WORDS, file });
  const [answer] = await h.all('memories');

  const ada = await h.person(owner.id);
  const copy = { id: 'copy', ownerId: owner.id };
  await h.call(owner.id, 'copyMemory', { memoryId: answer.id, copyId: copy.id });
  await h.update('memories', copy.id, { personIds: [ada.id] });
  await plan(h, copy, { mode: 'now' });
  return { owner, spark, answer, copy, ada, url, photo: await h.readFile(answer.mediaKey) };
}

async function expectCounted(h: Harness, uid: string) {
  expect((await h.get('accounts', uid)).storedBytes).toBe(storedTotal(h));
}

test.for(['answer', 'copy'] as const)(
  'deleting the %s of a forwarded answer leaves the other whole, and deleting both leaves nothing',
  async (first, { h }) => {
    const { owner, answer, copy, ada, photo } = await forwardedAnswer(h);
    const [gone, kept] = first === 'answer' ? [answer, copy] : [copy, answer];
    const link = linkIn(h.inbox.to(ada.email)[0]);
    const unsaved = { title: 'Ruth', note: null, text: WORDS, milestoneLabel: null };
    const preview = await h.call(owner.id, 'previewMemory', { memoryId: kept.id, unsaved });
    const page = kept === copy ? link : preview.url;
    expect(photo.toString('latin1')).not.toMatch(PLACE);
    await expectCounted(h, owner.id);

    await h.call(owner.id, 'deleteMemory', { memoryId: gone.id });
    await sweepAfter(h, HOUR / 2);
    expect(await (await fetch(page)).text()).toContain(WORDS);
    expect(await bytesAt(`${page}/keep`)).toEqual(photo);
    expect((await fetch(`${page}/cover`)).headers.get('content-type')).toBe('image/jpeg');
    await expectCounted(h, owner.id);

    await h.call(owner.id, 'deleteMemory', { memoryId: kept.id });
    expect((await allDocuments(h.deps.db)).filter((line) => line.includes(WORDS))).toEqual([]);
    expect(await allFiles(h.storeFolder)).toEqual([]);
    for (const url of [link, preview.url]) expect((await fetch(url)).status).toBe(404);
    await expectCounted(h, owner.id);
  },
);

test('deleting a request removes the files that were never sent, and keeps the answers', async ({
  h,
}) => {
  const { owner, spark, answer, photo } = await forwardedAnswer(h);
  await uploadAnswerFile((await sentQuestion(h, owner.id)).url, 'other', mediaFile('voice.m4a'));
  const before = await allFiles(h.storeFolder);
  const { token } = await h.invite(spark, await h.person(owner.id));
  await uploadAnswerFile(`${h.pagesUrl}/s/${token}`, 'unsent', mediaFile('voice.m4a'));

  await h.call(owner.id, 'deleteSpark', { sparkId: spark.id });

  expect(await allFiles(h.storeFolder)).toEqual(before);
  await sweepAfter(h, 60 * DAY);
  expect(await h.readFile(answer.mediaKey)).toEqual(photo);
  await expectCounted(h, owner.id);
});

test('an answer and its copy are exported whole, erased with the account, and never logged', async ({
  h,
}) => {
  h.inbox.answer = () => 550;
  const { owner, ada, url, photo } = await forwardedAnswer(h);
  h.inbox.answer = () => 'accept';
  await sweepAfter(h, 60_000);
  const links = [url, linkIn(h.inbox.to(ada.email)[0]), await exportOf(h, owner)];

  const [zip] = await unpackExport(links[2], path.join(h.storeFolder, '..', 'export'));
  const contents = zip
    .records('memories')
    .map(({ file, textFile }) => [zip.files.get(file), zip.text(textFile)]);
  expect(contents).toEqual([
    [photo, WORDS],
    [photo, WORDS],
  ]);

  await h.call(owner.id, 'deleteAccount', { confirmation: 'DELETE' });
  for (const link of links) expect((await fetch(link)).status).toBe(404);
  await finishJobs(h);
  await sweepAfter(h, 2 * HOUR);
  await finishJobs(h);
  expect([await allDocuments(h.deps.db), await allFiles(h.storeFolder)]).toEqual([[], []]);

  expect(errorsOf(h)).toEqual([]);
  expect(h.logs).toContainEqual(expect.objectContaining({ failure: 'addressNotFound' }));
  for (const secret of [WORDS, 'Lind', 'first job', '@example.com', ...links.map(tokenOf)])
    expect(JSON.stringify(h.logs)).not.toContain(secret);
});
