import type { ReactElement } from 'react';
import type { Group } from '@domain/records/person';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useAppNavigation } from '@/lib/routes';
import { GroupRow } from './GroupRow';
import { NothingMatches } from './NothingMatches';
import { OnceKnown } from './OnceKnown';

interface GroupListProps {
  groups: Group[];
  query: string;
  onClear: () => void;
}

export function GroupList({ groups, query, onClear }: GroupListProps): ReactElement {
  const navigation = useAppNavigation();
  const create = { label: 'New group', onPress: () => navigation.navigate('Group') };
  const none = (
    <EmptyState
      icon="people-outline"
      title="No groups"
      accent="yet"
      message="A group such as Family lets you send to everyone in it at once."
      action={create}
    />
  );
  return (
    <RowList
      data={groups}
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GroupRow group={item} />}
      ListHeaderComponent={
        <Row
          title={create.label}
          leading={<IconDisc icon="add" />}
          chevron={false}
          onPress={create.onPress}
        />
      }
      empty={
        <OnceKnown name="groups">{query ? <NothingMatches onClear={onClear} /> : none}</OnceKnown>
      }
    />
  );
}
