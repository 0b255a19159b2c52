import { formatDuration } from '@domain/format';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { sizes } from '@/lib/tokens';
import type { Playback } from './usePlayback';

interface ScrubberProps {
  playback: Pick<Playback, 'position' | 'length' | 'seek'>;
  /** Draws the track, filled to `progress`, from 0 to 1. */
  children: (progress: number) => ReactNode;
}

/** Moves through a recording by touch, by keyboard and by a screen reader's swipes. */
export function Scrubber({ playback, children }: ScrubberProps): ReactElement {
  const { position, length, seek } = playback;
  const [dragged, setDragged] = useState<number | null>(null);
  const frame = useRef({ left: 0, width: 1 });
  const step = clamp(length / 4, 1, 5);
  const leap = Math.max(step, length / 10);

  function shareAt({ nativeEvent }: GestureResponderEvent): number {
    return clamp((nativeEvent.pageX - frame.current.left) / frame.current.width, 0, 1);
  }

  function move(seconds: number): void {
    seek(clamp(position + seconds, 0, length));
  }

  function onKeyDown(event: Pick<KeyboardEvent, 'key' | 'preventDefault'>): void {
    const seconds = {
      ArrowRight: step,
      ArrowUp: step,
      ArrowLeft: -step,
      ArrowDown: -step,
      PageUp: leap,
      PageDown: -leap,
      Home: -length,
      End: length,
    }[event.key];
    if (seconds === undefined) return;
    event.preventDefault();
    move(seconds);
  }
  const keys: object = Platform.OS === 'web' ? { onKeyDown } : {};

  return (
    <View
      {...keys}
      accessible
      tabIndex={0}
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.floor(length)}
      aria-valuenow={Math.floor(position)}
      aria-valuetext={`${formatDuration(position)} of ${formatDuration(length)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        move(nativeEvent.actionName === 'increment' ? leap : -leap)
      }
      onLayout={({ nativeEvent }) => {
        frame.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        frame.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        setDragged(shareAt(event));
      }}
      onResponderMove={(event) => setDragged(shareAt(event))}
      onResponderTerminate={() => setDragged(null)}
      onResponderRelease={(event) => {
        setDragged(null);
        seek(shareAt(event) * length);
      }}
      style={styles.target}
    >
      <View style={styles.track}>{children(dragged ?? (length ? position / length : 0))}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, justifyContent: 'center', cursor: 'pointer' },
  track: { pointerEvents: 'none' },
});
