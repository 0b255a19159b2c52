import { SELF_ID } from '@domain/recipients';
import { linkIsLive, type Delivery } from '@domain/records/delivery';
import type { Deps } from '../lib/deps';
import { listAsFailed } from './deliveryQueue';
import { commitAndSend } from './dispatch/courier';
import { openedWords } from './messages/noticeWords';
import { notify } from './notices';
import { profileOf, readOwn } from './owners';

/** Records the first time that someone did something on a link's page. */
export async function markOpened(
  deps: Deps,
  { id, token }: Pick<Delivery, 'id' | 'token'>,
): Promise<void> {
  await commitAndSend(deps, async (work) => {
    const delivery = await work.read('deliveries', id);
    if (delivery?.token !== token || !linkIsLive(delivery, work.now)) return;
    if (delivery.status === 'opened') return;
    const { ownerId, memoryId, personId } = delivery;
    const [memory, person, owner] = await Promise.all([
      readOwn(work, ownerId, 'memories', memoryId),
      readOwn(work, ownerId, 'people', personId),
      profileOf(work, ownerId),
    ]);
    if (!memory) return;

    work.update('deliveries', id, { status: 'opened', openedAt: work.now, failure: null });
    // A first message that has yet to leave still goes: the opener may be the owner, trying the link.
    if (delivery.followsPush)
      work.update('deliveries', id, { followsPush: false, nextAttemptAt: null, lease: null });
    if (memory.openedAt === null) work.update('memories', memoryId, { openedAt: work.now });
    await listAsFailed(work, delivery, false);
    if (owner.notifyOpened && personId !== SELF_ID)
      await notify(work, { ownerId, key: `opened/${token}`, ...openedWords(memory, person) });
  });
}
