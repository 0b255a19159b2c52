import { limits } from './limits';

const SILENCE_DB = -55;
/** A take that never gets this loud is drawn flat, and is not scaled up into noise. */
const QUIET_LEVEL = 25;

/** Loudness from 0 to 100, from decibels below full scale. */
export function levelOfDecibels(decibels: number): number {
  const share = Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
  return Math.round(100 * share ** 1.6);
}

export function levelOfSamples(samples: Float32Array): number {
  const energy = samples.reduce((sum, sample) => sum + sample * sample, 0);
  return levelOfDecibels(10 * Math.log10(energy / Math.max(1, samples.length)));
}

/** Exactly `bars` values, each the mean of its share of `levels`. */
export function resampleWaveform(levels: readonly number[], bars: number): number[] {
  return Array.from({ length: bars }, (_, bar) => {
    const from = Math.floor((bar * levels.length) / bars);
    const to = Math.max(from + 1, Math.floor(((bar + 1) * levels.length) / bars));
    return levels.slice(from, to).reduce((sum, level) => sum + level, 0) / (to - from);
  });
}

/** The waveform that a memory stores, from levels taken evenly over the recording. */
export function toWaveform(levels: readonly number[]): number[] {
  if (levels.length === 0) return [];
  const bars = resampleWaveform(levels, limits.waveformBars);
  const loudest = Math.max(QUIET_LEVEL, ...bars);
  return bars.map((bar) => Math.round((100 * bar) / loudest));
}
