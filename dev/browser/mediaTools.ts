import { limits, MB } from '@domain/limits';
import { levelOfSamples, toWaveform } from '@domain/waveform';
import type { MediaTools } from '@/services/mediaTools';
import { handOver, readBlob, readBlobsIn, writeBlob } from './files';

const POSTER_EDGE = 1080;
const PATIENCE_MS = 30_000;
/** A browser decodes a sound whole, in memory, so a longer one goes without a waveform. */
const MAX_DECODED_BYTES = 48 * MB;

function reach(video: HTMLVideoElement, event: 'loadeddata' | 'seeked'): Promise<boolean> {
  return new Promise((resolve, reject) => {
    video.addEventListener(event, () => resolve(true), { once: true });
    video.addEventListener('error', () => resolve(false), { once: true });
    setTimeout(() => reject(new Error('The file did not open in time')), PATIENCE_MS);
  });
}

async function seek(video: HTMLVideoElement, seconds: number): Promise<void> {
  video.currentTime = seconds;
  await reach(video, 'seeked');
}

/** Null where the browser cannot play the file. */
async function inspect<T>(
  blob: Blob,
  look: (video: HTMLVideoElement) => Promise<T>,
): Promise<T | null> {
  const video = document.createElement('video');
  const address = URL.createObjectURL(blob);
  Object.assign(video, { muted: true, preload: 'auto', src: address });
  try {
    return (await reach(video, 'loadeddata')) ? await look(video) : null;
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(address);
  }
}

async function lengthOf(video: HTMLVideoElement): Promise<number | null> {
  // A browser's own recording has no length in its header. Seeking past the end finds it.
  if (video.duration === Infinity) await seek(video, Number.MAX_SAFE_INTEGER);
  return Number.isFinite(video.duration) ? video.duration : null;
}

async function frameOf(video: HTMLVideoElement): Promise<Blob | null> {
  if (video.videoWidth === 0) return null;
  await seek(video, Math.min(0.5, video.duration / 2));
  const scale = Math.min(1, POSTER_EDGE / Math.max(video.videoWidth, video.videoHeight));
  const canvas = new OffscreenCanvas(video.videoWidth * scale, video.videoHeight * scale);
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.82 });
}

async function waveformOf(blob: Blob): Promise<number[]> {
  if (blob.size > MAX_DECODED_BYTES) return [];
  const sound = await new OfflineAudioContext(1, 1, 8000).decodeAudioData(await blob.arrayBuffer());
  const samples = sound.getChannelData(0);
  const step = samples.length / limits.waveformBars;
  return toWaveform(
    Array.from({ length: limits.waveformBars }, (_, bar) =>
      levelOfSamples(samples.subarray(bar * step, (bar + 1) * step)),
    ),
  );
}

export const mediaTools: MediaTools = {
  // Not every browser can encode AAC, so here the original always goes.
  compressVideo: () => Promise.resolve(null),

  async makePoster(source, target) {
    const frame = await inspect(await readBlob(source), frameOf).catch(() => null);
    return frame && writeBlob(target, frame);
  },

  async measure(source, kind) {
    const blob = await readBlob(source);
    const [durationSec, waveform] = await Promise.all([
      inspect(blob, lengthOf).catch(() => null),
      kind === 'audio' ? waveformOf(blob).catch(() => []) : [],
    ]);
    return { durationSec, waveform };
  },

  async sealTake(path) {
    const over = await navigator.locks.request(path, { ifAvailable: true }, Boolean);
    if (!over) throw new Error('Another tab is still recording it');
    const chunks = await readBlobsIn(path);
    if (chunks.length === 0) return null;
    const type = chunks[0]?.type.split(';')[0] ?? '';
    const take = new Blob(chunks, { type });
    return inspect(take, async (video) => ({
      durationSec: await lengthOf(video),
      extension: { 'video/mp4': 'mp4', 'audio/mp4': 'm4a' }[type] ?? 'webm',
      uri: handOver(take),
    }));
  },
};
