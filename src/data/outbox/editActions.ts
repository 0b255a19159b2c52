import { contentOf, type MemoryContent } from '@domain/records/memory';
import { requireConnection } from '../server/errors';
import { fileKey, recordKey, type OutboxContext } from './context';
import { newEntry, newRecording, without } from './state';

/** Typing is written to the phone at once, and to the server when it pauses. */
const TYPING_PAUSE_MS = 1200;

export interface EditActions {
  /** Changes an unsent memory, at once and offline too. */
  edit(memoryId: string, changes: Partial<MemoryContent>): void;
  /** Keeps edits on this phone without applying them, or with null forgets them. */
  keepUnsaved(memoryId: string, content: Partial<MemoryContent> | null): void;
  /** Stops an upload. The recording stays, and `retry` goes on from the parts already sent. */
  pause(memoryId: string): void;
  retry(memoryId: string): void;
  /** Turns what the server refused into a new draft, and resolves with its id. */
  rescue(memoryId: string): Promise<string>;
  /** Drops what this phone holds of a memory, and tells the server nothing. */
  forget(memoryId: string): void;
}

export function editActions({
  storage,
  runner,
  remote,
  newId,
  isOnline,
}: OutboxContext): EditActions {
  function edit(id: string, changes: Partial<MemoryContent>): void {
    const entry = storage.entry(id) ?? newEntry(id, null);
    if (entry.discarded) return;
    runner.delay(recordKey(id), TYPING_PAUSE_MS);
    storage.put({
      ...entry,
      changes: { ...entry.changes, ...changes },
      saved: false,
      problem: null,
    });
  }

  function keepUnsaved(id: string, content: Partial<MemoryContent> | null): void {
    storage.store.setState(({ unsavedEdits }) => ({
      unsavedEdits: content ? { ...unsavedEdits, [id]: content } : without(unsavedEdits, [id]),
    }));
  }

  function forget(id: string): void {
    runner.abort(fileKey(id));
    storage.patch(id, { discarded: true, choice: null });
    keepUnsaved(id, null);
    runner.wake();
  }

  return {
    edit,
    keepUnsaved,
    forget,
    pause(id) {
      storage.patchRecording(id, { paused: true });
      runner.abort(fileKey(id));
    },
    retry(id) {
      storage.patch(id, { problem: null });
      storage.patchRecording(id, { paused: false, problem: null });
      runner.wake();
    },
    async rescue(id) {
      const entry = storage.entry(id) ?? newEntry(id, null);
      const known = remote.knownMemory(id);
      const changes = { ...(known && contentOf(known)), ...entry.changes };
      const copyId = newId();
      if (entry.origin && !entry.recording?.uploaded) {
        const copy = {
          ...newEntry(copyId, entry.origin),
          changes,
          recording: entry.recording && newRecording(entry.recording.original),
        };
        const spent = { ...entry, recording: null, discarded: true };
        storage.store.setState(({ memories }) => ({
          memories: { ...memories, [copyId]: copy, [id]: spent },
        }));
      } else {
        requireConnection(isOnline());
        await remote.call('copyMemory', { memoryId: id, copyId });
        await remote.catchUp(copyId);
        edit(copyId, changes);
        forget(id);
      }
      return copyId;
    },
  };
}
