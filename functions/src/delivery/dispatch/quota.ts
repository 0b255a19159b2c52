import type { Channel } from '@domain/channels';
import { DAY, limits } from '@domain/limits';
import type { Work } from './work';

/** When the daily counts start again: the next midnight, UTC. */
export function nextQuotaDay(now: number): number {
  return (Math.floor(now / DAY) + 1) * DAY;
}

/**
 * Counts one message, unless that would pass a daily limit. The account has been read, and
 * changing it here also keeps the work from committing past that account's deletion.
 */
export function spendQuota(work: Work, ownerId: string, channel: Channel): boolean {
  const account = work.latest('accounts', ownerId);
  const quotaDay = Math.max(Math.floor(work.now / DAY), account?.quotaDay ?? 0);
  const today = account?.quotaDay === quotaDay ? account : { messagesSent: 0, textsSent: 0 };
  const messagesSent = today.messagesSent + 1;
  const textsSent = today.textsSent + Number(channel === 'sms');
  if (messagesSent > limits.messagesPerDay || textsSent > limits.textsPerDay) return false;

  const counts = { quotaDay, messagesSent, textsSent };
  if (account) work.update('accounts', ownerId, counts);
  else work.create('accounts', ownerId, counts);
  return true;
}
