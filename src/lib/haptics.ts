import * as Haptics from 'expo-haptics';

const effects = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  firm: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  select: () => Haptics.selectionAsync(),
};

export type HapticKind = keyof typeof effects;

export function haptic(kind: HapticKind): void {
  // A device with no motor refuses, which changes nothing for the action itself.
  effects[kind]().catch(() => undefined);
}
