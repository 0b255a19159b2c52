import { contentOf, isWhole, originOf, type Memory } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Handler } from '../lib/area';
import { requireLiveAccount } from '../lib/liveAccount';
import { notFound, readOwned, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { copyMemoryMedia } from '../media/memoryMedia';
import { checkMediaIsOwn } from './release';

function isMade(copy: DocumentSnapshot, ownerId: string): boolean {
  if (copy.exists && copy.get('ownerId') !== ownerId) throw notFound();
  return copy.exists;
}

function draftFrom(memory: Memory): Partial<Memory> {
  return {
    ...contentOf(memory),
    ...originOf(memory),
    ...(memory.status !== 'cancelled' && { personIds: [], groupIds: [], channels: {} }),
    ownerId: memory.ownerId,
    source: memory.source,
    status: 'draft',
  };
}

export const copyMemory: Handler<'copyMemory'> = async (deps, uid, { memoryId, copyId }) => {
  const ref = refOf(deps, 'memories', copyId);
  const memory = await readOwned(deps, uid, 'memories', memoryId);
  if (isMade(await ref.get(), uid)) return null;
  if (!isWhole(memory))
    throw new Refusal('failed-precondition', 'This memory has to finish uploading first.');
  checkMediaIsOwn(memory);

  const media = await copyMemoryMedia(deps, memory, copyId);
  try {
    await transact(deps, async (tx) => {
      await requireLiveAccount(deps, uid, tx);
      if (isMade(await tx.get(ref), uid)) return;
      tx.create(ref, stored('memories', { ...draftFrom(memory), ...(await media?.attach(tx)) }));
    });
  } finally {
    await media?.discardUnused();
  }
  return null;
};
