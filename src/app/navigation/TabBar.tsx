import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TabRoutes } from '@/lib/routes';
import { makeStyles } from '@/lib/theme';
import { spacing } from '@/lib/tokens';

const icons = { Archive: 'albums', Storyholders: 'people', Sparks: 'sparkles' } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'ink' : 'quiet';
        const icon = icons[name as keyof TabRoutes];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={selected}
            label={name}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <Icon name={selected ? icon : `${icon}-outline`} size={24} tone={tone} />
            <Text variant="badge" tone={tone} maxFontSizeMultiplier={1.4} numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
}));
