import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { haptic, type HapticKind } from '@/lib/haptics';
import { useReducedMotion } from '@/lib/motion';
import { durations } from '@/lib/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** What a screen reader says. It starts with the visible text, where there is any. */
  label: string;
  onPress: () => void;
  feel?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. A browser draws its own ring on keyboard focus. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  feel = role === 'button' ? 'tap' : 'select',
  disabled,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();

  function press(): void {
    haptic(feel);
    onPress();
  }

  // react-native-web answers the space bar only on buttons, not on ticks, switches or tabs.
  function onKeyDown(event: Pick<KeyboardEvent, 'key' | 'repeat' | 'preventDefault'>): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  }
  const keys: object = Platform.OS === 'web' && role !== 'button' && !disabled ? { onKeyDown } : {};

  return (
    <AnimatedPressable
      {...rest}
      {...keys}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        pressed && !still && styles.shrunk,
        { transitionProperty: 'transform', transitionDuration: durations.press },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72 },
  shrunk: { transform: [{ scale: 0.975 }] },
  disabled: { opacity: 0.4 },
});
