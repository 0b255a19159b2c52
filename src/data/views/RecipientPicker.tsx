import type { Audience } from '@domain/recipients';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/lib/tokens';
import { useCramped } from '@/lib/useCramped';
import { useDirectory } from '../people/useDirectory';
import { useSession } from '../session/session';
import { CELLS_ACROSS, RecipientCell } from './RecipientCell';
import { RecipientFace } from './RecipientFace';
import { RecipientList } from './RecipientList';
import { isChosen, recipientOptions, suggestOptions, toggled } from './recipientOptions';

const RECENT_MEMORIES = 30;
const MOST_SHOWN = 3 * CELLS_ACROSS - 1;

interface RecipientPickerProps {
  value: Audience;
  onChange: (audience: Audience) => void;
  onAddPerson: () => void;
  /** Offers "Me". */
  withSelf?: boolean;
}

/** A row of likely recipients and all who are chosen. "More" searches the rest. */
export function RecipientPicker({
  value,
  onChange,
  onAddPerson,
  withSelf = false,
}: RecipientPickerProps): ReactElement {
  const directory = useDirectory();
  const { memories } = useSession();
  const size = useCramped() ? 48 : 56;
  const [searching, setSearching] = useState(false);
  // Read once, so that the row does not reorder itself under the thumb.
  const [recent] = useState(() => memories.all.get().slice(0, RECENT_MEMORIES));
  const options = useMemo(() => recipientOptions(directory, withSelf), [directory, withSelf]);
  const suggested = useMemo(
    () => suggestOptions(options, recent, CELLS_ACROSS - 1),
    [options, recent],
  );
  const wanted = [
    ...new Set([...suggested, ...options.filter((option) => isChosen(value, option))]),
  ];
  const unshown = wanted.length - MOST_SHOWN;
  const more = unshown > 0 ? `${unshown} more` : 'More';
  const close = (): void => setSearching(false);

  function addPerson(): void {
    close();
    onAddPerson();
  }

  return (
    <View role="group" aria-label="Recipients" style={styles.cells}>
      {wanted.slice(0, MOST_SHOWN).map((option) => (
        <RecipientCell
          key={option.id}
          caption={option.shortName}
          label={option.name}
          checked={isChosen(value, option)}
          onPress={() => onChange(toggled(value, option))}
        >
          <RecipientFace option={option} size={size} />
        </RecipientCell>
      ))}
      {options.length > suggested.length ? (
        <RecipientCell caption={more} label={`${more} people`} onPress={() => setSearching(true)}>
          <IconDisc icon="search" size={size} />
        </RecipientCell>
      ) : (
        <RecipientCell caption="Add" label="Add a person" onPress={addPerson}>
          <IconDisc icon="add" size={size} />
        </RecipientCell>
      )}
      <Sheet
        tall
        title="Choose people"
        visible={searching}
        onClose={close}
        footer={<Button label="Done" onPress={close} />}
      >
        <RecipientList
          options={options}
          value={value}
          onChange={onChange}
          header={
            <Row
              title="Add a person"
              leading={<IconDisc icon="add" size={44} />}
              onPress={addPerson}
            />
          }
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
});
