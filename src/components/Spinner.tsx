import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/lib/theme';
import type { Tone } from './Text';

/** Without a label it is decoration, for a control that already says that it is busy. */
export function Spinner({ label, tone = 'ink' }: { label?: string; tone?: Tone }): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={colors[tone]} />;
}
