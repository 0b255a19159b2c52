import { MB } from '@domain/limits';
import type { MemoryOrigin } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import type { PartStore } from '@domain/upload/mediaStore';
import { uploadFile } from '@domain/upload/uploadFile';
import type { MediaStore } from '@/services/mediaStore';
import { fileKey, recordKey, type OutboxContext, type UploadProgress } from './context';
import { DIRECTORY_KEY, pushDirectory } from './directoryJobs';
import type { Job } from './jobRunner';
import { workFolder } from './paths';
import { saveChanges } from './recordJobs';
import { refusalMessage } from './refusals';
import { without, type LocalFile, type MemoryEntry, type Recording } from './state';

const LARGE_FILE = 24 * MB;
/** A compressor that takes the app down must not do so at every launch. */
const MOST_COMPRESSIONS = 3;

interface Take {
  id: string;
  origin: MemoryOrigin;
  recording: Recording;
}

function report({ activity }: OutboxContext, id: string, now: UploadProgress | null): void {
  activity.setState(({ progress }) => ({
    progress: now ? { ...progress, [id]: now } : without(progress, [id]),
  }));
}

/** Finds the poster, length and waveform. A memory goes without them sooner than not at all. */
async function describe(
  { uid, storage, mediaTools }: OutboxContext,
  { id, origin, recording }: Take,
): Promise<void> {
  const { kind, durationSec, waveform } = origin;
  const source = recording.original.path;
  try {
    if (kind === 'video') {
      const path = `${workFolder(uid, id)}/poster.jpg`;
      const sizeBytes = await mediaTools.makePoster(source, path);
      if (sizeBytes) storage.patchRecording(id, { poster: { path, sizeBytes } });
    }
    if ((kind === 'video' && durationSec === null) || (kind === 'audio' && !waveform.length)) {
      const measured = await mediaTools.measure(source, kind);
      storage.patch(id, {
        origin: { ...origin, ...measured, durationSec: durationSec ?? measured.durationSec },
      });
    }
  } finally {
    storage.patchRecording(id, { described: true });
  }
}

async function chooseOutgoing(
  context: OutboxContext,
  { id, origin, recording }: Take,
  signal: AbortSignal,
): Promise<LocalFile> {
  const { uid, storage, mediaTools } = context;
  if (origin.kind !== 'video' || recording.compressions >= MOST_COMPRESSIONS)
    return recording.original;
  report(context, id, { stage: 'compressing', fraction: 0 });
  storage.patchRecording(id, { compressions: recording.compressions + 1 });
  await storage.save();
  const path = `${workFolder(uid, id)}/compressed.mp4`;
  const sizeBytes = await mediaTools
    .compressVideo(recording.original.path, path, signal)
    .catch(() => null);
  if (signal.aborted) {
    storage.patchRecording(id, { compressions: recording.compressions });
    throw new Error('Stopped');
  }
  return sizeBytes ? { path, sizeBytes } : recording.original;
}

/** A file's arrival may send the memory, so edits made while it went up must get there first. */
function afterEdits(
  context: OutboxContext,
  store: PartStore,
  id: string,
  signal: AbortSignal,
): PartStore {
  return {
    startUpload: (file) => store.startUpload(file),
    uploadPart: (...part) => store.uploadPart(...part),
    async complete(uploadId) {
      await context.runner.exclusive(DIRECTORY_KEY, () => pushDirectory(context));
      await context.runner.exclusive(recordKey(id), () =>
        saveChanges(context, id).catch(refusalMessage),
      );
      if (signal.aborted) throw new Error('Stopped');
      await store.complete(uploadId);
    },
  };
}

async function upload(
  context: OutboxContext,
  store: MediaStore,
  take: Take,
  signal: AbortSignal,
): Promise<void> {
  const { storage, files } = context;
  const { id, recording } = take;

  async function send(kind: 'memory' | 'cover', { path, sizeBytes }: LocalFile): Promise<void> {
    if ((await files.size(path)) !== sizeBytes)
      throw new Refusal('not-found', 'The file is no longer on this phone.');
    await uploadFile({
      store: kind === 'memory' ? afterEdits(context, store, id, signal) : store,
      file: { id: `${id}-${kind}`, target: { kind, memoryId: id }, sizeBytes },
      readPart: (offset, length) => files.readPart(path, offset, length),
      onProgress: (sent) =>
        report(context, id, {
          stage: 'uploading',
          fraction: kind === 'memory' ? sent / sizeBytes : 0,
        }),
      signal,
    });
  }

  try {
    const outgoing = recording.outgoing ?? (await chooseOutgoing(context, take, signal));
    storage.patchRecording(id, { outgoing });
    await storage.save();
    // The poster goes first, because the file's arrival may send the memory. A refused one is left out.
    if (recording.poster) await send('cover', recording.poster).catch(refusalMessage);
    await send('memory', outgoing);
    storage.patchRecording(id, { uploaded: true });
  } catch (error) {
    storage.patchRecording(id, { problem: refusalMessage(error) });
  } finally {
    report(context, id, null);
  }
}

export function describeJob(
  context: OutboxContext,
  { id, origin, recording }: MemoryEntry,
): Job | null {
  if (!origin || !recording || recording.described) return null;
  return {
    key: fileKey(id),
    lane: 'local',
    run: () => describe(context, { id, origin, recording }),
  };
}

export function uploadJob(
  context: OutboxContext,
  { id, origin, recording, place }: MemoryEntry,
): Job | null {
  const { mediaStore, remote } = context;
  if (!mediaStore || !origin || !recording || place !== 'server') return null;
  // A pause that came too late leaves only the server's word to collect.
  const paused = recording.paused && !remote.knownMemory(id)?.mediaKey;
  if (recording.uploaded || paused || recording.problem) return null;
  return {
    key: fileKey(id),
    lane: recording.original.sizeBytes > LARGE_FILE ? 'largeFiles' : 'smallFiles',
    run: (signal) => upload(context, mediaStore, { id, origin, recording }, signal),
  };
}
