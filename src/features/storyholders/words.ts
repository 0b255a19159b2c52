import { nextBirthday, readBirthday } from '@domain/birthday';
import { formatPhone } from '@domain/contacts/phone';
import { DAY } from '@domain/limits';
import type { Group, Person, PersonContent } from '@domain/records/person';
import { firstName, listNames, plural } from '@domain/text';
import { formatAhead } from '@/lib/dates';
import { dotted } from '@/lib/dotted';

const BIRTHDAY_IS_NEAR = 42 * DAY;
const NO_BREAK_SPACE = '\u00a0';

export const NOT_SAVED = 'Not saved to your account';

export interface Tally {
  /** Sent or waiting. */
  memories: number;
  waiting: number;
}

export function addressLine({ email, phone }: PersonContent): string {
  return dotted(email, phone && formatPhone(phone).replace(/ /g, NO_BREAK_SPACE));
}

/** "Birthday in 5 weeks", or null while it is further off. */
function birthdayLine(person: Person, now = Date.now()): string | null {
  const birthday = readBirthday(person.birthday);
  if (!birthday) return null;
  const today = new Date(now).setHours(0, 0, 0, 0);
  const next = nextBirthday(birthday, today);
  if (next - today > BIRTHDAY_IS_NEAR) return null;
  return `Birthday ${next === today ? 'today' : formatAhead(next, today)}`;
}

function tallyLine(tally: Tally | undefined): string | null {
  if (!tally) return null;
  const memories = plural(tally.memories, 'memory', 'memories');
  if (tally.waiting === tally.memories) return `${memories} waiting`;
  return tally.waiting ? `${memories}, ${tally.waiting} waiting` : memories;
}

/** "Daughter · 9 memories, 2 waiting". */
export function personLine(person: Person, tally?: Tally): string {
  return dotted(person.relationship, birthdayLine(person) ?? tallyLine(tally));
}

export function membersLine({ memberIds }: Group, peopleById: ReadonlyMap<string, Person>): string {
  const names = memberIds.map((id) => firstName(peopleById.get(id)?.name ?? ''));
  return listNames(names, 4) || 'Nobody yet';
}
