import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limits } from './limits';
import { levelOfSamples, toWaveform } from './waveform';

test('any run of levels gives a waveform that a memory can store', () => {
  const levels = fc.array(fc.integer({ min: 0, max: 100 }), {
    minLength: 1,
    maxLength: 500,
    size: 'max',
  });
  fc.assert(
    fc.property(levels, (given) => {
      const bars = toWaveform(given);
      expect(bars).toHaveLength(limits.waveformBars);
      expect(bars.every((bar) => Number.isInteger(bar) && bar >= 0 && bar <= 100)).toBe(true);
    }),
    { seed: 3 },
  );
});

test('the waveform follows the sound, and a hiss is not drawn as speech', () => {
  expect(toWaveform([0, 60])).toEqual([...Array(32).fill(0), ...Array(32).fill(100)]);
  expect(Math.max(...toWaveform([1, 2, 1]))).toBeLessThan(10);
});

test('silence is 0 and full scale is 100', () => {
  expect(
    [[], [0, 0], [1, -1]].map((samples) => levelOfSamples(Float32Array.from(samples))),
  ).toEqual([0, 0, 100]);
});
