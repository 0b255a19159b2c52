import { useEventListener } from 'expo';
import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect, useEffectEvent } from 'react';
import type { EngineEvents } from './usePlayback';

export function AudioEngine({ uri, events }: { uri: string; events: EngineEvents }): null {
  const player = useAudioPlayer(uri, { updateInterval: 200 });

  function reportIfReady(): void {
    if (!player.isLoaded) return;
    events.ready({
      play() {
        // Someone who taps Play means to hear it, whatever the ring switch says.
        const mode = { playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;
        setAudioModeAsync(mode).catch(() => undefined);
        player.play();
      },
      pause: () => player.pause(),
      seek: (seconds) => void player.seekTo(seconds),
    });
  }

  // A local file can load before the listener is in place.
  const catchUp = useEffectEvent(reportIfReady);
  useEffect(() => catchUp(), []);

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) return events.failed();
    if (status.didJustFinish) return events.ended();
    reportIfReady();
    events.time(status.currentTime, status.duration);
    if (!status.isBuffering) events.playing(!player.paused);
  });

  return null;
}
