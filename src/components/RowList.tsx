import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/lib/tokens';
import { List } from './List';

interface RowListProps<T> extends Pick<
  FlashListProps<T>,
  'renderItem' | 'keyExtractor' | 'ListHeaderComponent'
> {
  data: readonly T[];
  /** The search that gave these rows. A new one starts from the top. */
  query: string;
  /** Fills the space in place of a list without rows. */
  empty: ReactElement;
}

export function RowList<T>({ query, empty, ...list }: RowListProps<T>): ReactElement {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [query]);

  if (list.data.length === 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.rows, styles.grow]}
      >
        {empty}
      </ScrollView>
    );
  }
  return <List {...list} ref={ref} contentContainerStyle={styles.rows} />;
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  grow: { flexGrow: 1 },
});
