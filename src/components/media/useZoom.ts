import { useState } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion } from '@/lib/motion';
import { durations } from '@/lib/tokens';

const CLOSE_UP = 2.5;
const CLOSEST = 6;

interface Zoom {
  gesture: ComposedGesture;
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomed: boolean;
  toggle: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Pinch, drag and double tap, for content that fills the view that is laid out. */
export function useZoom(): Zoom {
  const duration = useReducedMotion() ? 0 : durations.slide;
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function within(scale: number, x: number, y: number): typeof view.value {
    'worklet';
    const [reachX, reachY] = [((scale - 1) * width) / 2, ((scale - 1) * height) / 2];
    return { scale, x: clamp(x, -reachX, reachX), y: clamp(y, -reachY, reachY) };
  }

  /** The view at a new scale, with the point under the fingers staying where it is. */
  function scaledAbout(wanted: number, pointX: number, pointY: number): typeof view.value {
    'worklet';
    const now = view.get();
    const scale = clamp(wanted, 1, CLOSEST);
    const [x, y] = [pointX - width / 2, pointY - height / 2];
    const growth = scale / now.scale;
    return within(scale, x + (now.x - x) * growth, y + (now.y - y) * growth);
  }

  function toggleAt(x: number, y: number): void {
    'worklet';
    const closer = view.get().scale === 1;
    view.set(withTiming(scaledAbout(closer ? CLOSE_UP : 1, x, y), { duration }));
    scheduleOnRN(setZoomed, closer);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        view.set(scaledAbout(view.get().scale * scaleChange, focalX, focalY));
      })
      .onEnd(() => scheduleOnRN(setZoomed, view.get().scale > 1)),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      view.set(within(scale, x + changeX, y + changeY));
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(({ x, y }) => toggleAt(x, y)),
  );

  const style = useAnimatedStyle<ViewStyle>(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture,
    style,
    zoomed,
    toggle: () => toggleAt(width / 2, height / 2),
    onLayout: (event) => setFrame(event.nativeEvent.layout),
  };
}
