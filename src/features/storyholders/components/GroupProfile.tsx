import { useMemo, type ReactElement } from 'react';
import type { Group } from '@domain/records/person';
import { plural } from '@domain/text';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/IconDisc';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';
import { useRemoval } from '../hooks/useRemoval';
import { useShortcuts } from '../hooks/useShortcuts';
import { memorySections } from '../sections';
import { Profile } from './Profile';
import { RefusedNotice } from './RefusedNotice';

export function GroupProfile({
  group,
  onEdit,
}: {
  group: Group;
  onEdit: () => void;
}): ReactElement {
  const { people } = useDirectory();
  const memories = useMemories();
  const { id, name, memberIds } = group;
  const { record, ask } = useShortcuts({ personIds: [], groupIds: [id] });
  const remove = useRemoval(group);

  const sections = useMemo(() => {
    const members = new Set(memberIds);
    const theirs = memories.filter(({ groupIds }) => groupIds.includes(id));
    return [
      { label: 'Members', rows: people.filter((person) => members.has(person.id)) },
      ...memorySections(theirs, 'this group'),
    ];
  }, [people, memories, id, memberIds]);

  return (
    <Profile
      portrait={<IconDisc icon="people-outline" size={68} />}
      name={name}
      caption={plural(memberIds.length, 'person', 'people')}
      actions={[record, ask, { icon: 'create-outline', label: 'Edit', onPress: onEdit }, remove]}
      sections={sections}
    >
      <RefusedNotice id={id} onEdit={onEdit} />
      {memberIds.length === 0 && (
        <EmptyState
          icon="person-add-outline"
          title="Nobody in it"
          accent="yet"
          message="A memory for this group goes to whoever is in it on the day it is sent."
          action={{ label: 'Choose members', onPress: onEdit }}
        />
      )}
    </Profile>
  );
}
