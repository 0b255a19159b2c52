import { Platform } from 'react-native';
import type { CameraVideoOutput, RecorderFileType } from 'react-native-vision-camera';
import { MAX_TAKE_BYTES, type Ending, type Recording } from '@/services/recording';
import { fileAt } from './files';

/**
 * iOS writes QuickTime whatever the file is called, with an index every ten seconds, so that a
 * take outlives the app. Compression then makes an MP4 of it.
 */
export const VIDEO_TYPE: RecorderFileType = Platform.OS === 'ios' ? 'mov' : 'mp4';

export interface VideoRecording extends Recording {
  interrupt(): void;
}

export async function recordVideo(
  output: CameraVideoOutput,
  stem: string,
): Promise<VideoRecording> {
  // Should compression fail, the original goes, and few browsers play iOS's default of HEVC.
  if (Platform.OS === 'ios' && output.getSupportedVideoCodecs().includes('h264')) {
    await output.setOutputSettings({ codec: 'h264' });
  }
  const path = `${stem}.${VIDEO_TYPE}`;
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  const recorder = await output.createRecorder({
    filePath: decodeURIComponent(new URL(file.uri).pathname),
    maxFileSize: MAX_TAKE_BYTES,
  });

  let asked: Ending | null = null;
  let seconds = 0;
  let settle: (ending: Ending) => void;
  const ended = new Promise<Ending>((resolve) => (settle = resolve));

  function end(why: Ending): void {
    if (asked) return;
    asked = why;
    // It refuses only if the take is ending already, and then one of the callbacks follows.
    recorder.stopRecording().catch(() => undefined);
  }

  // The lock button or a call comes as a plain finish on Android and as an error on iOS. Both
  // leave a whole file.
  await recorder.startRecording(
    (_path, reason) =>
      settle(reason === 'max-file-size-reached' ? 'size-limit' : (asked ?? 'interrupted')),
    () => settle('interrupted'),
  );

  return {
    path,
    ended,
    progress() {
      // The recorder's own count is NaN before the first frame, and 0 once it stops.
      seconds = Math.max(seconds, recorder.recordedDuration || 0);
      return { seconds, bytes: recorder.recordedFileSize, level: 0 };
    },
    stop: () => end('stopped'),
    interrupt: () => end('interrupted'),
  };
}
