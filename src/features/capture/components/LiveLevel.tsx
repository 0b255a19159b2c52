import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { Waveform } from '@/components/Waveform';
import { useReducedMotion } from '@/lib/motion';
import { spacing } from '@/lib/tokens';
import { RECENT_LEVELS, type Capture } from '../store/captureStore';

const BAR_STEP = 6;
const STILL_LEVEL = 24;

/** The last few seconds of sound, running to the left. Under reduced motion, a plain level meter. */
export function LiveLevel({ capture, lit }: { capture: Capture; lit: boolean }): ReactElement {
  const levels = useStore(capture.store, (state) => state.recentLevels);
  const still = useReducedMotion();
  const room = useWindowDimensions().width - 2 * spacing.xxl;
  const bars = Math.min(RECENT_LEVELS, Math.floor(room / BAR_STEP));
  const values = Array.from({ length: bars }, (_, bar) =>
    still ? STILL_LEVEL : (levels.at(bar - bars) ?? 0),
  );
  const filled = still ? (levels.at(-1) ?? 0) / 100 : 1;
  return (
    <Waveform values={values} width={bars * BAR_STEP} height={104} progress={lit ? filled : 0} />
  );
}
