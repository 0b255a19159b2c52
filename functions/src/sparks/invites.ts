import { DAY } from '@domain/limits';
import { inviteState } from '@domain/records/spark';
import { Refusal } from '@domain/refusal';
import { claim } from '../delivery/dispatch/claim';
import { commitAndSend } from '../delivery/dispatch/courier';
import { sweepDue } from '../delivery/dispatch/sweepDue';
import { requireOwn } from '../delivery/owners';
import { freshAttempts, freshLink, isDoubleTap, requireRoute } from '../delivery/sendAgain';
import type { Handler } from '../lib/area';
import { dueAmong } from '../lib/records';
import { inviteQueue } from './inviteQueue';

const BETWEEN_REMINDERS_MS = DAY;

export const resendInvite: Handler<'resendInvite'> = (deps, uid, { inviteId }) =>
  commitAndSend(deps, async (work) => {
    const invite = await requireOwn(work, uid, 'sparkInvites', inviteId);
    const spark = await requireOwn(work, uid, 'sparks', invite.sparkId);
    const state = inviteState(invite, spark, work.now);
    if (spark.status === 'closed')
      throw new Refusal('failed-precondition', 'This request is closed.');
    if (state === 'answered')
      throw new Refusal('failed-precondition', 'They have already answered.');
    const route = await requireRoute(work, invite);
    if (isDoubleTap(work, invite, route)) return;

    // A link that went to an address since corrected must not stay with whoever has that address.
    const sameAddress = (invite.address ?? route.address) === route.address;
    const reminds = state === 'sent' && sameAddress;
    if (
      reminds &&
      invite.remindedAt !== null &&
      work.now - invite.remindedAt < BETWEEN_REMINDERS_MS
    )
      throw new Refusal('resource-exhausted', 'You reminded them less than a day ago.');

    work.update('sparkInvites', inviteId, {
      ...freshAttempts(work, route),
      ...(!reminds && freshLink(work, invite)),
      status: 'sent',
      remindedAt: reminds ? work.now : null,
    });
    await claim(work, inviteQueue, inviteId);
  });

export const expireInvites = sweepDue({
  query: (deps, now) => dueAmong(deps, 'lapsedInvites', 'sent', now).select('expiresAt'),
  async each(work, id) {
    const invite = await work.read('sparkInvites', id);
    if (invite?.status !== 'sent' || (invite.expiresAt ?? Infinity) > work.now) return;
    work.update('sparkInvites', id, { status: 'expired', nextAttemptAt: null, lease: null });
  },
});
