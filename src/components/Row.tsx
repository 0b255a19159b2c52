import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spoken } from '@/lib/announce';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { useCramped } from '@/lib/useCramped';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'disabled'> {
  title: string;
  subtitle?: string | null;
  subtitleTone?: Tone;
  /** Quiet text at the end, such as a setting's value. */
  value?: string | null;
  valueTone?: Tone;
  icon?: IconName;
  /** An avatar or a cover. It makes the title bold. */
  leading?: ReactNode;
  /** Drawn inside the tappable area, in place of the chevron. */
  mark?: ReactNode;
  /** A control of its own, beside the tappable area. */
  trailing?: ReactNode;
  onPress?: () => void;
  chevron?: boolean;
  danger?: boolean;
  divider?: boolean;
  /** Replaces the spoken label, which is otherwise the visible text. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** A list row over a hairline. It has no side gutters of its own. */
export function Row({
  title,
  subtitle,
  subtitleTone = 'quiet',
  value,
  valueTone = 'quiet',
  icon,
  leading,
  mark,
  trailing,
  onPress,
  chevron = Boolean(onPress) && !mark && !trailing,
  danger,
  divider = true,
  label = spoken(title, subtitle, value),
  style,
  ...control
}: RowProps): ReactElement {
  const styles = useStyles();
  const stacked = useCramped();
  const tone = danger ? 'danger' : 'ink';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={21} tone={tone} />)}
      <View style={styles.words}>
        <Text
          variant={leading ? 'rowTitle' : 'large'}
          tone={tone}
          numberOfLines={leading ? 2 : undefined}
          style={styles.title}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone={subtitleTone}>
            {subtitle}
          </Text>
        ) : null}
        {value && stacked ? (
          <Text variant="caption" tone={valueTone}>
            {value}
          </Text>
        ) : null}
      </View>
      {value && !stacked ? (
        <Text tone={valueTone} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {mark}
      {chevron && <Icon name="chevron-forward" size={17} tone="quiet" />}
    </>
  );
  return (
    <View style={[styles.row, divider && styles.divider, style]}>
      {onPress ? (
        <Touchable {...control} label={label} onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 48,
    paddingVertical: 11,
    // Room for the focus ring.
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
  words: { flex: 1 },
  title: { textAlign: 'left' },
  value: { maxWidth: '30%', textAlign: 'right' },
}));
