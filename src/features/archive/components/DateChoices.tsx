import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';
import { dayRange, rangeShortcuts, type DayRange } from '../model/dayRange';

const DATE_WIDTH = 150;
const ENDS = [
  { end: 'from', label: 'From' },
  { end: 'to', label: 'To' },
] as const;

interface DateChoicesProps {
  value: DayRange | null;
  onChange: (range: DayRange | null) => void;
  /** When the oldest memory was made: where a range starts until the owner says otherwise. */
  earliest: number;
  now: number;
}

export function DateChoices({ value, onChange, earliest, now }: DateChoicesProps): ReactElement {
  const { DateTimeField } = useServices();
  const { fontScale } = useWindowDimensions();
  // Kept as typed, so that the fields do not swap while From is for a moment after To.
  const [typed, setTyped] = useState<DayRange | null>(null);
  const shown = typed ?? value ?? { from: earliest, to: now };

  function choose(range: DayRange | null): void {
    setTyped(null);
    onChange(range);
  }

  function type(ends: DayRange): void {
    setTyped(ends);
    onChange(dayRange(ends.from, ends.to));
  }

  return (
    <View style={styles.choices}>
      <View role="radiogroup" aria-label="Shortcuts" style={styles.wrap}>
        <Chip role="radio" label="Any time" selected={!value} onPress={() => choose(null)} />
        {rangeShortcuts(now).map((range) => (
          <Chip
            key={range.name}
            role="radio"
            label={range.name}
            selected={value?.name === range.name}
            onPress={() => choose(range)}
          />
        ))}
      </View>
      <View style={[styles.wrap, styles.ends]}>
        {ENDS.map(({ end, label }) => (
          <View key={end} style={[styles.end, { flexBasis: DATE_WIDTH * fontScale }]}>
            <Text aria-hidden variant="label" tone="quiet">
              {label}
            </Text>
            <DateTimeField
              label={label}
              mode="date"
              value={shown[end]}
              onChange={(at) => type({ ...shown, [end]: at })}
            />
          </View>
        ))}
      </View>
      <Text variant="caption" tone="quiet">
        By the day a memory was made. Both days are included.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  ends: { rowGap: spacing.md },
  end: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
