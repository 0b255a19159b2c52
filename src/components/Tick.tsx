import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii } from '@/lib/tokens';
import { Icon } from './Icon';

/** Only the drawing: the control around it carries the checked state. */
export function Tick({ checked, size = 22 }: { checked: boolean; size?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked, { width: size, height: size }]}>
      {checked && <Icon name="checkmark" size={Math.round(size * 0.64)} tone="onInk" />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.control,
  },
  checked: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
