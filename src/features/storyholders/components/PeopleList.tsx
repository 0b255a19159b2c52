import type { ReactElement } from 'react';
import type { Person } from '@domain/records/person';
import { EmptyState } from '@/components/EmptyState';
import { RowList } from '@/components/RowList';
import { useAppNavigation } from '@/lib/routes';
import type { Tally } from '../words';
import { NothingMatches } from './NothingMatches';
import { OnceKnown } from './OnceKnown';
import { PersonRow } from './PersonRow';

interface PeopleListProps {
  people: Person[];
  tallies: ReadonlyMap<string, Tally>;
  query: string;
  onClear: () => void;
}

export function PeopleList({ people, tallies, query, onClear }: PeopleListProps): ReactElement {
  const navigation = useAppNavigation();
  const nobody = (
    <EmptyState
      icon="people-outline"
      title="Who is it"
      accent="for?"
      message="Storyholders are the people your memories go to. They need no app, only an email address or a phone."
      action={{ label: 'Add your first person', onPress: () => navigation.navigate('PersonEdit') }}
      secondaryAction={{
        label: 'Choose from contacts',
        onPress: () => navigation.navigate('ImportContacts'),
      }}
    />
  );
  return (
    <RowList
      data={people}
      query={query}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PersonRow person={item} tally={tallies.get(item.id)} />}
      empty={
        <OnceKnown name="people">{query ? <NothingMatches onClear={onClear} /> : nobody}</OnceKnown>
      }
    />
  );
}
