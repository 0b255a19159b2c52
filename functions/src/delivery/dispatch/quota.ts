import type { Channel } from '@domain/channels';
import { DAY, limits } from '@domain/limits';
import { changeAccount } from '../owners';
import type { Work } from './work';

/** When the daily counts start again: the next midnight, UTC. */
export function nextQuotaDay(now: number): number {
  return (Math.floor(now / DAY) + 1) * DAY;
}

/** Counts one message, unless that would pass a daily limit. */
export function spendQuota(work: Work, ownerId: string, channel: Channel): boolean {
  const account = work.latest('accounts', ownerId);
  const quotaDay = Math.floor(work.now / DAY);
  const today = account?.quotaDay === quotaDay ? account : { messagesSent: 0, textsSent: 0 };
  const messagesSent = today.messagesSent + 1;
  const textsSent = today.textsSent + Number(channel === 'sms');
  if (messagesSent > limits.messagesPerDay || textsSent > limits.textsPerDay) return false;
  changeAccount(work, ownerId, { quotaDay, messagesSent, textsSent });
  return true;
}
