import { SELF_ID, selfAsPerson } from '@domain/recipients';
import type { Group, Person } from '@domain/records/person';
import type { StoreApi } from 'zustand/vanilla';
import { withMembers, type OutboxState } from '../outbox/state';
import type { SignedIn } from '../session/device';
import { derive, type Derived } from '../sync/derived';
import type { Mirrors } from '../sync/mirror';

/** The owner's people and groups, with this phone's changes on top. Lists are in order of name. */
export interface Directory {
  people: readonly Person[];
  /** `memberIds` holds only people who still exist. */
  groups: readonly Group[];
  /** Also holds the owner, named "Me", under SELF_ID. */
  peopleById: ReadonlyMap<string, Person>;
  groupsById: ReadonlyMap<string, Group>;
}

const collator = new Intl.Collator(undefined, { sensitivity: 'base' });

export function byName<T extends { name: string }>(records: Iterable<T>): T[] {
  return [...records].sort((a, b) => collator.compare(a.name, b.name));
}

export function deriveDirectory(
  { uid, email }: SignedIn,
  mirrors: Mirrors,
  outbox: StoreApi<OutboxState>,
): Derived<Directory> {
  return derive(
    [mirrors.people.store, mirrors.groups.store, outbox],
    () => [
      mirrors.people.store.getState().records,
      mirrors.groups.store.getState().records,
      outbox.getState().people,
      outbox.getState().groups,
    ],
    (knownPeople, knownGroups, changedPeople, changedGroups) => {
      const peopleById = new Map(knownPeople);
      for (const [id, { content, createdAt }] of Object.entries(changedPeople)) {
        const fresh = {
          id,
          ownerId: uid,
          pushUserId: null,
          pushAddress: null,
          createdAt: createdAt ?? 0,
          updatedAt: 0,
        };
        peopleById.set(id, { ...fresh, ...knownPeople.get(id), ...content });
      }
      const groupsById = new Map(knownGroups);
      for (const [id, { name, members, createdAt }] of Object.entries(changedGroups)) {
        const known = knownGroups.get(id) ?? {
          id,
          ownerId: uid,
          memberIds: [],
          createdAt: createdAt ?? 0,
          updatedAt: 0,
        };
        groupsById.set(id, { ...known, name, memberIds: withMembers(known.memberIds, members) });
      }
      for (const [id, group] of groupsById) {
        groupsById.set(id, {
          ...group,
          memberIds: group.memberIds.filter((member) => peopleById.has(member)),
        });
      }
      const people = byName(peopleById.values());
      peopleById.set(SELF_ID, selfAsPerson({ uid, email, name: 'Me' }));
      return { people, groups: byName(groupsById.values()), peopleById, groupsById };
    },
  );
}
