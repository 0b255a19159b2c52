import { plural } from '@domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { TabHeader } from '@/data/views/TabHeader';
import { useAnnouncement } from '@/lib/announce';
import { spacing } from '@/lib/tokens';
import type { Archive } from '../hooks/useArchive';
import { archiveTabs } from '../model/filters';
import { FilterChips } from './FilterChips';
import { NeedsYou } from './NeedsYou';

export function ArchiveHeader({ archive }: { archive: Archive }): ReactElement {
  const { filters, filtered, changeFilters, tab, setTab, found, needing, layout } = archive;
  useAnnouncement(filtered ? `${plural(found[tab].length, 'memory', 'memories')} found` : null);
  return (
    <>
      <TabHeader
        title="Archive"
        actions={
          <IconButton
            variant="outline"
            icon={layout === 'grid' ? 'list-outline' : 'grid-outline'}
            label={layout === 'grid' ? 'Show as list' : 'Show as grid'}
            onPress={archive.switchLayout}
          />
        }
      />
      <SearchField
        label="Search titles, notes and people"
        value={filters.query}
        onChangeText={(query) => changeFilters({ query })}
        style={styles.search}
      />
      <UnderlineTabs
        tabs={archiveTabs.map((each) => ({ ...each, count: found[each.value].length }))}
        value={tab}
        onChange={setTab}
      />
      <FilterChips archive={archive} />
      {tab === 'all' && !filtered && needing.length > 0 && (
        <NeedsYou memories={needing} onPress={() => changeFilters({ needsOwner: true })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: 3 },
});
