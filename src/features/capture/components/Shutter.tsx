import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { Spinner } from '@/components/Spinner';
import { Touchable } from '@/components/Touchable';
import { useReducedMotion } from '@/lib/motion';
import { durations, fixed, radii } from '@/lib/tokens';
import { isLive, type Stage } from '../store/captureStore';

interface ShutterProps {
  stage: Stage;
  photo?: boolean;
  disabled?: boolean;
  onStart: () => void;
  onStop: () => void;
}

export function Shutter({ stage, photo, disabled, onStart, onStop }: ShutterProps): ReactElement {
  const still = useReducedMotion();
  const live = isLive(stage);
  const startLabel = photo ? 'Take photo' : 'Start recording';
  return (
    <Touchable
      label={live ? 'Stop recording' : startLabel}
      feel="firm"
      // Being busy does not disable it, since a disabled button loses the keyboard's focus.
      disabled={disabled && !live}
      aria-busy={!live && stage !== 'idle'}
      onPress={live ? onStop : onStart}
      style={styles.ring}
    >
      {stage === 'saving' ? (
        <Spinner />
      ) : (
        <Animated.View
          style={{
            ...(live ? square : disc),
            backgroundColor: photo ? fixed.white : fixed.record,
            transitionProperty: ['width', 'height', 'borderRadius'],
            transitionDuration: still ? 0 : durations.fade,
          }}
        />
      )}
    </Touchable>
  );
}

const disc = { width: 64, height: 64, borderRadius: 32 };
const square = { width: 34, height: 34, borderRadius: 8 };

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 80,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: fixed.white,
  },
});
