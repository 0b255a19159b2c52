import { MINUTE } from '@domain/limits';
import { randomUUID } from 'node:crypto';
import { isLive } from '../owners';
import { isStopped, newStopUrl } from '../stopLinks';
import type { Queue } from './queue';
import { nextQuotaDay, spendQuota } from './quota';
import { routeTo, sendersOf, withoutPush } from './routes';
import { giveUp } from './settle';
import type { Work } from './work';

export const LEASE_MS = 5 * MINUTE;

/** Leases a record that is due, with its message addressed as things stand now. */
export async function claim(work: Work, queue: Queue, id: string): Promise<void> {
  const { now } = work;
  const record = await work.read(queue.name, id);
  if (!record) return;
  const { ownerId, nextAttemptAt: dueAt } = record;
  if (dueAt === null || dueAt > now || (record.lease?.until ?? 0) > now) return;
  if (!(await isLive(work, ownerId))) return work.remove(queue.name, id);

  const outgoing = await queue.prepare(work, record);
  if (!outgoing) return work.update(queue.name, id, { nextAttemptAt: null, lease: null });
  const { to, message, limited, stoppable } = outgoing;

  const senders = sendersOf(work.deps);
  const route = routeTo(senders, to, record.channel);
  if (!route) {
    work.update(queue.name, id, { channel: to.phone ? 'sms' : 'email', address: to.phone });
    return giveUp(work, queue, record, 'noChannel');
  }
  const fallback = route.channel === 'push' ? routeTo(senders, withoutPush(to)) : null;
  const last = fallback ?? route;
  work.update(queue.name, id, { channel: route.channel, address: route.address });

  if (stoppable && (await isStopped(work, ownerId, to)))
    return giveUp(work, queue, record, 'stopped');

  const isRetry = (record.attempts > 0 || record.lease) && record.channel === route.channel;
  if (limited && !isRetry && !spendQuota(work, ownerId, last.channel)) {
    work.deps.log.warn('dispatch.dailyLimit', { collection: queue.name, id });
    return work.update(queue.name, id, {
      failure: 'dailyLimit',
      attempts: 0,
      lease: null,
      nextAttemptAt: nextQuotaDay(now),
    });
  }

  const lease = { id: randomUUID(), until: now + LEASE_MS };
  work.update(queue.name, id, { lease, nextAttemptAt: lease.until });
  work.claims.push({
    queue,
    id,
    leaseId: lease.id,
    ownerId,
    dueAt,
    claimedAt: now,
    route,
    fallback,
    message,
    stopUrl: stoppable && last.channel === 'email' ? newStopUrl(work, ownerId, last.target) : null,
  });
}
