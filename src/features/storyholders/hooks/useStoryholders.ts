import { useMemo, useState } from 'react';
import { contactMatcher, personSearchText, searchText } from '@domain/contacts/search';
import { recipientIdsOf } from '@domain/recipients';
import type { Group, Person } from '@domain/records/person';
import { isWaiting } from '@domain/timing';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';
import type { Tally } from '../words';

type Tab = 'people' | 'groups';

interface Storyholders {
  tab: Tab;
  setTab: (tab: Tab) => void;
  query: string;
  search: (query: string) => void;
  people: Person[];
  groups: Group[];
  tallies: ReadonlyMap<string, Tally>;
}

interface Indexed<T> {
  record: T;
  text: string;
}

function matching<T>(index: Indexed<T>[], query: string): T[] {
  const matches = contactMatcher(query);
  return index.filter(({ text }) => matches(text)).map(({ record }) => record);
}

function useTallies(): ReadonlyMap<string, Tally> {
  const memories = useMemories();
  const { groupsById } = useDirectory();
  return useMemo(() => {
    const tallies = new Map<string, Tally>();
    for (const memory of memories) {
      const waits = isWaiting(memory.status);
      if (!waits && memory.status !== 'sent') continue;
      for (const personId of recipientIdsOf(memory, groupsById)) {
        const tally = tallies.get(personId) ?? { memories: 0, waiting: 0 };
        tallies.set(personId, {
          memories: tally.memories + 1,
          waiting: tally.waiting + Number(waits),
        });
      }
    }
    return tallies;
  }, [memories, groupsById]);
}

export function useStoryholders(): Storyholders {
  const directory = useDirectory();
  const [tab, setTab] = useState<Tab>('people');
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => ({
      people: directory.people.map((record) => ({ record, text: personSearchText(record) })),
      groups: directory.groups.map((record) => {
        const members = record.memberIds.map((id) => directory.peopleById.get(id)?.name ?? null);
        return { record, text: searchText([record.name, ...members]) };
      }),
    }),
    [directory],
  );

  /** One field searches both tabs, so it turns to the only one that has a match. */
  function search(typed: string): void {
    const anyPerson = matching(index.people, typed).length > 0;
    const anyGroup = matching(index.groups, typed).length > 0;
    if (typed && anyPerson !== anyGroup) setTab(anyPerson ? 'people' : 'groups');
    setQuery(typed);
  }

  return {
    tab,
    setTab,
    query,
    search,
    people: useMemo(() => matching(index.people, query), [index, query]),
    groups: useMemo(() => matching(index.groups, query), [index, query]),
    tallies: useTallies(),
  };
}
