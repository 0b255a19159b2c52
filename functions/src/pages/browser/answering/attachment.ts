import { MB } from '@domain/limits';
import { sleep } from '@domain/upload/waiting';
import { levelOfSamples, toWaveform } from '@domain/waveform';
import type { AnswerFile } from '../../answer/answerRules';
import { onAny } from '../dom';
import { toWav } from './wav';

export interface Attachment extends AnswerFile {
  blob: Blob;
  poster: Blob | null;
}

/** About a second of a recording, saved as it is made. */
export interface Slice {
  blob: Blob;
  levels: number[];
  endSec: number;
}

const SPEECH_RATE = 24_000;
// Decoded sound is held whole in memory, of which an old phone has little.
const DECODE_LIMIT = { seconds: 20 * 60, bytes: 60 * MB };
const LEAST_BYTES_A_SECOND = 4_000;
const LEVELS = 640;
const POSTER_SIDE = 1_280;
const PATIENCE_MS = 8_000;

function attach(blob: Blob, facts: Partial<Attachment>): Attachment {
  const id = crypto.getRandomValues(new Uint32Array(3)).join('-');
  return { id, blob, name: null, durationSec: null, waveform: [], poster: null, ...facts };
}

/** Null where the sound is too long to hold, or this browser cannot read it. */
async function decode(blob: Blob, seconds: number): Promise<Float32Array | null> {
  if (seconds > DECODE_LIMIT.seconds || blob.size > DECODE_LIMIT.bytes) return null;
  try {
    const decoder = new OfflineAudioContext(1, 1, SPEECH_RATE);
    return (await decoder.decodeAudioData(await blob.arrayBuffer())).getChannelData(0);
  } catch {
    return null;
  }
}

function waveformOf(samples: Float32Array): number[] {
  const step = samples.length / LEVELS;
  return toWaveform(
    Array.from({ length: LEVELS }, (_, at) =>
      levelOfSamples(samples.subarray(at * step, (at + 1) * step)),
    ),
  );
}

function reaches(player: HTMLMediaElement, event: string): Promise<unknown> {
  return Promise.race([
    new Promise((resolve) => onAny(player, [event, 'error'], resolve)),
    sleep(PATIENCE_MS),
  ]);
}

async function frameOf(video: HTMLVideoElement): Promise<Blob | null> {
  video.currentTime = Math.min(1, video.duration / 2);
  await reaches(video, 'seeked');
  if (video.readyState < video.HAVE_CURRENT_DATA) return null;
  const scale = Math.min(1, POSTER_SIDE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = video.videoWidth * scale;
  canvas.height = video.videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.8));
}

/** The server decodes neither sound nor video, so the waveform and the poster are made here. */
export async function fromFile(file: File, name: string | null): Promise<Attachment> {
  if (!/^(audio|video)\//.test(file.type)) return attach(file, { name });
  const src = URL.createObjectURL(file);
  const player = Object.assign(document.createElement('video'), {
    muted: true,
    playsInline: true,
    preload: 'auto',
    src,
  });
  player.load();
  await reaches(player, 'loadedmetadata');
  const durationSec = Number.isFinite(player.duration) ? Math.round(player.duration) : null;
  const poster = player.videoWidth ? await frameOf(player) : null;
  const samples = player.videoWidth
    ? null
    : await decode(file, durationSec ?? file.size / LEAST_BYTES_A_SECOND);
  player.removeAttribute('src');
  player.load();
  URL.revokeObjectURL(src);
  return attach(file, { name, durationSec, poster, waveform: samples ? waveformOf(samples) : [] });
}

export async function fromRecording(slices: Slice[]): Promise<Attachment> {
  // A copy, since slices that were read back from storage are about to be erased there.
  const bytes = await new Blob(slices.map(({ blob }) => blob)).arrayBuffer();
  const recorded = new Blob([bytes], { type: slices[0]?.blob.type });
  const seconds = slices[slices.length - 1]?.endSec ?? 0;
  // An iPhone cannot play what browsers without AAC record. Everything plays a WAV.
  const samples = recorded.type.includes('mp4') ? null : await decode(recorded, seconds);
  return attach(samples ? toWav(samples, SPEECH_RATE) : recorded, {
    durationSec: Math.round(seconds),
    waveform: toWaveform(slices.flatMap(({ levels }) => levels)),
  });
}
