import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii } from '@/lib/tokens';
import { Icon, type IconName } from './Icon';

/** An icon in a round well. It stands where an avatar would, for a group or an option. */
export function IconDisc({ icon, size = 48 }: { icon: IconName; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Icon name={icon} size={Math.max(18, Math.round(size * 0.42))} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.well,
  },
}));
