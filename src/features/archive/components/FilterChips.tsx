import { kindLabels } from '@domain/format';
import { REMOVED_PERSON } from '@domain/records/person';
import { listNames } from '@domain/text';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Audience } from '@domain/recipients';
import { Chip } from '@/components/Chip';
import { useDirectory } from '@/data/people/useDirectory';
import { audienceWords } from '@/data/views/memoryWords';
import { RecipientList } from '@/data/views/RecipientList';
import { recipientOptions } from '@/data/views/recipientOptions';
import { spacing } from '@/lib/tokens';
import type { Archive } from '../hooks/useArchive';
import { rangeWords } from '../model/dayRange';
import { hasAnyone, isFiltered, NO_FILTERS } from '../model/filters';
import { DateChoices } from './DateChoices';
import { FilterChip } from './FilterChip';
import { KindChoices } from './KindChoices';

export function FilterChips({ archive }: { archive: Archive }): ReactElement {
  const { filters, changeFilters, found, tab, earliest, now } = archive;
  const directory = useDirectory();
  const count = found[tab].length;
  const people = hasAnyone(filters.audience)
    ? audienceWords(filters.audience, directory) || REMOVED_PERSON
    : '';
  return (
    <View role="group" aria-label="Filters" style={styles.chips}>
      <FilterChip
        name="Kind"
        choice={listNames(
          filters.kinds.map((kind) => kindLabels[kind]),
          2,
        )}
        count={count}
      >
        <KindChoices value={filters.kinds} onChange={(kinds) => changeFilters({ kinds })} />
      </FilterChip>
      <FilterChip tall name="Person" choice={people} count={count}>
        <PersonChoices
          value={filters.audience}
          onChange={(audience) => changeFilters({ audience })}
        />
      </FilterChip>
      <FilterChip
        name="Dates"
        choice={filters.range ? rangeWords(filters.range) : ''}
        count={count}
      >
        <DateChoices
          value={filters.range}
          onChange={(range) => changeFilters({ range })}
          earliest={earliest}
          now={now}
        />
      </FilterChip>
      {filters.needsOwner && (
        <Chip
          selected
          role="checkbox"
          label="Needs you"
          onPress={() => changeFilters({ needsOwner: false })}
        />
      )}
      {isFiltered({ ...filters, query: '' }) && (
        <Chip label="Clear" spokenLabel="Clear filters" onPress={() => changeFilters(NO_FILTERS)} />
      )}
    </View>
  );
}

function PersonChoices(props: {
  value: Audience;
  onChange: (audience: Audience) => void;
}): ReactElement {
  const directory = useDirectory();
  const options = useMemo(() => recipientOptions(directory, true), [directory]);
  return <RecipientList {...props} options={options} />;
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
});
