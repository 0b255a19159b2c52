import { File, Paths } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { AppState, Platform } from 'react-native';
import { Video } from 'react-native-compressor';
import { emptyPhone, fixture, put } from '../../test/support/phoneFiles';
import { files } from './files';
import { mediaTools } from './mediaTools';

jest.mock('expo-video-thumbnails', () => ({ getThumbnailAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const compressor = jest.mocked(Video.compress);

function compress(original: string, signal = new AbortController().signal) {
  put(Paths.document, original, fixture(original));
  return mediaTools.compressVideo(original, 'work/small.mp4', signal);
}

function compressorGives(name: string) {
  compressor.mockResolvedValue(put(Paths.cache, 'out.mp4', fixture(name)).uri);
}

beforeEach(() => {
  emptyPhone();
  compressor.mockReset();
});

describe('compression', () => {
  test('makes an MP4 within 1080p, and leaves the original', async () => {
    compressorGives('whole.mp4');
    expect(await compress('whole.mov')).toBe(fixture('whole.mp4').length);
    // The picture is 4:3.
    expect(compressor.mock.calls[0][1]).toMatchObject({
      compressionMethod: 'manual',
      maxSize: 1440,
    });
    expect(await files.size('whole.mov')).toBe(fixture('whole.mov').length);
  });

  test.each([
    ['picture', 'blind.mp4'],
    ['sound', 'silent.mp4'],
    ['end', 'short.mp4'],
  ])('a result without the %s is thrown away', async (_lost, result) => {
    compressorGives(result);
    expect(await compress('whole.mov')).toBeNull();
    expect(await files.size('work/small.mp4')).toBeNull();
  });

  test('a small H.264 file is not encoded a second time', async () => {
    expect(await compress('whole.mp4')).toBeNull();
    expect(compressor).not.toHaveBeenCalled();
  });

  test('the original stays put when the compressor hands it back', async () => {
    compressor.mockImplementation(async (uri) => uri);
    expect(await compress('whole.mov')).toBeNull();
    expect(await files.size('whole.mov')).toBe(fixture('whole.mov').length);
  });

  test('on iOS, one that the lock button cut short starts again on return', async () => {
    compressorGives('whole.mp4');
    compressor.mockImplementationOnce(async () => {
      AppState.currentState = 'background';
      jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');
      throw new Error('Operation Interrupted');
    });
    jest.useFakeTimers();
    const size = compress('whole.mov');
    await jest.advanceTimersByTimeAsync(5000);
    expect(compressor).toHaveBeenCalledTimes(1);
    AppState.currentState = 'active';
    await jest.advanceTimersByTimeAsync(1000);
    jest.useRealTimers();
    expect(await size).toBe(Platform.OS === 'ios' ? fixture('whole.mp4').length : null);
  });

  test('cancelling stops the compressor', async () => {
    const controller = new AbortController();
    compressor.mockImplementation(async (_uri, options) => {
      options?.getCancellationId?.('job');
      controller.abort();
      throw new Error('Cancelled');
    });
    expect(await compress('whole.mov', controller.signal)).toBeNull();
    expect(Video.cancelCompression).toHaveBeenCalledWith('job');
  });
});

test('a video gives its poster and length, and goes without a poster that fails', async () => {
  put(Paths.document, 'a.mp4', fixture('whole.mp4'));
  jest
    .mocked(getThumbnailAsync)
    .mockResolvedValueOnce({ uri: put(Paths.cache, 'f.jpg', 'frame').uri, width: 4, height: 3 })
    .mockRejectedValueOnce(new Error('No frame'));
  expect(await mediaTools.makePoster('a.mp4', 'work/poster.jpg')).toBe(5);
  expect(await mediaTools.makePoster('a.mp4', 'work/other.jpg')).toBeNull();
  expect((await mediaTools.measure('a.mp4', 'video')).durationSec).toBeCloseTo(3, 0);
});

describe('a take that was cut off', () => {
  function seal(name: string, bytes: number) {
    put(Paths.document, name, fixture(name).slice(0, bytes));
    return mediaTools.sealTake(name);
  }

  test('voice becomes an M4A of what was said until then', async () => {
    const sealed = await seal('voice.aac', fixture('voice.aac').length / 2);
    expect(sealed).toMatchObject({ extension: 'm4a', durationSec: expect.closeTo(0.5, 1) });
    expect(new File(sealed!.uri).exists).toBe(true);
  });

  test('voice goes as it is where there is no room to copy it', async () => {
    const { uri } = put(Paths.document, 'voice.aac', fixture('voice.aac'));
    jest.spyOn(File.prototype, 'create').mockImplementationOnce(() => {
      throw new Error('No space left');
    });
    expect(await mediaTools.sealTake('voice.aac')).toMatchObject({ uri, extension: 'aac' });
  });

  test('voice in a form that is not known is kept as it is', async () => {
    const { uri } = put(Paths.document, 'voice.aac', new Uint8Array(60_000).fill(7));
    expect(await mediaTools.sealTake('voice.aac')).toMatchObject({ uri });
  });

  test('video is kept, in fragments or even without an index', async () => {
    expect(await seal('fragments.mov', -400)).toMatchObject({
      extension: 'mov',
      durationSec: null,
    });
    const { uri } = put(Paths.document, 'cut.mp4', new Uint8Array(2_000_000));
    expect(await mediaTools.sealTake('cut.mp4')).toMatchObject({ uri });
  });

  test.each([0, 28])('%i bytes are nothing', async (bytes) => {
    expect([await seal('voice.aac', bytes), await seal('whole.mp4', bytes)]).toEqual([null, null]);
    expect(await files.size('voice.aac.m4a')).toBeNull();
  });
});
