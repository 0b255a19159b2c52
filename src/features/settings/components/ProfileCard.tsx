import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { OwnerAvatar } from '@/data/views/OwnerAvatar';
import { spoken } from '@/lib/announce';
import { spacing } from '@/lib/tokens';

const CAPTION = 'How your name appears on a memory';

export function ProfileCard({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}): ReactElement {
  const title = name || 'Your name';
  return (
    <Touchable label={spoken(title, CAPTION, 'Profile')} onPress={onPress} style={styles.card}>
      <OwnerAvatar size={60} />
      <View style={styles.words}>
        <Text variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="quiet">
          {CAPTION}
        </Text>
      </View>
      <Icon name="chevron-forward" size={17} tone="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginTop: spacing.sm },
  words: { flex: 1 },
});
