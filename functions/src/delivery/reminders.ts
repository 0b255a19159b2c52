import { DAY } from '@domain/limits';
import { due } from '../lib/records';
import { sweepDue } from './dispatch/sweepDue';
import type { Work } from './dispatch/work';
import { reminderWords } from './messages/noticeWords';
import { notify } from './notices';
import { personOf, profileOf, recipientsOf } from './owners';
import { isDue } from './release';

const FAR_AHEAD_MS = 90 * DAY;
const WARNING_MS = 7 * DAY;

/** When to ask the owner to check the addresses, for a date far enough ahead for them to change. */
export function reminderTime(sendAt: number | null, now: number): number | null {
  return sendAt !== null && sendAt - now > FAR_AHEAD_MS ? sendAt - WARNING_MS : null;
}

async function remind(work: Work, memoryId: string): Promise<void> {
  const memory = await work.read('memories', memoryId);
  if (!memory || memory.remindAt === null || memory.remindAt > work.now) return;
  work.update('memories', memoryId, { remindAt: null });
  if (memory.status !== 'scheduled' || isDue(memory, work.now)) return;

  const { ownerId } = memory;
  const [ids, owner] = await Promise.all([
    recipientsOf(work, ownerId, memory),
    profileOf(work, ownerId),
  ]);
  const found = await Promise.all(ids.map((personId) => personOf(work, { ownerId, personId })));
  const people = found.filter((person) => person !== null);
  const key = `reminder/${memoryId}/${memory.sendAt}`;
  await notify(work, { ownerId, key, ...reminderWords(memory, owner, people) });
}

export const remindOwners = sweepDue({
  query: (deps, now) => due(deps, 'memories', 'remindAt', now).select('remindAt'),
  each: remind,
});
