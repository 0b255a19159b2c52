import { limits, MB } from '@domain/limits';
import { Refusal } from '@domain/refusal';
import { levelOfSamples } from '@domain/waveform';
import type { Slice } from './attachment';

export interface Recorder {
  stop(): void;
  /** Also resolves when a call takes the microphone, with all that was said until then. */
  finished: Promise<Slice[]>;
}

interface Listeners {
  onLevel(level: number, seconds: number): void;
  onSlice(index: number, slice: Slice): void;
}

const AAC = 'audio/mp4;codecs=mp4a.40.2';
const SLICE_MS = 1_000;
const LEVEL_MS = 100;

function cannotRecord(why: string): Refusal {
  return new Refusal(
    'failed-precondition',
    `${why} You can write your answer or add a file instead.`,
  );
}

async function openMicrophone(): Promise<MediaStream> {
  if (!navigator.mediaDevices || typeof MediaRecorder === 'undefined')
    throw cannotRecord('This browser cannot record.');
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: true });
  } catch (error) {
    const denied = error instanceof DOMException && error.name === 'NotAllowedError';
    throw cannotRecord(
      denied
        ? 'This page is not allowed to use the microphone. Your browser’s settings can allow it.'
        : 'No microphone could be started.',
    );
  }
}

export async function startRecorder(listeners: Listeners): Promise<Recorder> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(
    stream,
    MediaRecorder.isTypeSupported(AAC) ? { mimeType: AAC } : {},
  );
  const context = new AudioContext();
  const meter = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(meter);

  const samples = new Float32Array(meter.fftSize);
  const slices: Slice[] = [];
  const levels: number[] = [];
  const startedAt = performance.now();
  const seconds = (): number => (performance.now() - startedAt) / 1000;
  let bytes = 0;

  function stop(): void {
    if (recorder.state !== 'inactive') recorder.stop();
  }

  const metering = setInterval(() => {
    meter.getFloatTimeDomainData(samples);
    const level = levelOfSamples(samples);
    levels.push(level);
    listeners.onLevel(level, seconds());
  }, LEVEL_MS);

  recorder.addEventListener('dataavailable', ({ data }) => {
    const slice = { blob: data, levels: levels.splice(0), endSec: seconds() };
    listeners.onSlice(slices.push(slice) - 1, slice);
    bytes += data.size;
    if (bytes > limits.answerBytes - MB) stop();
  });

  const finished = new Promise<Slice[]>((resolve) => {
    recorder.addEventListener('stop', () => {
      clearInterval(metering);
      for (const track of stream.getTracks()) track.stop();
      void context.close();
      resolve(slices);
    });
  });

  recorder.start(SLICE_MS);
  return { stop, finished };
}
