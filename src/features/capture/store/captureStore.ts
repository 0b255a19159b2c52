import type { Audience } from '@domain/recipients';
import { Refusal } from '@domain/refusal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { newId } from '@/lib/ids';
import type { PickedFile } from '@/services/pickers';
import type { Ending, Recording, StartRecording } from '@/services/recording';
import { followTake, isDiskFull } from '../api/followTake';
import { recordingOf } from '../api/pickedFile';
import { keepTake, takesFolder, type TakeDeps, type TakeNote } from '../api/takes';

export const RECENT_LEVELS = 54;

const PROBLEMS = {
  full: 'This phone has no room left to record. Free some space, then try again.',
  start: 'The recording could not start. A call or another app may be using the microphone.',
  keep: 'The recording is on this phone, but is not a draft yet. Free some space and open Tillthen again, and it will be.',
  photo: 'The photo could not be taken. Please try again.',
  pick: 'That file could not be read, or this phone has no room for a copy of it.',
};

export type Stage = 'idle' | 'starting' | 'recording' | 'paused' | 'saving';

export function isLive(stage: Stage): boolean {
  return stage === 'recording' || stage === 'paused';
}

export interface Review {
  memoryId: string;
  ending: Ending;
}

export interface CaptureState {
  stage: Stage;
  seconds: number;
  recentLevels: readonly number[];
  /** A take that is already safe in the outbox. */
  review: Review | null;
  problem: string | null;
}

export interface Capture {
  store: StoreApi<CaptureState>;
  record(kind: TakeNote['kind'], start: StartRecording): Promise<void>;
  setPaused(paused: boolean): void;
  stop(): void;
  photograph(takePhoto: () => Promise<string>): Promise<void>;
  /** A photo, video or sound goes to review. Any other file resolves with its draft's id. */
  pick(open: () => Promise<PickedFile | null>): Promise<string | undefined>;
  /** Goes back to the viewfinder. It discards nothing. */
  reset(): void;
}

const resting = { stage: 'idle', seconds: 0, recentLevels: [] } as const;

export function createCapture(deps: TakeDeps, audience?: Audience): Capture {
  const store = createStore<CaptureState>(() => ({ ...resting, review: null, problem: null }));
  const { setState: set, getState: get } = store;
  let recording: Recording | null = null;
  let stopAsked = false;

  /** One thing at a time, so that a double tap makes one take. */
  async function attempt<T>(otherwise: string, work: () => Promise<T>): Promise<T | undefined> {
    if (get().stage !== 'idle') return undefined;
    set({ stage: 'starting', problem: null });
    try {
      return await work();
    } catch (error) {
      set({ problem: error instanceof Refusal ? error.message : otherwise });
      return undefined;
    } finally {
      set(resting);
    }
  }

  return {
    store,

    record: (kind, start) =>
      attempt(PROBLEMS.start, async () => {
        stopAsked = false;
        if (await isDiskFull(deps)) throw new Refusal('resource-exhausted', PROBLEMS.full);
        const id = newId();
        recording = await start(`${takesFolder(deps.uid)}/${id}`);
        if (stopAsked) recording.stop();
        else set({ stage: 'recording' });

        const { note, ending } = await followTake(
          deps,
          recording,
          { id, kind, audience },
          (seconds, levels) =>
            set({ seconds: Math.floor(seconds), recentLevels: levels.slice(-RECENT_LEVELS) }),
        );
        recording = null;
        set({ stage: 'saving' });
        const memoryId = await keepTake(deps, note).catch((error: unknown) => {
          throw error instanceof Refusal ? error : new Refusal('resource-exhausted', PROBLEMS.keep);
        });
        set({ review: { memoryId, ending } });
      }),

    setPaused(paused) {
      if (!recording?.setPaused || stopAsked) return;
      recording.setPaused(paused);
      set({ stage: paused ? 'paused' : 'recording' });
    },

    stop() {
      stopAsked = true;
      recording?.stop();
      if (recording) set({ stage: 'saving' });
    },

    photograph: (takePhoto) =>
      attempt(PROBLEMS.photo, async () => {
        const photo = { uri: await takePhoto(), kind: 'photo', extension: 'jpg' } as const;
        const memoryId = await deps.outbox.addRecording({ ...photo, audience });
        set({ review: { memoryId, ending: 'stopped' } });
      }),

    pick: (open) =>
      attempt(PROBLEMS.pick, async () => {
        const file = await open();
        if (!file) return undefined;
        const picked = recordingOf(file);
        const memoryId = await deps.outbox.addRecording({ ...picked, audience });
        if (picked.kind === 'upload') return memoryId;
        set({ review: { memoryId, ending: 'stopped' } });
        return undefined;
      }),

    reset: () => set({ review: null, problem: null }),
  };
}
