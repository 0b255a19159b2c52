import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/Notice';
import { useRefusedIds } from '@/data/people/useDirectory';
import { spacing } from '@/lib/tokens';
import { NOT_SAVED } from '../words';

export function RefusedNotice({
  id,
  onEdit,
}: {
  id: string;
  onEdit: () => void;
}): ReactElement | null {
  if (!useRefusedIds().includes(id)) return null;
  return (
    <Notice
      tone="danger"
      title={NOT_SAVED}
      message="Your last change was turned down, but it is still on this phone. Check it and save again."
      action={{ label: 'Check it', onPress: onEdit }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
