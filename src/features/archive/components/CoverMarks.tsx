import { formatDuration } from '@domain/format';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { MemoryView } from '@/data/memories/memoryView';
import { kindIcons } from '@/data/views/kindIcons';
import { coverTints } from '@/data/views/MemoryCover';
import type { LiveStanding } from '@/data/views/useStanding';
import { fixed, palettes, radii, spacing } from '@/lib/tokens';

// A cover looks the same in both themes, and so does what lies on it.
const { ink, danger, outline } = palettes.light;
const SHADE = [fixed.clear, fixed.shade] as const;

interface CoverMarksProps {
  memory: MemoryView;
  standing: LiveStanding;
  pictured: boolean;
}

/** The status in a cover's top corner, which fills as the file uploads, and the kind in its foot. */
export function CoverMarks({
  memory: { kind, durationSec },
  standing,
  pictured,
}: CoverMarksProps): ReactElement {
  const { label, needsOwner, trouble, progress } = standing;
  const color = pictured ? fixed.white : coverTints[kind].ink;
  return (
    <>
      {pictured && <LinearGradient colors={SHADE} style={styles.shade} />}
      <View style={[styles.badge, needsOwner && styles.needsOwner, trouble && styles.trouble]}>
        {progress !== undefined && (
          <View style={[styles.progress, { width: `${progress * 100}%` }]} />
        )}
        <Text
          variant="badge"
          maxFontSizeMultiplier={1.5}
          style={[styles.status, { color: needsOwner ? fixed.white : ink }]}
        >
          {label}
        </Text>
      </View>
      <View style={styles.kind}>
        <Icon name={kindIcons[kind]} size={14} color={color} />
        {durationSec !== null && (
          <Text variant="control" maxFontSizeMultiplier={1.5} style={[styles.length, { color }]}>
            {formatDuration(durationSec)}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: '34%', opacity: 0.8 },
  badge: {
    position: 'absolute',
    top: 10,
    left: 10,
    maxWidth: '88%',
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: fixed.white,
  },
  needsOwner: { backgroundColor: ink },
  trouble: { backgroundColor: danger },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: outline },
  status: { paddingHorizontal: 9, paddingVertical: spacing.xs, fontVariant: ['tabular-nums'] },
  kind: {
    position: 'absolute',
    right: spacing.md,
    bottom: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  length: { fontSize: 13 },
});
