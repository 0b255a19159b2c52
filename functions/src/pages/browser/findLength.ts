/** A browser's recording states no length. A seek past its end makes the player find it. */
export function findLength(player: HTMLMediaElement): void {
  if (player.duration !== Infinity || !player.paused || player.currentTime > 0) return;
  player.addEventListener('seeked', () => (player.currentTime = 0), { once: true });
  player.currentTime = Number.MAX_SAFE_INTEGER;
}
