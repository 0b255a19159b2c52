import type { Files } from '@/services/files';

export interface SavedFile {
  /** Resolves once a state at least as new as the present one is on disk. */
  save(): Promise<void>;
  /** Waits for the writes already asked for, and refuses any later one. */
  close(): Promise<void>;
}

/** Keeps a JSON file in step with `snapshot`: one write at a time, and a burst of changes shares one. */
export function savedFile(files: Files, path: string, snapshot: () => unknown): SavedFile {
  let last: Promise<unknown> = Promise.resolve();
  let queued: Promise<void> | null = null;
  let closed = false;

  return {
    save() {
      if (closed) return Promise.reject(new Error('The file is closed'));
      if (!queued) {
        queued = last.then(() => {
          queued = null;
          return files.writeText(path, JSON.stringify(snapshot()));
        });
        last = queued.catch(() => undefined);
      }
      return queued;
    },
    async close() {
      closed = true;
      await last;
    },
  };
}
