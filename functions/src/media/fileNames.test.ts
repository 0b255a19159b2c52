import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileNameOf } from './fileNames';

const voice = { mediaKey: 'u/media/1/media.m4a', mimeType: 'audio/mp4', fileName: null };
const unknown = { mediaKey: 'u/media/1/media', mimeType: 'application/octet-stream' };

test.each([
  ["Åsa's día 1/2", "Åsa's día 1-2.m4a"],
  ['おばあちゃんへ 👩‍👧', 'おばあちゃんへ 👩‍👧.m4a'],
  ['Who? Me: "at 10:30"', 'Who Me at 10-30.m4a'],
  ['../../notes', '-..-notes.m4a'],
  ['Con', '_Con.m4a'],
  ['???', 'Memory.m4a'],
  ['And then...', 'And then.m4a'],
  ['Two\r\nlines', 'Two lines.m4a'],
  ['Take 3.M4A', 'Take 3.M4A'],
])('the title %j is saved as %j', (title, name) => {
  expect(fileNameOf({ ...voice, title })).toBe(name);
});

test('the bytes give the extension, and the uploaded name only where they told nothing', () => {
  const title = 'Recipes';
  const pdf = { mediaKey: 'u/media/1/media.pdf', mimeType: 'application/pdf' };
  expect(fileNameOf({ ...voice, title, fileName: 'song.exe' })).toBe('Recipes.m4a');
  expect(fileNameOf({ ...pdf, title, fileName: 'scan.jpg' })).toBe('Recipes.pdf');
  expect(fileNameOf({ ...unknown, title, fileName: 'Mine.TXT' })).toBe('Recipes.txt');
  expect(fileNameOf({ ...unknown, title, fileName: null })).toBe('Recipes');
  expect(fileNameOf({ ...unknown, title: 'example.com', fileName: null })).toBe('example.com.bin');
});

test('any title gives a name that every system can save', () => {
  const titles = (['binary', 'grapheme', 'binary-ascii'] as const).map((unit) =>
    fc.string({ unit, maxLength: 120, size: 'max' }),
  );
  fc.assert(
    fc.property(fc.oneof(...titles), (title) => {
      const name = fileNameOf({ ...voice, title });
      expect(name).toMatch(/^(?![ .])[^\p{Cc}\p{Cs}\p{Bidi_Control}/\\?<>:*|"]+\.m4a$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
    }),
    { seed: 4, numRuns: 500 },
  );
});
