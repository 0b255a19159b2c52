import { DAY, HOUR, MINUTE } from '@domain/limits';
import { FirebaseAuthError } from 'firebase-admin/auth';
import pMap from 'p-map';
import { revokeAppleAccess } from '../apple';
import type { Deps } from '../lib/deps';
import { matching, read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { deleteAll } from './deleteAll';
import { heldBy, heldCollections, holdings } from './holdings';

/** An ID token or signed address lives an hour, and a Function that took one runs a little longer. */
const MARK_LIFE_MS = HOUR + 15 * MINUTE;
/** Passes repeat while the mark lives, for bytes that were already on their way to the store. */
const PASS_EVERY_MS = 10 * MINUTE;
const APPLE_PATIENCE_MS = DAY;

export async function removeAuthUser({ auth }: Deps, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Other owners keep their person, who is reached by email or text again. */
async function unlinkFromOthers(deps: Deps, pushUserId: string): Promise<void> {
  await deleteAll(deps, matching(deps, 'pushRequests', { pushUserId }));
  await transact(deps, async (tx) => {
    const { docs } = await tx.get(matching(deps, 'people', { pushUserId }));
    const unlinked = stored('people', { pushUserId: null, pushAddress: null });
    for (const { ref } of docs) tx.update(ref, unlinked);
  });
}

/** One pass over all that a deleted account had. Each step can be repeated, and waits for no other. */
export async function eraseAccount(deps: Deps, uid: string): Promise<void> {
  const startedAt = deps.clock();
  const { deletedAt = null, erasedAt = null } = (await read(deps, 'accounts', uid)) ?? {};
  if (deletedAt === null) return;

  const steps = [
    () => removeAuthUser(deps, uid),
    () => deps.store?.removeAll(`${uid}/`),
    () => unlinkFromOthers(deps, uid),
    ...heldCollections
      .filter((name) => !holdings[name].erasedLast)
      .map((name) => () => deleteAll(deps, heldBy(deps, uid, name))),
    () =>
      revokeAppleAccess(deps, uid).catch((error: unknown) => {
        if (startedAt < deletedAt + APPLE_PATIENCE_MS) throw error;
        deps.log.error('erasure.appleNotRevoked', { uid, error });
      }),
  ];
  await pMap(steps, (step) => step(), { stopOnError: false });

  if (erasedAt !== null && startedAt >= erasedAt + MARK_LIFE_MS) {
    for (const name of heldCollections)
      if (holdings[name].erasedLast) await deleteAll(deps, heldBy(deps, uid, name));
    return;
  }
  await transact(deps, async (tx) => {
    const mark = await read(deps, 'accounts', uid, tx);
    const now = deps.clock();
    const passed = { erasedAt: mark?.erasedAt ?? now, eraseAt: now + PASS_EVERY_MS };
    if (mark) tx.update(refOf(deps, 'accounts', uid), stored('accounts', passed));
  });
}
