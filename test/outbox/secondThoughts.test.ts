import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { openOutbox, type Outbox } from '@/data/outbox/outbox';
import { noise } from '../support/mediaFiles';
import { modelServer } from './modelServer';
import { compressed, phoneDeps } from './phone';

const video = noise(120);
const settled = () => vi.advanceTimersByTimeAsync(60_000);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A video for Ada and Jonas, whose draft the server has and whose upload is paused. */
async function pausedVideo() {
  const server = modelServer();
  server.people.add('ada').add('jonas');
  server.remote.knownMemory = (id) => ({ choices: [], ...server.memories.get(id) });
  const phone = { online: true };
  const deps = {
    ...phoneDeps(new Map([['/cache/take', video]]), server),
    isOnline: () => phone.online,
  };
  const outbox = await openOutbox(deps);
  onTestFinished(outbox.close);
  const id = await outbox.addRecording({
    uri: '/cache/take',
    kind: 'video',
    extension: 'mp4',
    audience: { personIds: ['ada', 'jonas'], groupIds: [] },
  });
  outbox.pause(id);
  await settled();

  async function resume() {
    phone.online = true;
    outbox.retry(id);
    await settled();
  }
  return { server, phone, deps, outbox, id, resume, stored: () => server.memories.get(id) };
}

/** The server hears "Now", and waits for the file. */
async function sendPaused(outbox: Outbox, id: string) {
  await outbox.plan(id, { mode: 'now' });
  outbox.pause(id);
  await settled();
}

test('Send resumes a paused upload', async () => {
  const { server, outbox, id } = await pausedVideo();
  await outbox.plan(id, { mode: 'now' });
  await settled();
  expect(server.arrivals).toHaveLength(1);
});

test.each<[string, (outbox: Outbox, id: string) => Promise<unknown>]>([
  ['cancel', (outbox, id) => outbox.cancel(id)],
  ['delete', (outbox, id) => outbox.discard(id)],
  ['hold', (outbox, id) => outbox.plan(id, { mode: 'milestone', label: 'Wedding', sendAt: null })],
])('a try to %s offline keeps the file back when the connection returns', async (_, act) => {
  const { server, phone, outbox, id } = await pausedVideo();
  await sendPaused(outbox, id);
  phone.online = false;
  outbox.retry(id);

  await expect(act(outbox, id)).rejects.toThrow(/needs a connection.*upload is paused/);
  phone.online = true;
  outbox.wake();
  await settled();

  expect(server.arrivals).toEqual([]);
});

test('a try to delete offline takes back a Send that was still queued', async () => {
  const { server, phone, outbox, id, resume } = await pausedVideo();
  phone.online = false;
  await outbox.plan(id, { mode: 'now' });

  await expect(outbox.discard(id)).rejects.toThrow(/needs a connection.*will not go out/);
  await resume();

  expect(server.arrivals).toEqual([]);
});

test('an edit during an upload does not bring back someone removed on another device', async () => {
  const { server, outbox, id, resume, stored } = await pausedVideo();
  stored().personIds = ['ada'];

  await outbox.plan(id, { mode: 'now' }, { title: 'First steps' });
  await resume();

  expect(server.arrivals).toMatchObject([{ title: 'First steps', to: ['ada'] }]);
});

test.each([
  ['gives way to a later', 1_000, [], ['jonas']],
  ['replaces an earlier', -1_000, [{ to: ['ada'] }], ['ada']],
])('a Send made offline %s choice on another device', async (_, offset, arrivals, personIds) => {
  const { server, phone, outbox, id, resume, stored } = await pausedVideo();
  phone.online = false;
  await outbox.plan(id, { mode: 'now' }, { title: 'First steps', personIds: ['ada'] });
  Object.assign(stored(), { personIds: ['jonas'], choices: [Date.now() + offset] });
  await settled();

  await resume();

  expect(server.arrivals).toMatchObject(arrivals);
  expect(stored()).toMatchObject({ title: 'First steps', personIds });
  expect(outbox.store.getState().memories).toEqual({});
});

test('a Send that fails on a full phone says why, and does not go out later', async () => {
  const { server, deps, outbox, id, resume, stored } = await pausedVideo();
  const write = vi.spyOn(deps.files, 'writeText').mockRejectedValue(new Error('ENOSPC'));
  await expect(outbox.plan(id, { mode: 'now' })).rejects.toThrow('This phone is too full');
  write.mockRestore();

  await resume();

  expect(stored().memory).toEqual(compressed(video));
  expect(server.arrivals).toEqual([]);
});

test('a video is still compressed after its upload was cancelled again and again', async () => {
  const { deps, outbox, id, resume, stored } = await pausedVideo();
  const compress = vi.spyOn(deps.mediaTools, 'compressVideo').mockImplementation(async () => {
    outbox.pause(id);
    return null;
  });
  for (let time = 0; time < 3; time++) await resume();
  compress.mockRestore();

  await resume();

  expect(stored().memory).toEqual(compressed(video));
});

test('an upload that is cancelled while its last edits go up sends nothing', async () => {
  const { server, deps, outbox, id, resume } = await pausedVideo();
  await sendPaused(outbox, id);
  let answer: () => void;
  vi.spyOn(deps.remote, 'saveMemory').mockReturnValueOnce(
    new Promise((resolve) => (answer = resolve)),
  );
  outbox.edit(id, { title: 'First steps' });
  await resume();

  outbox.pause(id);
  answer();
  await settled();
  expect(server.arrivals).toEqual([]);

  await resume();
  expect(server.arrivals).toHaveLength(1);
});
