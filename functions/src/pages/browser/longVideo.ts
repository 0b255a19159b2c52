import { part } from './dom';
import { keepPlaying } from './keepPlaying';
import { reportOpening } from './opened';
import { streamVideo } from './streaming/streamVideo';
import { enhanceVideo } from './videoPlayer';

reportOpening();
const video = document.querySelector('video');
if (video) {
  void streamVideo(video, keepPlaying(video));
  enhanceVideo(part('.film'));
}
