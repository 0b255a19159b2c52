import { MB } from '@domain/limits';
import { onTestFinished } from 'vitest';

import type { OutboxDeps } from '@/data/outbox/context';
import { openOutbox, type Outbox } from '@/data/outbox/outbox';
import { nodePut } from '../../dev/media/nodePut';
import { expect, test, type Harness } from '../support/harnessTest';
import { mediaFile, noise } from '../support/mediaFiles';
import { emptied, phoneDeps, type Disk, type Server } from './phone';

/** A phone that talks to the real Functions and store, with one recording on it. */
async function phoneWith(h: Harness, recording: Buffer) {
  const { id: uid } = await h.owner();
  const person = await h.person(uid);
  const disk: Disk = new Map([['/cache/take', recording]]);
  const remote: Server['remote'] = {
    call: (name, input) => h.call(uid, name, input),
    catchUp: async () => undefined,
    savePeople: async () => undefined,
    async saveMemory({ id, draft, changes, beforeWrite }) {
      await beforeWrite();
      if (await h.get('memories', id)) await h.update('memories', id, changes);
      else await h.memory(uid, { ...draft, id });
    },
  };

  async function send(outbox: Outbox, id: string) {
    outbox.edit(id, { title: 'For Ada', personIds: [person.id] });
    await outbox.plan(id, { mode: 'now' });
    return id;
  }

  return {
    disk,
    send,
    mails: () => h.inbox.to(person.email),
    sendRecording: async (outbox: Outbox) =>
      send(
        outbox,
        await outbox.addRecording({ uri: '/cache/take', kind: 'upload', extension: 'bin' }),
      ),
    async launch({ root = '/app/', put = nodePut, deps = {} as Partial<OutboxDeps> } = {}) {
      const phone = phoneDeps(disk, { uid, remote, put }, { root });
      const outbox = await openOutbox({ ...phone, clock: h.clock.now, ...deps });
      onTestFinished(outbox.close);
      return outbox;
    },
  };
}

test('an upload of 200 MB that is killed at 16% resumes near 16%', async ({ h }) => {
  const bytes = noise(200 * MB);
  const { launch, sendRecording, mails } = await phoneWith(h, bytes);
  let sent = 0;
  const put: Server['put'] = (url, part, options) =>
    nodePut(url, part, options).finally(() => (sent += part.length));

  const first = await launch({
    put: (...request) =>
      put(...request).finally(() => sent >= 0.16 * bytes.length && first.close()),
  });
  const id = await sendRecording(first);
  await expect.poll(() => sent > 0 && !first.activity.getState().progress[id]).toBe(true);
  expect(mails()).toEqual([]);

  sent = 0;
  await emptied(await launch({ put }));

  expect(1 - sent / bytes.length).toBeGreaterThanOrEqual(0.16);
  expect(1 - sent / bytes.length).toBeLessThanOrEqual(0.25);
  expect((await h.readFile((await h.get('memories', id)).mediaKey)).equals(bytes)).toBe(true);
  expect(mails()).toHaveLength(1);
});

test('a waiting upload finds its file after the app’s folder has moved', async ({ h }) => {
  const { disk, launch, sendRecording, mails } = await phoneWith(h, noise(1_000));
  const before = await launch({ root: '/old/', deps: { isOnline: () => false } });
  const id = await sendRecording(before);
  await before.close();
  for (const [path, bytes] of [...disk])
    disk.set(path.replace('/old/', '/new/'), bytes).delete(path);

  await emptied(await launch({ root: '/new/' }));

  expect(await h.readFile((await h.get('memories', id)).mediaKey)).toEqual(noise(1_000));
  expect(mails()).toHaveLength(1);
});

test('a release with no store sends letters, and keeps a recording until one has a store', async ({
  h,
}) => {
  const voice = mediaFile('voice.m4a');
  const { disk, launch, send, sendRecording, mails } = await phoneWith(h, voice);
  h.deps.store = null;
  const outbox = await launch({ deps: { mediaStore: null } });
  const id = await sendRecording(outbox);
  await send(outbox, outbox.addLetter('Dear Ada'));

  const entries = () => Object.values(outbox.store.getState().memories);
  await expect.poll(entries).toMatchObject([{ id, choice: null }]);
  await h.sweep();
  const waiting = await h.get('memories', id);
  expect(waiting).toMatchObject({ status: 'scheduled', mediaKey: null });
  expect(await h.call(waiting.ownerId, 'capabilities', {})).toMatchObject({ media: false });
  expect(mails()).toHaveLength(1);
  expect([...disk.values()]).toContain(voice);
  await outbox.close();

  h.deps.store = h.store;
  await emptied(await launch());
  expect(await h.get('memories', id)).toMatchObject({ status: 'sent', kind: 'audio' });
  expect(mails()).toHaveLength(2);
});
