import { dueAmong, matching } from '../lib/records';
import { deliveryQueue } from './deliveryQueue';
import { claim } from './dispatch/claim';
import { sweepDue } from './dispatch/sweepDue';
import { release } from './release';

export const releaseMemories = sweepDue({
  query: (deps, now) => dueAmong(deps, 'dueMemories', 'scheduled', now).select('sendAt'),
  each: release,
});

/** A pending delivery that was imported or written by hand has no time set, and is due at once. */
export const adoptDeliveries = sweepDue({
  query: (deps) => matching(deps, 'deliveries', { status: 'pending' }).select('nextAttemptAt'),
  only: (document) => !document.get('nextAttemptAt'),
  async each(work, id) {
    const delivery = await work.read('deliveries', id);
    if (delivery?.status !== 'pending' || delivery.nextAttemptAt !== null) return;
    work.update('deliveries', id, { nextAttemptAt: work.now });
    await claim(work, deliveryQueue, id);
  },
});
