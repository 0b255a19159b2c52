import { userSchema, type User } from '@domain/records/user';
import type { Transaction } from 'firebase-admin/firestore';
import { senderName } from '../delivery/messages/message';
import type { Deps } from '../lib/deps';
import { liveAccount } from '../lib/liveAccount';
import { read } from '../lib/records';

export type Sender = User & { name: string };

/** The owner as others see them. Null once the account is deleted, which ends all of its links. */
export async function readSender(
  deps: Deps,
  ownerId: string,
  tx?: Transaction,
): Promise<Sender | null> {
  const [account, profile] = await Promise.all([
    liveAccount(deps, ownerId, tx),
    read(deps, 'users', ownerId, tx),
  ]);
  const user = profile ?? userSchema.parse({ id: ownerId });
  return account && { ...user, name: senderName(user) };
}
