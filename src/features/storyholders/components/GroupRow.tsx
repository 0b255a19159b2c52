import type { ReactElement } from 'react';
import type { Group } from '@domain/records/person';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { useDirectory, useRefusedIds } from '@/data/people/useDirectory';
import { useAppNavigation } from '@/lib/routes';
import { membersLine, NOT_SAVED } from '../words';

export function GroupRow({ group }: { group: Group }): ReactElement {
  const navigation = useAppNavigation();
  const { peopleById } = useDirectory();
  const refused = useRefusedIds().includes(group.id);
  return (
    <Row
      title={group.name}
      subtitle={refused ? NOT_SAVED : membersLine(group, peopleById)}
      subtitleTone={refused ? 'danger' : 'quiet'}
      leading={<IconDisc icon="people-outline" />}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    />
  );
}
