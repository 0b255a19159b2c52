import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { readBirthday } from '../birthday';
import { birthdayField, formatBirthday, plausibleBirthday, readBirthdayText } from './birthdayText';

const NOW = Date.UTC(2027, 0, 7, 12);
const read = (typed) => readBirthdayText(typed, NOW);

afterEach(() => vi.unstubAllEnvs());

test.each([
  '29 February 2016',
  ' 29 feb 2016 ',
  'Feb. 29th, 2016',
  'Monday, the 29th of February 2016',
  '29-FEB-2016',
  '29Feb2016',
  '2016 Feb 29',
  '2016-02-29',
  '2016/2/29',
  '20160229',
  '29022016',
  '2016-02-29T00:00:00Z',
  '2/29/2016 12:00 AM',
  '29/02/2016',
  '29. 2. 2016',
  '2016年2月29日',
  '٢٩/٠٢/٢٠١٦',
])('reads %j', (typed) => {
  expect(read(typed).value).toEqual({ year: 2016, month: 2, day: 29 });
});

test.each(['9 May', 'may 9', '--05-09', '--0509', '5月9日', '5월 9일', '1604-05-09', '9 May 1604'])(
  'reads %j as a day and month alone',
  (typed) => {
    expect(birthdayField.parse(typed)).toBe('--05-09');
  },
);

test.each([
  ['03/04/2016', /could be 3 April 2016 or 4 March 2016/],
  ['3.4.', /could be 3 April or 4 March/],
  ['9 May 56', /four digits/],
  ['25/12/56', /four digits/],
  ['29 February 2015', /February 2015 has only 28 days/],
  ['31 April', /April has only 30 days/],
  ['9 May 2034', /in the future/],
  ['9 May 1016', /Check the year/],
  ['May 2016', /like 9 May 2016/],
  ['13/13/2016', /like 9 May 2016/],
  ['0 May', /like 9 May 2016/],
  ['soon', /like 9 May 2016/],
])('says what is wrong with %j', (typed, problem) => {
  expect(read(typed)).toEqual({ value: null, problem: expect.stringMatching(problem) });
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'an address book’s missing or stand-in year leaves the same day in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    for (const year of [null, 0, 1604])
      expect(formatBirthday(plausibleBirthday({ year, month: 1, day: 1 }, NOW))).toBe('1 January');
    expect(formatBirthday(readBirthday(birthdayField.parse('31 Dec')))).toBe('31 December');
  },
);

test('a birthday reads back as shown, and in numbers it is right or refused, never swapped', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2026-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, fc.boolean(), (date, withYear) => {
      const [month, day] = [date.getUTCMonth() + 1, date.getUTCDate()];
      const birthday = { year: withYear ? date.getUTCFullYear() : null, month, day };
      expect(read(formatBirthday(birthday)).value).toEqual(birthday);
      const clear = day > 12 || day === month;
      for (const order of [`${day}/${month}`, `${month}/${day}`])
        expect(read(`${order}/${birthday.year ?? ''}`).value).toEqual(clear ? birthday : null);
    }),
    { seed: 1, numRuns: 500 },
  );
});
