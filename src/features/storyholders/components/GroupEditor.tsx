import { useMemo, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { contactMatcher, personSearchText } from '@domain/contacts/search';
import { limits } from '@domain/limits';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SectionLabel } from '@/components/SectionLabel';
import { TickRow } from '@/components/TickRow';
import { TopBar } from '@/components/TopBar';
import { RowList } from '@/components/RowList';
import { useDirectory } from '@/data/people/useDirectory';
import { dotted } from '@/lib/dotted';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { useGroupForm, type GroupFormOptions } from '../hooks/useGroupForm';
import { addressLine } from '../words';
import { NothingMatches } from './NothingMatches';

const SEARCH_FROM = 8;

export function GroupEditor(options: GroupFormOptions): ReactElement {
  const navigation = useAppNavigation();
  const { people } = useDirectory();
  const { control, save, cancel } = useGroupForm(options);
  const { field, fieldState } = useController({ control, name: 'memberIds' });
  const { value: ticked, onChange } = field;
  const [query, setQuery] = useState('');
  const shown = useMemo(() => {
    const matches = contactMatcher(query);
    return people.filter((person) => matches(personSearchText(person)));
  }, [people, query]);

  const nobody = (
    <EmptyState
      icon="person-add-outline"
      title="No people"
      accent="yet"
      secondaryAction={{ label: 'Add a person', onPress: () => navigation.navigate('PersonEdit') }}
    />
  );

  return (
    <Screen
      header={<TopBar title={options.group ? 'Edit group' : 'New group'} onClose={cancel} />}
      footer={
        <>
          <FieldError message={fieldState.error?.message} />
          <Button label="Save" onPress={save} />
        </>
      }
      scroll={false}
      padded={false}
    >
      <View style={styles.head}>
        <FormField
          control={control}
          name="name"
          label="Name"
          variant="title"
          placeholder="Family"
          limit={limits.name}
          autoFocus={!options.group}
          autoComplete="off"
          enterKeyHint="done"
        />
        <SectionLabel>{dotted('Members', ticked.length > 0 && `${ticked.length}`)}</SectionLabel>
        {people.length >= SEARCH_FROM && (
          <SearchField label="Search people" value={query} onChangeText={setQuery} />
        )}
      </View>
      <RowList
        data={shown}
        query={query}
        keyExtractor={({ id }) => id}
        empty={query ? <NothingMatches onClear={() => setQuery('')} /> : nobody}
        renderItem={({ item }) => (
          <TickRow
            title={item.name}
            subtitle={item.relationship ?? addressLine(item)}
            leading={<Avatar name={item.name} size={40} />}
            checked={ticked.includes(item.id)}
            onChange={(joins) =>
              onChange(joins ? [...ticked, item.id] : ticked.filter((id) => id !== item.id))
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
