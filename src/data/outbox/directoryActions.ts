import type { GroupContent, PersonContent } from '@domain/records/person';
import type { ProfileChange } from '@domain/records/user';
import { requireConnection } from '../server/errors';
import type { OutboxContext } from './context';
import { DIRECTORY_KEY, pushDirectory } from './directoryJobs';
import { withMembers, without } from './state';

export interface DirectoryActions {
  /** Adds those without an id and changes the others, at once and offline too. Returns their ids. */
  savePeople(people: readonly (PersonContent & { id?: string })[]): string[];
  saveGroup(group: GroupContent & { id?: string }): string;
  /** Needs a connection, unless they have never left this phone. They leave their groups too. */
  removePerson(personId: string): Promise<void>;
  removeGroup(groupId: string): Promise<void>;
  /** Resolves once the server has every change to people and groups. Needs a connection. */
  syncDirectory(): Promise<void>;
  changeProfile(change: ProfileChange): void;
}

export function directoryActions(context: OutboxContext): DirectoryActions {
  const {
    storage: { store },
    activity,
    runner,
    remote,
    clock,
    newId,
    isOnline,
  } = context;

  function forgetRefusals(): void {
    activity.setState({ refusedIds: [] });
  }

  function membersOf(groupId: string): string[] {
    return withMembers(
      remote.knownGroups().get(groupId)?.memberIds ?? [],
      store.getState().groups[groupId]?.members ?? {},
    );
  }

  function saveGroup({ id: givenId, name, memberIds }: GroupContent & { id?: string }): string {
    const id = givenId ?? newId();
    const waiting = store.getState().groups[id];
    const before = new Set(membersOf(id));
    const after = new Set(memberIds);
    const members = { ...waiting?.members };
    for (const personId of [...before, ...after]) {
      if (before.has(personId) !== after.has(personId)) members[personId] = after.has(personId);
    }
    const createdAt = givenId ? (waiting?.createdAt ?? null) : clock();
    forgetRefusals();
    store.setState(({ groups }) => ({ groups: { ...groups, [id]: { name, members, createdAt } } }));
    return id;
  }

  function remove(section: 'people' | 'groups', id: string): Promise<void> {
    return runner.exclusive(DIRECTORY_KEY, async () => {
      const madeHere = Boolean(store.getState()[section][id]?.createdAt);
      if (!madeHere) requireConnection(isOnline());
      if (isOnline()) await remote.remove(section, id);
      store.setState((state) => ({ [section]: without<unknown>(state[section], [id]) }));
    });
  }

  return {
    savePeople(changed) {
      const people = { ...store.getState().people };
      const ids = changed.map(
        ({ id: givenId, name, relationship, email, phone, birthday, notes }) => {
          const id = givenId ?? newId();
          const createdAt = givenId ? (people[id]?.createdAt ?? null) : clock();
          people[id] = {
            content: { name, relationship, email, phone, birthday, notes },
            createdAt,
          };
          return id;
        },
      );
      forgetRefusals();
      store.setState({ people });
      return ids;
    },
    saveGroup,
    async removePerson(personId) {
      await remove('people', personId);
      const groups = new Map<string, { name: string }>([
        ...remote.knownGroups(),
        ...Object.entries(store.getState().groups),
      ]);
      for (const [id, { name }] of groups) {
        const memberIds = membersOf(id);
        if (memberIds.includes(personId))
          saveGroup({ id, name, memberIds: memberIds.filter((member) => member !== personId) });
      }
    },
    removeGroup: (groupId) => remove('groups', groupId),
    async syncDirectory() {
      requireConnection(isOnline());
      await runner.exclusive(DIRECTORY_KEY, () => pushDirectory(context));
    },
    changeProfile: (change) =>
      store.setState(({ profile }) => ({ profile: { ...profile, ...change } })),
  };
}
