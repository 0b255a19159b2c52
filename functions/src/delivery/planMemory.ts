import type { CheckedInput } from '@domain/calls';
import { MINUTE } from '@domain/limits';
import type { Memory } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import { isUnsent, planFor, timingProblem } from '@domain/timing';
import type { Handler, RecordName } from '../lib/area';
import { commitAndSend } from './dispatch/courier';
import { checkRecipientCount, recipientsOf, requireOwn } from './owners';
import { cancel, release } from './release';
import { reminderTime } from './reminders';

const CHOICES_KEPT = 50;
/** A call may take this long to arrive, so a smaller gap says nothing about the phone's clock. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE;

function checkTiming(
  { timing, chosenAt, phoneNow }: CheckedInput<'planMemory'>,
  now: number,
): void {
  const problem = timingProblem(timing, chosenAt);
  if (problem) throw new Refusal('invalid-argument', problem);
  // By a slow clock, "next week" may be past already, and the memory would leave at once.
  const slowBy = now - (phoneNow ?? now);
  if (slowBy > CLOCK_TOLERANCE_MS && timingProblem(timing, chosenAt + slowBy)) {
    const message = 'This phone’s clock is behind. Correct it, then choose the time again.';
    throw new Refusal('invalid-argument', message);
  }
}

function tooLate({ status }: Memory): Refusal {
  return new Refusal(
    'failed-precondition',
    status === 'sent'
      ? 'This memory has already been sent. You can still revoke its links.'
      : 'This memory was cancelled. Use it again to make a new draft.',
  );
}

export function planReads(
  uid: string,
  { memoryId, expected }: CheckedInput<'planMemory'>,
): RecordName[] {
  const { personIds = [], groupIds = [] } = expected ?? {};
  return [
    ['users', uid],
    ['memories', memoryId],
    ...groupIds.map((id): RecordName => ['groups', id]),
    ...personIds.map((id): RecordName => ['people', id]),
  ];
}

export const planMemory: Handler<'planMemory'> = (deps, uid, input) =>
  commitAndSend(deps, async (work) => {
    const { memoryId, timing, chosenAt } = input;
    const memory = await requireOwn(work, uid, 'memories', memoryId);
    const sendsNow = timing.mode === 'now';
    if (memory.choices.includes(chosenAt)) return;
    const choices = [...memory.choices, chosenAt].slice(-CHOICES_KEPT);
    if (sendsNow && memory.status === 'sent') return work.update('memories', memoryId, { choices });
    if (!isUnsent(memory.status)) throw tooLate(memory);

    const plan = planFor(timing, work.now);
    const keepsDate = memory.status === 'scheduled' && plan.sendAt === memory.sendAt;
    if (!keepsDate) checkTiming(input, work.now);
    if (timing.mode !== 'draft') checkRecipientCount(await recipientsOf(work, uid, memory));

    work.update('memories', memoryId, {
      ...plan,
      milestoneLabel: sendsNow ? memory.milestoneLabel : plan.milestoneLabel,
      remindAt: keepsDate ? memory.remindAt : reminderTime(plan.sendAt, work.now),
      missedItsTime: !sendsNow && plan.sendAt !== null && plan.sendAt < work.now,
      choices,
    });
    await release(work, memoryId);
  });

export const cancelMemory: Handler<'cancelMemory'> = (deps, uid, { memoryId }) =>
  commitAndSend(deps, async (work) => {
    const memory = await requireOwn(work, uid, 'memories', memoryId);
    if (memory.status === 'sent') throw tooLate(memory);
    if (memory.status !== 'cancelled') cancel(work, memoryId);
  });
