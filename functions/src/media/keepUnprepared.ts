import type { UploadRecord } from '@domain/records/upload';
import { dispatchNotices } from '../delivery/dispatchNow';
import { queueNotice } from '../delivery/notices';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { partsFolder, receivedKey } from './keys';
import { amend, LONGEST_RUN_MS, lookAgainLater, requireStore, reread } from './ledger';
import { joinParts } from './received';

/** Leaves a failed upload as one object. Its record stays due until then, so the sweep can repeat it. */
export async function keepWhole(deps: Deps, upload: UploadRecord): Promise<void> {
  const store = requireStore(deps);
  await joinParts(store, upload);
  await store.removeAll(partsFolder(upload.folder));
  const status = await transact(deps, async (tx) => {
    const current = await reread(deps, tx, upload);
    if (current?.status === 'failed') {
      amend(deps, tx, upload, { dueAt: null });
      lookAgainLater(deps, tx, upload, partsFolder(upload.folder));
    }
    return current?.status;
  });
  // Another try brought it through while the parts were being joined.
  if (status === 'done') await store.remove(receivedKey(upload.folder));
}

/** Keeps a memory's file that failed preparation, and tells the owner. False if it is not wanted. */
export async function keepUnprepared(
  deps: Deps,
  upload: UploadRecord,
  mediaProblem: string,
): Promise<boolean> {
  const { ownerId, memoryId } = upload;
  if (upload.target !== 'memory' || !memoryId) return false;

  const noticeId = await transact(deps, async (tx) => {
    const status = (await reread(deps, tx, upload))?.status;
    const memory = await read(deps, 'memories', memoryId, tx);
    if (status !== 'preparing' && status !== 'failed') return null;
    if (!memory || !(await liveAccount(deps, ownerId, tx))) return null;
    amend(deps, tx, upload, {
      status: 'failed',
      attempts: 0,
      dueAt: deps.clock() + LONGEST_RUN_MS,
    });
    tx.update(refOf(deps, 'memories', memoryId), stored('memories', { mediaProblem }));
    const title = `“${memory.title}” cannot be sent`;
    return queueNotice(deps, { ownerId, key: upload.folder, title, body: mediaProblem }, tx);
  });
  if (!noticeId) return false;
  await dispatchNotices(deps, [noticeId]);
  await keepWhole(deps, upload).catch((error: unknown) =>
    deps.log.warn('upload.unsettled', { id: upload.id, error }),
  );
  return true;
}
