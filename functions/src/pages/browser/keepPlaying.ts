import { limits } from '@domain/limits';
import { onAny } from './dom';
import { afresh, clearTrouble, explainTrouble } from './trouble';

const STALE_MS = limits.signedUrlLifeMs / 2;
const JUST_TRIED_MS = 10_000;
const SILENCE_MS = 8_000;

/** A player holds on to its signed address, which expires. This fetches a new one, keeping the place. */
export function keepPlaying(player: HTMLMediaElement): void {
  const source = player.src;
  let signedAt = Date.now();
  let everShown = player.readyState > 0;
  let place: { at: number; playing: boolean } | null = null;
  let silence = 0;

  function renew(): void {
    place ??= { at: player.currentTime, playing: !player.paused };
    signedAt = Date.now();
    player.src = afresh(source);
    // A failure arrives as the player's "error" event too.
    if (place.playing) player.play().catch(() => undefined);
  }

  function recover(): void {
    place ??= { at: player.currentTime, playing: !player.paused };
    if (Date.now() - signedAt > JUST_TRIED_MS) renew();
    else void explainTrouble(source, everShown, renew);
  }

  // Chromium may answer a refused address by asking it again for minutes, with no error.
  function watchForSilence(): void {
    clearTimeout(silence);
    silence = window.setTimeout(() => {
      const starved = !player.paused && player.readyState < player.HAVE_FUTURE_DATA;
      if (player.readyState > 0 && (starved || player.seeking)) renew();
    }, SILENCE_MS);
  }

  onAny(player, ['seeking', 'waiting', 'progress'], watchForSilence);
  player.addEventListener('loadedmetadata', () => {
    if (place) player.currentTime = place.at;
    place = null;
    everShown = true;
    clearTrouble();
  });
  onAny(player, ['play', 'seeking', 'waiting'], () => Date.now() - signedAt > STALE_MS && renew());
  player.addEventListener('error', recover);
  if (player.error) recover();
}
