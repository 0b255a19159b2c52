import { AppState, Platform } from 'react-native';
import { Video } from 'react-native-compressor';

/**
 * iOS freezes an app moments after it leaves the front, unless it asks for half a minute more.
 * That lets a take be closed, and a memory go out whose owner tapped Send and locked the phone.
 */
export function lingerOnLeaving(): void {
  if (Platform.OS !== 'ios') return;
  AppState.addEventListener('change', (state) => {
    // The task is the whole app's, despite its name. Each call refuses if it has nothing to change.
    const asked =
      state === 'active' ? Video.deactivateBackgroundTask() : Video.activateBackgroundTask();
    asked.catch(() => undefined);
  });
}
