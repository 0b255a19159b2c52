import { DAY } from '@domain/limits';
import { isWhole } from '@domain/records/memory';
import { due } from '../lib/records';
import { sweepDue } from './dispatch/sweepDue';
import type { Work } from './dispatch/work';
import { reminderWords } from './messages/noticeWords';
import { notify } from './notices';
import { personOf, profileOf, recipientsOf } from './owners';
import { askForFile, isDue } from './release';

const FAR_AHEAD_MS = 90 * DAY;
const WARNING_MS = 7 * DAY;
const UPLOAD_PATIENCE_MS = DAY;

/** When to ask the owner to check the addresses for a far date, or for the file of one due already. */
export function reminderTime(sendAt: number | null, now: number): number | null {
  if (sendAt === null) return null;
  if (sendAt <= now) return now + UPLOAD_PATIENCE_MS;
  return sendAt - now > FAR_AHEAD_MS ? sendAt - WARNING_MS : null;
}

async function remind(work: Work, memoryId: string): Promise<void> {
  const memory = await work.read('memories', memoryId);
  if (!memory || memory.remindAt === null || memory.remindAt > work.now) return;
  work.update('memories', memoryId, { remindAt: null });
  if (memory.status !== 'scheduled') return;
  if (isDue(memory, work.now)) return isWhole(memory) ? undefined : askForFile(work, memory);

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
