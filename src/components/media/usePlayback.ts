import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAddress, type GetUri } from './useAddress';

interface Engine {
  play(): void;
  pause(): void;
  seek(seconds: number): void;
}

/** What a player for one address reports. A renewed address gets a new player. */
export interface EngineEvents {
  ready(engine: Engine): void;
  time(position: number, length: number): void;
  playing(playing: boolean): void;
  ended(): void;
  failed(): void;
}

export interface Playback {
  uri: string | null;
  events: EngineEvents;
  playing: boolean;
  /** It has been played, and has not yet reached its end. */
  begun: boolean;
  failed: boolean;
  position: number;
  length: number;
  toggle: () => void;
  seek: (seconds: number) => void;
}

/** Keeps the place in a recording across changes of its address. */
export function usePlayback(getUri: GetUri, durationSec: number | null): Playback {
  const address = useAddress(getUri);
  const focused = useIsFocused();
  const [playing, setPlaying] = useState(false);
  const [begun, setBegun] = useState(false);
  const [position, setPosition] = useState(0);
  const [measured, setMeasured] = useState(0);
  const engine = useRef<Engine | null>(null);
  const failedAt = useRef(-Infinity);

  useEffect(() => {
    if (!focused) engine.current?.pause();
  }, [focused]);

  function renew(): void {
    engine.current = null;
    address.renew();
  }

  const events: EngineEvents = {
    ready(loaded) {
      if (engine.current) return;
      engine.current = loaded;
      if (position > 0) loaded.seek(position);
      if (playing && focused) loaded.play();
      else setPlaying(false);
    },
    time(seconds, length) {
      if (!engine.current) return;
      if (Number.isFinite(length)) setMeasured(length);
      // A new player says 0 until it has found the old one's place.
      if (seconds > 0 && playing) setPosition(seconds);
    },
    playing(now) {
      if (engine.current) setPlaying(now);
    },
    ended() {
      engine.current?.pause();
      engine.current?.seek(0);
      setPlaying(false);
      setBegun(false);
      setPosition(0);
    },
    failed() {
      // An expired address is cured by a new one. Twice at one place, it is something else.
      const again = Math.abs(position - failedAt.current) < 1;
      failedAt.current = position;
      if (!again) return renew();
      engine.current = null;
      address.giveUp();
    },
  };

  return {
    uri: address.uri,
    events,
    playing: playing && !address.failed,
    begun: (begun || playing) && !address.failed,
    failed: address.failed,
    position,
    // A browser's recording states no length, or only that of its first fragment.
    length: Math.max(durationSec ?? 0, measured, position),
    toggle() {
      const play = !playing || address.failed;
      setPlaying(play);
      setBegun(true);
      if (!play) engine.current?.pause();
      else if (address.failed || address.isOld()) renew();
      else engine.current?.play();
    },
    seek(seconds) {
      setPosition(seconds);
      if (address.isOld()) renew();
      else engine.current?.seek(seconds);
    },
  };
}
