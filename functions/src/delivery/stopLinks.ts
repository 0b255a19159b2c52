import type { Reachable } from '@domain/channels';
import type { RecordOf } from '@domain/collections';
import { linkTo } from '@domain/links';
import { stopAddresses, type Delivery } from '@domain/records/delivery';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { refOf, stored } from '../lib/records';
import { newToken } from '../lib/tokens';
import { derivedId } from './derivedId';
import type { Work } from './dispatch/work';

export type PageLink = Pick<Delivery, 'id' | 'ownerId' | 'token' | 'address'>;

/** By sender and address, so that removing a person and adding them again undoes nothing. */
export function stopId(ownerId: string, address: string): string {
  return derivedId(ownerId, address.toLowerCase());
}

export async function isStopped(work: Work, ownerId: string, person: Reachable): Promise<boolean> {
  if (!(await work.read('accounts', ownerId))?.everStopped) return false;
  const stops = await Promise.all(
    stopAddresses(person).map((address) => work.read('stops', stopId(ownerId, address))),
  );
  return stops.some(Boolean);
}

/** A stop link that only the holder of the address ever sees, and that outlives its message. */
export function newStopUrl(work: Work, ownerId: string, address: string): string {
  const token = newToken();
  work.create('stopLinks', derivedId(token), { ownerId, address, token, secret: true });
  return linkTo(work.deps.settings.pagesUrl, 'stop', token);
}

/** A text offers its stop through its page's token, which has to go on working after the page. */
export function retiredLink({ ownerId, token, address }: PageLink): RecordOf<'stopLinks'> | null {
  return address ? { id: derivedId(token), ownerId, token, address, secret: false } : null;
}

/** Deletes deliveries or invites, which ends their pages and leaves their way to stop. */
export function deleteLinks(
  deps: Deps,
  tx: Transaction,
  name: 'deliveries' | 'sparkInvites',
  links: PageLink[],
): void {
  for (const link of links) {
    tx.delete(refOf(deps, name, link.id));
    const retired = retiredLink(link);
    if (retired) tx.set(refOf(deps, 'stopLinks', retired.id), stored('stopLinks', retired));
  }
}
