import type { MemoryContent, MemoryOrigin } from '@domain/records/memory';
import type { PersonContent } from '@domain/records/person';
import type { ProfileChange } from '@domain/records/user';
import type { Timing } from '@domain/timing';

/** Raise it, and migrate in `storage.ts`, whenever a saved outbox would no longer read as it is. */
export const OUTBOX_VERSION = 1;

export interface LocalFile {
  /** Relative to the app's document folder. */
  path: string;
  sizeBytes: number;
}

export interface Recording {
  original: LocalFile;
  /** Its poster and length have been looked for. */
  described: boolean;
  poster: LocalFile | null;
  compressions: number;
  /** The file that goes up. Fixed before its first part is sent, so that a restart can resume. */
  outgoing: LocalFile | null;
  uploaded: boolean;
  paused: boolean;
  problem: string | null;
}

export interface Choice {
  timing: Timing;
  chosenAt: number;
  /** From 'asked' on, the server may have it, and only the server can take it back. */
  stage: 'chosen' | 'asked' | 'accepted';
}

/** What this phone knows of a memory that the server may not. */
export interface MemoryEntry {
  id: string;
  /** Null for a change to a memory that came from the server. */
  origin: MemoryOrigin | null;
  /** Only the fields changed here, so that another device's changes are not undone. */
  changes: Partial<MemoryContent>;
  /** The server has `changes` as they now are. */
  saved: boolean;
  /** From 'leaving' on, the server may have the draft. */
  place: 'phone' | 'leaving' | 'server';
  choice: Choice | null;
  recording: Recording | null;
  /** Why the server refused the changes or the timing. */
  problem: string | null;
  /** Only its files remain to be removed. */
  discarded: boolean;
}

export interface PersonEntry {
  content: PersonContent;
  /** Null where the person came from the server. */
  createdAt: number | null;
}

export interface GroupEntry {
  name: string;
  /** Who joins (true) and who leaves (false), so that another device's changes are not undone. */
  members: Record<string, boolean>;
  createdAt: number | null;
}

export interface OutboxState {
  memories: Record<string, MemoryEntry>;
  people: Record<string, PersonEntry>;
  groups: Record<string, GroupEntry>;
  profile: ProfileChange | null;
  /** Edits to a waiting memory stay here until Save, since it could go out half rewritten. */
  unsavedEdits: Record<string, Partial<MemoryContent>>;
}

export const emptyOutbox: OutboxState = {
  memories: {},
  people: {},
  groups: {},
  profile: null,
  unsavedEdits: {},
};

export function newEntry(id: string, origin: MemoryOrigin | null): MemoryEntry {
  return {
    id,
    origin,
    changes: {},
    saved: origin === null,
    place: origin ? 'phone' : 'server',
    choice: null,
    recording: null,
    problem: null,
    discarded: false,
  };
}

export function newRecording(original: LocalFile): Recording {
  return {
    original,
    described: false,
    poster: null,
    compressions: 0,
    outgoing: null,
    uploaded: false,
    paused: false,
    problem: null,
  };
}

export function withMembers(
  memberIds: readonly string[],
  members: GroupEntry['members'],
): string[] {
  return [...new Set([...memberIds, ...Object.keys(members)])].filter(
    (id) => members[id] !== false,
  );
}

export function without<T>(entries: Record<string, T>, ids: readonly string[]): Record<string, T> {
  const gone = new Set(ids);
  return Object.fromEntries(Object.entries(entries).filter(([id]) => !gone.has(id)));
}
