import type { ThemePreference } from '@domain/records/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export interface SignedIn {
  uid: string;
  email: string | null;
}

interface DeviceState {
  theme: ThemePreference;
  account: SignedIn | null;
}

export const useDeviceLoaded = create<boolean>(() => false);

/** What the first frame needs: Firebase asks the network before it says who is signed in. */
export const useDevice = create<DeviceState>()(
  persist((): DeviceState => ({ theme: 'system', account: null }), {
    name: 'tillthen.device',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => useDeviceLoaded.setState(true),
  }),
);
