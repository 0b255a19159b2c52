import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { ReduceMotion, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/lib/motion';
import { makeStyles } from '@/lib/theme';
import { durations, radii, sizes, spacing } from '@/lib/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

const FULL_HEIGHT = ['100%'];
const SLIDE = { duration: durations.slide };
// A browser scrolls hidden overflow to reach a focused control, which would cut the title off.
const UNSCROLLABLE: object = Platform.OS === 'web' ? { overflowX: 'clip', overflowY: 'clip' } : {};

export interface SheetPanelProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Full height, with no scrolling or gutters of its own: for a search field over a list. */
  tall?: boolean;
  /** Under the content. In a tall sheet it is pinned. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** What a Sheet draws: the scrim, and the panel that slides in and can be dragged away. */
export function SheetPanel({
  visible,
  onClose,
  title,
  tall = false,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The panel has no height until it is measured, and a list with no bound mounts every row.
  const maxHeight = useWindowDimensions().height;
  const still = useReducedMotion();
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  // Not a button: keyboards and screen readers have the panel's own Close.
  const closeOnTap = { onStartShouldSetResponder: () => true, onResponderRelease: () => onClose() };

  useEffect(() => {
    if (!visible) sheet.current?.close();
  }, [visible]);

  const content = (
    <View style={[tall && { flex: 1, maxHeight }, { paddingBottom: insets.bottom + spacing.md }]}>
      <View style={styles.head}>
        <Text variant="bar" heading={2} numberOfLines={3} style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" tone="quiet" label="Close" onPress={onClose} />
      </View>
      <View style={tall ? styles.fill : styles.padded}>{children}</View>
      {footer ? <View style={[styles.padded, styles.footer]}>{footer}</View> : null}
    </View>
  );

  return (
    <GestureHandlerRootView style={[styles.fill, !visible && styles.leaving]}>
      <Animated.View style={[styles.scrim, fade]} {...closeOnTap} />
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.fill} onAccessibilityEscape={onClose}>
          <View style={StyleSheet.absoluteFill} {...closeOnTap} />
          <BottomSheet
            ref={sheet}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={index}
            animationConfigs={SLIDE}
            overrideReduceMotion={still ? ReduceMotion.Always : ReduceMotion.Never}
            topInset={insets.top + spacing.xl}
            snapPoints={tall ? FULL_HEIGHT : undefined}
            enableDynamicSizing={!tall}
            enableContentPanningGesture={!tall}
            enableOverDrag={false}
            // Any other value pads the panel past the screen's edge.
            overDragResistanceFactor={0}
            enablePanDownToClose
            onClose={visible ? onClose : undefined}
            backgroundComponent={null}
            handleComponent={Handle}
            containerStyle={UNSCROLLABLE}
            style={styles.panel}
          >
            {tall ? (
              content
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.overlay,
    alignSelf: 'center',
  },
  panel: {
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.raised,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  grip: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    paddingBottom: spacing.xs,
  },
  padded: { paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingTop: spacing.md },
}));
