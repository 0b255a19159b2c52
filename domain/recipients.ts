import type { Memory } from './records/memory';
import { personSchema, type Group, type Person } from './records/person';

/** Stands for the owner among a memory's `personIds`. No stored person has this id. */
export const SELF_ID = 'me';

/** The owner as a recipient, at the address that they sign in with. */
export function selfAsPerson(owner: { uid: string; name: string; email: string | null }): Person {
  return personSchema.parse({
    id: SELF_ID,
    ownerId: owner.uid,
    name: owner.name,
    email: owner.email,
  });
}

export type Audience = Pick<Memory, 'personIds' | 'groupIds'>;

type Groups = ReadonlyMap<string, Pick<Group, 'memberIds'>>;

/** Everyone chosen, directly or through a group, once each and in the order chosen. */
export function audienceIds(audience: Audience, groups: Groups): string[] {
  const members = audience.groupIds.flatMap((groupId) => groups.get(groupId)?.memberIds ?? []);
  return [...new Set([...audience.personIds, ...members])];
}

/** Those of the audience who still exist. */
export function resolveAudience<P>(
  audience: Audience,
  groups: Groups,
  people: ReadonlyMap<string, P>,
): P[] {
  return audienceIds(audience, groups).flatMap((personId) => {
    const person = people.get(personId);
    return person ? [person] : [];
  });
}

/** Whom a sent memory went to, or whom an unsent one would go to today. */
export function recipientIdsOf(
  memory: Audience & Pick<Memory, 'recipientIds'>,
  groups: Groups,
): string[] {
  return memory.recipientIds.length ? memory.recipientIds : audienceIds(memory, groups);
}
