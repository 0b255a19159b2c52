import { formatDuration } from '@domain/format';
import { onAny, part } from './dom';
import { findLength } from './findLength';

/** Brings a `VoicePlayer` to life: play and pause, and seeking by touch, mouse and keyboard. */
export function enhanceVoice(root: HTMLElement): void {
  const audio = part<HTMLAudioElement>('audio', root);
  const button = part('button', root);
  const wave = part('.wave', root);
  const slider = part<HTMLInputElement>('input', root);
  const bars = root.querySelectorAll('.bars path');

  function length(): number {
    return Number.isFinite(audio.duration) ? audio.duration : Number(root.dataset.duration);
  }

  function show(): void {
    const total = Math.round(length());
    const at = audio.ended ? total : Math.min(audio.currentTime, total || Infinity);
    root.classList.toggle('playing', !audio.paused);
    button.setAttribute('aria-label', audio.paused ? 'Play' : 'Pause');
    if (!total && audio.seeking) return;
    part('.elapsed', root).textContent = formatDuration(at);
    part('.length', root).textContent = total ? formatDuration(total) : '';
    slider.max = String(total);
    slider.step = total > 60 ? '5' : '1';
    slider.value = String(at);
    slider.setAttribute('aria-valuetext', `${formatDuration(at)} of ${formatDuration(total)}`);
    bars.forEach((bar, index) =>
      bar.classList.toggle('played', total > 0 && index < (at / total) * bars.length),
    );
  }

  function seekTo(seconds: number): void {
    audio.currentTime = Math.max(0, Math.min(seconds, length()));
    show();
  }

  function seekToPointer({ clientX }: MouseEvent): void {
    const { left, width } = wave.getBoundingClientRect();
    seekTo(((clientX - left) / width) * length());
  }

  button.addEventListener('click', () =>
    audio.paused ? void audio.play().catch(show) : audio.pause(),
  );
  slider.addEventListener('input', () => seekTo(slider.valueAsNumber));
  // On iOS a slider moves only by its thumb, so touches go to the waveform itself.
  wave.addEventListener('click', seekToPointer);
  wave.addEventListener('pointermove', (event) => event.buttons === 1 && seekToPointer(event));
  audio.addEventListener('loadedmetadata', () => length() || findLength(audio));
  onAny(audio, ['play', 'pause', 'timeupdate', 'durationchange', 'loadstart'], show);

  audio.controls = false;
  audio.hidden = true;
  part('.voice-controls', root).hidden = false;
  show();
}
