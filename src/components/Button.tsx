import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, sizes, spacing } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type Tone } from './Text';
import { Touchable } from './Touchable';

const tones = {
  primary: 'onInk',
  outline: 'ink',
  quiet: 'ink',
  danger: 'onInk',
  quietDanger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof tones;
  size?: 'large' | 'small';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller label for screen readers, where several buttons show the same word. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** What a state or a notice offers as its next step. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'busy'>;

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  busy = false,
  disabled = false,
  spokenLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const tone = tones[variant];
  const large = size === 'large';
  const bare = variant === 'quiet' || variant === 'quietDanger';
  const pillText = large ? 'bar' : 'control';
  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.target, busy && styles.busy, style]}
    >
      <View style={[styles.pill, styles[size], bare ? styles.bare : styles[variant]]}>
        {busy ? (
          <Spinner tone={tone} />
        ) : (
          icon && <Icon name={icon} size={large || bare ? 20 : 16} tone={tone} />
        )}
        <Text variant={bare ? 'strong' : pillText} tone={tone} center style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radii.pill,
    outlineOffset: sizes.ringGap,
  },
  busy: { opacity: 0.8 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xl, gap: spacing.sm },
  small: { minHeight: sizes.smallButton, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.ink },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.outline },
  bare: { minHeight: sizes.touch, paddingHorizontal: 0, gap: spacing.sm },
  label: { flexShrink: 1 },
}));
