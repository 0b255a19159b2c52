/** An element that the page's template always has. */
export function part<E extends Element = HTMLElement>(
  selector: string,
  within: ParentNode = document,
): E {
  const element = within.querySelector<E>(selector);
  if (!element) throw new Error(`The page has no ${selector}`);
  return element;
}

export function onAny(
  target: EventTarget,
  types: string[],
  listener: (event: Event) => void,
): void {
  for (const type of types)
    target.addEventListener(type, listener, { capture: true, passive: true });
}

/** Waits for the next event of any of these types. */
export function nextOf(target: EventTarget, types: string[]): Promise<void> {
  return new Promise((resolve) => {
    function done(): void {
      for (const type of types) target.removeEventListener(type, done);
      resolve();
    }
    for (const type of types) target.addEventListener(type, done);
  });
}

export function sleep(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
