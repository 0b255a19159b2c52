import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/lib/theme';
import { radii } from '@/lib/tokens';

export const CELLS_ACROSS = 5;

interface RecipientCellProps {
  caption: string;
  label: string;
  /** Leave it out for a cell that is a plain button. */
  checked?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RecipientCell({
  caption,
  checked,
  children,
  ...control
}: RecipientCellProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...control}
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={styles.cell}
    >
      <View>
        {children}
        {checked && (
          <View style={styles.tick}>
            <Tick checked size={18} />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        tone={checked ? 'ink' : 'quiet'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cell: {
    width: `${100 / CELLS_ACROSS}%`,
    alignItems: 'center',
    gap: 6,
    padding: 2,
    borderRadius: radii.sm,
  },
  tick: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
}));
