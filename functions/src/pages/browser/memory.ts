import { keepPlaying } from './keepPlaying';
import { reportOpening } from './opened';
import { enhancePhoto } from './photoViewer';
import { enhanceVideo } from './videoPlayer';
import { enhanceVoice } from './voicePlayer';

reportOpening();
document.querySelectorAll<HTMLMediaElement>('audio, video').forEach(keepPlaying);
document.querySelectorAll<HTMLElement>('.voice').forEach(enhanceVoice);
document.querySelectorAll<HTMLAnchorElement>('.photo').forEach(enhancePhoto);
document.querySelectorAll<HTMLElement>('.film').forEach(enhanceVideo);
