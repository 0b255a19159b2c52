import type { Audience } from '@domain/recipients';
import { fold, matcherFor } from '@domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { SearchField } from '@/components/SearchField';
import { TickRow } from '@/components/TickRow';
import { spacing } from '@/lib/tokens';
import { RecipientFace } from './RecipientFace';
import { isChosen, toggled, type RecipientOption } from './recipientOptions';

interface RecipientListProps {
  options: readonly RecipientOption[];
  value: Audience;
  onChange: (audience: Audience) => void;
  /** A first row, such as "Add a person". */
  header?: ReactElement;
}

/** A search field over people and groups to tick. It fills a tall sheet. */
export function RecipientList({
  options,
  value,
  onChange,
  header,
}: RecipientListProps): ReactElement {
  const [query, setQuery] = useState('');
  const texts = useMemo(
    () => options.map(({ name, detail }) => fold(`${name} ${detail ?? ''}`)),
    [options],
  );
  const found = useMemo(() => {
    const matches = matcherFor(query);
    return options.filter((_, index) => matches(texts[index] ?? ''));
  }, [options, texts, query]);

  return (
    <>
      <SearchField
        label="Search people and groups"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <List
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <TickRow
            title={item.name}
            subtitle={item.detail}
            leading={<RecipientFace option={item} size={44} />}
            checked={isChosen(value, item)}
            onChange={() => onChange(toggled(value, item))}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="search-outline" title="Nothing matches" />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter },
});
