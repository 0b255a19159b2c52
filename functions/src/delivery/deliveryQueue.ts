import { DAY } from '@domain/limits';
import { linkTo } from '@domain/links';
import type { Delivery } from '@domain/records/delivery';
import { RETRY_DELAYS, type Queue } from './dispatch/queue';
import { routeTo, sendersOf, withoutPush } from './dispatch/routes';
import type { Work } from './dispatch/work';
import { memoryMessage } from './messages/compose';
import { failedWords, moreFailedWords } from './messages/noticeWords';
import { notify } from './notices';
import { personOf, profileOf, readOwn } from './owners';
import { isStopped } from './stopLinks';

const FOLLOW_UP_MS = DAY;
/** Failures of one memory beyond these share a notice. */
const FAILURES_NAMED = 3;

/** Keeps the memory's `failedIds` in step with one of its deliveries. */
export async function listAsFailed(work: Work, delivery: Delivery, failed: boolean): Promise<void> {
  const { ownerId, memoryId, personId } = delivery;
  if (!(await readOwn(work, ownerId, 'memories', memoryId))) return;
  const listed = work.latest('memories', memoryId)?.failedIds ?? [];
  if (listed.includes(personId) === failed) return;
  const failedIds = failed ? [...listed, personId] : listed.filter((id) => id !== personId);
  work.update('memories', memoryId, { failedIds });
}

export async function revoke(work: Work, delivery: Delivery): Promise<void> {
  work.update('deliveries', delivery.id, {
    status: 'revoked',
    nextAttemptAt: null,
    failure: null,
    lease: null,
  });
  await listAsFailed(work, delivery, false);
}

export const deliveryQueue: Queue<'deliveries'> = {
  name: 'deliveries',
  retryDelays: RETRY_DELAYS,

  async prepare(work, delivery) {
    const { id, ownerId, status, followsPush } = delivery;
    if (status === 'revoked') return null;
    const [memory, person, sender] = await Promise.all([
      readOwn(work, ownerId, 'memories', delivery.memoryId),
      personOf(work, delivery),
      profileOf(work, ownerId),
    ]);
    if (memory?.status !== 'sent' || !person) {
      if (status === 'pending') await revoke(work, delivery);
      return null;
    }

    const to = followsPush ? withoutPush(person) : person;
    // The push did arrive, so a follow-up that cannot be made is no failure.
    if (followsPush && (!routeTo(sendersOf(work.deps), to) || (await isStopped(work, ownerId, to))))
      return null;
    if (followsPush && delivery.channel === 'push') work.update('deliveries', id, { attempts: 0 });

    const expiresAt = sender.defaultLinkDays ? work.now + sender.defaultLinkDays * DAY : null;
    work.update('deliveries', id, { expiresAt });
    const url = linkTo(work.deps.settings.pagesUrl, 'memory', delivery.token);
    const message = memoryMessage(memory, { sender, person, url, expiresAt });
    return { to, message, limited: true, stoppable: true };
  },

  sent(work, { id, openedAt }, channel) {
    if (openedAt !== null) return;
    const followsPush = channel === 'push';
    const nextAttemptAt = followsPush ? work.now + FOLLOW_UP_MS : null;
    work.update('deliveries', id, { status: 'sent', followsPush, nextAttemptAt });
  },

  async failed(work, delivery, failure) {
    const { id, ownerId, memoryId, token } = delivery;
    // The link reached them some other way.
    if (delivery.openedAt !== null) return work.update('deliveries', id, { failure: null });
    work.update('deliveries', id, { status: 'failed', followsPush: false });
    const [person] = await Promise.all([
      personOf(work, delivery),
      listAsFailed(work, delivery, true),
    ]);
    const memory = await readOwn(work, ownerId, 'memories', memoryId);
    if (!memory || !person) return;
    const day = Math.floor(work.now / DAY);
    await notify(
      work,
      memory.failedIds.indexOf(person.id) < FAILURES_NAMED
        ? { ownerId, key: `failed/${token}`, ...failedWords(memory, person, failure) }
        : { ownerId, key: `moreFailed/${memoryId}/${day}`, ...moreFailedWords(memory) },
    );
  },
};
