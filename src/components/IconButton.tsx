import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, sizes } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline' | 'filled';
  tone?: Tone;
  /** The diameter. */
  size?: number;
  iconSize?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = variant === 'filled' ? 'onInk' : 'ink',
  size = sizes.touch,
  iconSize = Math.round(size * 0.46),
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      style={[
        styles.round,
        variant !== 'plain' && styles[variant],
        { width: size, height: size },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outline: { borderWidth: 1, borderColor: colors.outline },
  filled: { backgroundColor: colors.ink, outlineOffset: sizes.ringGap },
}));
