import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/max';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { countries, countryName } from './countries';
import { formatPhone, isNational, readPhone } from './phone';

const LONDON = '+442079460958';

test.each([
  '020 7946 0958',
  '(020) 7946-0958',
  '020.7946.0958',
  '020/7946 0958',
  '020\u00a07946\u20110958',
  '2079460958',
  '٠٢٠ ٧٩٤٦ ٠٩٥٨',
  '०२० ७९४६ ०९५८',
  'Home: 020 7946 0958.',
])('reads the national %j in the country given', (typed) => {
  expect(readPhone(typed, 'GB').value).toBe(LONDON);
  expect(isNational(typed)).toBe(true);
});

test.each([
  '+44 20 7946 0958',
  '+44 (0)20 7946 0958',
  '(+44) 020 7946 0958',
  '0044 20 7946 0958',
  '00 44 (0) 20 7946 0958',
  '+0044 20 7946 0958',
  'tel:+44-20-7946-0958',
  'tel:%2B44%2020%207946%200958',
  "'+442079460958",
  '\u202a+44 20 7946 0958\u202c',
  '\u200e＋４４ ２０ ７９４６ ０９５８',
  '+۴۴ ۲۰ ۷۹۴۶ ۰۹۵۸',
  'Mobile +44 20 7946 0958 (evenings)',
])('reads %j alike in every country', (typed) => {
  for (const country of ['GB', 'US', 'AU', 'JP', 'DE'])
    expect(readPhone(typed, country).value).toBe(LONDON);
  expect(isNational(typed)).toBe(false);
});

test('knows how each country dials abroad, and which keep their zero', () => {
  expect(readPhone('011 44 20 7946 0958', 'US').value).toBe(LONDON);
  expect(readPhone('0011 44 20 7946 0958', 'AU').value).toBe(LONDON);
  expect(readPhone('+39 02 1234 5678', 'GB').value).toBe('+390212345678');
});

test('a national number from elsewhere names the country assumed, and reads once that is changed', () => {
  expect(readPhone('(415) 555-2671', 'GB').problem).toMatch(/United Kingdom.*change the country/);
  expect(readPhone('(415) 555-2671', 'US').value).toBe('+14155552671');
});

test('a range that is not known yet is accepted only where it is written the local way', () => {
  expect(readPhone('07700 900123', 'GB').value).toBe('+447700900123');
  expect(readPhone('06 39 98 12 34', 'FR').value).toBe('+33639981234');
  for (const [typed, country] of [
    ['(202) 555-0143', 'GB'],
    ['06 39 98 12 34', 'GB'],
    ['06 39 98 12 34', 'US'],
    ['1234567890', 'US'],
  ])
    expect(readPhone(typed, country).problem).toMatch(/change the country/);
});

test.each([
  ['+44 20', /too few/],
  ['+44 7400 12345', /a digit is missing/],
  ['+999 1234 5678', /No country/],
  ['020 7946 O958', /without letters/],
  ['4.42079E+11', /without letters/],
  ['ask Ruth', /without letters/],
  ['020 7946 0958 ext. 12', /extension/],
  ['+49 30 123456,12', /extension/],
  ['020 7946 0958 / 020 7946 0959', /one phone number/],
])('says what is wrong with %j', (typed, problem) => {
  expect(readPhone(typed, 'GB')).toEqual({ value: null, problem: expect.stringMatching(problem) });
});

test('every country has a name, and its mobile numbers read back however they are written', () => {
  expect([...countries].sort()).toEqual(getCountries().sort());
  for (const country of countries) {
    const example = getExampleNumber(country, examples);
    expect(countryName(country)).not.toBe(country);
    expect(readPhone(example.formatNational(), country).value).toBe(example.number);
    expect(readPhone(formatPhone(example.number), 'GB').value).toBe(example.number);
    expect(readPhone(example.number.replace('+', '00'), 'US').value).toBe(example.number);
  }
});

test('any text gives a number that reads back as itself, or a reason', () => {
  const typed = fc.string({
    unit: fc.constantFrom(...'01234567890123456789 -x('),
    minLength: 6,
    maxLength: 14,
  });
  fc.assert(
    fc.property(
      fc.constantFrom('', '+', '00'),
      typed,
      fc.constantFrom(...countries),
      (start, rest, country) => {
        const { value, problem } = readPhone(start + rest, country);
        if (value === null) return void expect(problem).toMatch(/\w+ \w+/);
        expect(value).toMatch(/^\+[1-9]\d{1,14}$/);
        expect(readPhone(formatPhone(value), 'GB').value).toBe(value);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
