import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calendarIn, createNamer } from './naming';

const AT = Date.parse('2026-12-31T23:30Z');

test('a name carries the day where the owner lives', () => {
  const name = createNamer(calendarIn('Asia/Tokyo'));
  expect(name('Memories', AT, 'IMG_1.JPG', '.jpg')).toBe('Memories/2027/2027-01-01 IMG_1.jpg');
  expect(name('Memories', AT, 'img_1', '.jpg')).toBe('Memories/2027/2027-01-01 img_1 (2).jpg');
});

test('any titles get names that every disk can hold and tell apart', () => {
  const calendar = calendarIn('UTC');
  const title = fc.oneof(
    fc.constantFrom('a', 'A', 'a (2)', 'a (3)', 'é', 'e\u0301', '..', 'a/b', ''),
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.array(title, { maxLength: 20 }), (titles) => {
      const name = createNamer(calendar);
      const paths = titles.map((each) => name('Memories', AT, each, '.m4a'));
      expect(new Set(paths.map((path) => path.normalize().toLowerCase())).size).toBe(titles.length);
      for (const path of paths) {
        expect(path).toMatch(/^Memories\/2026\/2026-12-31 [^\\/:*?"<>|\p{Cc}]+\.m4a$/u);
        expect(Buffer.byteLength(path)).toBeLessThan(255);
      }
    }),
    { seed: 5 },
  );
});
