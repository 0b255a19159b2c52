import { addressFor } from '@domain/channels';
import type { PushRequest } from '@domain/records/page';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../../lib/deps';
import { liveAccount } from '../../lib/liveAccount';
import { refOf, stored } from '../../lib/records';
import { transact } from '../../lib/transact';
import { findByToken } from '../linkRouter';
import { readSender } from '../sender';
import { awaitsCode, CODE_DIGITS, readRecipient } from './requests';

export interface Confirmation {
  request: PushRequest;
  senderName: string;
  state: 'waiting' | 'linked' | 'ended';
}

export async function openConfirmation(
  deps: Deps,
  token: string,
  tx?: Transaction,
): Promise<Confirmation | null> {
  const request = await findByToken(deps, 'pushRequests', token, tx);
  if (!request) return null;
  const [person, sender, asker] = await Promise.all([
    readRecipient(deps, request, tx),
    readSender(deps, request.ownerId, tx),
    liveAccount(deps, request.pushUserId, tx),
  ]);
  if (!person || !sender || !asker) return null;
  const linked = addressFor(person, 'push') === request.pushUserId;
  const state = linked ? 'linked' : awaitsCode(request, person, deps.clock()) ? 'waiting' : 'ended';
  return { request, senderName: sender.name, state };
}

/** Links the app where the code is right. Returns what is wrong with it otherwise. */
export async function enterCode(deps: Deps, token: string, typed: string): Promise<string | null> {
  const code = typed.normalize('NFKC').replace(/\D/g, '');
  if (code.length !== CODE_DIGITS) return `The code has ${CODE_DIGITS} digits.`;
  return transact(deps, async (tx) => {
    const confirmation = await openConfirmation(deps, token, tx);
    if (confirmation?.state !== 'waiting') return null;
    const { id, personId, pushUserId, address, wrongCodes } = confirmation.request;
    const ref = refOf(deps, 'pushRequests', id);
    if (code !== confirmation.request.code) {
      tx.update(ref, stored('pushRequests', { wrongCodes: wrongCodes + 1 }));
      return 'That is not the code of the app that asked. Nothing has changed.';
    }
    tx.update(ref, stored('pushRequests', { confirmedAt: deps.clock() }));
    tx.update(
      refOf(deps, 'people', personId),
      stored('people', { pushUserId, pushAddress: address }),
    );
    return null;
  });
}
