import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { MemoryView } from '@/data/memories/memoryView';
import { useAnnouncement } from '@/lib/announce';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { useUploadStatus } from '../hooks/useUploadStatus';

/** Says what of a memory has yet to reach the server, and offers what can be done about it. */
export function UploadStatus({ memory }: { memory: MemoryView }): ReactElement | null {
  const styles = useStyles();
  const status = useUploadStatus(memory);
  useAnnouncement(status?.message);
  if (!status) return null;
  return (
    <View
      role={status.trouble ? 'alert' : undefined}
      style={[styles.card, status.trouble && styles.trouble]}
    >
      <Text variant="strong">{status.title}</Text>
      {status.progress !== undefined && (
        <ProgressBar label="Upload" progress={status.progress} style={styles.bar} />
      )}
      <Text>{status.message}</Text>
      {status.actions.length > 0 && (
        <View style={styles.actions}>
          {status.actions.map((action) => (
            <Button key={action.label} {...action} variant="outline" size="small" />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.well,
  },
  trouble: { backgroundColor: colors.dangerWell },
  bar: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
