import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { callingCode, countries, countryName, type Country } from '@domain/contacts/countries';
import { fold, matcherFor } from '@domain/text';
import { spacing } from '@/lib/tokens';
import { EmptyState } from '../EmptyState';
import { RowList } from '../RowList';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { TickRow } from '../TickRow';

const OTHER_NAMES: Partial<Record<Country, string>> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA America',
};

interface CountryListProps {
  value: Country;
  onChange: (country: Country) => void;
}

function CountryList({ value, onChange }: CountryListProps): ReactElement {
  const [query, setQuery] = useState('');
  const [first] = useState(value);
  const shown = useMemo(() => {
    const matches = matcherFor(query);
    return [...new Set([first, ...countries])].filter((country) =>
      matches(fold([countryName(country), callingCode(country), OTHER_NAMES[country]].join(' '))),
    );
  }, [first, query]);
  return (
    <>
      <SearchField
        label="Search countries"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <RowList
        data={shown}
        keyExtractor={(country) => country}
        query={query}
        empty={<EmptyState icon="search" title="Nothing matches" />}
        renderItem={({ item }) => (
          <TickRow
            role="radio"
            title={countryName(item)}
            value={callingCode(item)}
            checked={item === value}
            onChange={() => onChange(item)}
          />
        )}
      />
    </>
  );
}

interface CountrySheetProps extends CountryListProps {
  visible: boolean;
  onClose: () => void;
}

export function CountrySheet({
  visible,
  onClose,
  value,
  onChange,
}: CountrySheetProps): ReactElement {
  function choose(country: Country): void {
    onChange(country);
    onClose();
  }
  return (
    <Sheet tall title="Country of this number" visible={visible} onClose={onClose}>
      <CountryList value={value} onChange={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
