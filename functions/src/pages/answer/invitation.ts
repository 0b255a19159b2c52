import { inviteState, type Spark, type SparkInvite } from '@domain/records/spark';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../../lib/deps';
import { read } from '../../lib/records';
import { findByToken } from '../linkRouter';
import { pathTo } from '../paths';
import { readSender, type Sender } from '../sender';

export type Ending = 'answered' | 'expired' | 'closed';

export interface Invitation {
  invite: SparkInvite;
  spark: Spark;
  asker: Sender;
  path: string;
  /** Null while it can be answered. */
  ending: Ending | null;
}

function endingOf(invite: SparkInvite, spark: Spark, now: number): Ending | null {
  const state = inviteState(invite, spark, now);
  if (state === 'answered') return state;
  if (spark.status === 'closed') return 'closed';
  return state === 'expired' ? state : null;
}

export async function openInvitation(
  deps: Deps,
  token: string,
  tx?: Transaction,
): Promise<Invitation | null> {
  const invite = await findByToken(deps, 'sparkInvites', token, tx);
  if (!invite) return null;
  const [spark, asker] = await Promise.all([
    read(deps, 'sparks', invite.sparkId, tx),
    readSender(deps, invite.ownerId, tx),
  ]);
  if (!spark || !asker) return null;
  const ending = endingOf(invite, spark, deps.clock());
  return { invite, spark, asker, ending, path: pathTo(deps, 'invite', token) };
}
