import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '@/lib/tokens';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** The title's last words, set in serif italic. */
  accent?: string;
  message?: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  accent,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} size={64} />
      <Text variant="headline" heading={2} center style={styles.title}>
        {accent ? `${title} ` : title}
        {accent ? (
          <Text variant="accent" style={styles.accent}>
            {accent}
          </Text>
        ) : null}
      </Text>
      {message ? (
        <Text tone="quiet" center style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} variant="quiet" />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  accent: { fontSize: 26, lineHeight: typography.headline.lineHeight },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md },
});
