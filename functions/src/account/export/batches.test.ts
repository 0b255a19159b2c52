import fc from 'fast-check';
import { expect, test } from 'vitest';
import { batchByWeight } from './batches';

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

test('batches keep every item in order, and each is as full as the limit allows', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(15), { minLength: 1 }), (weights) => {
      const batches = batchByWeight(weights, (weight) => weight, 10);
      expect(batches.flat()).toEqual(weights);
      batches.forEach((batch, index) => {
        expect(batch.length === 1 || (batch.length > 1 && sum(batch) <= 10)).toBe(true);
        expect(sum(batch) + (batches[index + 1]?.[0] ?? Infinity)).toBeGreaterThan(10);
      });
    }),
    { seed: 5 },
  );
});
