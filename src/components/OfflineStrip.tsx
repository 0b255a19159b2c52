import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/lib/announce';
import { makeStyles } from '@/lib/theme';
import { spacing } from '@/lib/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip({
  message = 'Offline. What you make is kept on this phone.',
}: {
  message?: string;
}): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="status" style={styles.strip}>
      <Icon name="cloud-offline-outline" size={14} tone="quiet" />
      <Text variant="caption" tone="quiet" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    backgroundColor: colors.well,
  },
  message: { flexShrink: 1 },
}));
