import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { contactMatcher } from '@domain/contacts/search';
import type { Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { CountrySheet } from '@/components/phone/CountrySheet';
import { SearchField } from '@/components/SearchField';
import { RowList } from '@/components/RowList';
import { spacing } from '@/lib/tokens';
import type { RawContact } from '@/services/contacts';
import type { ListedContact } from '../hooks/useAddressBook';
import type { Importing } from '../hooks/useImport';
import { ContactRow } from './ContactRow';
import { NothingMatches } from './NothingMatches';

interface ContactPickerProps {
  listed: ListedContact[];
  importing: Importing;
  addByHand: Action;
  /** Given where the owner shared only some of the address book. */
  onChooseMore?: () => void;
}

export function ContactPicker({
  listed,
  importing,
  addByHand,
  onChooseMore,
}: ContactPickerProps): ReactElement {
  const { chosen, savedByAddress, choose, countryOf, setCountry } = importing;
  const [query, setQuery] = useState('');
  const [asked, setAsked] = useState<{ contact: RawContact; open: boolean } | null>(null);
  const shown = useMemo(() => {
    const matches = contactMatcher(query);
    return listed.filter(({ searchText }) => matches(searchText));
  }, [listed, query]);
  const askCountry = useCallback((contact: RawContact) => {
    void KeyboardController.dismiss().then(() => setAsked({ contact, open: true }));
  }, []);

  return (
    <>
      <SearchField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
        style={styles.above}
      />
      {onChooseMore && (
        <Notice
          message="Tillthen can see only some of your contacts."
          action={{ label: 'Choose more', onPress: onChooseMore }}
          style={styles.above}
        />
      )}
      <RowList
        data={shown}
        query={query}
        keyExtractor={({ contact }) => contact.id}
        empty={
          listed.length ? (
            <NothingMatches onClear={() => setQuery('')} />
          ) : (
            <EmptyState icon="book-outline" title="No contacts" accent="here" action={addByHand} />
          )
        }
        renderItem={({ item }) => (
          <ContactRow
            listed={item}
            country={countryOf(item.contact)}
            checked={chosen.has(item.contact.id)}
            savedByAddress={savedByAddress}
            choose={choose}
            onAskCountry={askCountry}
          />
        )}
      />
      {asked && (
        <CountrySheet
          visible={asked.open}
          onClose={() => setAsked({ ...asked, open: false })}
          value={countryOf(asked.contact)}
          onChange={(country) => setCountry(asked.contact, country)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  above: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
