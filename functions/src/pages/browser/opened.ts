import { onAny } from './dom';

// Not "scroll" or "focus": a scanner's script can cause those, and they still count as trusted.
const MADE_BY_HAND = ['pointerdown', 'touchstart', 'click', 'keydown', 'wheel'];

function tellOnce(url: string): void {
  let told = false;

  async function tell(): Promise<void> {
    if (told) return;
    told = true;
    const response = await fetch(url, { method: 'POST', keepalive: true }).catch(() => null);
    told = response?.ok ?? false;
  }

  onAny(window, MADE_BY_HAND, (event) => event.isTrusted && void tell());
  // The browser's own controls keep their taps to themselves.
  onAny(window, ['play'], (event) => {
    const touched = !('userActivation' in navigator) || navigator.userActivation.hasBeenActive;
    if (event.isTrusted && touched) void tell();
  });
}

/** Tells the server once that a person did something on the page. */
export function reportOpening(): void {
  // Keep's ping reports an opening where scripts are off. Here we can tell a hand from a script.
  const keepLinks = document.querySelectorAll('a[ping]');
  const openedUrl = keepLinks[0]?.getAttribute('ping');
  keepLinks.forEach((link) => link.removeAttribute('ping'));
  if (openedUrl) tellOnce(openedUrl);
}
