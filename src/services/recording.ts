import { limits, MB } from '@domain/limits';

/** A take stops this far short of the file limit, which leaves room for the index that ends it. */
export const MAX_TAKE_BYTES = limits.fileBytes - 48 * MB;

export type Ending = 'stopped' | 'interrupted' | 'disk-full' | 'size-limit' | 'failed';

export interface Progress {
  /** Pauses do not count. */
  seconds: number;
  bytes: number;
  /** Loudness just now, from 0 to 100. */
  level: number;
}

/** A take under way. It is written to disk as it goes, so that it outlives the app. */
export interface Recording {
  /** Where in the app's folder it is being written. `MediaTools.sealTake` makes a file of it. */
  path: string;
  progress(): Progress;
  /** Does nothing once the take has ended. */
  stop(): void;
  /** Resolves when no more will be written, for whatever reason. It never rejects. */
  ended: Promise<Ending>;
  /** Where the recorder can pause. */
  setPaused?(paused: boolean): void;
}

/** `stem` is a path without an extension, for a recorder that lets its caller choose one. */
export type StartRecording = (stem: string) => Promise<Recording>;
