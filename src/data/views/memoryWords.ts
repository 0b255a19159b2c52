import type { Audience } from '@domain/recipients';
import type { Memory } from '@domain/records/memory';
import { REMOVED_PERSON } from '@domain/records/person';
import { firstName, listNames, shorten } from '@domain/text';
import { isWaiting } from '@domain/timing';
import { formatDay } from '@/lib/dates';
import type { Directory } from '../people/directory';

const MOST_NAMES = 2;
const LONGEST_NAME = 24;
const LONGEST_MILESTONE = 40;

/** "Family", "Ada and Jonas", "Ada and 3 others". Empty where nobody chosen still exists. */
export function audienceWords(
  { personIds, groupIds }: Audience,
  { peopleById, groupsById }: Directory,
): string {
  const groups = groupIds.flatMap((id) => groupsById.get(id)?.name ?? []);
  const people = personIds.flatMap((id) => peopleById.get(id)?.name ?? []).map(firstName);
  return listNames(
    [...groups, ...people].map((name) => shorten(name, LONGEST_NAME)),
    MOST_NAMES,
  );
}

/** Whom a memory is for or, for a Spark answer that is for nobody yet, whom it is from. */
export function recipientWords(memory: Memory, directory: Directory): string {
  const { recipientIds, source } = memory;
  const names =
    audienceWords(memory, directory) ||
    audienceWords({ personIds: recipientIds, groupIds: [] }, directory);
  if (names) return names;
  if (recipientIds.length > 0 || memory.personIds.length > 0) return REMOVED_PERSON;
  return source ? `From ${firstName(source.personName)}` : 'No one yet';
}

/** When it will go, the milestone that it is held for, or else when it was made. */
export function whenWords(memory: Memory, now?: number): string {
  const { status, sendAt, milestoneLabel, sendsOnArrival, createdAt } = memory;
  if (!isWaiting(status) || sendsOnArrival) return formatDay(createdAt, now);
  if (sendAt !== null) return formatDay(sendAt, now);
  return shorten(milestoneLabel ?? 'No date yet', LONGEST_MILESTONE);
}
