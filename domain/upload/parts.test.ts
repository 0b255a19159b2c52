import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONGEST_RUN, missingRuns, partCount, runAt } from './parts';

const layouts = fc.record({
  sizeBytes: fc.integer({ min: 1, max: 900 }),
  partBytes: fc.constant(3),
});
const lengths = fc.integer({ min: 1, max: 2 * LONGEST_RUN });

test('the missing runs hold each byte that is not stored once, however their length changes', () => {
  const stored = fc.uniqueArray(fc.integer({ min: 1, max: 300 }), { maxLength: 40 });
  fc.assert(
    fc.property(layouts, stored, fc.array(lengths, { minLength: 1 }), (layout, numbers, most) => {
      const have = new Set(numbers.filter((number) => number <= partCount(layout)));
      const sent: number[] = [];
      for (const run of missingRuns(layout, have, () => most[sent.length % most.length]))
        sent.push(...Array.from({ length: run.sizeBytes }, (_, index) => run.offset + index));

      const all = Array.from({ length: layout.sizeBytes }, (_, offset) => offset);
      expect(sent).toEqual(all.filter((offset) => !have.has(Math.floor(offset / 3) + 1)));
    }),
    { seed: 6 },
  );
});

test('two runs either do not meet, or one holds the other', () => {
  const start = fc.tuple(fc.integer({ min: 1, max: 70 }), lengths);
  fc.assert(
    fc.property(start, start, (...starts) => {
      const [a, b] = starts
        .map(([number, most]) => runAt({ sizeBytes: 900, partBytes: 3 }, number, most))
        .sort((x, y) => x.offset - y.offset || y.sizeBytes - x.sizeBytes);
      const end = a.offset + a.sizeBytes;
      expect(b.offset >= end || b.offset + b.sizeBytes <= end).toBe(true);
    }),
    { seed: 6, numRuns: 1_000 },
  );
});
