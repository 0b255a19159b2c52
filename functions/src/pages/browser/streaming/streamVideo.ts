import type { Stretch } from '../../../media/stream/shapes';
import { onAny } from '../dom';
import type { SwitchSource } from '../keepPlaying';
import { clearTrouble } from '../trouble';
import { createBuffer } from './buffer';
import { fetchStretch } from './connection';
import { feed, queryAt, type Stream } from './feed';

/** Seeks that come faster than this are a drag, and only the last of them is fetched. */
const DRAG_MS = 150;
/** Tracks begin and end a little apart, so the buffer's edges are not exact. */
const START_SLACK_SEC = 0.25;
const END_SLACK_SEC = 3;

/** How far the video can play on from where it is. */
function playableUntil({ buffered, currentTime }: HTMLVideoElement): number {
  const from = Math.max(currentTime, START_SLACK_SEC);
  for (let index = 0; index < buffered.length; index++) {
    if (buffered.start(index) <= from && from < buffered.end(index)) return buffered.end(index);
  }
  return currentTime;
}

function takeOver(
  video: HTMLVideoElement,
  switchSource: SwitchSource,
  address: string,
  first: Stretch,
): void {
  const buffer = createBuffer(first, giveUp);
  const isOurs = (): boolean => video.src === buffer.address;
  const stream: Stream = {
    video,
    address,
    buffer,
    isWanted: !video.paused,
    hasFlowed: false,
    giveUp,
    onReached(seconds) {
      reachedSec = seconds;
      mendHole();
    },
  };
  let fedFromSec = 0;
  let reachedSec = 0;
  let refedAt = -Infinity;
  let stop: () => void;

  function giveUp(): void {
    stop();
    if (isOurs()) switchSource();
  }

  function feedFromHere(): void {
    stop();
    buffer.clear();
    clearTrouble();
    fedFromSec = video.currentTime;
    reachedSec = 0;
    const isDrag = performance.now() - refedAt < DRAG_MS;
    refedAt = performance.now();
    const wait = setTimeout(() => (stop = feed(stream, fedFromSec)), isDrag ? DRAG_MS : 0);
    stop = () => clearTimeout(wait);
  }

  const hasHole = (): boolean => playableUntil(video) < reachedSec - END_SLACK_SEC;

  /** The browser has dropped some of what it was given. If it does so at once, it cannot use it. */
  function mendHole(): void {
    if (!hasHole()) return;
    if (video.currentTime === fedFromSec) giveUp();
    else feedFromHere();
  }

  onAny(video, ['play', 'seeking'], () => (stream.isWanted = true));
  video.addEventListener('seeking', () => {
    // Until a stretch has come, the buffer may still show what is about to be cleared.
    const isHeld = reachedSec > 0 && playableUntil(video) > video.currentTime && !hasHole();
    if (isOurs() && !isHeld) feedFromHere();
  });
  video.addEventListener('waiting', () => isOurs() && mendHole());
  video.addEventListener('emptied', () => isOurs() || stop());
  switchSource(buffer.address);
  stop = feed(stream, 0, first);
}

/**
 * Plays a long video without waiting for its index. The plain file goes on loading until the server
 * has answered, stays if it was the quicker, and takes over again at any failure.
 */
export async function streamVideo(
  video: HTMLVideoElement,
  switchSource: SwitchSource,
): Promise<void> {
  // Nobody has checked that Apple's browsers turn a sideways video upright in a stream.
  if (!window.MediaSource || navigator.vendor.startsWith('Apple')) return;
  const address = video.src.replace(/\/media\b[^/]*$/, '/stream');
  const first = await fetchStretch(address, queryAt(0)).catch(() => null);
  if (first && video.readyState === 0 && MediaSource.isTypeSupported(first.type)) {
    takeOver(video, switchSource, address, first);
  }
}
