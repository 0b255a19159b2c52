import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Wordmark } from '@/components/Wordmark';
import { useAppNavigation } from '@/lib/routes';
import { radii, sizes, spacing, typography } from '@/lib/tokens';
import { OwnerAvatar } from './OwnerAvatar';

const AVATAR = 34;
const AVATAR_MARGIN = (sizes.touch - AVATAR) / 2;

/** The top of each tab. It has gutters of its own. */
export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.line}>
        <Wordmark />
        <Touchable
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
          style={styles.avatar}
        >
          <OwnerAvatar size={AVATAR} />
        </Touchable>
      </View>
      <View style={styles.line}>
        <Text variant="title" heading={1} style={styles.title}>
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touch,
  },
  // Keeps the title in its place when the actions wrap below it.
  title: { paddingVertical: (sizes.touch - typography.title.lineHeight) / 2 },
  avatar: { padding: AVATAR_MARGIN, marginRight: -AVATAR_MARGIN, borderRadius: radii.pill },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
});
