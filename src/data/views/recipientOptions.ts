import { SELF_ID, type Audience } from '@domain/recipients';
import { firstName, plural } from '@domain/text';
import type { Directory } from '../people/directory';

/** A person, a group or the owner, as something to tick. */
export interface RecipientOption {
  id: string;
  list: keyof Audience;
  name: string;
  shortName: string;
  detail: string | null;
}

/** Groups, then the owner, then people in order of name. */
export function recipientOptions(directory: Directory, withSelf: boolean): RecipientOption[] {
  const self = withSelf && directory.peopleById.get(SELF_ID);
  const people = self ? [self, ...directory.people] : directory.people;
  return [
    ...directory.groups.map(({ id, name, memberIds }) => ({
      id,
      list: 'groupIds' as const,
      name,
      shortName: name,
      detail: plural(memberIds.length, 'person', 'people'),
    })),
    ...people.map(({ id, name, relationship, email, phone }) => ({
      id,
      list: 'personIds' as const,
      name,
      shortName: firstName(name),
      detail: relationship ?? email ?? phone,
    })),
  ];
}

export function isChosen(audience: Audience, { list, id }: RecipientOption): boolean {
  return audience[list].includes(id);
}

export function toggled(
  { personIds, groupIds }: Audience,
  { list, id }: RecipientOption,
): Audience {
  const audience = { personIds, groupIds };
  const ids = audience[list];
  return {
    ...audience,
    [list]: ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
  };
}

/** The few to offer without a search: people used most recently, one group, then the owner. */
export function suggestOptions(
  options: readonly RecipientOption[],
  recent: readonly Audience[],
  count: number,
): RecipientOption[] {
  const used = [
    ...new Set(recent.flatMap(({ personIds, groupIds }) => [...personIds, ...groupIds])),
  ];
  const ranks = new Map(used.map((id, rank) => [id, rank]));
  const ranked = [...options].sort(
    (a, b) => (ranks.get(a.id) ?? used.length) - (ranks.get(b.id) ?? used.length),
  );
  const groups = ranked.filter(({ list }) => list === 'groupIds');
  const people = ranked.filter(({ list, id }) => list === 'personIds' && id !== SELF_ID);
  const self = ranked.filter(({ id }) => id === SELF_ID);
  return [...people.slice(0, count - Math.min(1, groups.length)), ...groups, ...self].slice(
    0,
    count,
  );
}
