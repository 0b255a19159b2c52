import { acceptsSignIn } from '@domain/records/account';
import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { useOwnRecord } from '../sync/liveRecords';
import { useSession } from './session';

/** Ends this session when another device signs every device out, or deletes the account. */
export function useAccountGuard(): void {
  const { auth } = useServices().backend;
  const { signOut, wipeAndSignOut } = useSession();
  const account = useOwnRecord('accounts');

  useEffect(() => {
    async function check(): Promise<void> {
      if (!account) return;
      if (account.deletedAt !== null) return wipeAndSignOut();
      const token = await auth.currentUser?.getIdTokenResult();
      if (token && !acceptsSignIn(account, Number(token.claims.auth_time) * 1000)) await signOut();
    }
    // A token that cannot be renewed ends the session through Firebase itself.
    check().catch(() => undefined);
  }, [account, auth, signOut, wipeAndSignOut]);
}
