import { limits } from '@domain/limits';
import { isWhole, type Memory } from '@domain/records/memory';
import { newToken } from '../lib/tokens';
import { isKeyOf } from '../media/keys';
import { derivedId } from './derivedId';
import { claim } from './dispatch/claim';
import type { Work } from './dispatch/work';
import { deliveryQueue } from './deliveryQueue';
import { lateWords, nobodyLeftWords, noFileWords, tooManyWords } from './messages/noticeWords';
import { notify } from './notices';
import { isLive, keepIfMalformed, profileOf, recipientsOf } from './owners';

const NOT_WAITING = { sendsOnArrival: false, missedItsTime: false, remindAt: null };

export function isDue({ status, sendAt, sendsOnArrival }: Memory, now: number): boolean {
  return status === 'scheduled' && (sendsOnArrival || (sendAt !== null && sendAt <= now));
}

/** A key outside the owner's folder can only come from a fault, and must reach nobody. */
export function checkMediaIsOwn({ ownerId, mediaKey, coverKey }: Memory): void {
  if ([mediaKey, coverKey].some((key) => key !== null && !isKeyOf(ownerId, key)))
    throw new Error('A memory names a file outside its owner’s folder');
}

export function cancel(work: Work, memoryId: string): void {
  work.update('memories', memoryId, { ...NOT_WAITING, status: 'cancelled', sendAt: null });
}

/** Notes that a file was not there at its memory's time, and says whether that is news. */
export function noteMissedTime(work: Work, memory: Memory): boolean {
  if (!isDue(memory, work.now) || memory.sendsOnArrival || memory.missedItsTime) return false;
  work.update('memories', memory.id, { missedItsTime: true });
  return true;
}

/** Only the phone that holds the file can get a memory that is due on its way. */
export function askForFile(work: Work, memory: Memory): Promise<void> {
  const { id, ownerId, sendAt } = memory;
  return notify(work, { ownerId, key: `noFile/${id}/${sendAt}`, ...noFileWords(memory) });
}

async function deliver(work: Work, memory: Memory, personId: string): Promise<void> {
  const id = derivedId(memory.id, personId);
  const waitedForFile = memory.sendsOnArrival || memory.missedItsTime;
  work.create('deliveries', id, {
    ownerId: memory.ownerId,
    memoryId: memory.id,
    personId,
    token: newToken(),
    status: 'pending',
    attempts: 0,
    // Claiming settles on the best channel that reaches them, from this one.
    channel: new Map(Object.entries(memory.channels)).get(personId) ?? 'push',
    nextAttemptAt: waitedForFile ? work.now : memory.sendAt,
  });
  await claim(work, deliveryQueue, id).catch(keepIfMalformed);
}

/**
 * If the memory is due and whole, marks it sent and makes one delivery for each person, already
 * claimed. Send now, the arrival of a file and the sweep all come through here.
 */
export async function release(work: Work, memoryId: string): Promise<void> {
  const memory = await work.read('memories', memoryId);
  if (!memory || !isDue(memory, work.now)) return;
  if (!isWhole(memory)) {
    if (noteMissedTime(work, memory)) await askForFile(work, memory);
    return;
  }
  checkMediaIsOwn(memory);

  const { ownerId } = memory;
  const [live, recipientIds, owner] = await Promise.all([
    isLive(work, ownerId),
    recipientsOf(work, ownerId, memory),
    profileOf(work, ownerId),
  ]);
  if (!live) return;
  if (recipientIds.length === 0) {
    cancel(work, memoryId);
    return notify(work, { ownerId, key: `nobodyLeft/${memoryId}`, ...nobodyLeftWords(memory) });
  }
  if (recipientIds.length > limits.recipients) {
    const words = tooManyWords(memory, recipientIds.length);
    return notify(work, { ownerId, key: `tooMany/${memoryId}/${memory.sendAt}`, ...words });
  }

  work.update('memories', memoryId, {
    ...NOT_WAITING,
    status: 'sent',
    sentAt: work.now,
    recipientIds,
  });
  await Promise.all([
    ...recipientIds.map((personId) => deliver(work, memory, personId)),
    memory.missedItsTime &&
      notify(work, { ownerId, key: `late/${memoryId}`, ...lateWords(memory, owner) }),
  ]);
}
