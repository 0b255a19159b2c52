import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

function focusIsLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || !activeElement?.checkVisibility({ visibilityProperty: true });
}

/**
 * A browser drops keyboard focus when its control is covered, removed or busy. This hands it back
 * to the control that last had it on the screen in front, or else to that screen's top.
 */
export function useScreenFocus(inFront: boolean): RefObject<View | null> {
  const frame = useRef<View>(null);
  const last = useRef<HTMLElement>(null);

  useEffect(() => {
    if (Platform.OS !== 'web' || !inFront) return;
    const screen: unknown = frame.current;
    if (!(screen instanceof HTMLElement)) return;

    const remember = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement && target !== screen) last.current = target;
    };
    const restore = (): void => {
      for (const place of [last.current, screen])
        if (focusIsLost()) place?.focus({ preventScroll: true });
    };
    const changes = new MutationObserver((records) => {
      const toggled = records.some(
        ({ type, target }) => type === 'attributes' && target === last.current,
      );
      if (toggled || last.current?.isConnected === false) restore();
    });

    screen.tabIndex = -1;
    screen.style.outline = 'none';
    screen.addEventListener('focusin', remember);
    changes.observe(screen, { subtree: true, childList: true, attributeFilter: ['disabled'] });
    restore();
    return () => {
      screen.removeEventListener('focusin', remember);
      changes.disconnect();
    };
  }, [inFront]);

  return frame;
}
