import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GlassButton } from '@/components/GlassButton';
import { useAppNavigation } from '@/lib/routes';
import { radii, spacing } from '@/lib/tokens';

interface FrameProps {
  /** Lies behind everything, and fills the frame. */
  backdrop?: ReactNode;
  /** Stands in the top row, after the Close button. */
  top?: ReactNode;
  bottom?: ReactNode;
  /** Lets the children fill the room between the rows. Otherwise they are centred, and scroll. */
  fill?: boolean;
  children?: ReactNode;
}

/** The rounded frame that every mode of Capture is drawn in. */
export function Frame({ backdrop, top, bottom, fill, children }: FrameProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.frame}>
      {backdrop}
      <View style={styles.top}>
        <GlassButton icon="close" label="Close" onPress={() => navigation.goBack()} />
        {top}
      </View>
      {fill || !children ? (
        <View style={styles.room}>{children}</View>
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.centred}>
          {children}
        </ScrollView>
      )}
      {bottom ? <View style={styles.bottom}>{bottom}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radii.lg, overflow: 'hidden' },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 14,
    pointerEvents: 'box-none',
  },
  room: { flex: 1, pointerEvents: 'box-none' },
  centred: { flexGrow: 1, justifyContent: 'center' },
  bottom: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
});
