import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { fonts, sizes, spacing } from '@/lib/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<T> {
  tabs: readonly { value: T; label: string; count?: number }[];
  value: T;
  onChange: (value: T) => void;
}

/** Runs from edge to edge, with gutters of its own, and scrolls sideways when it must. */
export function UnderlineTabs<T extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.rule}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => {
            const chosen = tab.value === value;
            const tone = chosen ? 'ink' : 'quiet';
            const count = tab.count?.toLocaleString('en');
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-selected={chosen}
                label={count ? `${tab.label} ${count}` : tab.label}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text variant="strong" tone={tone} style={!chosen && styles.resting}>
                  {tab.label}
                  {count && <Text variant="caption" tone="quiet">{`  ${count}`}</Text>}
                </Text>
                {chosen && <View style={styles.underline} />}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const INSET = 11;

const useStyles = makeStyles(({ colors }) => ({
  rule: { borderBottomWidth: 1, borderBottomColor: colors.hairline },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.gutter - INSET },
  tab: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: INSET,
    outlineOffset: -2,
  },
  resting: { fontFamily: fonts.medium },
  underline: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    bottom: 0,
    height: 2,
    backgroundColor: colors.ink,
  },
}));
