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
import { MAX_TAKE_BYTES, type Ending, type Recording } from '@/services/recording';
import type { Voice } from '@/services/voice';
import { accessOf, answerOf } from './permission';

const WATCH_MS = 250;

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
  await setMode(false).catch(() => undefined);
}

function follow(recorder: AudioRecorder, path: string): Recording {
  let open = true;
  let paused = false;
  let seconds = 0;
  let end: (ending: Ending) => void;
  const ending = new Promise<Ending>((resolve) => (end = resolve));

  const listener = recorder.addListener('recordingStatusUpdate', (status) => {
    if (!status.isFinished) return;
    // Android reports its size limit as an error that comes with a file.
    if (status.hasError) end(status.url ? 'size-limit' : 'failed');
    // There, a take can also be stopped from its notification.
    else end(Platform.OS === 'android' ? 'stopped' : 'interrupted');
  });

  // Neither raises an event: iOS halts the recorder for a call, and the library restarts a paused
  // one after any interruption.
  const watch = setInterval(() => {
    if (paused && recorder.isRecording) recorder.pause();
    if (!paused && !recorder.isRecording && Platform.OS === 'ios') end('interrupted');
  }, WATCH_MS);

  return {
    path,
    progress() {
      const status = open ? recorder.getStatus() : null;
      // The recorder's own count goes back to 0 when it stops.
      seconds = Math.max(seconds, (status?.durationMillis ?? 0) / 1000);
      const level = levelOfDecibels(status?.metering ?? -Infinity);
      return { seconds, level, bytes: (seconds * options.bitRate) / 8 };
    },
    setPaused(pause) {
      if (!open || pause === paused) return;
      paused = pause;
      if (pause) recorder.pause();
      else recorder.record();
    },
    stop: () => end('stopped'),
    ended: ending.then(async (why) => {
      open = false;
      clearInterval(watch);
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
    const native = Platform.OS === 'ios' ? options.ios : options.android;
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
