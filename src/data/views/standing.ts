import { isWhole } from '@domain/records/memory';
import type { MemoryView } from '../memories/memoryView';

/** Where a memory stands, in a word or three. */
export interface Standing {
  label: string;
  needsOwner?: true;
  /** Something went wrong. */
  trouble?: true;
}

export const standings = {
  failed: { label: 'Not delivered', needsOwner: true, trouble: true },
  stuck: { label: 'Upload stopped', needsOwner: true, trouble: true },
  paused: { label: 'Upload paused', needsOwner: true },
  answer: { label: 'New answer', needsOwner: true },
  uploading: { label: 'Waiting to upload' },
  sending: { label: 'Sending' },
  opened: { label: 'Opened' },
  draft: { label: 'Draft' },
  scheduled: { label: 'Scheduled' },
  held: { label: 'Held' },
  sent: { label: 'Sent' },
  cancelled: { label: 'Cancelled' },
} satisfies Record<string, Standing>;

/** The most pressing thing that is true of a memory. */
export function standingOf(memory: MemoryView): Standing {
  const { pending, status } = memory;
  if (pending?.problem || memory.mediaProblem) return standings.stuck;
  if (pending?.paused) return standings.paused;
  if (memory.failedIds.length > 0) return standings.failed;
  if (status === 'cancelled') return standings.cancelled;
  if (status === 'sent') return memory.openedAt === null ? standings.sent : standings.opened;
  // With nothing on this phone, a missing file is waiting on another of the owner's devices.
  if (pending ? pending.waiting : !isWhole(memory)) return standings.uploading;
  if (memory.unseen) return standings.answer;
  return memory.sendsOnArrival ? standings.sending : standings[status];
}
