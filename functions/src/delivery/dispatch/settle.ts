import type { RecordOf } from '@domain/collections';
import type { Failure } from '@domain/records/delivery';
import type { Claim, Outcome, Queue, QueueName } from './queue';
import type { Work } from './work';

/** The claim's record, unless a revocation, deletion, new link or later claim has taken its place. */
export async function heldRecord(work: Work, claim: Claim): Promise<RecordOf<QueueName> | null> {
  const record = await work.read(claim.queue.name, claim.id);
  return record?.lease?.id === claim.leaseId ? record : null;
}

export function giveUp(
  work: Work,
  queue: Queue,
  record: RecordOf<QueueName>,
  failure: Failure,
): Promise<void> {
  work.update(queue.name, record.id, { failure, nextAttemptAt: null, lease: null });
  return queue.failed(work, record, failure);
}

/** Stores how an attempt ended, and when the next one is due. */
export async function settle(work: Work, claim: Claim, outcome: Outcome): Promise<void> {
  const { queue, id, dueAt } = claim;
  const record = await heldRecord(work, claim);
  if (!record) return;
  if (!outcome) {
    const lease = { id: claim.leaseId, until: dueAt };
    return work.update(queue.name, id, { lease, nextAttemptAt: dueAt });
  }

  const { route, failure } = outcome;
  work.update(queue.name, id, {
    channel: route.channel,
    address: route.address,
    attempts: record.attempts + 1,
    failure,
    lease: null,
  });
  if (!failure) {
    work.update(queue.name, id, { sentAt: claim.claimedAt, nextAttemptAt: null });
    return queue.sent?.(work, record, route.channel);
  }
  const delay = failure === 'stopped' ? undefined : queue.retryDelays[record.attempts];
  if (delay === undefined) return giveUp(work, queue, record, failure);
  work.update(queue.name, id, { nextAttemptAt: work.now + delay });
}
