import { DAY, GB, HOUR, MINUTE } from '@domain/limits';
import { EXPORTS_PER_DAY } from '@domain/records/exportJob';
import { EventEmitter, once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { zipLinksOn } from '../support/exports';
import { describe, expect, type Harness, linkIn, test } from '../support/harnessTest';
import { exportOf, finishJobs, runQueued } from '../support/jobs';
import { allDocuments, allFiles } from '../support/scan';

const statusOf = async (url?: string) => (await fetch(url!)).status;
const zipsIn = async (h: Harness) =>
  (await allFiles(h.storeFolder)).filter((file) => file.endsWith('.zip'));

/** Starts the queued run, and holds it just before its zip lands in the store. */
async function stalledRun(h: Harness) {
  const steps = new EventEmitter();
  async function write(key: string, body: Readable) {
    const bytes = await buffer(body);
    steps.emit('held');
    await once(steps, 'go');
    await h.store.write(key, Readable.from(bytes));
  }
  const running = runQueued(h, {
    deps: { ...h.deps, clock: () => 0, store: { ...h.store, write } },
  });
  await once(steps, 'held');
  return () => (steps.emit('go'), running);
}

test('asking twice makes one job, and a trigger that fires twice one zip and one mail', async ({
  h,
}) => {
  const owner = await h.owner();
  await Promise.all([1, 2].map(() => h.call(owner.id, 'requestExport', {})));
  expect(await h.all('exportJobs')).toMatchObject([
    { userId: owner.id, status: 'queued', token: null },
  ]);

  await runQueued(h, { times: 2 });
  await h.call(owner.id, 'requestExport', {});

  expect(await h.all('exportJobs')).toMatchObject([{ status: 'ready', progress: 1 }]);
  expect(await zipsIn(h)).toHaveLength(1);
  expect(h.inbox.to(owner.email)).toMatchObject([{ subject: 'Your export is ready' }]);
});

describe.for(['a media store', 'no store'])('with %s', (kept) => {
  test('the link ends after 7 days, and the zip is then erased', async ({ h }) => {
    if (kept === 'no store') h.deps.store = null;
    const link = await exportOf(h, await h.owner());
    const [zip] = await zipLinksOn(link);

    h.clock.advance(7 * DAY - 1);
    await h.sweep();
    const download = await fetch(zip!);
    expect(download.headers.get('content-disposition')).toMatch(
      /^attachment; filename="Tillthen [\d-]+\.zip"/,
    );

    h.clock.advance(1);
    expect([await statusOf(link), await statusOf(zip)]).toEqual([404, 404]);
    await Promise.all([h.sweep(), h.sweep()]);
    expect(await allFiles(h.storeFolder)).toEqual([]);
    expect((await allDocuments(h.deps.db)).filter((line) => line.startsWith('export'))).toEqual([]);
  });
});

test('an unknown link or part is no longer available', async ({ h }) => {
  const link = await exportOf(h, await h.owner());
  for (const url of [
    `${link}/0.zip`,
    `${link}/2.zip`,
    `${link}/length.zip`,
    `${link}x`,
    `${h.pagesUrl}/e/null`,
  ])
    expect(await (await fetch(url)).text(), url).toContain('This export is no longer available');
});

test('a new export replaces the last, up to a daily limit', async ({ h }) => {
  const owner = await h.owner();
  const links = [await exportOf(h, owner), await exportOf(h, owner)];
  await h.sweep();
  expect(await Promise.all(links.map(statusOf))).toEqual([404, 200]);
  expect(await zipsIn(h)).toHaveLength(1);

  await h.update('accounts', owner.id, {
    recentExports: Array(EXPORTS_PER_DAY).fill(h.clock.now()),
  });
  await expect(exportOf(h, owner)).rejects.toThrow('10 exports a day');
  expect(await statusOf(links[1])).toBe(200);
  h.clock.advance(DAY);
  expect(await exportOf(h, owner)).not.toBe(links[1]);
});

test('a run that dies is picked up by the sweep, from the zip it was on', async ({ h }) => {
  const owner = await h.owner();
  await h.putFile(`${owner.id}/film`, Buffer.from('film'));
  for (let count = 0; count < 3; count += 1)
    await h.memory(owner.id, { kind: 'video', mediaKey: `${owner.id}/film`, sizeBytes: 2 * GB });
  await h.call(owner.id, 'requestExport', {});
  await runQueued(h);
  const [halfway] = await h.all('exportJobs');
  const wake = await stalledRun(h);

  h.clock.advance(3 * MINUTE);
  await Promise.all([h.sweep(), h.sweep()]);
  expect(await runQueued(h)).toBe(1);
  await wake();

  const [job] = await h.all('exportJobs');
  expect(job).toMatchObject({ status: 'ready', zips: [halfway!.zips[0], {}] });
  expect(await zipsIn(h)).toHaveLength(2);
  expect(h.inbox.to(owner.email)).toHaveLength(1);
});

test('a run reports its progress, and the sweep leaves it be while it does', async ({ h }) => {
  const owner = await h.owner();
  const steps = new EventEmitter();
  for (const [createdAt, name] of ['quick', 'slow'].entries()) {
    await h.putFile(`${owner.id}/${name}`, Buffer.alloc(500_000));
    await h.memory(owner.id, {
      kind: 'video',
      mediaKey: `${owner.id}/${name}`,
      sizeBytes: 500_000,
      createdAt,
    });
  }
  const size = async (key: string) => (
    key.endsWith('slow') && (await once(steps, 'go')),
    h.store.size(key)
  );
  h.deps.store = { ...h.store, size };
  await h.call(owner.id, 'requestExport', {});
  const running = runQueued(h);
  h.clock.advance(5 * MINUTE);

  await expect.poll(async () => (await h.all('exportJobs'))[0]!.progress).toBeCloseTo(0.5, 1);
  await h.sweep();
  expect(await h.all('jobRuns')).toEqual([]);
  steps.emit('go');
  await running;
});

test('a job that keeps failing says so, and can be asked for again', async ({ h }) => {
  const owner = await h.owner();
  h.deps.store = { ...h.store, write: () => Promise.reject(new Error('The store is full')) };
  await h.call(owner.id, 'requestExport', {});
  for (let round = 0; round < 5; round += 1) {
    await finishJobs(h);
    h.clock.advance(MINUTE);
    await h.sweep();
  }
  expect(await h.all('exportJobs')).toMatchObject([{ status: 'failed', token: null }]);
  expect(h.inbox.to(owner.email)).toMatchObject([{ subject: 'Your export could not be made' }]);

  h.deps.store = h.store;
  await h.call(owner.id, 'requestExport', {});
  await finishJobs(h);
  expect(await statusOf(linkIn(h.inbox.to(owner.email).at(-1), 'export'))).toBe(200);
});

test('an export under way cannot bring a deleted account back', async ({ h }) => {
  const owner = await h.owner();
  await h.memory(owner.id);
  await h.call(owner.id, 'requestExport', {});
  const wake = await stalledRun(h);

  await h.call(owner.id, 'deleteAccount', { confirmation: 'DELETE' });
  await finishJobs(h);
  await wake();

  expect(await allFiles(h.storeFolder)).toEqual([]);
  h.clock.advance(2 * HOUR);
  await h.sweep();
  await finishJobs(h);
  expect(await allDocuments(h.deps.db)).toEqual([]);
  expect(h.inbox.mails).toEqual([]);
});
