import type { Deps } from '../../functions/src/lib/deps';
import { read } from '../../functions/src/lib/records';
import { requireStore } from '../../functions/src/media/ledger';
import { createAppleUser } from '../auth/appleUser';
import { SAMPLE_IDENTITY } from '../auth/identity';
import { seedSample } from './seedSample';

/** Makes the sample account the first time that it is chosen, and again after it was deleted. */
export async function ensureSampleAccount(deps: Deps): Promise<void> {
  const { users } = await deps.auth.getUsers([{ email: SAMPLE_IDENTITY.email }]);
  const uid = users[0]?.uid ?? (await createAppleUser(deps.auth, SAMPLE_IDENTITY));
  if (await read(deps, 'accounts', uid)) return;
  await seedSample({ ...deps, store: requireStore(deps) }, uid);
}
