import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { fonts, spacing } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ActionCell {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  busy?: boolean;
}

/** A row of actions between hairlines, from edge to edge. Large text wraps it to more rows. */
export function ActionCells({ actions }: { actions: readonly ActionCell[] }): ReactElement {
  const styles = useStyles();
  const minWidth = `${Math.floor(99 / actions.length)}%` as const;
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress, disabled, busy }, index) => (
        <View key={label} style={[styles.cell, index > 0 && styles.divided, { minWidth }]}>
          <Touchable
            label={label}
            onPress={onPress}
            disabled={disabled || busy}
            aria-busy={busy}
            style={styles.action}
          >
            {busy ? <Spinner /> : <Icon name={icon} />}
            <Text variant="caption" center style={styles.label}>
              {label}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderColor: colors.hairline },
  cell: { flexGrow: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  divided: { borderLeftWidth: 1 },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 68,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    outlineOffset: -2,
  },
  label: { fontFamily: fonts.medium },
}));
