import { MINUTE } from '@domain/limits';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time, to the minute, for words such as "Today" and "in 20 minutes" that must not go stale. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = (): void => setNow(Date.now());
    const timer = setInterval(tick, MINUTE);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return now;
}
