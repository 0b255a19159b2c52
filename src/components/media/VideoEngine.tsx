import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { EngineEvents } from './usePlayback';

interface VideoEngineProps {
  uri: string;
  events: EngineEvents;
  viewRef: RefObject<VideoView | null>;
  /** The file opened, but this device has no decoder for its picture. */
  onNoPicture: () => void;
}

function seekExactly(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function VideoEngine({ uri, events, viewRef, onNoPicture }: VideoEngineProps): ReactElement {
  const player = useVideoPlayer(uri);
  const [fullScreen, setFullScreen] = useState(false);

  function report(status: VideoPlayerStatus): void {
    if (status === 'error') events.failed();
    if (status !== 'readyToPlay') return;
    events.ready({
      play: () => player.play(),
      pause: () => player.pause(),
      seek: (seconds) => seekExactly(player, seconds),
    });
    events.time(0, player.duration);
    // A browser raises no error for this: it plays the sound, in an element with no width.
    const element = viewRef.current?.nativeRef.current as { videoWidth?: number } | null;
    if (element?.videoWidth === 0) onNoPicture();
  }

  const catchUp = useEffectEvent(() => report(player.status));
  const tick = useEffectEvent(() => events.time(player.currentTime, player.duration));
  useEffect(() => {
    catchUp();
    const timer = setInterval(tick, 250);
    return () => clearInterval(timer);
  }, []);

  useEventListener(player, 'statusChange', ({ status }) => report(status));
  useEventListener(player, 'playToEnd', () => events.ended());
  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (player.status === 'readyToPlay') events.playing(isPlaying);
  });
  useEventListener(player, 'sourceLoad', ({ availableVideoTracks: tracks }) => {
    if (tracks.length > 0 && !tracks.some((track) => track.isSupported)) onNoPicture();
  });

  return (
    <VideoView
      ref={viewRef}
      player={player}
      playsInline
      contentFit="contain"
      surfaceType="textureView"
      allowsVideoFrameAnalysis={false}
      nativeControls={fullScreen}
      fullscreenOptions={{ enable: true }}
      onFullscreenEnter={() => setFullScreen(true)}
      onFullscreenExit={() => setFullScreen(false)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', width: '100%', height: '100%' },
});
