import { formatBytes, formatDuration } from '@domain/format';
import { BARS, barPaths } from '../../waveBars';
import { part } from '../dom';
import { enhanceVoice } from '../voicePlayer';
import type { Attachment } from './attachment';

export interface AttachingView {
  showRecording(): void;
  showLevel(level: number, seconds: number): void;
  /** With nothing attached, it shows the ways to add something. */
  show(attachment: Attachment | null, canRestore: boolean): void;
}

function drawBars(within: HTMLElement, waveform: number[]): void {
  const paths = barPaths(waveform);
  within
    .querySelectorAll('.bars path')
    .forEach((bar, at) => bar.setAttribute('d', paths[at] ?? ''));
}

export function attachingView(root: HTMLElement): AttachingView {
  const panels = {
    ways: part('.ways', root),
    recording: part('.recording', root),
    attached: part('.attached', root),
  };
  const voice = part('.voice', root);
  const audio = part<HTMLAudioElement>('audio', voice);
  const card = part('.card', root);
  const picture = part<HTMLImageElement>('img', card);
  let recent: number[] = [];

  enhanceVoice(voice);
  picture.addEventListener('load', () => (picture.hidden = false));

  function reveal(shown: HTMLElement, canRestore: boolean): void {
    const hadFocus = root.contains(document.activeElement);
    audio.pause();
    for (const panel of Object.values(panels)) panel.hidden = panel !== shown;
    part('.restore', root).hidden = !canRestore;
    if (hadFocus)
      Array.from(shown.querySelectorAll('button'))
        .find((button) => button.offsetParent)
        ?.focus();
  }

  function showLevel(level: number, seconds: number): void {
    recent = [...recent.slice(1), level];
    drawBars(panels.recording, recent);
    part('[role=timer]', root).textContent = formatDuration(seconds);
  }

  function describe({ blob, name, poster, waveform, durationSec }: Attachment): void {
    const isSound = waveform.length > 0;
    const still = blob.type.startsWith('image/') ? blob : poster;
    voice.hidden = !isSound;
    card.hidden = isSound;
    picture.hidden = true;
    part('.record', panels.attached).hidden = !isSound || name !== null;
    if (isSound) {
      voice.dataset.duration = String(durationSec ?? 0);
      drawBars(voice, waveform);
      audio.src = URL.createObjectURL(blob);
    } else {
      if (still) picture.src = URL.createObjectURL(still);
      part('strong', card).textContent = name ?? (still === blob ? 'Your photo' : 'Your video');
      part('.size', card).textContent = formatBytes(blob.size);
    }
  }

  return {
    showLevel,
    showRecording() {
      recent = new Array<number>(BARS).fill(0);
      showLevel(0, 0);
      reveal(panels.recording, false);
    },
    show(attachment, canRestore) {
      if (attachment) describe(attachment);
      reveal(attachment ? panels.attached : panels.ways, canRestore);
    },
  };
}
