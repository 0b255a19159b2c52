import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import type { Audience } from '@domain/recipients';
import type { MemoryContent, MemoryKind, MemoryOrigin } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import { cleanLine } from '@domain/text';
import type { OutboxContext } from './context';
import { recordingPath } from './paths';
import { newEntry, newRecording } from './state';

/** A recorder that fails leaves a header and nothing else; no real take or picture is this small. */
const SMALLEST_TAKE = 64;

export interface NewRecording {
  uri: string;
  kind: Exclude<MemoryKind, 'text'>;
  extension: string;
  fileName?: string | null;
  /** As a picker states it, so that an oversized file is refused before it is copied. */
  sizeBytes?: number | null;
  durationSec?: number | null;
  waveform?: number[];
  audience?: Audience;
}

export interface CaptureActions {
  /** Resolves with the draft's id once the file is safe. Refuses an empty or oversized one. */
  addRecording(take: NewRecording): Promise<string>;
  addLetter(text: string, content?: Partial<MemoryContent>): string;
}

function oversized(sizeBytes: number): string | null {
  if (sizeBytes <= limits.fileBytes) return null;
  const [size, limit] = [formatBytes(sizeBytes), formatBytes(limits.fileBytes)];
  return `That file is ${size === limit ? `just over ${limit}` : size}, and a memory can be up to ${limit}.`;
}

function empty({ kind, fileName }: NewRecording, sizeBytes: number): string | null {
  if (sizeBytes >= (kind === 'upload' ? 1 : SMALLEST_TAKE)) return null;
  return fileName
    ? 'That file is empty. Choose another.'
    : 'Nothing was recorded. Please try again.';
}

export function captureActions(
  { uid, files, storage, clock, newId }: OutboxContext,
  onNew: (id: string) => void,
): CaptureActions {
  return {
    async addRecording(take) {
      const tooLarge = oversized(take.sizeBytes ?? 0);
      if (tooLarge) throw new Refusal('invalid-argument', tooLarge);
      const id = newId();
      const origin: MemoryOrigin = {
        kind: take.kind,
        createdAt: clock(),
        durationSec: take.durationSec ?? null,
        waveform: take.waveform ?? [],
        // The end of a long name is kept, since the extension is there.
        fileName: take.fileName ? cleanLine(take.fileName.slice(-limits.fileName)) : null,
      };
      const path = recordingPath(uid, { id, ...origin }, take.extension);
      const sizeBytes = await files.adopt(take.uri, path);
      const problem = oversized(sizeBytes) ?? empty(take, sizeBytes);
      if (problem) {
        await files.remove(path);
        throw new Refusal('invalid-argument', problem);
      }
      onNew(id);
      storage.put({
        ...newEntry(id, origin),
        changes: { ...take.audience },
        recording: newRecording({ path, sizeBytes }),
      });
      // On a full phone the note may fail, but the file is safe and the next launch finds it.
      await storage.save().catch(() => undefined);
      return id;
    },
    addLetter(text, content) {
      const id = newId();
      const origin: MemoryOrigin = {
        kind: 'text',
        createdAt: clock(),
        durationSec: null,
        waveform: [],
        fileName: null,
      };
      onNew(id);
      storage.put({ ...newEntry(id, origin), changes: { ...content, text } });
      return id;
    },
  };
}
