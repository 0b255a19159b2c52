import { limits } from '@domain/limits';
import { derivedId } from '../delivery/derivedId';
import { claim } from '../delivery/dispatch/claim';
import { commitAndSend } from '../delivery/dispatch/courier';
import type { Work } from '../delivery/dispatch/work';
import { checkRecipientCount, isLive, recipientsOf, requireOwn } from '../delivery/owners';
import { deleteLinks } from '../delivery/stopLinks';
import type { Handler } from '../lib/area';
import { requireLiveAccount } from '../lib/liveAccount';
import { find, notFound, read, refOf } from '../lib/records';
import { newToken } from '../lib/tokens';
import { transact } from '../lib/transact';
import { retireUnsentFiles } from '../media/answerFiles';
import { inviteQueue } from './inviteQueue';

function invite(work: Work, ownerId: string, sparkId: string, personId: string): Promise<void> {
  const id = derivedId(sparkId, personId);
  work.create('sparkInvites', id, {
    ownerId,
    sparkId,
    personId,
    token: newToken(),
    status: 'sent',
    attempts: 0,
    nextAttemptAt: work.now,
    expiresAt: work.now + limits.inviteLifeMs,
  });
  return claim(work, inviteQueue, id);
}

export const createSpark: Handler<'createSpark'> = (deps, ownerId, input) =>
  commitAndSend(deps, async (work) => {
    const { sparkId, prompt } = input;
    const [made, live, personIds] = await Promise.all([
      work.read('sparks', sparkId),
      isLive(work, ownerId),
      recipientsOf(work, ownerId, input),
    ]);
    if (!live || (made && made.ownerId !== ownerId)) throw notFound();
    if (made) return;
    checkRecipientCount(personIds);
    work.create('sparks', sparkId, { ownerId, prompt, status: 'open', createdAt: work.now });
    await Promise.all(personIds.map((personId) => invite(work, ownerId, sparkId, personId)));
  });

export const closeSpark: Handler<'closeSpark'> = (deps, uid, { sparkId }) =>
  commitAndSend(deps, async (work) => {
    await requireOwn(work, uid, 'sparks', sparkId);
    work.update('sparks', sparkId, { status: 'closed' });
  });

export const deleteSpark: Handler<'deleteSpark'> = async (deps, ownerId, { sparkId }) => {
  const purge = await transact(deps, async (tx) => {
    await requireLiveAccount(deps, ownerId, tx);
    const spark = await read(deps, 'sparks', sparkId, tx);
    if (spark && spark.ownerId !== ownerId) throw notFound();
    const invites = await find(deps, 'sparkInvites', { ownerId, sparkId }, tx);
    const responses = await Promise.all(
      invites
        .filter(({ status }) => status === 'answered')
        .map(({ id }) => find(deps, 'sparkResponses', { ownerId, inviteId: id }, tx)),
    );
    const purgeFiles = await retireUnsentFiles(deps, tx, ownerId, invites);
    tx.delete(refOf(deps, 'sparks', sparkId));
    deleteLinks(deps, tx, 'sparkInvites', invites);
    for (const { id } of responses.flat()) tx.delete(refOf(deps, 'sparkResponses', id));
    return purgeFiles;
  });
  await purge().catch((error: unknown) => deps.log.warn('spark.purgeFailed', { sparkId, error }));
  return null;
};
