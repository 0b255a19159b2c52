import type { Reachable } from '@domain/channels';
import { DAY, HOUR } from '@domain/limits';
import type { Notice } from '@domain/records/delivery';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { due, refOf, stored } from '../lib/records';
import { derivedId } from './derivedId';
import { claim } from './dispatch/claim';
import { RETRY_DELAYS, type Queue } from './dispatch/queue';
import { sweepDue } from './dispatch/sweepDue';
import type { Work } from './dispatch/work';
import { noticeMessage } from './messages/compose';
import type { Words } from './messages/message';
import { emailOf } from './owners';

export interface NewNotice extends Words {
  ownerId: string;
  /** Names the event. Of an owner's notices with one key, one is sent. */
  key: string;
  /** By default the owner, by push and else by email. */
  to?: Notice['to'];
}

const REMEMBERED_MS = 30 * DAY;

function fieldsOf(notice: NewNotice, now: number): Partial<Notice> {
  const { ownerId, title, body, button = null, to = 'owner' } = notice;
  return { ownerId, title, body, button, to, channel: 'push', nextAttemptAt: now };
}

/** Stores a notice for the sweep or `dispatchNotices` to send. In a transaction it only writes. */
export async function queueNotice(
  deps: Deps,
  notice: NewNotice,
  tx?: Transaction,
): Promise<string> {
  const ref = refOf(deps, 'notices', derivedId(notice.ownerId, notice.key));
  const fields = stored('notices', fieldsOf(notice, deps.clock()));
  // Merging keeps the lease or the `discardAt` by which dispatch knows a repeat.
  if (tx) tx.set(ref, fields, { merge: true });
  else await ref.set(fields, { merge: true });
  return ref.id;
}

/** Adds a notice to work under way, to leave as soon as that commits. */
export async function notify(work: Work, notice: NewNotice): Promise<void> {
  const id = derivedId(notice.ownerId, notice.key);
  await work.read('notices', id);
  if (work.latest('notices', id)) return;
  work.create('notices', id, fieldsOf(notice, work.now));
  await claim(work, noticeQueue, id);
}

async function addresseeOf(deps: Deps, { ownerId, to }: Notice): Promise<Reachable> {
  const nobody = { email: null, phone: null, pushUserId: null, pushAddress: null };
  if (typeof to === 'object')
    return { ...nobody, [to.channel === 'sms' ? 'phone' : 'email']: to.address };
  const email = await emailOf(deps, ownerId);
  return { ...nobody, email, pushUserId: to === 'owner' ? ownerId : null };
}

function finish(work: Work, { id, discardAt }: Notice): void {
  work.update('notices', id, {
    title: '',
    body: '',
    button: null,
    discardAt: discardAt ?? work.now + REMEMBERED_MS,
  });
}

export const noticeQueue: Queue<'notices'> = {
  name: 'notices',
  // News of a failure has to outlast the outage that caused it.
  retryDelays: [...RETRY_DELAYS, 2 * HOUR, 6 * HOUR, DAY, DAY, DAY],

  async prepare(work, notice) {
    if (notice.discardAt !== null) {
      finish(work, notice);
      return null;
    }
    const person = typeof notice.to === 'object' ? notice.to : null;
    return {
      to: await addresseeOf(work.deps, notice),
      message: noticeMessage(notice),
      limited: person !== null,
      stoppable: person !== null && !person.despiteStop,
    };
  },

  sent: finish,

  async failed(work, notice, failure) {
    work.deps.log.warn('notice.failed', { id: notice.id, failure });
    finish(work, notice);
  },
};

export const discardNotices = sweepDue({
  query: (deps, now) => due(deps, 'notices', 'discardAt', now).select('discardAt'),
  each: async (work, id) => work.remove('notices', id),
});
