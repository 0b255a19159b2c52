import { formatDuration } from '@domain/format';
import type { ReactElement } from 'react';
import { barPaths } from '../waveBars';
import { Icon } from './Icon';

export function Bars({ waveform }: { waveform: number[] }): ReactElement {
  return (
    <svg className="bars" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden>
      {barPaths(waveform).map((bar) => (
        <path key={bar} d={bar} />
      ))}
    </svg>
  );
}

interface VoicePlayerProps {
  src?: string;
  waveform: number[];
  durationSec: number | null;
  preload?: 'none' | 'metadata';
}

/** The browser's own player, which `enhanceVoice` swaps for the waveform where scripts run. */
export function VoicePlayer({
  src,
  waveform,
  durationSec,
  preload = 'metadata',
}: VoicePlayerProps): ReactElement {
  return (
    <div className="voice" data-duration={durationSec ?? 0}>
      <audio src={src} preload={preload} controls />
      <div className="voice-controls" hidden>
        <button type="button" className="round" aria-label="Play">
          <Icon name="play" />
          <Icon name="pause" />
        </button>
        <div className="wave">
          <input type="range" aria-label="Position" defaultValue={0} />
          <Bars waveform={waveform} />
        </div>
        <p className="times">
          <span className="elapsed">{formatDuration(0)}</span>
          <span className="length">{durationSec ? formatDuration(durationSec) : ''}</span>
        </p>
      </div>
    </div>
  );
}
