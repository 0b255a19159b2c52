import { limits } from '@domain/limits';
import { linkTo } from '@domain/links';
import { RETRY_DELAYS, type Queue } from '../delivery/dispatch/queue';
import { withoutPush } from '../delivery/dispatch/routes';
import { inviteMessage } from '../delivery/messages/compose';
import { inviteFailedWords } from '../delivery/messages/noticeWords';
import { notify } from '../delivery/notices';
import { personOf, profileOf, readOwn } from '../delivery/owners';

export const inviteQueue: Queue<'sparkInvites'> = {
  name: 'sparkInvites',
  retryDelays: RETRY_DELAYS,

  async prepare(work, invite) {
    const { id, ownerId, sentAt, remindedAt } = invite;
    if (invite.status !== 'sent') return null;
    const [spark, person, sender] = await Promise.all([
      readOwn(work, ownerId, 'sparks', invite.sparkId),
      personOf(work, invite),
      profileOf(work, ownerId),
    ]);
    if (spark?.status !== 'open' || !person) {
      // It must not read as sent when it never left.
      if (sentAt === null && !invite.failure)
        work.update('sparkInvites', id, { status: 'expired' });
      return null;
    }

    const expiresAt = remindedAt === null ? work.now + limits.inviteLifeMs : invite.expiresAt;
    work.update('sparkInvites', id, { expiresAt });
    const url = linkTo(work.deps.settings.pagesUrl, 'invite', invite.token);
    const envelope = { sender, person, url, expiresAt };
    const message = inviteMessage({ prompt: spark.prompt, remindedAt }, envelope);
    // A question has no "opened" to tell that a push was missed, so it goes where it will stay.
    return { to: withoutPush(person), message, limited: true, stoppable: true };
  },

  async failed(work, invite, failure) {
    const { ownerId, token, remindedAt, status } = invite;
    const person = await personOf(work, invite);
    if (!person || status !== 'sent') return;
    const key = `inviteFailed/${token}/${remindedAt}`;
    await notify(work, { ownerId, key, ...inviteFailedWords(person, failure) });
  },
};
