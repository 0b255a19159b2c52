import { MINUTE } from '@domain/limits';
import type { MediaFields, UploadRecord } from '@domain/records/upload';
import type { Transaction } from 'firebase-admin/firestore';
import { mediaArrived } from '../delivery/arrival';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { keysOf, partsFolder, receivedKey } from './keys';
import {
  amend,
  amendIfUnmoved,
  charge,
  lookAgainLater,
  requireStore,
  reread,
  retire,
  rivalsOf,
  STALE_MS,
  type Purge,
} from './ledger';
import type { Outcome } from './prepare';

/** An answer's file has no use until the responder presses Send. */
export function awaitsAnswer(upload: UploadRecord): boolean {
  return upload.target === 'answer' && upload.memoryId === null;
}

/** What the file did not tell, such as a video's cover, stays as the app gave it. */
function known(media: MediaFields): Partial<MediaFields> {
  return Object.fromEntries(Object.entries(media).filter(([, value]) => value !== null));
}

/** Null where the memory, the account or the upload itself was removed in the meantime. */
async function commit(
  deps: Deps,
  tx: Transaction,
  upload: UploadRecord,
  { media, storedBytes }: Outcome,
): Promise<Purge | null> {
  const { ownerId, memoryId, target } = upload;
  const current = await reread(deps, tx, upload);
  if (current?.status === 'done') return retire(deps, tx, []);
  if (!current || current.status === 'removing') return null;
  const [account, user, memory, rivals] = await Promise.all([
    liveAccount(deps, ownerId, tx),
    target === 'profile' ? read(deps, 'users', ownerId, tx) : null,
    memoryId ? read(deps, 'memories', memoryId, tx) : null,
    target === 'cover' || target === 'profile' ? rivalsOf(deps, tx, upload) : [],
  ]);
  if (!account || (memoryId && memory?.ownerId !== ownerId)) return null;

  if (memory) {
    const fields =
      target === 'cover' ? { coverKey: media.mediaKey } : { ...known(media), mediaProblem: null };
    tx.update(refOf(deps, 'memories', memory.id), stored('memories', fields));
  } else if (target === 'profile') {
    const fields = stored('users', { photoKey: media.mediaKey });
    tx.set(refOf(deps, 'users', ownerId), fields, { merge: true });
  }
  charge(deps, tx, account, storedBytes - current.chargedBytes);
  const dueAt = deps.clock() + (awaitsAnswer(upload) ? STALE_MS : MINUTE);
  amend(deps, tx, upload, { status: 'done', media, chargedBytes: storedBytes, dueAt });
  lookAgainLater(deps, tx, upload, partsFolder(upload.folder));
  return retire(
    deps,
    tx,
    rivals.filter((rival) => rival.status === 'done'),
    keysOf(ownerId, [user?.photoKey]),
  );
}

/** What follows a commit. The record stays due until this has run, so the sweep can repeat it. */
export async function settle(deps: Deps, upload: UploadRecord): Promise<void> {
  await Promise.all([
    requireStore(deps).removeAll(partsFolder(upload.folder)),
    requireStore(deps).remove(receivedKey(upload.folder)),
    upload.target === 'memory' && upload.memoryId && mediaArrived(deps, upload.memoryId),
  ]);
  if (!awaitsAnswer(upload))
    await amendIfUnmoved(deps, { ...upload, status: 'done' }, { dueAt: null });
}

/** Gives a prepared file to what it was uploaded for. False where that no longer exists. */
export async function putToUse(
  deps: Deps,
  upload: UploadRecord,
  outcome: Outcome,
): Promise<boolean> {
  const purgeReplaced = await transact(deps, (tx) => commit(deps, tx, upload, outcome));
  if (!purgeReplaced) return false;
  await Promise.all([settle(deps, upload), purgeReplaced()]).catch((error: unknown) =>
    deps.log.warn('upload.unsettled', { id: upload.id, error }),
  );
  return true;
}
