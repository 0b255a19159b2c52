import { originOf } from '@domain/records/memory';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Files } from '@/services/files';
import { savedFile, type SavedFile } from '../sync/savedFile';
import { outboxFile, readRecordingName, recordingsFolder } from './paths';
import {
  emptyOutbox,
  newEntry,
  newRecording,
  OUTBOX_VERSION,
  type MemoryEntry,
  type OutboxState,
  type Recording,
} from './state';

/** One account's outbox: in memory for the screens, and written through to a file. */
export interface OutboxStorage extends SavedFile {
  store: StoreApi<OutboxState>;
  entry(id: string): MemoryEntry | undefined;
  put(entry: MemoryEntry): void;
  /** Does nothing where the entry has gone meanwhile. */
  patch(id: string, fields: Partial<MemoryEntry>): void;
  patchRecording(id: string, fields: Partial<Recording>): void;
}

function parseOutbox(text: string): OutboxState | null {
  try {
    const saved = JSON.parse(text) as { version: number; state: OutboxState };
    return saved.version === OUTBOX_VERSION ? saved.state : null;
  } catch {
    return null;
  }
}

async function readOutbox(files: Files, uid: string): Promise<OutboxState> {
  const text = await files.readText(outboxFile(uid));
  if (text === null) return emptyOutbox;
  const state = parseOutbox(text);
  // What cannot be read is set aside, never written over.
  if (!state) await files.writeText(`${outboxFile(uid)}.unreadable-${Date.now()}`, text);
  return state ?? emptyOutbox;
}

/** Drafts for the recordings in the folder that no entry names. */
async function findStrays(files: Files, uid: string, state: OutboxState): Promise<MemoryEntry[]> {
  const noted = new Set(
    Object.values(state.memories).map((entry) => entry.recording?.original.path),
  );
  const strays: MemoryEntry[] = [];
  for (const fileName of await files.list(recordingsFolder(uid))) {
    const path = `${recordingsFolder(uid)}/${fileName}`;
    const name = readRecordingName(fileName);
    const sizeBytes = noted.has(path) ? null : await files.size(path);
    if (!name || !sizeBytes) continue;
    const origin = originOf({ ...name, durationSec: null, waveform: [], fileName: null });
    strays.push({ ...newEntry(name.id, origin), recording: newRecording({ path, sizeBytes }) });
  }
  return strays;
}

export async function openStorage(
  files: Files,
  uid: string,
  onSaved: (succeeded: boolean) => void,
): Promise<OutboxStorage> {
  const saved = await readOutbox(files, uid);
  const store = createStore<OutboxState>(() => saved);
  const file = savedFile(files, outboxFile(uid), () => ({
    version: OUTBOX_VERSION,
    state: store.getState(),
  }));
  store.subscribe(() => {
    file.save().then(
      () => onSaved(true),
      () => onSaved(false),
    );
  });

  const storage: OutboxStorage = {
    ...file,
    store,
    entry: (id) => store.getState().memories[id],
    put: (entry) =>
      store.setState(({ memories }) => ({ memories: { ...memories, [entry.id]: entry } })),
    patch(id, fields) {
      const entry = storage.entry(id);
      if (entry) storage.put({ ...entry, ...fields });
    },
    patchRecording(id, fields) {
      const recording = storage.entry(id)?.recording;
      if (recording) storage.patch(id, { recording: { ...recording, ...fields } });
    },
  };
  for (const stray of await findStrays(files, uid, saved)) storage.put(stray);
  return storage;
}
