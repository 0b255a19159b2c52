import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/lib/theme';
import { sizes, spacing } from '@/lib/tokens';

export function IdeaRow({
  prompt,
  onChoose,
}: {
  prompt: string;
  onChoose: (prompt: string) => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={prompt} onPress={() => onChoose(prompt)} style={styles.row}>
      <Text variant="serif" style={styles.prompt}>
        {prompt}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touch,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
    outlineOffset: sizes.ringGap,
  },
  prompt: { fontSize: 21, lineHeight: 26 },
}));
