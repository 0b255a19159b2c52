import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useTheme } from '@/lib/theme';
import { mostGrowth, typography } from '@/lib/tokens';

export type TextVariant = keyof typeof typography;
export type Tone = 'ink' | 'quiet' | 'danger' | 'onInk';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  center,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={mostGrowth(typography[variant].fontSize)}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[
        styles.natural,
        styles[variant],
        { color: colors[tone] },
        center && styles.center,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Paper would set all text left to right, an Arabic note too.
  natural: { writingDirection: 'auto', textAlign: 'auto' },
  center: { textAlign: 'center' },
});
