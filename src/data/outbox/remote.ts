import type { Call } from '@domain/calls';
import type { Memory, MemoryContent, MemoryOrigin } from '@domain/records/memory';
import type { Group } from '@domain/records/person';
import type { ProfileChange } from '@domain/records/user';
import type { GroupEntry, PersonEntry } from './state';

export interface MemoryWrite {
  id: string;
  /** The whole draft, for where the server has none yet. */
  draft: (MemoryOrigin & MemoryContent) | null;
  changes: Partial<MemoryContent>;
  /** Runs once the server is known to answer, and before anything is written. */
  beforeWrite(): Promise<void>;
}

/** The server as the outbox sees it. Every write can be repeated; a final "no" is a Refusal. */
export interface Remote {
  call: Call;
  saveMemory(write: MemoryWrite): Promise<void>;
  savePeople(entries: readonly (readonly [string, PersonEntry])[]): Promise<void>;
  saveGroup(id: string, entry: GroupEntry): Promise<void>;
  saveProfile(change: ProfileChange): Promise<void>;
  remove(collection: 'people' | 'groups', id: string): Promise<void>;
  /** Resolves once the phone's saved copy shows the memory as the server has it. */
  catchUp(memoryId: string): Promise<void>;
  /** The records as last heard from the server. */
  knownMemory(id: string): Memory | undefined;
  knownGroups(): ReadonlyMap<string, Group>;
}
