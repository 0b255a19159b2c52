import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { spacing, typography } from '@/lib/tokens';

/** A hair wider than a space, since an italic leans back into it. */
const ITALIC_GAP = '\u200a ';

interface IntroProps {
  title: string;
  /** The title's last words, set in serif italic. */
  accent: string;
  message: string;
}

export function Intro({ title, accent, message }: IntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Text variant="title" heading={2}>
        {`${title}${ITALIC_GAP}`}
        <Text variant="accent" style={styles.accent}>
          {accent}
        </Text>
      </Text>
      <Text variant="large" tone="quiet">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginTop: spacing.lg },
  accent: { fontSize: 32, lineHeight: typography.title.lineHeight },
});
