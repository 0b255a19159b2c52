import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { AppState, Platform } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { Lens } from '@/services/camera';
import { MAX_TAKE_BYTES } from '@/services/recording';
import { camera } from './camera';

jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/a b.jpg' }),
  })),
  useVideoOutput: jest.fn(),
  VisionCamera: { cameraPermissionStatus: 'restricted', requestCameraPermission: async () => true },
}));

const ios = Platform.OS === 'ios';
const shown = () => jest.mocked(Camera).mock.lastCall![0] as any;

function open(mode: 'video' | 'photo', cameras = ['front', 'back']) {
  const recorder: any = {
    recordedDuration: NaN,
    recordedFileSize: 0,
    startRecording: async (finish: unknown, fail: unknown) =>
      Object.assign(recorder, { finish, fail }),
    stopRecording: async () => recorder.finish('', 'stopped'),
  };
  const output = {
    getSupportedVideoCodecs: () => ['h265', 'h264'],
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder),
  };
  jest.mocked(useVideoOutput).mockReturnValue(output as any);
  jest
    .mocked(useCameraDevice)
    .mockImplementation((id): any => (cameras.includes(id) ? { id } : undefined));
  const ref = createRef<Lens>();
  const onStatus = jest.fn();
  render(<camera.Viewfinder ref={ref} mode={mode} facing="front" onStatus={onStatus} />);
  return { lens: ref.current!, output, recorder, onStatus };
}

test('video is H.264 with sound, written into the account’s folder, within the limit', async () => {
  const { lens, output, recorder } = open('video');
  const take = await lens.record('nora/takes/1');
  expect(take.path).toBe(ios ? 'nora/takes/1.mov' : 'nora/takes/1.mp4');
  expect(useVideoOutput).toHaveBeenCalledWith(expect.objectContaining({ enableAudio: true }));
  expect(output.setOutputSettings.mock.calls).toEqual(ios ? [[{ codec: 'h264' }]] : []);
  expect(output.createRecorder).toHaveBeenCalledWith({
    filePath: `/mock/document/${take.path}`,
    maxFileSize: MAX_TAKE_BYTES,
  });
  expect(take.progress().seconds).toBe(0);
  recorder.recordedDuration = 12;
  expect(take.progress().seconds).toBe(12);
  take.stop();
  expect(await take.ended).toBe('stopped');
});

test.each<[string, (recorder: any) => void, string]>([
  ['the size limit', (recorder) => recorder.finish('', 'max-file-size-reached'), 'size-limit'],
  ['a stop that nobody asked for', (recorder) => recorder.finish('', 'stopped'), 'interrupted'],
  ['an error', (recorder) => recorder.fail(new Error('-11818')), 'interrupted'],
  ['a call', () => shown().onInterruptionStarted(), 'interrupted'],
  [
    'the lock button',
    () => jest.mocked(AppState.addEventListener).mock.lastCall![1]('background'),
    'interrupted',
  ],
])('%s ends the take, and says why', async (_cause, happen, ending) => {
  const { lens, recorder } = open('video');
  const take = await lens.record('nora/takes/1');
  await act(async () => happen(recorder));
  expect(await take.ended).toBe(ending);
});

test('a take can be flipped only where it would still outlive the app', () => {
  open('video');
  expect(camera.flipsWhileRecording).toBe(!ios);
  expect(jest.mocked(useVideoOutput).mock.lastCall).toMatchObject([
    { enablePersistentRecorder: !ios },
  ]);
});

test('a photo is a JPEG, and leaves the microphone alone', async () => {
  const { lens, output } = open('photo');
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
  expect(shown().outputs).not.toContain(output);
  expect(await lens.takePhoto()).toBe('file:///tmp/a%20b.jpg');
});

test('a phone with one camera uses it, and one with none says so', () => {
  jest.useFakeTimers();
  open('photo', ['back']);
  expect(shown().device).toEqual({ id: 'back' });
  const { onStatus } = open('photo', []);
  jest.runOnlyPendingTimers();
  expect(onStatus).toHaveBeenCalledWith('unavailable');
  jest.useRealTimers();
});

test('a restricted camera counts as denied', async () => {
  expect([await camera.permission.check(), await camera.permission.request()]).toEqual([
    'denied',
    'granted',
  ]);
});
