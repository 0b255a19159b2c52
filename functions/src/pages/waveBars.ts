import { resampleWaveform } from '@domain/waveform';

export const BARS = 40;

/** A waveform as upright lines in a 100 by 100 box. One that was never measured is a level row. */
export function barPaths(waveform: number[]): string[] {
  const levels = resampleWaveform(waveform, BARS);
  return Array.from({ length: BARS }, (_, bar) => {
    const height = Math.max(4, Math.round(levels[bar] ?? 0));
    return `M${((bar + 0.5) * 100) / BARS} ${50 - height / 2}v${height}`;
  });
}
