import fc from 'fast-check';
import { expect, test } from 'vitest';

import { DAY, MINUTE } from './limits';
import { planFor, timingOf, timingProblem, type Timing } from './timing';

const now = Date.parse('2027-01-07T12:00Z');
const sendAt = fc.integer({ min: now, max: now + 20 * 365 * DAY });
const timings: fc.Arbitrary<Timing> = fc.oneof(
  fc.constant({ mode: 'draft' }),
  fc.constant({ mode: 'now' }),
  fc.record({ mode: fc.constant('date'), sendAt }),
  fc.record({
    mode: fc.constant('milestone'),
    label: fc.constant('Wedding day'),
    sendAt: fc.option(sendAt),
  }),
);

test('a stored plan gives back the timing that was chosen', () => {
  fc.assert(
    fc.property(timings, (timing) => void expect(timingOf(planFor(timing, now))).toEqual(timing)),
    { seed: 3 },
  );
});

test('a milestone is held without a date, and scheduled with one', () => {
  expect(planFor({ mode: 'milestone', label: 'Wedding day', sendAt: null }, now).status).toBe(
    'held',
  );
  expect(planFor({ mode: 'milestone', label: 'Wedding day', sendAt: now + DAY }, now).status).toBe(
    'scheduled',
  );
});

test('a date is from five minutes to a hundred years after it is chosen', () => {
  const ahead = (ms: number) => timingProblem({ mode: 'date', sendAt: now + ms }, now);
  expect(ahead(5 * MINUTE - 1)).toBe('Choose a time at least 5 minutes from now');
  expect(ahead(5 * MINUTE)).toBeNull();
  expect(ahead(99 * 365 * DAY)).toBeNull();
  expect(ahead(101 * 365 * DAY)).toBe('Choose a date within 100 years');
});
