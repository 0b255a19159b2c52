import type { VideoView } from 'expo-video';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DarkSurface } from '@/lib/theme';
import { fixed, spacing } from '@/lib/tokens';
import { GlassButton } from '../GlassButton';
import { Notice } from '../Notice';
import { PlaybackFailure } from './PlaybackFailure';
import type { GetUri } from './useAddress';
import { usePlayback } from './usePlayback';
import { VideoControls } from './VideoControls';
import { VideoEngine } from './VideoEngine';

interface VideoPlayerProps {
  getUri: GetUri;
  durationSec: number | null;
  /** Fills the player until it plays. */
  poster?: ReactNode;
  /** Lies over the poster, such as a title, and makes way for the controls. */
  overlay?: ReactNode;
  /** Gives it a size. */
  style?: StyleProp<ViewStyle>;
}

export function VideoPlayer({
  getUri,
  durationSec,
  poster,
  overlay,
  style,
}: VideoPlayerProps): ReactElement {
  const playback = usePlayback(getUri, durationSec);
  const viewRef = useRef<VideoView>(null);
  const [noPicture, setNoPicture] = useState(false);
  const { uri, failed, begun } = playback;

  return (
    <DarkSurface>
      <View style={[styles.player, style]}>
        {uri && (
          <VideoEngine
            uri={uri}
            events={playback.events}
            viewRef={viewRef}
            onNoPicture={() => setNoPicture(true)}
          />
        )}
        {begun ? (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={playback.toggle}
            style={styles.fill}
          />
        ) : (
          <View style={styles.fill}>{poster}</View>
        )}
        <View style={[styles.fill, styles.overlay, begun && styles.unseen]}>{overlay}</View>
        <View style={[styles.fill, styles.middle]}>
          {failed && <PlaybackFailure onRetry={playback.toggle} />}
          {!failed && noPicture && (
            <Notice message="This phone cannot show the picture of this video, only play its sound. The file is whole." />
          )}
          {!failed && !begun && (
            <GlassButton
              icon="play"
              label="Play"
              size={64}
              iconSize={26}
              onPress={playback.toggle}
              style={styles.play}
            />
          )}
        </View>
        {begun && (
          <VideoControls
            playback={playback}
            onFullScreen={() => void viewRef.current?.enterFullscreen()}
          />
        )}
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  player: { overflow: 'hidden', backgroundColor: fixed.black },
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  overlay: { pointerEvents: 'none' },
  // A screen reader still needs the title.
  unseen: { opacity: 0 },
  middle: {
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.gutter,
    pointerEvents: 'box-none',
  },
  play: { alignSelf: 'center' },
});
