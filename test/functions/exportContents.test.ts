import { GB, MB, MINUTE } from '@domain/limits';
import type { Memory } from '@domain/records/memory';
import { createHash, randomBytes } from 'node:crypto';
import path from 'node:path';
import { Readable } from 'node:stream';

import { unpackExport } from '../support/exports';
import { expect, type Harness, linkIn, test } from '../support/harnessTest';
import { exportOf, finishJobs } from '../support/jobs';
import { type Owner, uniqueId } from '../support/records';
import { sweepAfter } from '../support/sending';

const MADE = Date.parse('2027-01-02T23:30Z');

async function recording(h: Harness, ownerId: string, given: Partial<Memory> = {}, size = 2_000) {
  const bytes = randomBytes(size);
  const mediaKey = `${ownerId}/media/${uniqueId()}/media`;
  await h.putFile(mediaKey, bytes);
  const file = { kind: 'audio', mimeType: 'audio/mp4', mediaKey, sizeBytes: size } as const;
  return { ...(await h.memory(ownerId, { ...file, createdAt: MADE, ...given })), mediaKey, bytes };
}

async function unpacked(h: Harness, owner: Owner) {
  return unpackExport(await exportOf(h, owner), path.join(h.storeFolder, '..', uniqueId()));
}

/** Leaves an export that failed with its second run queued. */
async function firstTry(h: Harness, owner: Owner) {
  await h.call(owner.id, 'requestExport', {});
  await finishJobs(h);
  await sweepAfter(h, MINUTE);
}

const sha256 = (bytes?: Buffer) => bytes && createHash('sha256').update(bytes).digest('hex');

test('the zip holds everything, byte for byte, with checksums', async ({ h }) => {
  const owner = await h.owner({
    id: 'nora',
    photoKey: 'nora/media/p/media.jpg',
    timeZone: 'Europe/Berlin',
  });
  const photo = randomBytes(500);
  await h.putFile(owner.photoKey!, photo);
  const ada = await h.person('nora', { phone: '+442079460958' });
  await h.group('nora', { memberIds: [ada.id] });
  const video = await recording(
    h,
    'nora',
    { kind: 'video', mimeType: 'video/mp4', title: "Åsa's día 1/2" },
    3 * MB + 7,
  );
  const letter = await h.memory('nora', {
    title: 'For you',
    text: 'Dear Ada,\n\n愛してる 🌙',
    createdAt: MADE,
  });
  await h.delivery(letter, ada);
  const spark = await h.spark('nora', { createdAt: MADE });
  const invite = await h.invite(spark, ada, { status: 'answered' });
  const response = await h.add('sparkResponses', {
    ownerId: 'nora',
    inviteId: invite.id,
    text: 'The bakery.',
  });
  const answer = await recording(h, 'nora', {
    title: 'First job',
    sourceSparkResponseId: response.id,
  });

  const [zip, ...others] = await unpacked(h, owner);
  const { files, text, records } = zip!;

  expect(others).toEqual([]);
  expect(sha256(files.get("Memories/2027/2027-01-03 Åsa's día 1-2.mp4"))).toBe(sha256(video.bytes));
  expect(files.get('Memories/2027/2027-01-03 First job.m4a')).toEqual(answer.bytes);
  expect(text('Memories/2027/2027-01-03 For you.txt')).toBe(letter.text);
  expect(files.get('Profile photo.jpg')).toEqual(photo);
  expect(text('People.vcf')).toMatch(/FN:Ada Lind\r\n.*TEL:\+442079460958\r\nCATEGORIES:Family/s);
  expect(text('Sparks/2027/2027-01-03 What was your first job.txt')).toMatch(
    /^What was your first job\?.*Ada Lind answered:\nThe bakery\.\nSee Memories.*First job\.m4a/s,
  );
  expect(JSON.parse(text('Records/users.json'))).toMatchObject({
    format: 'tillthen-export',
    version: 1,
    records: [{ displayName: 'Nora Lind', email: owner.email, photoFile: 'Profile photo.jpg' }],
  });
  expect(records('memories').find(({ id }) => id === video.id)).toMatchObject({
    title: video.title,
    createdAt: '2027-01-02T23:30:00.000Z',
    file: "Memories/2027/2027-01-03 Åsa's día 1-2.mp4",
  });
  for (const name of ['people', 'groups', 'deliveries', 'sparks', 'sparkInvites', 'sparkResponses'])
    expect(records(name), name).toHaveLength(1);

  const checksums = [...files]
    .filter(([name]) => name !== 'SHA256SUMS.txt')
    .map(([name, bytes]) => `${sha256(bytes)}  ${name}`);
  expect(text('SHA256SUMS.txt').trim().split('\n').sort()).toEqual(checksums.sort());
  const [job] = await h.all('exportJobs');
  const whole = await h.readFile(job!.downloadKey!);
  expect(whole).toHaveLength(job!.zips[0]!.sizeBytes);
  expect(whole.subarray(-98).toString('latin1'), 'the ZIP64 end record').toMatch(/^PK\x06\x06/);
});

test('it holds no token or secret, nothing deleted, and nothing of another owner', async ({
  h,
}) => {
  const [owner, other] = [await h.owner(), await h.owner()];
  const ada = await h.person(owner.id, { pushUserId: other.id });
  const memory = await recording(h, owner.id);
  const gone = await h.memory(owner.id, { title: 'Second thoughts' });
  await h.call(owner.id, 'deleteMemory', { memoryId: gone.id });
  const withheld = [
    (await h.delivery(memory, ada)).token,
    (await h.invite(await h.spark(owner.id), ada)).token,
    (await h.add('appleGrants', { id: owner.id, ownerId: owner.id, refreshToken: uniqueId() }))
      .refreshToken,
    (await h.memory(other.id, { title: 'Someone else’s' })).title,
    (await exportOf(h, owner)).split('/').at(-1)!,
    memory.mediaKey,
    gone.id,
    other.id,
  ];

  const [zip] = await unpacked(h, owner);
  const everything = [...zip!.files].flat().join('\n');
  expect(withheld.filter((secret) => everything.includes(secret))).toEqual([]);
});

test('memories with one title each come out whole, under a name of their own', async ({ h }) => {
  const owner = await h.owner();
  const titles = [
    'Lullaby',
    'Lullaby',
    'LULLABY',
    'Lullaby (2)',
    'Lullaby?',
    '../../up',
    '長'.repeat(120),
  ];
  const memories = await Promise.all(titles.map((title) => recording(h, owner.id, { title })));

  const [zip] = await unpacked(h, owner);
  const paths = new Map(zip!.records('memories').map(({ id, file }) => [id, file]));
  expect(new Set([...paths.values()].map((file) => file.toLowerCase())).size).toBe(titles.length);
  for (const { id, bytes } of memories) expect(zip!.files.get(paths.get(id))).toEqual(bytes);
});

test('a big account comes as several zips behind one link, each an archive by itself', async ({
  h,
}) => {
  const owner = await h.owner();
  const memories = await Promise.all(
    [2019, 2020, 2021, 2022, 2023].map((year) =>
      recording(h, owner.id, {
        title: `Summer ${year}`,
        sizeBytes: 2 * GB,
        createdAt: Date.UTC(year, 6),
      }),
    ),
  );

  const parts = await unpacked(h, owner);

  expect(parts.map(({ name }) => name.slice(-11))).toEqual([
    'part 1 of 3',
    'part 2 of 3',
    'part 3 of 3',
  ]);
  expect(h.inbox.to(owner.email)).toMatchObject([{ text: expect.stringContaining('3 zip files') }]);
  const paths = new Map(parts[0]!.records('memories').map(({ id, file }) => [id, file]));
  for (const { id, title, bytes } of memories) {
    const holders = parts.filter(({ files }) => files.get(paths.get(id))?.equals(bytes));
    expect(holders.map(({ text }) => text('index.html').includes(title))).toEqual([true]);
  }
});

test('a file that cannot be read is named to the owner, and a read that drops is resumed', async ({
  h,
}) => {
  const owner = await h.owner();
  const lost = await recording(h, owner.id, { title: 'Lost' });
  const broken = await recording(h, owner.id, { title: 'Broken' }, 3 * MB);
  const shaky = await recording(h, owner.id, { title: 'Shaky' }, 3 * MB);
  await h.memory(owner.id, { kind: 'video', title: 'Still on the phone' });
  await h.deps.db.collection('memories').add({ ownerId: owner.id, title: 'Damaged', kind: 7 });
  await h.store.remove(lost.mediaKey);
  h.deps.store = {
    ...h.store,
    async read(key, { start, end } = { start: 0, end: 0 }) {
      const file = [broken, shaky].find(({ mediaKey }) => mediaKey === key)!;
      const reach = Math.min(end + 1, file === broken ? 2 * MB : start + MB / 3);
      async function* thenDrop() {
        if (reach > start) yield file.bytes.subarray(start, reach);
        if (reach <= end) throw new Error('Connection reset');
      }
      return Readable.from(thenDrop(), { highWaterMark: 0 });
    },
  };

  await firstTry(h, owner);
  const [zip] = await unpacked(h, owner);
  const [job] = await h.all('exportJobs');

  const kept = [...zip!.files].filter(([name]) => name.startsWith('Memories/'));
  expect(kept.map(([, bytes]) => sha256(bytes))).toEqual([sha256(shaky.bytes)]);
  expect(job).toMatchObject({ status: 'ready', missingCount: 4 });
  const page = await (await fetch(`${h.pagesUrl}/e/${job!.token}`)).text();
  const tellings = [
    job!.missing.join(),
    h.inbox.to(owner.email)[0]!.text,
    page,
    zip!.text('Missing files.txt'),
    zip!.text('index.html'),
  ];
  for (const told of tellings)
    for (const name of ['Lost.m4a', 'Broken.m4a', 'Still on the phone', 'Damaged'])
      expect(told).toContain(name);
  expect(zip!.records('memories')).toHaveLength(5);
});

test('a store that is out for a moment costs the export no file', async ({ h }) => {
  const owner = await h.owner();
  const { bytes } = await recording(h, owner.id);
  h.deps.store = { ...h.store, read: () => Promise.reject(new Error('Slow down')) };
  await firstTry(h, owner);

  h.deps.store = h.store;
  await finishJobs(h);
  expect(await h.all('exportJobs')).toMatchObject([{ status: 'ready', missingCount: 0 }]);
  const link = linkIn(h.inbox.to(owner.email)[0], 'export');
  const [zip] = await unpackExport(link, path.join(h.storeFolder, '..', 'export'));
  expect(zip!.files.get('Memories/2027/2027-01-02 How we met.m4a')).toEqual(bytes);
});

test('a file that could not be prepared is exported as it arrived', async ({ h }) => {
  const owner = await h.owner();
  const memory = await h.memory(owner.id, { kind: 'photo', fileName: 'scan.TIF', createdAt: MADE });
  const [folder, bytes] = [`${owner.id}/media/kept/`, randomBytes(900)];
  const sizes = { sizeBytes: 900, partBytes: 900, chargedBytes: 900 };
  await h.add('uploads', {
    ownerId: owner.id,
    target: 'memory',
    memoryId: memory.id,
    status: 'failed',
    folder,
    ...sizes,
  });
  await h.putFile(`${folder}received`, bytes);

  const [zip] = await unpacked(h, owner);
  expect(zip!.files.get('Memories/2027/2027-01-02 How we met.tif')).toEqual(bytes);
});

test('with no media store, letters and records are still exported', async ({ h }) => {
  h.deps.store = null;
  const owner = await h.owner();
  const letters = await Promise.all(
    Array.from({ length: 12 }, () =>
      h.memory(owner.id, { text: randomBytes(37_500).toString('base64') }),
    ),
  );

  const [zip] = await unpacked(h, owner);

  expect((await h.all('exportChunks')).length).toBeGreaterThan(1);
  const texts = zip!.records('memories').map(({ textFile }) => zip!.text(textFile));
  expect(texts.sort()).toEqual(letters.map(({ text }) => text).sort());
});
