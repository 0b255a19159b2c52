import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fixed, fonts, sizes, spacing } from '@/lib/tokens';
import { modes, type Mode } from '../store/lastUsed';

interface ModeTabsProps {
  value: Mode;
  onChange: (mode: Mode) => void;
  disabled: boolean;
}

export function ModeTabs({ value, onChange, disabled }: ModeTabsProps): ReactElement | null {
  // Above a keyboard, a letter needs all the room that there is.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  if (typing) return null;
  return (
    <View role="tablist" aria-label="Kind of memory" style={styles.tabs}>
      {modes.map((mode) => {
        const chosen = mode === value;
        return (
          <Touchable
            key={mode}
            role="tab"
            label={mode}
            aria-selected={chosen}
            disabled={disabled}
            onPress={() => onChange(mode)}
            style={styles.tab}
          >
            <View style={[styles.word, chosen && styles.chosen]}>
              <Text
                variant="strong"
                tone={chosen ? 'ink' : 'quiet'}
                style={!chosen && styles.resting}
              >
                {mode}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    paddingVertical: spacing.gutter,
  },
  tab: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  word: { paddingVertical: spacing.sm, borderBottomWidth: 2, borderBottomColor: fixed.clear },
  chosen: { borderBottomColor: fixed.white },
  resting: { fontFamily: fonts.medium },
});
