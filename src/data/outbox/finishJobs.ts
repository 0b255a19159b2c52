import { fileKey, type OutboxContext } from './context';
import type { Job } from './jobRunner';
import { workFolder } from './paths';
import { without, type MemoryEntry } from './state';

/** The files go before the entry does, or the next launch would find them and make a draft. */
async function clear({ uid, files, storage }: OutboxContext, entry: MemoryEntry): Promise<void> {
  if (entry.recording) {
    // A discard must free its space even on a phone too full to note it.
    await storage.save().catch((error: unknown) => {
      if (!entry.discarded) throw error;
    });
    await files.remove(entry.recording.original.path);
  }
  await files.remove(workFolder(uid, entry.id));
  if (storage.entry(entry.id) !== entry) return;
  storage.store.setState(({ memories }) => ({ memories: without(memories, [entry.id]) }));
}

/** Whether the server has all that the entry holds. */
export function isThrough({ saved, problem, choice, recording }: MemoryEntry): boolean {
  return (
    saved &&
    !problem &&
    (!choice || choice.stage === 'accepted') &&
    (!recording || recording.uploaded)
  );
}

export function discardJob(context: OutboxContext, entry: MemoryEntry): Job {
  return { key: fileKey(entry.id), lane: 'local', run: () => clear(context, entry) };
}

/** Lets go of an entry once the Archive can show the memory without it. */
export function finishJob(context: OutboxContext, entry: MemoryEntry): Job | null {
  if (!isThrough(entry)) return null;
  return {
    key: fileKey(entry.id),
    lane: 'records',
    async run() {
      await context.remote.catchUp(entry.id);
      await clear(context, entry);
    },
  };
}
