import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lastDayLine, madeLine } from './wording';

const letter = (createdAt: number) => ({ kind: 'text', createdAt, fileName: null }) as const;

test('years are counted from the anniversary, never from the day before', () => {
  const days = fc.record({
    year: fc.integer({ min: 2000, max: 2100 }),
    month: fc.integer({ min: 0, max: 11 }),
    day: fc.integer({ min: 1, max: 28 }),
    years: fc.integer({ min: 12, max: 100 }),
  });
  fc.assert(
    fc.property(days, ({ year, month, day, years }) => {
      const made = letter(Date.UTC(year, month, day, 22));
      const anniversary = Date.UTC(year + years, month, day);
      expect(madeLine(made, anniversary, 'UTC')).toContain(`, ${years} years ago`);
      expect(madeLine(made, anniversary - 1, 'UTC')).toContain(`, ${years - 1} years ago`);
    }),
    { seed: 4 },
  );
});

test('a picked file is not said to have been taken on the day that it was added', () => {
  const createdAt = Date.UTC(2027, 0, 2);
  expect(madeLine({ kind: 'photo', createdAt, fileName: '1962.jpg' }, createdAt, 'UTC')).toBe(
    'Saved 2 January 2027',
  );
});

test('a link that ends at midnight names the day before', () => {
  expect(lastDayLine(Date.UTC(2027, 1, 1), 'UTC')).toBe(
    'This link works until 31 January 2027, 23:59 UTC.',
  );
});
