import { birthdayIn, nextBirthday, readBirthday } from '@domain/birthday';
import { limits } from '@domain/limits';
import type { Person } from '@domain/records/person';
import { firstName } from '@domain/text';
import dayjs from 'dayjs';

const MORNING = 9;
const MOST_BIRTHDAYS = 3;
const AGES = { '18th birthday': 18, '21st birthday': 21 };
const UNDATED = ['Graduation', 'Wedding day', 'First home', 'First child', 'A hard day'];

export interface Suggestion<At> {
  label: string;
  sendAt: At;
}

type Someone = Pick<Person, 'name' | 'birthday'>;

function morningAfter(now: number, count: number, unit: 'day' | 'year'): number {
  return dayjs(now).add(count, unit).hour(MORNING).startOf('hour').valueOf();
}

export function tomorrowMorning(now: number): number {
  return morningAfter(now, 1, 'day');
}

export function dateShortcuts(people: readonly Someone[], now: number): Suggestion<number>[] {
  const birthdays = people
    .flatMap(({ name, birthday }) => {
      const day = readBirthday(birthday);
      return day
        ? {
            label: `${firstName(name)}’s next birthday`,
            sendAt: nextBirthday(day, now + limits.minLeadMs, MORNING),
          }
        : [];
    })
    .sort((a, b) => a.sendAt - b.sendAt);
  return [
    { label: 'Tomorrow morning', sendAt: tomorrowMorning(now) },
    ...birthdays.slice(0, MOST_BIRTHDAYS),
    { label: 'In 1 year', sendAt: morningAfter(now, 1, 'year') },
    { label: 'In 5 years', sendAt: morningAfter(now, 5, 'year') },
    { label: 'In 10 years', sendAt: morningAfter(now, 10, 'year') },
  ];
}

/** A coming of age has its date where just one recipient has it ahead, and is left out once all are past it. */
export function milestoneSuggestions(
  people: readonly Someone[],
  now: number,
): Suggestion<number | null>[] {
  const ages = Object.entries(AGES).flatMap(([label, age]) => {
    const dates = people.flatMap(({ birthday }) => {
      const day = readBirthday(birthday);
      return day?.year ? birthdayIn(day, day.year + age, MORNING) : [];
    });
    const [first = null, ...others] = new Set(dates.filter((at) => at >= now + limits.minLeadMs));
    if (first === null && people.length > 0 && dates.length === people.length) return [];
    return { label, sendAt: others.length ? null : first };
  });
  return [...ages, ...UNDATED.map((label) => ({ label, sendAt: null }))];
}
