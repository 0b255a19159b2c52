import { deletionMarker } from '@domain/records/fields';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../lib/area';
import { requireLiveAccount } from '../lib/liveAccount';
import { find, notFound, parseAll, read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { retireMemoryMedia } from '../media/memoryMedia';
import { deleteLinks } from './stopLinks';

/** One transaction ends the links and marks the files, so the sweep can finish after a crash. */
export const deleteMemory: Handler<'deleteMemory'> = async (deps, ownerId, { memoryId }) => {
  const ref = refOf(deps, 'memories', memoryId);
  const purge = await transact(deps, async (tx) => {
    await requireLiveAccount(deps, ownerId, tx);
    const document = await tx.get(ref);
    if (document.exists && document.get('ownerId') !== ownerId) throw notFound();
    const [memory = null] = parseAll(deps, 'memories', [document]);
    const responseId = memory?.sourceSparkResponseId;
    const [deliveries, invites, response] = await Promise.all([
      find(deps, 'deliveries', { ownerId, memoryId }, tx),
      responseId ? find(deps, 'sparkInvites', { ownerId, memoryId }, tx) : [],
      responseId ? read(deps, 'sparkResponses', responseId, tx) : null,
    ]);
    const purgeFiles = await retireMemoryMedia(deps, tx, ownerId, memoryId, memory);

    tx.set(ref, deletionMarker(ownerId, FieldValue.serverTimestamp()));
    deleteLinks(deps, tx, 'deliveries', deliveries);
    tx.delete(refOf(deps, 'previews', memoryId));
    // A Spark's response holds the same words as the draft that it became.
    if (response?.ownerId === ownerId) tx.delete(refOf(deps, 'sparkResponses', response.id));
    for (const { id } of invites)
      tx.update(refOf(deps, 'sparkInvites', id), stored('sparkInvites', { memoryId: null }));
    return purgeFiles;
  });
  await purge().catch((error: unknown) => deps.log.warn('memory.purgeFailed', { memoryId, error }));
  return null;
};
