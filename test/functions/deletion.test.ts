import { collections } from '@domain/collections';
import { DAY, HOUR, MB, MINUTE } from '@domain/limits';
import { linkTo } from '@domain/links';
import { type MockInstance, vi } from 'vitest';

import { heldCollections } from '../../functions/src/account/holdings';
import type { Deps } from '../../functions/src/lib/deps';
import { newToken } from '../../functions/src/lib/tokens';
import { startAppleStandIn } from '../support/appleStandIn';
import { zipLinksOn } from '../support/exports';
import { expect, type Harness, test as base } from '../support/harnessTest';
import { exportOf, finishJobs, runQueued } from '../support/jobs';
import { allDocuments, allFiles } from '../support/scan';

type Apple = Awaited<ReturnType<typeof startAppleStandIn>>;

const test = base.extend<{ apple: Apple }>({
  apple: async ({ h }, provide) => {
    const returnUrl = `${h.pagesUrl}/apple/callback`;
    const apple = await startAppleStandIn({ ...h.deps.settings.apple, returnUrl }, h.clock.now);
    h.deps.settings.apple.origin = apple.url;
    await provide(apple);
    await apple.close();
  },
});

const deleteAccount = (h: Harness, uid: string) =>
  h.call(uid, 'deleteAccount', { confirmation: 'DELETE' });
const everything = async (h: Harness) => [
  ...(await allDocuments(h.deps.db)),
  ...(await allFiles(h.storeFolder)),
];
const tracesOf = async (h: Harness, uid: string) =>
  (await everything(h)).filter((line) => line.includes(uid));
const onlyTheMark = (uid: string) => [expect.stringMatching(`^accounts/${uid} `)];

async function letPass(h: Harness, time: number) {
  h.clock.advance(time);
  await h.sweep();
  await finishJobs(h);
}

/** An owner with something in every collection but `jobRuns`, which their deletion adds to. */
async function livedIn(h: Harness, apple: Apple) {
  const owner = await h.owner();
  const ownerId = owner.id;
  const mediaKey = `${ownerId}/media/one/media.m4a`;
  const [ada, memory, draft, spark] = await Promise.all([
    h.person(ownerId),
    h.memory(ownerId, { kind: 'audio', status: 'sent', mediaKey, mimeType: 'audio/mp4' }),
    h.memory(ownerId, { kind: 'upload' }),
    h.spark(ownerId),
  ]);
  const link = () => ({
    ownerId,
    token: newToken(),
    address: ada.email!,
    expiresAt: h.clock.now() + 20 * DAY,
  });
  const [delivery, invite, upload] = await Promise.all([
    h.delivery(memory, ada),
    h.invite(spark, ada),
    h.call(ownerId, 'startUpload', {
      id: draft.id,
      sizeBytes: 900,
      target: { kind: 'memory', memoryId: draft.id },
    }),
    h.putFile(mediaKey, Buffer.from('a voice')),
    h.group(ownerId),
    h.add('sparkResponses', { ownerId, inviteId: 'earlier', text: 'The bakery.' }),
    h.add('notices', { ownerId, title: 'Opened', body: 'Ada opened it.', to: 'owner' }),
    h.add('stops', { ownerId, address: 'ruth@example.com' }),
    h.add('stopLinks', { ...link(), secret: true }),
    h.add('previews', { ...link(), memoryId: memory.id }),
    h.add('pushRequests', { ...link(), personId: ada.id, pushUserId: 'ada', code: '123456' }),
    h.add('exportJobs', { ...link(), userId: ownerId, status: 'failed' }),
    h.add('exportChunks', { ownerId, bytes: Buffer.from('PK') }),
    h.deps.db.collection('people').add({ ownerId, deleted: true }),
  ]);
  await h.call(ownerId, 'keepAppleGrant', { code: apple.issueCode(owner.appleSub) });
  const sendPart = () => fetch(upload.urls[0]!.url, { method: 'PUT', body: Buffer.alloc(900, 1) });
  expect((await sendPart()).ok).toBe(true);
  return { ...owner, ada, draft, delivery, invite, sendPart };
}

/** The server as it would be if its process died after so many writes. */
function dyingAfter({ db, auth, store, ...rest }: Deps, writes: number): Deps {
  let left = writes;
  function mortal<T extends object>(real: T, method: keyof T): T {
    const call = (...args: unknown[]) =>
      (left -= 1) < 0
        ? Promise.reject(new Error('Died'))
        : (real[method] as (...all: unknown[]) => unknown)(...args);
    return Object.assign(Object.create(real), { [method]: call });
  }
  return {
    ...rest,
    db: Object.assign(mortal(db, 'runTransaction'), { batch: () => mortal(db.batch(), 'commit') }),
    auth: mortal(auth, 'deleteUser'),
    store: mortal(store!, 'removeAll'),
  };
}

test('the list of what an owner has names every collection, as these tests do', async ({
  h,
  apple,
}) => {
  await deleteAccount(h, (await livedIn(h, apple)).id);
  const inUse = (await h.deps.db.listCollections()).map(({ id }) => id).sort();
  expect([...heldCollections].sort()).toEqual(Object.keys(collections).sort());
  expect([...heldCollections].sort()).toEqual(inUse);
});

test('nothing is deleted without the word', async ({ h }) => {
  const { id } = await h.owner();
  await expect(h.call(id, 'deleteAccount', { confirmation: 'yes' })).rejects.toThrow(
    'Type DELETE to confirm',
  );
  await h.add('jobRuns', { ownerId: id });
  await finishJobs(h);
  expect(await h.get('users', id)).not.toBeNull();
});

test('links, sending and sign-ins stop at once, before anything is erased', async ({
  h,
  apple,
}) => {
  const owner = await livedIn(h, apple);
  await h.memory(owner.id, {
    status: 'scheduled',
    sendAt: h.clock.now(),
    personIds: [owner.ada.id],
  });
  const [page, zipPage] = [
    linkTo(h.pagesUrl, 'memory', owner.delivery.token),
    await exportOf(h, owner),
  ];
  const links = [
    page,
    `${page}/media`,
    `${page}/keep`,
    linkTo(h.pagesUrl, 'invite', owner.invite.token),
    zipPage,
    ...(await zipLinksOn(zipPage)),
  ];
  const working = () => Promise.all(links.map(async (link) => (await fetch(link)).ok));
  expect(await working()).toEqual(links.map(() => true));
  await h.update('deliveries', owner.delivery.id, {
    status: 'pending',
    nextAttemptAt: h.clock.now(),
  });

  await Promise.allSettled([deleteAccount(h, owner.id), deleteAccount(h, owner.id)]);
  await h.sweep();

  expect(await working()).toEqual(links.map(() => false));
  expect(h.inbox.to(owner.ada.email!)).toEqual([]);
  expect(await h.all('jobRuns')).toHaveLength(1);
  await expect(h.call(owner.id, 'requestExport', {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await expect(h.deps.auth.getUser(owner.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('erasure that dies at any step resumes, and leaves nothing of that owner and all of another', async ({
  h,
  apple,
}) => {
  const other = await livedIn(h, apple);
  const untouched = await everything(h);

  let interruptions = 0;
  for (let finished = false; !finished; interruptions += 1) {
    const { id } = await livedIn(h, apple);
    await deleteAccount(h, id);
    await runQueued(h, { deps: dyingAfter(h.deps, interruptions) });
    finished = (await h.get('accounts', id))!.erasedAt !== null;

    await letPass(h, 3 * MINUTE);
    expect(await tracesOf(h, id)).toEqual(onlyTheMark(id));
    await letPass(h, 2 * HOUR);
  }

  expect(interruptions).toBeGreaterThan(heldCollections.length);
  expect(await everything(h)).toEqual(untouched);
  expect(apple.granted()).toEqual([other.appleSub]);
  expect((await h.deps.auth.listUsers()).users.map(({ uid }) => uid)).toEqual([other.id]);
});

test('the mark holds only times, and outlives every token', async ({ h }) => {
  const { id } = await h.owner();
  await h.add('accounts', { id, storedBytes: 5, messagesSent: 3 });
  const { auth } = h.deps;
  h.deps.auth = dyingAfter(h.deps, 0).auth;
  await deleteAccount(h, id);
  await letPass(h, 5 * HOUR);

  h.deps.auth = auth;
  h.clock.advance(3 * MINUTE);
  await Promise.all([h.sweep(), h.sweep()]);
  expect(await runQueued(h, { times: 2 })).toBe(1);
  await letPass(h, HOUR);

  expect((await auth.listUsers()).users).toEqual([]);
  const mark = await h.deps.db.doc(`accounts/${id}`).get();
  expect(Object.keys(mark.data()!).sort()).toEqual(['deletedAt', 'eraseAt', 'erasedAt']);
  await letPass(h, 20 * MINUTE);
  expect(await everything(h)).toEqual([]);
});

test('other owners keep the person, no longer linked to the deleted user', async ({ h }) => {
  const [leaving, other] = [await h.owner(), await h.owner()];
  const person = await h.person(other.id, { pushUserId: leaving.id, pushAddress: 'a@example.com' });
  const request = {
    token: newToken(),
    address: 'a@example.com',
    code: '1',
    expiresAt: h.clock.now() + DAY,
  };
  await h.add('pushRequests', {
    ...request,
    ownerId: other.id,
    personId: person.id,
    pushUserId: leaving.id,
  });

  await deleteAccount(h, leaving.id);
  await finishJobs(h);

  expect(await tracesOf(h, leaving.id)).toEqual(onlyTheMark(leaving.id));
  expect(await h.get('people', person.id)).toMatchObject({ email: person.email, pushUserId: null });
});

test('an upload or a Spark answer under way cannot bring data back', async ({ h, apple }) => {
  const { id, draft, invite, sendPart } = await livedIn(h, apple);
  const answer = () =>
    fetch(linkTo(h.pagesUrl, 'invite', invite.token), {
      method: 'POST',
      body: new URLSearchParams({ text: 'Late' }),
    });
  h.deps.store = {
    ...h.store,
    async write(key) {
      await deleteAccount(h, id).catch(() => undefined);
      await Promise.all([answer(), finishJobs(h)]);
      await h.putFile(key, Buffer.alloc(MB, 1));
    },
  };

  await Promise.allSettled([h.call(id, 'completeUpload', { id: draft.id })]);
  await Promise.allSettled([sendPart(), answer()]);

  expect(await allDocuments(h.deps.db)).toEqual(onlyTheMark(id));
  await letPass(h, 10 * MINUTE);
  expect(await everything(h)).toEqual(onlyTheMark(id));
});

test('Apple being down holds up no erasure, and its token is revoked once it is back', async ({
  h,
  apple,
}) => {
  const { id } = await livedIn(h, apple);
  apple.state.down = true;
  await deleteAccount(h, id);
  await letPass(h, 3 * HOUR);
  expect((await everything(h)).map((line) => line.split('/')[0]).sort()).toEqual([
    'accounts',
    'appleGrants',
  ]);

  apple.state.down = false;
  await letPass(h, 3 * MINUTE);
  expect(apple.granted()).toEqual([]);
  expect(await everything(h)).toEqual(onlyTheMark(id));
});

test('no commit of an erasure deletes more than the 10 MiB that production allows', async ({
  h,
}) => {
  const { id: ownerId } = await h.owner();
  const bytes = Buffer.from('Up to 1 MiB');
  await Promise.all(Array.from({ length: 25 }, () => h.add('exportChunks', { ownerId, bytes })));
  await deleteAccount(h, ownerId);
  const { db } = h.deps;
  const deletes: MockInstance[] = [];
  function batch() {
    const real = db.batch();
    deletes.push(vi.spyOn(real, 'delete'));
    return real;
  }

  await runQueued(h, { deps: { ...h.deps, db: Object.assign(Object.create(db), { batch }) } });

  expect(await tracesOf(h, ownerId)).toEqual(onlyTheMark(ownerId));
  expect(Math.max(...deletes.map(({ mock }) => mock.calls.length))).toBe(10);
});
