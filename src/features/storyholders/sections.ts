import type { Group, Person } from '@domain/records/person';
import { isWaiting } from '@domain/timing';
import type { MemoryView } from '@/data/memories/memoryView';

export interface Section {
  label: string;
  rows: readonly (Person | Group | MemoryView)[];
}

const NO_DATE = Number.MAX_SAFE_INTEGER;

/** What is waiting, soonest first, then what was sent, then drafts. */
export function memorySections(memories: readonly MemoryView[], name: string): Section[] {
  const waiting = memories
    .filter(({ status }) => isWaiting(status))
    .sort((a, b) => (a.sendAt ?? NO_DATE) - (b.sendAt ?? NO_DATE));
  return [
    { label: `Waiting for ${name}`, rows: waiting },
    { label: `Shared with ${name}`, rows: memories.filter(({ status }) => status === 'sent') },
    { label: 'Drafts', rows: memories.filter(({ status }) => status === 'draft') },
  ];
}
