import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { MemoryRow } from '@/data/views/MemoryRow';
import { spacing } from '@/lib/tokens';
import { CARDS_ACROSS, type Line } from '../model/sections';
import { MemoryCard } from './MemoryCard';
import { TimelineRow } from './TimelineRow';

interface ArchiveLineProps {
  line: Line;
  inTimeline: boolean;
  listWidth: number;
  now: number;
}

export const ArchiveLine = memo(function ArchiveLine({
  line,
  inTimeline,
  listWidth,
  now,
}: ArchiveLineProps): ReactElement {
  if (line.type === 'heading')
    return <SectionLabel style={[styles.line, styles.heading]}>{line.title}</SectionLabel>;
  if (line.type === 'row') {
    return (
      <View style={styles.line}>
        {inTimeline ? (
          <TimelineRow memory={line.memory} now={now} />
        ) : (
          <MemoryRow memory={line.memory} />
        )}
      </View>
    );
  }
  const size = (listWidth - 2 * spacing.gutter - (CARDS_ACROSS - 1) * spacing.md) / CARDS_ACROSS;
  return (
    <View style={[styles.line, styles.cards]}>
      {/* Keyed by place, so that the list can reuse a card for another memory. */}
      {line.memories.map((memory, place) => (
        <MemoryCard key={place} memory={memory} size={size} now={now} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.gutter },
  heading: { marginTop: 0, marginBottom: 0, paddingTop: spacing.lg, paddingBottom: 2 },
  cards: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
});
