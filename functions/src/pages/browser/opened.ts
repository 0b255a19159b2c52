import { onAny } from './dom';

// Not "scroll" or "focus": a scanner's script can cause those, and they still count as trusted.
const MADE_BY_HAND = ['pointerdown', 'touchstart', 'click', 'keydown', 'wheel'];

/** Tells the server once that a person did something on the page. */
export function reportOpening(url: string): void {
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
