import { findLength } from './findLength';
import { keepPlaying } from './keepPlaying';
import { reportOpening } from './opened';
import { enhancePhoto } from './photoViewer';
import { showUnsupported } from './trouble';
import { enhanceVoice } from './voicePlayer';

function enhanceVideo(video: HTMLVideoElement): void {
  function inspect(): void {
    // A browser that lacks the picture's format plays the sound alone, and reports no error.
    if (video.videoWidth) return findLength(video);
    video.pause();
    showUnsupported();
  }
  video.addEventListener('loadedmetadata', inspect);
  if (video.readyState > 0) inspect();
}

// Keep's ping reports an opening where scripts are off. Here we can tell a hand from a script.
const keepLinks = document.querySelectorAll('a[ping]');
const openedUrl = keepLinks[0]?.getAttribute('ping');
keepLinks.forEach((link) => link.removeAttribute('ping'));
if (openedUrl) reportOpening(openedUrl);

document.querySelectorAll<HTMLMediaElement>('audio, video').forEach(keepPlaying);
document.querySelectorAll<HTMLElement>('.voice').forEach(enhanceVoice);
document.querySelectorAll<HTMLAnchorElement>('.photo').forEach(enhancePhoto);
document.querySelectorAll('video').forEach(enhanceVideo);
