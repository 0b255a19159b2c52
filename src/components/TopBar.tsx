import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/lib/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  /** Shows a chevron labelled "Back". */
  onBack?: () => void;
  /** Shows a cross labelled "Close". */
  onClose?: () => void;
  right?: ReactNode;
}

export function TopBar({ title, onBack, onClose, right }: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" iconSize={24} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon="close" iconSize={24} label="Close" onPress={onClose} />}
      </View>
      {title ? (
        <Text
          variant="bar"
          heading={1}
          center
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.sm },
  side: { flex: 1, flexDirection: 'row', alignItems: 'center', minWidth: sizes.touch },
  right: { justifyContent: 'flex-end' },
  title: { maxWidth: '62%' },
});
