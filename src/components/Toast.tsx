import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { announce } from '@/lib/announce';
import { useReducedMotion } from '@/lib/motion';
import { makeStyles } from '@/lib/theme';
import { durations, radii, shadows, sizes, spacing } from '@/lib/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const SHORTEST_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export function showToast(message: string, tone: 'success' | 'error' = 'success'): void {
  announce(message);
  Toast.show({
    type: tone,
    text1: message,
    visibilityTime: Math.max(SHORTEST_MS, message.length * READING_MS_PER_CHARACTER),
  });
}

function ToastCard({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement {
  const styles = useStyles();
  return (
    <View role="status" style={styles.frame}>
      {isVisible && (
        <View style={styles.card}>
          <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} tone="onInk" />
          <Text variant="control" tone="onInk" style={styles.message}>
            {text1}
          </Text>
        </View>
      )}
    </View>
  );
}

const config: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const still = useReducedMotion();
  return (
    <Toast
      animationConfig={{ type: 'timing', duration: still ? 0 : durations.slide }}
      config={config}
      topOffset={insets.top + spacing.sm}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Clear of the buttons in the screen's top corners.
  frame: {
    maxWidth: sizes.overlay,
    paddingHorizontal: sizes.touch + spacing.md,
    pointerEvents: 'none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
