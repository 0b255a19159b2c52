import { accountSchema, type Account } from '@domain/records/account';
import { Refusal } from '@domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from './deps';
import { read } from './records';

/**
 * The owner's account, or null once it is deleted. Read inside the transaction that stores
 * something for them, it keeps work under way from bringing data back after a deletion.
 */
export async function liveAccount(
  deps: Deps,
  uid: string,
  tx?: Transaction,
): Promise<Account | null> {
  const account = (await read(deps, 'accounts', uid, tx)) ?? accountSchema.parse({ id: uid });
  return account.deletedAt === null ? account : null;
}

export async function requireLiveAccount(
  deps: Deps,
  uid: string,
  tx?: Transaction,
): Promise<Account> {
  const account = await liveAccount(deps, uid, tx);
  if (!account) throw new Refusal('unauthenticated', 'This account has been deleted.');
  return account;
}
