import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

export interface Source {
  subscribe: (listener: () => void) => () => void;
}

export interface Derived<T> extends Source {
  get: () => T;
}

/** A value worked out from stores: only when asked for, and again only once its inputs change. */
export function derive<Inputs extends unknown[], T>(
  sources: readonly Source[],
  readInputs: () => [...Inputs],
  compute: (...inputs: Inputs) => T,
): Derived<T> {
  let last: { inputs: Inputs; value: T } | undefined;
  return {
    subscribe(listener) {
      const stops = sources.map((source) => source.subscribe(listener));
      return () => stops.forEach((stop) => stop());
    },
    get() {
      const inputs = readInputs();
      if (!last || !shallow(last.inputs, inputs)) last = { inputs, value: compute(...inputs) };
      return last.value;
    },
  };
}

export function useDerived<T>({ subscribe, get }: Derived<T>): T {
  return useSyncExternalStore(subscribe, get);
}

/** As useDerived, but a covered screen waits: typing in Compose must not sort the Archive beneath it. */
export function useDerivedWhileShown<T>(derived: Derived<T>): T {
  const navigation = use(NavigationContext);
  const subscribe = useMemo(
    () => (listener: () => void) => {
      const stopFocus = navigation?.addListener('focus', listener);
      const stop = derived.subscribe(() => {
        if (navigation?.isFocused() !== false) listener();
      });
      return () => {
        stopFocus?.();
        stop();
      };
    },
    [derived, navigation],
  );
  return useSyncExternalStore(subscribe, derived.get);
}
