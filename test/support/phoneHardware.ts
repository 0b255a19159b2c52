// For Jest: the native side of the libraries that ship no mock of their own. Import it first.
import { AccessibilityInfo } from 'react-native';

// Animations only cost time here.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(100),
  };
});

jest.mock('@react-native-community/datetimepicker', () => () => null);

jest.mock('expo-crypto', () => require('node:crypto'));

jest.mock('expo-contacts', () => ({
  ContactField: {},
  getPermissionsAsync: async () => ({ granted: true }),
  Contact: {
    getAllDetails: async () => [
      { id: '1', fullName: 'Ruth Adler', phones: [{ number: '+44 20 7946 0958' }] },
      { id: '2' },
    ],
  },
}));

jest.mock('react-native-compressor', () => ({}));

jest.mock('react-native-vision-camera', () => {
  const { useEffect } = require('react');
  const { Paths } = require('expo-file-system');
  const { fixture, put } = require('./phoneFiles');
  return {
    VisionCamera: { cameraPermissionStatus: 'authorized' },
    Camera: ({ onStarted }: any) => useEffect(onStarted, []),
    useCameraDevice: (id: string) => id,
    usePhotoOutput: () => ({
      capturePhotoToFile: async () => ({
        filePath: new URL(put(Paths.cache, 'photo.jpg', new Uint8Array(999)).uri).pathname,
      }),
    }),
    useVideoOutput: () => ({
      getSupportedVideoCodecs: () => [],
      async createRecorder({ filePath }: any) {
        put(`file://${filePath}`, '', fixture('whole.mp4'));
        let finish: () => void;
        return {
          startRecording: async (onFinish: () => void) => (finish = onFinish),
          stopRecording: async () => finish(),
        };
      },
    }),
  };
});

function mockPlayer() {
  return {
    isLoaded: true,
    status: 'readyToPlay',
    play() {},
    pause() {},
    addListener: () => ({ remove() {} }),
  };
}

jest.mock('expo-video', () => ({ useVideoPlayer: mockPlayer, VideoView: () => null }));

jest.mock('expo-audio', () => {
  const { Paths } = require('expo-file-system');
  const { fixture, put } = require('./phoneFiles');
  const allow = async () => ({ granted: true });
  return {
    AudioQuality: {},
    IOSOutputFormat: {},
    getRecordingPermissionsAsync: allow,
    requestNotificationPermissionsAsync: allow,
    setAudioModeAsync: async () => {},
    useAudioPlayer: mockPlayer,
    AudioModule: {
      AudioRecorder: class {
        uri = put(Paths.document, 'Audio/take.aac', fixture('voice.aac')).uri;
        isRecording = true;
        addListener = () => ({ remove() {} });
        getStatus = () => ({ durationMillis: 1000, metering: -20 });
        async prepareToRecordAsync() {}
        record() {}
        async stop() {}
        release() {}
      },
    },
  };
});
