import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, sizes, spacing } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Shows a chevron, for a chip that opens a sheet. */
  dropdown?: boolean;
  /** With 'radio' or 'checkbox', a screen reader also says whether it is selected. */
  role?: 'button' | 'radio' | 'checkbox';
  spokenLabel?: string;
  disabled?: boolean;
}

export function Chip({
  label,
  selected = false,
  icon,
  dropdown,
  role = 'button',
  spokenLabel = label,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      label={spokenLabel}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="control" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
    borderRadius: radii.pill,
    outlineOffset: -2,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: 34,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
