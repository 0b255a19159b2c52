import type { PushLink } from '@domain/calls/pages';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from '@/components/IconDisc';
import { Text } from '@/components/Text';
import { spacing } from '@/lib/tokens';

export function LinkCode({ code, channel }: NonNullable<PushLink['waiting']>): ReactElement {
  return (
    <View style={styles.step}>
      <IconDisc icon={channel === 'email' ? 'mail-outline' : 'chatbubble-outline'} size={64} />
      <Text variant="headline" heading={2} center>
        {channel === 'email' ? 'Check your email' : 'Check your messages'}
      </Text>
      <Text tone="quiet" center>
        Open the link that we just sent you, and type this code there.
      </Text>
      <Text variant="display" center selectable style={styles.code}>
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
  },
  code: { marginTop: spacing.md, letterSpacing: 2, fontVariant: ['tabular-nums'] },
});
