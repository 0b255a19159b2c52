import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionCells, type ActionCell } from '@/components/ActionCells';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import type { MemoryView } from '@/data/memories/memoryView';
import { MemoryRow } from '@/data/views/MemoryRow';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import type { Section } from '../sections';
import { GroupRow } from './GroupRow';
import { PersonRow } from './PersonRow';

const LONG_NAME = 30;

type Item = Section | Section['rows'][number];

function itemOf(item: Item, statusOf: ProfileProps['statusOf']): ReactElement {
  if ('rows' in item) return <SectionLabel>{item.label}</SectionLabel>;
  if ('kind' in item) return <MemoryRow memory={item} value={statusOf?.(item)} />;
  return 'memberIds' in item ? <GroupRow group={item} /> : <PersonRow person={item} />;
}

interface ProfileProps {
  portrait: ReactNode;
  name: string;
  caption: string;
  actions: ActionCell[];
  /** One without rows is left out. */
  sections: Section[];
  /** Words in place of a memory's own status. */
  statusOf?: (memory: MemoryView) => string | undefined;
  /** Between the actions and the sections. */
  children: ReactNode;
  /** After the sections. */
  ending?: ReactNode;
}

/** The page of a person or a group. */
export function Profile({
  portrait,
  name,
  caption,
  actions,
  sections,
  statusOf,
  children,
  ending,
}: ProfileProps): ReactElement {
  const navigation = useAppNavigation();
  const items = sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap((section) => [
      { key: section.label, item: section },
      ...section.rows.map((item) => ({ key: `${section.label}/${item.id}`, item })),
    ]);
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />} scroll={false} padded={false}>
      <List
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ item }) => ('rows' in item ? 'label' : 'kind' in item ? 'memory' : 'row')}
        renderItem={({ item }) => <View style={styles.padded}>{itemOf(item.item, statusOf)}</View>}
        ListHeaderComponent={
          <>
            <View style={[styles.padded, styles.head]}>
              {portrait}
              <View style={styles.words}>
                <Text variant={name.length > LONG_NAME ? 'headline' : 'title'} heading={1}>
                  {name}
                </Text>
                {caption ? <Text tone="quiet">{caption}</Text> : null}
              </View>
            </View>
            <ActionCells actions={actions} />
            <View style={styles.padded}>{children}</View>
          </>
        }
        ListFooterComponent={<View style={[styles.padded, styles.ending]}>{ending}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.gutter },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    paddingBottom: spacing.gutter,
  },
  words: { maxWidth: '100%', gap: 2 },
  ending: { paddingVertical: spacing.xl },
});
