import type { Delivery } from '@domain/records/delivery';
import type { Handler } from '../lib/area';
import { find } from '../lib/records';
import { deliveryQueue, listAsFailed, revoke } from './deliveryQueue';
import { claim } from './dispatch/claim';
import { commitAndSend } from './dispatch/courier';
import type { Work } from './dispatch/work';
import { requireOwn } from './owners';
import { freshAttempts, freshLink, isDoubleTap, requireRoute } from './sendAgain';

export const revokeDelivery: Handler<'revokeDelivery'> = (deps, uid, { deliveryId }) =>
  commitAndSend(deps, async (work) =>
    revoke(work, await requireOwn(work, uid, 'deliveries', deliveryId)),
  );

/** Whoever opened the old link may have been the wrong person, so the memory no longer counts it. */
async function forgetOpening(work: Work, { id, ownerId, memoryId }: Delivery): Promise<void> {
  const all = await find(work.deps, 'deliveries', { ownerId, memoryId });
  const times = all.flatMap((other) => (other.id === id ? [] : (other.openedAt ?? [])));
  work.update('memories', memoryId, { openedAt: times.length ? Math.min(...times) : null });
}

export const resendDelivery: Handler<'resendDelivery'> = (deps, uid, { deliveryId, channel }) =>
  commitAndSend(deps, async (work) => {
    const delivery = await requireOwn(work, uid, 'deliveries', deliveryId);
    const [route] = await Promise.all([
      requireRoute(work, delivery, channel),
      requireOwn(work, uid, 'memories', delivery.memoryId),
    ]);
    if (isDoubleTap(work, delivery, route)) return;

    work.update('deliveries', deliveryId, {
      ...freshLink(work, delivery),
      ...freshAttempts(work, route),
      status: 'pending',
      openedAt: null,
      followsPush: false,
    });
    if (delivery.openedAt !== null) await forgetOpening(work, delivery);
    await listAsFailed(work, delivery, false);
    await claim(work, deliveryQueue, deliveryId);
  });
