import { requestNotificationPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_TAKE_BYTES } from '@/services/recording';
import { voice } from './voice';

const ios = Platform.OS === 'ios';
const mockMicrophone = { free: true, recorder: null as any };

jest.mock('expo-audio', () => ({
  AudioQuality: { MAX: 127 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  setAudioModeAsync: jest.fn(async () => {}),
  requestNotificationPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestRecordingPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  AudioModule: {
    AudioRecorder: jest.fn((options) => {
      const recorder: any = {
        options,
        uri: 'file:///private/var/Documents/ExpoAudio/recording-1.aac',
        isRecording: false,
        status: { durationMillis: 0, metering: -160 },
        prepareToRecordAsync: async () => {},
        record: () => (recorder.isRecording = mockMicrophone.free),
        pause: () => (recorder.isRecording = false),
        stop: jest.fn(async () => (recorder.status = { durationMillis: 0 })),
        release: jest.fn(),
        getStatus: () => recorder.status,
        addListener: (_name: string, emit: unknown) => ((recorder.emit = emit), { remove() {} }),
      };
      return (mockMicrophone.recorder = recorder);
    }),
  },
}));

const lastMode = () => jest.mocked(setAudioModeAsync).mock.lastCall?.[0];

async function start() {
  return { take: await voice.record('nora/takes/1'), recorder: mockMicrophone.recorder };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockMicrophone.free = true;
});

test('it records a stream that survives being cut off, in the document folder, even locked', async () => {
  const { take, recorder } = await start();
  expect(take.path).toBe('ExpoAudio/recording-1.aac');
  expect(recorder.options).toMatchObject({
    extension: '.aac',
    directory: 'document',
    ...(ios ? { outputFormat: 'aac ' } : { outputFormat: 'aac_adts', maxFileSize: MAX_TAKE_BYTES }),
  });
  expect(lastMode()).toMatchObject({ allowsRecording: true, allowsBackgroundRecording: true });
});

test('stopping keeps the length and lets go of the microphone', async () => {
  const { take, recorder } = await start();
  recorder.status = { durationMillis: 187_000, metering: 0 };
  expect(take.progress()).toMatchObject({ seconds: 187, level: 100 });
  take.stop();
  take.stop();
  expect(await take.ended).toBe('stopped');
  expect(take.progress().seconds).toBe(187);
  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(lastMode()).toMatchObject({ allowsRecording: !ios });
});

test('a paused take stays paused when the library restarts it', async () => {
  const { take, recorder } = await start();
  take.setPaused?.(true);
  recorder.record();
  await jest.advanceTimersByTimeAsync(1000);
  expect(recorder.isRecording).toBe(false);
  expect(recorder.stop).not.toHaveBeenCalled();
  take.setPaused?.(false);
  expect(recorder.isRecording).toBe(true);
});

test('a recorder that fails still has its file closed', async () => {
  const { take, recorder } = await start();
  recorder.emit({ isFinished: true, hasError: true, url: null });
  expect(await take.ended).toBe('failed');
  expect(recorder.stop).toHaveBeenCalled();
});

test('a microphone in use is an error at once', async () => {
  mockMicrophone.free = false;
  await expect(start()).rejects.toThrow('in use');
  expect(mockMicrophone.recorder.release).toHaveBeenCalled();
});

test('a no is a denial, even where the system would ask again', async () => {
  expect([await voice.permission.check(), await voice.permission.request()]).toEqual([
    'undecided',
    'denied',
  ]);
});

test('a recorder that a call or the lock button halted ends the take', async () => {
  const { take, recorder } = await start();
  recorder.pause();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await take.ended).toBe('interrupted');
});

if (!ios) {
  test('a call ends the take while timers are stopped, and a quiet room does not', async () => {
    const remove = jest.fn();
    const watch = jest.spyOn(File.prototype, 'watch').mockReturnValueOnce({ remove });
    const touch = jest.spyOn(File.prototype, 'write');
    const { take, recorder } = await start();
    async function hear(metering: number, seconds: number) {
      for (let second = 0; second < seconds; second += 1) {
        recorder.status = { metering, durationMillis: recorder.status.durationMillis + 1000 };
        expect(touch).toHaveBeenCalledTimes(1);
        touch.mockClear();
        await watch.mock.lastCall![0]({} as any);
      }
    }

    await hear(-90, 60);
    await hear(-160, 9);
    await hear(-20, 1);
    await hear(-160, 9);
    expect(recorder.stop).not.toHaveBeenCalled();
    await hear(-160, 1);
    expect(await take.ended).toBe('interrupted');
    expect(remove).toHaveBeenCalled();
  });

  test('the size limit is told from a failure', async () => {
    const { take, recorder } = await start();
    recorder.emit({ isFinished: true, hasError: true, url: recorder.uri });
    expect(await take.ended).toBe('size-limit');
  });

  test('it still records where notifications are refused', async () => {
    jest
      .mocked(requestNotificationPermissionsAsync)
      .mockResolvedValueOnce({ granted: false } as any);
    expect((await start()).recorder.isRecording).toBe(true);
    expect(lastMode()).toMatchObject({ allowsRecording: true, allowsBackgroundRecording: false });
  });
}
