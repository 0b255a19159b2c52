import { levelOfDecibels } from '@domain/waveform';
import {
  AudioModule,
  AudioQuality,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { MAX_TAKE_BYTES, type Ending, type Progress, type Recording } from '@/services/recording';
import type { Voice } from '@/services/voice';
import { everySecond } from './everySecond';
import { accessOf, answerOf } from './permission';

const WATCH_MS = 250;
/** The meter's reading when every sample is zero, which no live microphone gives for long. */
const MUTED_DB = -160;
const LONGEST_MUTE_SEC = 10;
const android = Platform.OS === 'android';

// A bare AAC stream plays up to wherever it was cut off. An unfinished M4A does not play at all.
const options: RecordingOptions = {
  extension: '.aac',
  directory: 'document',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.MAX },
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: MAX_TAKE_BYTES },
  web: {},
};

/** From Android 13 on, recording behind the lock screen needs leave to show a notification. */
async function mayRecordLocked(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version < 33) return true;
  return (await requestNotificationPermissionsAsync()).granted;
}

function setMode(allowsRecording: boolean, allowsBackgroundRecording = false): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording,
    allowsBackgroundRecording,
  });
}

async function close(recorder: AudioRecorder): Promise<void> {
  await recorder.stop().catch(() => undefined);
  recorder.release();
  // On Android, setting any mode turns on the loudspeaker, and a call may be under way.
  if (!android) await setMode(false).catch(() => undefined);
}

function follow(recorder: AudioRecorder, path: string): Recording {
  let open = true;
  let paused = false;
  let seconds = 0;
  let heardAt = 0;
  let end: (ending: Ending) => void;
  const ending = new Promise<Ending>((resolve) => (end = resolve));

  const listener = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    // Android reports its size limit as an error that comes with a file.
    if (status.hasError) end(status.url ? 'size-limit' : 'failed');
    // There, a take can also be stopped from its notification.
    else end(android ? 'stopped' : 'interrupted');
  });

  function progress(): Progress {
    const status = open ? recorder.getStatus() : null;
    // The recorder's own count goes back to 0 when it stops.
    seconds = Math.max(seconds, (status?.durationMillis ?? 0) / 1000);
    if (status?.metering !== MUTED_DB) heardAt = seconds;
    const level = levelOfDecibels(status?.metering ?? MUTED_DB);
    return { seconds, level, bytes: (seconds * options.bitRate) / 8 };
  }

  // None of this raises an event. For a call, iOS halts the recorder and Android feeds it zeros.
  // The library halts one that may not go on locked, and afterwards restarts even a paused one.
  function watch(): void {
    if (!open) return;
    if (paused && recorder.isRecording) recorder.pause();
    const muted = android && progress().seconds - heardAt >= LONGEST_MUTE_SEC;
    if (!paused && (muted || !recorder.isRecording)) end('interrupted');
  }
  const stopTicks = android ? everySecond(watch) : null;
  const timer = setInterval(watch, WATCH_MS);

  return {
    path,
    progress,
    setPaused(pause) {
      if (!open || pause === paused) return;
      paused = pause;
      if (pause) recorder.pause();
      else if (!recorder.isRecording) recorder.record();
    },
    stop: () => end('stopped'),
    ended: ending.then(async (why) => {
      open = false;
      clearInterval(timer);
      stopTicks?.();
      listener.remove();
      await close(recorder);
      return why;
    }),
  };
}

export const voice: Voice = {
  permission: {
    check: () => getRecordingPermissionsAsync().then(accessOf),
    request: () => requestRecordingPermissionsAsync().then(answerOf),
  },

  async record() {
    await setMode(true, await mayRecordLocked());
    // Not the library's hook: a take must be closed properly even if its screen has gone.
    const native = android ? options.android : options.ios;
    const recorder = new AudioModule.AudioRecorder({ ...options, ...native });
    try {
      await recorder.prepareToRecordAsync();
      recorder.record();
      if (!recorder.isRecording || !recorder.uri) throw new Error('The microphone is in use');
      // The library names the file itself, in a folder of its own inside the document folder.
      return follow(recorder, recorder.uri.split('/').slice(-2).join('/'));
    } catch (error) {
      await close(recorder);
      throw error;
    }
  },
};
