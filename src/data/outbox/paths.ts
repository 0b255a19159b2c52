import { memoryKinds, type MemoryKind } from '@domain/records/memory';

export interface RecordingName {
  id: string;
  kind: MemoryKind;
  createdAt: number;
}

export function outboxFile(uid: string): string {
  return `${uid}/outbox.json`;
}

export function recordingsFolder(uid: string): string {
  return `${uid}/recordings`;
}

/** Posters and compressed copies, which can be made again. */
export function workFolder(uid: string, memoryId: string): string {
  return `${uid}/work/${memoryId}`;
}

/** The name says enough to make a draft of the file, should the app die before it notes one. */
export function recordingPath(
  uid: string,
  { id, kind, createdAt }: RecordingName,
  extension: string,
): string {
  const ending =
    extension
      .toLowerCase()
      .replace(/[^a-z0-9]/g, '')
      .slice(0, 12) || 'bin';
  return `${recordingsFolder(uid)}/${id}.${kind}.${createdAt}.${ending}`;
}

export function readRecordingName(fileName: string): RecordingName | null {
  const [id, kindName, time] = fileName.split('.');
  const kind = memoryKinds.find((known) => known === kindName);
  return id && kind && time ? { id, kind, createdAt: Number(time) } : null;
}
