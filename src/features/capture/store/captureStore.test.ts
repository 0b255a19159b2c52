import { MAX_TAKE_BYTES, type Ending } from '@/services/recording';
import { recoverTakes } from '../api/takes';
import { createCapture } from './captureStore';

jest.mock('@/lib/ids', () => ({ newId: () => 'one' }));
jest.useFakeTimers();

const audience = { personIds: ['ada'], groupIds: [] };

function setUp() {
  const disk = new Map<string, string>();
  const deps: any = {
    uid: 'nora',
    files: {
      writeText: async (path: string, text: string) => disk.set(path, text),
      readText: async (path: string) => disk.get(path),
      remove: async (path: string) => disk.delete(path),
      list: async () => [...disk.keys()].map((path) => path.split('/').pop()),
    },
    mediaTools: { sealTake: async (uri: string) => ({ uri, extension: 'm4a', durationSec: null }) },
    system: { freeBytes: async () => Infinity },
    outbox: { addRecording: jest.fn(async () => 'memory') },
  };
  const progress = { seconds: 0, bytes: 0, level: 50 };
  const start = jest.fn(async (path: string) => {
    disk.set(path, 'sound');
    let stop = () => {};
    const ended = new Promise<Ending>((resolve) => (stop = () => resolve('stopped')));
    return { path, progress: () => progress, stop, ended };
  });
  return { disk, deps, progress, start, capture: createCapture(deps, audience) };
}

test('hours do not end a take, but the size limit does, with everything kept', async () => {
  const { capture, start, progress, deps, disk } = setUp();
  const done = capture.record('audio', start);
  progress.seconds = 5 * 3600;
  await jest.advanceTimersByTimeAsync(4000);
  expect(capture.store.getState().stage).toBe('recording');

  progress.bytes = MAX_TAKE_BYTES;
  await jest.advanceTimersByTimeAsync(200);
  await done;
  expect(capture.store.getState().review).toEqual({ memoryId: 'memory', ending: 'size-limit' });
  expect(deps.outbox.addRecording.mock.calls).toMatchObject([[{ durationSec: 18_000, audience }]]);
  expect(disk.size).toBe(0);
});

test('a double tap makes one take, and leaving while it starts stops it', async () => {
  const { capture, start } = setUp();
  const taps = [capture.record('audio', start), capture.record('audio', start)];
  capture.stop();
  await Promise.all(taps);
  expect(start).toHaveBeenCalledTimes(1);
  expect(capture.store.getState().stage).toBe('idle');
});

test('a take that the outbox could not accept is recovered later, once', async () => {
  const { capture, start, deps } = setUp();
  deps.outbox.addRecording.mockRejectedValueOnce(new Error('No space left'));
  const done = capture.record('audio', start);
  await jest.advanceTimersByTimeAsync(200);
  capture.stop();
  await done;
  expect(capture.store.getState().problem).toContain('The recording is on this phone');

  expect(await recoverTakes(deps)).toEqual({ kept: 1, lost: 0 });
  expect(deps.outbox.addRecording.mock.lastCall).toMatchObject([
    { uri: 'nora/takes/one', audience },
  ]);
  expect(await recoverTakes(deps)).toEqual({ kept: 0, lost: 0 });
});
