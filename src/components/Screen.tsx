import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/lib/theme';
import { spacing } from '@/lib/tokens';

interface ScreenProps {
  /** Stays above the content: a TopBar or a TabHeader. */
  header?: ReactNode;
  /** Pinned under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off where the content is a list or scrolls by itself. */
  scroll?: boolean;
  /** Whether the content has the side gutters. */
  padded?: boolean;
  /** The safe areas to keep clear. A tab leaves out 'bottom'; a screen with a hero, 'top'. */
  edges?: readonly ('top' | 'bottom')[];
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  edges = ['top', 'bottom'],
  style,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const top = edges.includes('top') ? insets.top : 0;
  const bottom = edges.includes('bottom') ? insets.bottom : 0;
  const content = [padded && styles.padded, contentStyle];
  const pinned = footer ? (
    <View
      style={styles.footer}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }, style]}>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={styles.grow}
          >
            <View style={[styles.grow, styles.scrolled, content]}>{children}</View>
          </KeyboardAwareScrollView>
          {pinned && <KeyboardStickyView offset={{ opened: bottom }}>{pinned}</KeyboardStickyView>}
        </>
      ) : (
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
          <View style={[styles.fill, content]}>{children}</View>
          {pinned}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  scrolled: { paddingBottom: spacing.xl },
  padded: { paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
