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
  const stops = await Promise.all(
    stopAddresses(person).map((address) => work.read('stops', stopId(ownerId, address))),
  );
  return stops.some(Boolean);
}

/** The address's own stop link. It is the same in every message, and outlives them all. */
export async function stopUrlFor(work: Work, ownerId: string, address: string): Promise<string> {
  const id = stopId(ownerId, address);
  await work.read('stopLinks', id);
  const known = work.latest('stopLinks', id);
  const token = known?.token ?? newToken();
  if (!known) work.create('stopLinks', id, { ownerId, address, token, secret: true });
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
