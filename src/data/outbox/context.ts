import type { StoreApi } from 'zustand/vanilla';
import type { Files } from '@/services/files';
import type { MediaStore } from '@/services/mediaStore';
import type { MediaTools } from '@/services/mediaTools';
import type { JobRunner } from './jobRunner';
import type { Remote } from './remote';
import type { OutboxStorage } from './storage';

export interface OutboxDeps {
  uid: string;
  files: Files;
  mediaTools: MediaTools;
  mediaStore: MediaStore | null;
  remote: Remote;
  clock: () => number;
  newId: () => string;
  isOnline: () => boolean;
  /** How long to wait after a step has failed this many times in a row. */
  retryDelay?: (failures: number) => number;
}

export interface UploadProgress {
  stage: 'compressing' | 'uploading';
  /** From 0 to 1. */
  fraction: number;
}

/** What is going on now. None of it outlives the app. */
export interface Activity {
  progress: Record<string, UploadProgress>;
  /** People and groups whose changes the server refused. */
  refusedIds: string[];
  /** The outbox could not be written, which nearly always means that the phone is full. */
  cannotSave: boolean;
}

export interface OutboxContext extends OutboxDeps {
  storage: OutboxStorage;
  activity: StoreApi<Activity>;
  runner: JobRunner;
}

export function recordKey(memoryId: string): string {
  return `record/${memoryId}`;
}

export function fileKey(memoryId: string): string {
  return `file/${memoryId}`;
}
