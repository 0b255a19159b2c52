import { keepPlaying } from './keepPlaying';
import { reportOpening } from './opened';
import { enhancePhoto } from './photoViewer';
import { enhanceVideo } from './videoPlayer';
import { enhanceVoice } from './voicePlayer';

// Keep's ping reports an opening where scripts are off. Here we can tell a hand from a script.
const keepLinks = document.querySelectorAll('a[ping]');
const openedUrl = keepLinks[0]?.getAttribute('ping');
keepLinks.forEach((link) => link.removeAttribute('ping'));
if (openedUrl) reportOpening(openedUrl);

document.querySelectorAll<HTMLMediaElement>('audio, video').forEach(keepPlaying);
document.querySelectorAll<HTMLElement>('.voice').forEach(enhanceVoice);
document.querySelectorAll<HTMLAnchorElement>('.photo').forEach(enhancePhoto);
document.querySelectorAll<HTMLElement>('.film').forEach(enhanceVideo);
