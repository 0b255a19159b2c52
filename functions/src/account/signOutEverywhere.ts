import { setTimeout as sleep } from 'node:timers/promises';
import type { Handler } from '../lib/area';
import { requireLiveAccount } from '../lib/liveAccount';
import { refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';

/** Auth's clock may be a little behind ours. */
const CLOCK_SLACK_MS = 50;

export const signOutEverywhere: Handler<'signOutEverywhere'> = async (deps, uid) => {
  // A token gives its sign-in time in whole seconds. Cutting off at the next one, and only once it
  // has come, refuses every earlier sign-in and none that follows the sign-out.
  const now = deps.clock();
  const nextSecond = (Math.floor(now / 1000) + 1) * 1000;
  await sleep(nextSecond - now + CLOCK_SLACK_MS);

  await deps.auth.revokeRefreshTokens(uid);
  await transact(deps, async (tx) => {
    const account = await requireLiveAccount(deps, uid, tx);
    const cutoffAt = Math.max(nextSecond, account.cutoffAt ?? 0);
    tx.set(refOf(deps, 'accounts', uid), stored('accounts', { cutoffAt }), { merge: true });
  });
  return null;
};
