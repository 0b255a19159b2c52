import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useMemory } from '@/data/memories/useMemories';
import { useAnnouncement } from '@/lib/announce';
import { spacing } from '@/lib/tokens';
import type { Ending } from '@/services/recording';
import type { Review } from '../store/captureStore';
import { Frame } from './Frame';
import { TakePreview } from './TakePreview';

const REASONS: Record<Ending, string | null> = {
  stopped: null,
  interrupted: 'A call, the lock button or another app ended the recording.',
  'disk-full': 'This phone ran out of space, so the recording ended.',
  'size-limit': `The recording reached the ${formatBytes(limits.fileBytes)} limit.`,
  failed: 'The recorder stopped by itself.',
};

interface TakeReviewProps {
  review: Review;
  onRetake: () => void;
  /** Leaves this take among the drafts, and makes ready for another. */
  onGoOn: () => void;
  onNext: (memoryId: string) => void;
}

export function TakeReview({ review, onRetake, onGoOn, onNext }: TakeReviewProps): ReactElement {
  const memory = useMemory(review.memoryId);
  const path = memory?.pending?.filePath;
  const reason = REASONS[review.ending];
  const message = reason && `${reason} Everything until then is kept.`;
  useAnnouncement(message ?? 'Kept as a draft');

  return (
    <>
      <Frame
        fill
        top={
          <View role="status" style={styles.kept}>
            <Icon name="checkmark" size={16} tone="quiet" />
            <Text variant="label" tone="quiet">
              Kept as a draft
            </Text>
          </View>
        }
      >
        {memory && path && <TakePreview memory={memory} path={path} />}
      </Frame>
      <View style={styles.foot}>
        {message && (
          <Notice message={message} action={{ label: 'Record the rest', onPress: onGoOn }} />
        )}
        <View style={styles.buttons}>
          <Button
            label={memory?.fileName ? 'Choose another' : 'Retake'}
            variant="outline"
            onPress={onRetake}
            style={styles.button}
          />
          <Button label="Next" onPress={() => onNext(review.memoryId)} style={styles.button} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  kept: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  foot: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: 130 },
});
