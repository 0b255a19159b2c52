import { setStringAsync } from 'expo-clipboard';
import { Paths } from 'expo-file-system';
import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import type { System } from '@/services/system';

export const system: System = {
  openSettings,

  async openUrl(url) {
    await openBrowserAsync(url);
  },

  async share(url) {
    // Android's sheet takes text only.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },

  async copy(text) {
    await setStringAsync(text);
  },

  // Whatever its type says, iOS gives null where it cannot tell.
  freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
