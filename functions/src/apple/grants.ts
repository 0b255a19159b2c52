import { Refusal } from '@domain/refusal';
import type { Handler } from '../lib/area';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { read, refOf, stored } from '../lib/records';
import { transact } from '../lib/transact';
import { AppleError, exchangeCode, revokeToken } from './appleApi';

function refuseCode(): never {
  throw new Refusal('permission-denied', 'Apple did not accept that sign-in. Sign in again.');
}

export const keepAppleGrant: Handler<'keepAppleGrant'> = async (deps, uid, { code }) => {
  const { providerData } = await deps.auth.getUser(uid);
  const identity = providerData.find(({ providerId }) => providerId === 'apple.com');
  if (!identity) refuseCode();

  const { appleSub, refreshToken } = await exchangeCode(deps, code).catch((error: unknown) => {
    if (error instanceof AppleError && error.code === 'invalid_grant') refuseCode();
    throw error;
  });
  if (appleSub !== identity.uid) refuseCode();

  const kept = await transact(deps, async (tx) => {
    if (!(await liveAccount(deps, uid, tx))) return false;
    tx.set(refOf(deps, 'appleGrants', uid), stored('appleGrants', { ownerId: uid, refreshToken }));
    return true;
  });
  if (!kept) await revokeToken(deps, refreshToken);
  return null;
};

/**
 * Ends Tillthen's access to the owner's Apple ID, then forgets the token. It can be repeated, and
 * rejects, keeping the token, where Apple has not confirmed.
 */
export async function revokeAppleAccess(deps: Deps, uid: string): Promise<void> {
  const grant = await read(deps, 'appleGrants', uid);
  if (!grant) return;
  await revokeToken(deps, grant.refreshToken);
  await refOf(deps, 'appleGrants', uid).delete();
}
