import { timingProblem } from '@domain/timing';
import fc from 'fast-check';

import { dateShortcuts, milestoneSuggestions, tomorrowMorning } from './suggestions';

const local = (text: string) => new Date(text).getTime();
const born = (birthday: string | null) => ({ name: 'Ada Lind', birthday });
const now = local('2027-01-07T23:55');
const eighteenth = (...people: ReturnType<typeof born>[]) =>
  milestoneSuggestions(people, now).find(({ label }) => label === '18th birthday');

test('at five to midnight the suggestion is the next morning', () => {
  expect(tomorrowMorning(now)).toBe(local('2027-01-08T09:00'));
});

test('every shortcut can be saved at the moment it is offered', () => {
  const days = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2033-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(days, fc.option(days), (at, other) => {
      const birthday = `-${(other ?? at).toISOString().slice(4, 10)}`;
      const shortcuts = dateShortcuts([born(birthday)], at.getTime());
      expect(shortcuts).toHaveLength(5);
      for (const { sendAt } of shortcuts) {
        expect(timingProblem({ mode: 'date', sendAt }, at.getTime())).toBeNull();
        expect(new Date(sendAt).getHours()).toBe(9);
      }
    }),
    { seed: 18, numRuns: 300 },
  );
});

test('someone born on 29 February comes of age on the 28th', () => {
  expect(eighteenth(born('2016-02-29'))?.sendAt).toBe(local('2034-02-28T09:00'));
});

test('an 18th birthday is never guessed', () => {
  expect(eighteenth(born('--02-29'))?.sendAt).toBeNull();
  expect(eighteenth(born('2016-02-29'), born('2019-05-09'))?.sendAt).toBeNull();
  expect(eighteenth(born('1950-02-14'))).toBeUndefined();
});
