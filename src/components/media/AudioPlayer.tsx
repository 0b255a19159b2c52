import { formatDuration } from '@domain/format';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/lib/theme';
import { radii, spacing } from '@/lib/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Waveform } from '../Waveform';
import { AudioEngine } from './AudioEngine';
import { PlaybackFailure } from './PlaybackFailure';
import { Scrubber } from './Scrubber';
import type { GetUri } from './useAddress';
import { usePlayback } from './usePlayback';

/** An even row of ticks, for a sound whose loudness was never measured. */
const UNMEASURED = [18];

interface AudioPlayerProps {
  getUri: GetUri;
  waveform: readonly number[];
  durationSec: number | null;
  style?: StyleProp<ViewStyle>;
}

export function AudioPlayer({
  getUri,
  waveform,
  durationSec,
  style,
}: AudioPlayerProps): ReactElement {
  const styles = useStyles();
  const playback = usePlayback(getUri, durationSec);
  const { uri, playing, position, length } = playback;
  const values = waveform.length ? waveform : UNMEASURED;

  return (
    <View style={[styles.player, style]}>
      {uri && <AudioEngine uri={uri} events={playback.events} />}
      <View style={styles.well}>
        <IconButton
          variant="filled"
          size={58}
          iconSize={22}
          icon={playing ? 'pause' : 'play'}
          label={playing ? 'Pause' : 'Play'}
          onPress={playback.toggle}
        />
        <View style={styles.track}>
          <Scrubber playback={playback}>
            {(progress) => <Waveform values={values} height={44} progress={progress} />}
          </Scrubber>
          <View aria-hidden style={styles.times}>
            <Text variant="caption" tone="quiet" style={styles.time}>
              {formatDuration(position)}
            </Text>
            <Text variant="caption" tone="quiet" style={styles.time}>
              {formatDuration(length)}
            </Text>
          </View>
        </View>
      </View>
      {playback.failed && <PlaybackFailure onRetry={playback.toggle} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  player: { gap: spacing.sm },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.gutter,
    borderRadius: radii.lg,
    backgroundColor: colors.well,
  },
  track: { flex: 1, gap: 2 },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
}));
