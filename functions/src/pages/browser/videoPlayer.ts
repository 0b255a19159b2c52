import { part } from './dom';
import { findLength } from './findLength';
import { showUnsupported } from './trouble';

/** One large Play button over the poster, and the browser's own controls from then on. */
export function enhanceVideo(root: HTMLElement): void {
  const video = part<HTMLVideoElement>('video', root);
  const start = part('button', root);

  function setStarted(started: boolean): void {
    video.controls = started;
    start.hidden = started;
  }

  function inspect(): void {
    // A browser that lacks the picture's format plays the sound alone, and reports no error.
    if (video.videoWidth) return findLength(video);
    video.pause();
    showUnsupported();
  }

  start.addEventListener('click', () => {
    setStarted(true);
    video.focus();
    video.play().catch(() => undefined);
  });
  video.addEventListener('play', () => setStarted(true));
  video.addEventListener('loadedmetadata', inspect);
  setStarted(!video.paused);
  if (video.readyState > 0) inspect();
}
