import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useScreenFocus } from '@/components/useScreenFocus';

/** A browser keeps a covered screen in the page, where the Tab key would still reach it. */
export function Coverable({ children }: { children: ReactNode }): ReactElement {
  const inFront = useIsFocused();
  const frame = useScreenFocus(inFront);
  return (
    <View ref={frame} style={inFront ? styles.shown : styles.covered}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  covered: { flex: 1, ...Platform.select({ web: { visibility: 'hidden' } }) },
});
