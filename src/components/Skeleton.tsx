import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';

interface SkeletonProps {
  variant?: 'rows' | 'grid';
  count?: number;
  label?: string;
}

/** The outline of a list that is still loading. It has no side gutters of its own. */
export function Skeleton({
  variant = 'rows',
  count = 4,
  label = 'Loading',
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const grid = variant === 'grid';
  return (
    <View accessible role="progressbar" aria-label={label} style={grid && styles.grid}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={grid ? styles.card : styles.row}>
          <View style={grid ? styles.cover : styles.disc} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  card: { width: '48%', gap: spacing.md, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: spacing.md },
  cover: { aspectRatio: 1, borderRadius: radii.md, backgroundColor: colors.well },
  disc: { width: 48, height: 48, borderRadius: radii.pill, backgroundColor: colors.well },
  lines: { flexGrow: 1, gap: spacing.sm },
  line: { width: '70%', height: 12, borderRadius: radii.pill, backgroundColor: colors.well },
  short: { width: '42%' },
}));
