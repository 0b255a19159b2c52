import { formatAhead, formatDay } from './dates';

const at = (local: string) => new Date(local).getTime();
const now = at('2027-01-07T10:00');

test.each([
  ['2027-01-07T00:00', 'Today'],
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-08T00:00', 'Tomorrow'],
  ['2027-01-03T12:00', '3 Jan'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('%s is the day "%s"', (local, words) => expect(formatDay(at(local), now)).toBe(words));

test.each([
  ['2027-01-06T10:00', 'now'],
  ['2027-01-07T10:01', 'in 1 minute'],
  ['2027-01-07T13:10', 'in 3 hours'],
  ['2027-01-08T09:00', 'tomorrow'],
  ['2027-01-09T09:00', 'in 2 days'],
  ['2027-02-14T09:00', 'in 5 weeks'],
  ['2027-06-21T08:00', 'in 5 months'],
  ['2028-01-07T09:00', 'in 1 year'],
  ['2034-05-09T09:00', 'in 7 years'],
])('%s is "%s"', (local, words) => expect(formatAhead(at(local), now)).toBe(words));
