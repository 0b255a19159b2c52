import type { UploadRecord } from '@domain/records/upload';
import { dispatchNotices } from '../delivery/dispatchNow';
import { queueNotice } from '../delivery/notices';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { amend, reread } from './ledger';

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
    amend(deps, tx, upload, { status: 'failed', attempts: 0, dueAt: null });
    tx.update(refOf(deps, 'memories', memoryId), stored('memories', { mediaProblem }));
    const title = `“${memory.title}” cannot be sent`;
    return queueNotice(deps, { ownerId, key: upload.folder, title, body: mediaProblem }, tx);
  });
  if (noticeId) await dispatchNotices(deps, [noticeId]);
  return noticeId !== null;
}
