import { z } from 'zod';
import { DAY, limits } from './limits';
import type { Memory, MemoryStatus } from './records/memory';
import { typedLine } from './text';

const milestoneField = typedLine('A milestone', limits.milestoneLabel).refine(
  Boolean,
  'Name the milestone',
);

export const timingSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('draft') }),
  z.object({ mode: z.literal('now') }),
  z.object({ mode: z.literal('date'), sendAt: z.int() }),
  z.object({ mode: z.literal('milestone'), label: milestoneField, sendAt: z.int().nullable() }),
]);

export type Timing = z.infer<typeof timingSchema>;
export type Plan = Pick<Memory, 'status' | 'sendAt' | 'milestoneLabel' | 'sendsOnArrival'>;

export const TOO_SOON = 'Choose a time at least 5 minutes from now';

/** Why a timing cannot be chosen at `chosenAt`, or null where it can. */
export function timingProblem(timing: Timing, chosenAt: number): string | null {
  if (!('sendAt' in timing) || timing.sendAt === null) return null;
  const ahead = timing.sendAt - chosenAt;
  if (ahead < limits.minLeadMs) return TOO_SOON;
  if (ahead > limits.maxYearsAhead * 365.25 * DAY)
    return `Choose a date within ${limits.maxYearsAhead} years`;
  return null;
}

/** A memory moves freely among these three, and from any of them to sent or cancelled for good. */
export function isUnsent(status: MemoryStatus): boolean {
  return status === 'draft' || isWaiting(status);
}

export function isWaiting(status: MemoryStatus): boolean {
  return status === 'scheduled' || status === 'held';
}

/** The state that a timing puts an unsent memory in. "Now" is a schedule that is already due. */
export function planFor(timing: Timing, now: number): Plan {
  const sendAt = timing.mode === 'now' ? now : 'sendAt' in timing ? timing.sendAt : null;
  const milestoneLabel = timing.mode === 'milestone' ? timing.label : null;
  const status = sendAt !== null ? 'scheduled' : timing.mode === 'milestone' ? 'held' : 'draft';
  return { status, sendAt, milestoneLabel, sendsOnArrival: timing.mode === 'now' };
}

/** The timing that an unsent memory's state came from. */
export function timingOf({ status, sendAt, milestoneLabel, sendsOnArrival }: Plan): Timing {
  if (!isWaiting(status)) return { mode: 'draft' };
  if (sendsOnArrival) return { mode: 'now' };
  if (milestoneLabel === null && sendAt !== null) return { mode: 'date', sendAt };
  return { mode: 'milestone', label: milestoneLabel ?? '', sendAt };
}
