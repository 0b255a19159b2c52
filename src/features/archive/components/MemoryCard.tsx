import { kindLabels } from '@domain/format';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MemoryView } from '@/data/memories/memoryView';
import { useDirectory } from '@/data/people/useDirectory';
import { MemoryCover } from '@/data/views/MemoryCover';
import { recipientWords, whenWords } from '@/data/views/memoryWords';
import { useStanding } from '@/data/views/useStanding';
import { spoken } from '@/lib/announce';
import { useAppNavigation } from '@/lib/routes';
import { radii, sizes, spacing } from '@/lib/tokens';
import { CoverMarks } from './CoverMarks';

interface MemoryCardProps {
  memory: MemoryView;
  size: number;
  now: number;
}

export const MemoryCard = memo(function MemoryCard({
  memory,
  size,
  now,
}: MemoryCardProps): ReactElement {
  const navigation = useAppNavigation();
  const standing = useStanding(memory);
  const caption = `${recipientWords(memory, useDirectory())} · ${whenWords(memory, now)}`;
  return (
    <Touchable
      label={spoken(memory.title, kindLabels[memory.kind], caption, standing.label)}
      onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
      style={[styles.card, { width: size }]}
    >
      <MemoryCover
        memory={memory}
        size={size}
        overlay={(pictured) => (
          <CoverMarks memory={memory} standing={standing} pictured={pictured} />
        )}
      />
      <Text variant="strong" numberOfLines={2} style={styles.title}>
        {memory.title}
      </Text>
      <Text variant="caption" tone="quiet" numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    outlineOffset: sizes.ringGap,
  },
  title: { marginTop: spacing.sm, textAlign: 'left' },
});
