import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useReducedMotion } from '@/lib/motion';
import { makeStyles } from '@/lib/theme';
import { durations, radii } from '@/lib/tokens';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      mark={
        <View style={[styles.track, value && styles.on]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: value ? 20 : 0 }],
                transitionProperty: 'transform',
                transitionDuration: still ? 0 : durations.fade,
              },
            ]}
          />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.control },
  on: { backgroundColor: colors.ink },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onInk },
}));
