import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, sizes, spacing } from '@/lib/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function Segmented<T extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.well}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text
                variant="strong"
                tone={chosen ? 'onInk' : 'ink'}
                center
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  well: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: colors.well },
  segment: { flex: 1, minHeight: sizes.touch + 2, padding: 3, borderRadius: radii.pill },
  pill: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: radii.pill },
  chosen: { backgroundColor: colors.ink },
}));
