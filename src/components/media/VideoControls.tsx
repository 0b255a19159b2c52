import { formatDuration } from '@domain/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixed, radii, spacing } from '@/lib/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Scrubber } from './Scrubber';
import type { Playback } from './usePlayback';

interface VideoControlsProps {
  playback: Playback;
  onFullScreen: () => void;
}

export function VideoControls({ playback, onFullScreen }: VideoControlsProps): ReactElement {
  const { playing, position, length } = playback;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={playing ? 'pause' : 'play'}
        label={playing ? 'Pause' : 'Play'}
        onPress={playback.toggle}
      />
      <View style={styles.scrubber}>
        <Scrubber playback={playback}>
          {(progress) => (
            <View style={styles.track}>
              <View style={[styles.played, { width: `${progress * 100}%` }]} />
            </View>
          )}
        </Scrubber>
      </View>
      <Text aria-hidden variant="caption" maxFontSizeMultiplier={1.3} style={styles.time}>
        {`${formatDuration(position)} / ${formatDuration(length)}`}
      </Text>
      <IconButton icon="expand-outline" label="Full screen" onPress={onFullScreen} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: fixed.glassEdge,
    backgroundColor: fixed.glass,
  },
  scrubber: { flex: 1 },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: fixed.glassEdge },
  played: { height: '100%', backgroundColor: fixed.white },
  time: { marginLeft: spacing.md, fontVariant: ['tabular-nums'] },
});
