import { MINUTE } from '@domain/limits';
import pMap from 'p-map';
import type { Chore, Handler } from '../lib/area';
import { liveAccount } from '../lib/liveAccount';
import { due, read, readQuery, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { removeAuthUser } from './erasure';
import { queueRun } from './jobRuns';

/** A pass that has not finished by then gets another beside it, which does no harm. */
const RESTART_MS = 2 * MINUTE;
const SWEEP_BATCH = 200;

/** The mark alone stops every link, message and device. Erasure follows in a run of its own. */
export const deleteAccount: Handler<'deleteAccount'> = async (deps, uid) => {
  await transact(deps, async (tx) => {
    if (!(await liveAccount(deps, uid, tx))) return;
    const deletedAt = deps.clock();
    const mark = { deletedAt, eraseAt: deletedAt + RESTART_MS };
    tx.set(refOf(deps, 'accounts', uid), stored('accounts', mark));
    queueRun(deps, tx, { ownerId: uid, exportId: null });
  });
  // Now, so that the same Apple ID can start afresh straight away. Erasure tries again if this fails.
  await removeAuthUser(deps, uid).catch((error: unknown) =>
    deps.log.warn('deletion.userRemains', { uid, error }),
  );
  return null;
};

export const resumeErasures: Chore = async (deps, now) => {
  const query = due(deps, 'accounts', 'eraseAt', now).limit(SWEEP_BATCH);
  await pMap(
    await readQuery(deps, 'accounts', query),
    ({ id }) =>
      transact(deps, async (tx) => {
        const mark = await read(deps, 'accounts', id, tx);
        if ((mark?.eraseAt ?? Infinity) > now) return;
        tx.update(refOf(deps, 'accounts', id), stored('accounts', { eraseAt: now + RESTART_MS }));
        queueRun(deps, tx, { ownerId: id, exportId: null });
      }),
    { concurrency: 10, stopOnError: false },
  );
};
