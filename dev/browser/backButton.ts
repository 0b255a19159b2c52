const GUARD = 'tillthen';

function isShown(element: Element): boolean {
  return element.checkVisibility({ visibilityProperty: true });
}

/** Closes the sheet or screen in front. False on a tab, where there is nothing to close. */
function stepBack(): boolean {
  if (document.querySelector('[aria-modal]')) {
    document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    return true;
  }
  const ways = document.querySelectorAll<HTMLElement>('[aria-label=Back], [aria-label=Close]');
  const way = [...ways].findLast(isShown);
  way?.click();
  return way !== undefined;
}

/** Makes the browser's Back act as a phone's. It would otherwise leave the app, and what was typed. */
export function standInForBackButton(): void {
  // A browser skips history entries that a page adds before it has been touched.
  const guard = ({ isTrusted }: Event): void => {
    if (isTrusted && history.state !== GUARD) history.pushState(GUARD, '');
  };
  for (const touch of ['click', 'keydown']) addEventListener(touch, guard, true);
  addEventListener('popstate', ({ state }) => {
    if (state === GUARD) return;
    if (stepBack()) history.forward();
    else history.back();
  });
}
