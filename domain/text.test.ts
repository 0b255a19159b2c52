import fc from 'fast-check';
import { expect, test } from 'vitest';

import { defaultTitle, formatBytes, formatDuration } from './format';
import { titleField } from './records/memory';
import { cleanLine, cleanText, fold, initials, listNames, matcherFor, shorten } from './text';

const seeded = { seed: 20270107, numRuns: 300 };
const awkward = fc.constantFrom('\r', '\n', '\u2028', '\0', '\uD83D', '\uDE00', ' ', '\t', '😀');
const anyText = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })) });

test('cleaned text is well formed, stays as it is, and a line holds no break', () => {
  fc.assert(
    fc.property(anyText, (typed) => {
      expect(cleanText(typed).isWellFormed()).toBe(true);
      expect(cleanText(cleanText(typed))).toBe(cleanText(typed));
      expect(cleanLine(typed)).not.toMatch(/[\p{Cc}\u2028\u2029]/u);
    }),
    seeded,
  );
});

test('cleaning keeps paragraphs, joined emoji and direction marks', () => {
  expect(cleanText(' One\r\n\r\nTwo 👨‍👩‍👧 \u200fשלום\n')).toBe('One\n\nTwo 👨‍👩‍👧 \u200fשלום');
});

test('shortened text fits, and is never cut inside a character', () => {
  fc.assert(
    fc.property(anyText.map(cleanText), fc.integer({ min: 1, max: 12 }), (text, max) => {
      expect(shorten(text, max).length).toBeLessThanOrEqual(max);
      expect(shorten(text, max).isWellFormed()).toBe(true);
    }),
    seeded,
  );
});

test.each([
  ['Åsa’s día', "asa's DIA"],
  ['Straße in Łódź', 'lodz strasse'],
  ['ΟΔΟΣ', 'οδός'],
  ['İstanbul', 'istanbul'],
  ['東京の夏', '京の'],
  ['مَرْحَبًا', 'مرحبا'],
])('%s is found by "%s"', (text, query) => {
  expect(matcherFor(query)(fold(text))).toBe(true);
  expect(matcherFor(`${query} zebra`)(fold(text))).toBe(false);
});

test('a title is counted as the rules count it', () => {
  expect(titleField.safeParse('😀'.repeat(60)).success).toBe(true);
  expect(titleField.safeParse('😀'.repeat(61)).success).toBe(false);
  expect(titleField.safeParse(' \n ').error?.issues[0].message).toBe('Give it a title');
});

test('names, lengths and sizes read as people write them', () => {
  expect(['nora  van lind', '(Ada)', '李 明', '😀'].map(initials)).toEqual([
    'NL',
    'A',
    '李明',
    '😀',
  ]);
  expect(listNames(['Ada', 'Jonas', 'Ruth'])).toBe('Ada, Jonas and Ruth');
  expect(listNames(['Ada', 'Jonas', 'Ruth', 'Mateo'])).toBe('Ada, Jonas and 2 others');
  expect([0, 187, 3727].map(formatDuration)).toEqual(['0:00', '3:07', '1:02:07']);
  expect([28, 11 * 2 ** 20, 2.5 * 2 ** 30].map(formatBytes)).toEqual(['1 KB', '11 MB', '2.5 GB']);
  expect(defaultTitle('audio', Date.parse('2027-01-06T23:30Z'), 'Europe/Berlin')).toBe(
    'Voice note, 7 January',
  );
});
