import fc from 'fast-check';
import { expect, test } from 'vitest';
import { emailField, readEmail } from './email';

test.each([
  'ada@example.com',
  '  Ada@Example.COM\n',
  'ada @ example.com',
  'Ada Lind <ada@example.com>',
  '"Lind, Ada" <Ada@example.com>;',
  '"ada@example.com" <ada@example.com>',
  'ada@example.com<mailto:ada@example.com>',
  'Ada Lind [mailto:ada@example.com]',
  'Ada Lind (ada@example.com)',
  'ada@example.com (home)',
  'mailto:ada@example.com',
  'MAILTO:ada%40example.com?subject=Hello',
  'Email: ada@example.com.',
  'ada@example.com,',
  "'ada@example.com'",
  '“ada@example.com”',
  '\u202aada@example.com\u202c',
  '\ufeffada@exam\u200bple.com\u00a0',
  'ａｄａ＠ｅｘａｍｐｌｅ．ｃｏｍ',
])('reads %j as ada@example.com', (typed) => {
  expect(readEmail(typed)).toEqual({ value: 'ada@example.com', problem: null });
});

test.each([
  ['ada.lind+family@mail.example.co.uk', 'ada.lind+family@mail.example.co.uk'],
  ['Sean.O’Brien@example.ie', "sean.o'brien@example.ie"],
  ['Åsa@Bücher.example', 'åsa@bücher.example'],
])('keeps all of %j', (typed, address) => {
  expect(readEmail(typed).value).toBe(address);
});

test.each(
  [
    ['ada.example.com', /needs an @/],
    ['ada@example', /after the @/],
    ['ada@example,com', /after the @/],
    ['ada@example..com', /after the @/],
    ['@example.com', /before the @/],
    ['ada,lind@example.com', /before the @/],
    ['ada lind@example.com', /without spaces/],
    ['ada@example.co uk', /without spaces/],
    ['ada@example. com', /without spaces/],
    ['ada@example.com, jonas@example.com', /one email address/],
    ['ada@example.com;jonas@example.com', /one email address/],
    ['ada@example.com\r\nCc: jonas@example.com', /one email address/],
    [`${'a'.repeat(250)}@example.com`, /up to 254/],
    ['a'.repeat(100_000), /up to 254/],
  ].map(([typed, problem]) => ({ typed, problem })),
)('says what is wrong with $typed', ({ typed, problem }) => {
  expect(readEmail(typed)).toEqual({ value: null, problem: expect.stringMatching(problem) });
});

test('an empty field is no address, and no error', () => {
  expect(emailField.parse(' \u200e ')).toBeNull();
});

test('whatever is accepted is a single address that reads back as itself', () => {
  const clutter = fc.string({ unit: fc.constantFrom(...'a. ,;:<>"\'@()\n'), maxLength: 2 });
  let accepted = 0;
  fc.assert(
    fc.property(clutter, fc.emailAddress(), clutter, (...parts) => {
      const { value, problem } = readEmail(parts.join(''));
      if (problem) return;
      accepted += 1;
      expect(value).toMatch(/^[^\s@,;<>]+@[^\s@,;<>]+$/);
      expect(readEmail(value).value).toBe(value);
    }),
    { seed: 1, numRuns: 1000 },
  );
  expect(accepted).toBeGreaterThan(300);
});
