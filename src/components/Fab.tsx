import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { shadows, sizes, spacing } from '@/lib/tokens';
import { IconButton } from './IconButton';

/** The room that a list leaves at its end, so that its last row can scroll clear of the button. */
export const FAB_CLEARANCE = sizes.fab + 2 * spacing.lg;

export function Fab({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="add"
      variant="filled"
      size={sizes.fab}
      label={label}
      onPress={onPress}
      style={styles.fab}
    />
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.lg,
    boxShadow: shadows.floating,
  },
});
