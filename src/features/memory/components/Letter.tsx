import { shorten } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';

const OPENING = { characters: 280, lines: 8 };

/** A long letter shows its opening first, so that its actions and deliveries stay in reach. */
export function Letter({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  const opening = shorten(
    text,
    Math.min(OPENING.characters, text.split('\n', OPENING.lines).join('\n').length + 1),
  );
  return (
    <View style={styles.paper}>
      {(whole ? text : opening).split(/\n{2,}/).map((paragraph, index) => (
        <Text key={index} variant="reading" selectable>
          {paragraph}
        </Text>
      ))}
      {opening !== text && (
        <Button
          variant="outline"
          size="small"
          label={whole ? 'Show less' : 'Read it all'}
          onPress={() => setWhole(!whole)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paper: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.lg,
    backgroundColor: colors.well,
  },
  toggle: { alignSelf: 'flex-start' },
}));
