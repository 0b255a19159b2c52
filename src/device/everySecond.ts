import { File, Paths } from 'expo-file-system';

/**
 * Android stops JavaScript's timers behind a call or the lock screen, but not a file watcher's
 * delay. So each tick touches a file, and hearing of that is the next. Returns the way to stop.
 */
export function everySecond(tick: () => void): () => void {
  const file = new File(Paths.cache, 'tick');

  function touch(): void {
    try {
      file.write('.');
    } catch {
      // A full disk ends the ticks, and must not end the app.
    }
  }

  file.create({ overwrite: true });
  const watcher = file.watch(
    () => {
      touch();
      tick();
    },
    { debounce: 1000 },
  );
  touch();
  return () => watcher.remove();
}
