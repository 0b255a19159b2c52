import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const useSetting = create<boolean>(() => false);

void AccessibilityInfo.isReduceMotionEnabled().then((on) => useSetting.setState(on));
AccessibilityInfo.addEventListener('reduceMotionChanged', (on) => useSetting.setState(on));

/** Follows the system setting while the app runs; Reanimated's own hook reads it only at launch. */
export function useReducedMotion(): boolean {
  return useSetting();
}
