import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Layout } from '../model/sections';

type Layouts = Record<'months' | 'timeline', Layout>;

/** The owner's choice of grid or list. The timeline has its own, since it reads best as a list. */
export const useLayouts = create<Layouts>()(
  persist((): Layouts => ({ months: 'grid', timeline: 'list' }), {
    name: 'tillthen.archive',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
