import { recipientIdsOf, type Audience } from '@domain/recipients';
import type { MemoryKind, MemoryStatus } from '@domain/records/memory';
import type { MemoryView } from '@/data/memories/memoryView';
import type { Directory } from '@/data/people/directory';
import { standingOf } from '@/data/views/standing';
import type { DayRange } from './dayRange';
import { searchFor } from './search';

/** A memory must pass every filter that is set, and any one of the choices within a filter. */
export interface Filters {
  query: string;
  kinds: readonly MemoryKind[];
  audience: Audience;
  /** When the memory was made. */
  range: DayRange | null;
  needsOwner: boolean;
}

export const NO_FILTERS: Filters = {
  query: '',
  kinds: [],
  audience: { personIds: [], groupIds: [] },
  range: null,
  needsOwner: false,
};

type Test = (memory: MemoryView) => boolean;

export function hasAnyone({ personIds, groupIds }: Audience): boolean {
  return personIds.length + groupIds.length > 0;
}

export function isFiltered({ query, kinds, audience, range, needsOwner }: Filters): boolean {
  return (
    query.trim() !== '' || kinds.length > 0 || hasAnyone(audience) || range !== null || needsOwner
  );
}

/** A person's memories are those for them, by name or through a group, and their Spark answers. */
function involving({ personIds, groupIds }: Audience, { groupsById }: Directory): Test {
  const people = new Set(personIds);
  return (memory) =>
    memory.groupIds.some((id) => groupIds.includes(id)) ||
    recipientIdsOf(memory, groupsById).some((id) => people.has(id)) ||
    (memory.source !== null && people.has(memory.source.personId));
}

export function filterMemories(
  memories: readonly MemoryView[],
  filters: Filters,
  directory: Directory,
): readonly MemoryView[] {
  const { query, kinds, audience, range, needsOwner } = filters;
  let found = memories;
  if (kinds.length > 0) found = found.filter(({ kind }) => kinds.includes(kind));
  if (range)
    found = found.filter(({ createdAt }) => createdAt >= range.from && createdAt <= range.to);
  if (needsOwner) found = found.filter((memory) => standingOf(memory).needsOwner);
  if (hasAnyone(audience)) found = found.filter(involving(audience, directory));
  return query.trim() ? found.filter(searchFor(query, directory)) : found;
}

export const archiveTabs = [
  { value: 'all', label: 'All' },
  { value: 'waiting', label: 'Waiting' },
  { value: 'sent', label: 'Sent' },
  { value: 'drafts', label: 'Drafts' },
] as const;

export type ArchiveTab = (typeof archiveTabs)[number]['value'];

const tabOfStatus: Record<MemoryStatus, Exclude<ArchiveTab, 'all'> | null> = {
  scheduled: 'waiting',
  held: 'waiting',
  sent: 'sent',
  draft: 'drafts',
  cancelled: null,
};

export function splitByTab(
  memories: readonly MemoryView[],
): Record<ArchiveTab, readonly MemoryView[]> {
  const tabs: Record<Exclude<ArchiveTab, 'all'>, MemoryView[]> = {
    waiting: [],
    sent: [],
    drafts: [],
  };
  for (const memory of memories) {
    const tab = tabOfStatus[memory.status];
    if (tab) tabs[tab].push(memory);
  }
  return { all: memories, ...tabs };
}
