import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { TabHeader } from '@/data/views/TabHeader';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { GroupList } from '../components/GroupList';
import { PeopleList } from '../components/PeopleList';
import { useStoryholders } from '../hooks/useStoryholders';

const ROOM_FOR_ICON = 375;

export function StoryholdersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { tab, setTab, query, search, people, groups, tallies } = useStoryholders();
  const roomy = useWindowDimensions().width >= ROOM_FOR_ICON;
  const clear = (): void => search('');
  const actions = (
    <>
      <Button
        label="Import"
        variant="outline"
        size="small"
        onPress={() => navigation.navigate('ImportContacts')}
      />
      <Button
        label="Add"
        icon={roomy ? 'add' : undefined}
        size="small"
        onPress={() => navigation.navigate('PersonEdit')}
      />
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Storyholders" actions={actions} />}
      scroll={false}
      padded={false}
      edges={['top']}
    >
      <SearchField
        label="Search people and groups"
        value={query}
        onChangeText={search}
        style={styles.search}
      />
      <UnderlineTabs
        tabs={[
          { value: 'people', label: 'People', count: people.length },
          { value: 'groups', label: 'Groups', count: groups.length },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'people' ? (
        <PeopleList people={people} tallies={tallies} query={query} onClear={clear} />
      ) : (
        <GroupList groups={groups} query={query} onClear={clear} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});
