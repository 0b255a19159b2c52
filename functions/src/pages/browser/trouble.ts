import { part } from './dom';

export const RETRY_MS = 4_000;
/** A request can hang, with no error to recover from. */
export const SILENCE_MS = 8_000;

let triedWhileReachable = false;

export function isStarved(player: HTMLMediaElement): boolean {
  return player.readyState < player.HAVE_FUTURE_DATA;
}

export function showUnsupported(): void {
  part('.media').hidden = true;
  part('.interrupted').hidden = true;
  part('.unsupported').hidden = false;
}

export function showInterrupted(): void {
  part('.interrupted').hidden = false;
}

export function showDamaged(shown: boolean): void {
  part('.damaged').hidden = !shown;
}

export function clearTrouble(): void {
  part('.interrupted').hidden = true;
}

function reach(url: string): Promise<Response | null> {
  return fetch(url, { method: 'HEAD', mode: 'no-cors' }).catch(() => null);
}

/**
 * A browser reports an ended link, a lost connection and a format that it lacks in the same way,
 * so this asks the server which it was.
 */
export async function explainTrouble(
  source: string,
  everShown: boolean,
  retry: () => void,
): Promise<void> {
  const [page, file] = await Promise.all([reach(location.pathname), reach(source)]);
  if (page?.status === 404) return location.reload();
  if (file && file.status < 400 && !everShown) {
    if (triedWhileReachable) return showUnsupported();
    triedWhileReachable = true;
    return retry();
  }
  showInterrupted();
  setTimeout(retry, RETRY_MS);
}

/** The same file by an address that the browser has not seen, so that it is signed anew. */
export function afresh(source: string): string {
  return `${source}?at=${Date.now()}`;
}
