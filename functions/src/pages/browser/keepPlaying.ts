import { limits } from '@domain/limits';
import { onAny } from './dom';
import {
  afresh,
  clearTrouble,
  explainTrouble,
  isStarved,
  showDamaged,
  SILENCE_MS,
} from './trouble';

const STALE_MS = limits.signedUrlLifeMs / 2;
const JUST_FAILED_MS = 10_000;
/** A pause this soon after a failure is the browser's doing, not the listener's. */
const FORCED_PAUSE_MS = 200;
const SAME_PLACE_SEC = 2;

/** Changes what a player plays from, keeping the place. Without an address, it is the file again. */
export type SwitchSource = (address?: string) => void;

/** A player holds on to its signed address, which expires. This fetches a new one, keeping the place. */
export function keepPlaying(player: HTMLMediaElement): SwitchSource {
  const source = player.src;
  let signedAt = Date.now();
  let failedAt = 0;
  let everShown = player.readyState > 0;
  let wantsToPlay = false;
  let place: number | null = null;
  let undecodedAt = NaN;
  let silence = 0;

  /** A stream sees to its own addresses and silences. */
  const playsFile = (): boolean => player.src.startsWith(source);

  function renew(address = afresh(source)): void {
    place ??= player.currentTime;
    wantsToPlay ||= !player.paused;
    signedAt = Date.now();
    player.defaultPlaybackRate = player.playbackRate;
    player.src = address;
    // A failure arrives as the player's "error" event too.
    if (wantsToPlay) player.play().catch(() => undefined);
  }

  /** A fault in the file comes back at the same place, however often the file is fetched. */
  function isDamagedHere(): boolean {
    if (!playsFile() || !everShown || player.error?.code !== MediaError.MEDIA_ERR_DECODE)
      return false;
    const isSamePlace = Math.abs(player.currentTime - undecodedAt) < SAME_PLACE_SEC;
    undecodedAt = player.currentTime;
    return isSamePlace;
  }

  function startOver(): void {
    player.pause();
    [place, wantsToPlay, undecodedAt] = [0, false, NaN];
    showDamaged(true);
    // At the very start there is nothing to go back to.
    if (player.currentTime > 0) renew();
  }

  function recover(): void {
    const again = Date.now() - failedAt < JUST_FAILED_MS;
    failedAt = Date.now();
    if (isDamagedHere()) return startOver();
    if (playsFile() && (again || !everShown)) void explainTrouble(source, everShown, renew);
    else renew();
  }

  function watchForSilence(): void {
    clearTimeout(silence);
    silence = window.setTimeout(() => {
      const starved = !player.paused && isStarved(player);
      if (playsFile() && player.readyState > 0 && (starved || player.seeking)) renew();
    }, SILENCE_MS);
  }

  onAny(player, ['play', 'pause'], ({ type }) => {
    if (type === 'play' || Date.now() - failedAt > FORCED_PAUSE_MS) wantsToPlay = type === 'play';
  });
  onAny(player, ['play', 'seeking', 'waiting'], () => {
    if (playsFile() && Date.now() - signedAt > STALE_MS) renew();
  });
  onAny(player, ['seeking', 'waiting', 'progress'], watchForSilence);
  player.addEventListener('loadedmetadata', () => {
    if (place) player.currentTime = place;
    place = null;
    everShown = true;
    clearTrouble();
  });
  player.addEventListener('playing', () => showDamaged(false));
  player.addEventListener('error', recover);
  if (player.error) recover();
  return renew;
}
