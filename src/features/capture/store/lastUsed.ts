import { create } from 'zustand';
import type { Facing } from '@/services/camera';

export const modes = ['Video', 'Voice', 'Photo', 'Write', 'Upload'] as const;

export type Mode = (typeof modes)[number];

interface LastUsed {
  mode: Mode;
  video: Facing;
  photo: Facing;
}

/** Capture opens as it was left. People film themselves talking, and photograph other things. */
export const useLastUsed = create<LastUsed>(() => ({
  mode: 'Video',
  video: 'front',
  photo: 'back',
}));
