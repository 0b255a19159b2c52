import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 350;

/** True on a narrow phone or with large text, where things set side by side must stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
