import type { Channel } from '@domain/channels';
import type { Delivery } from '@domain/records/delivery';
import type { SparkInvite } from '@domain/records/spark';
import { Refusal } from '@domain/refusal';
import { newToken } from '../lib/tokens';
import type { Route } from './dispatch/queue';
import { routeTo, sendersOf, withoutPush } from './dispatch/routes';
import type { Work } from './dispatch/work';
import { personOf } from './owners';
import { isStopped, retiredLink } from './stopLinks';

type Sent = Delivery | SparkInvite;
type Attempts = Pick<
  Sent,
  'channel' | 'attempts' | 'failure' | 'lease' | 'nextAttemptAt' | 'resentAt'
>;

const DOUBLE_TAP_MS = 10_000;

/** How to reach the person now, by `channel` or else by email or text. A refusal says why not. */
export async function requireRoute(work: Work, record: Sent, channel?: Channel): Promise<Route> {
  const refuse = (message: string): Refusal => new Refusal('failed-precondition', message);
  const person = await personOf(work, record);
  if (!person) throw refuse('This person has been removed.');
  if (await isStopped(work, record.ownerId, person))
    throw refuse(`${person.name} asked not to get messages from you. Only they can undo that.`);
  const route = routeTo(sendersOf(work.deps), channel ? person : withoutPush(person), channel);
  if (!route || route.channel !== (channel ?? route.channel))
    throw refuse(`${person.name} cannot be reached that way. Check their email and phone.`);
  return route;
}

export function isDoubleTap(work: Work, record: Sent, route: Route): boolean {
  const { resentAt, failure, status, address } = record;
  const isRecent = resentAt !== null && work.now - resentAt < DOUBLE_TAP_MS;
  return isRecent && failure === null && status !== 'revoked' && address === route.address;
}

export function freshAttempts({ now }: Work, { channel }: Route): Attempts {
  return { channel, attempts: 0, failure: null, lease: null, nextAttemptAt: now, resentAt: now };
}

/** Ends the record's link, but for its way to stop messages, and gives the fields of a new one. */
export function freshLink(work: Work, record: Sent): Pick<Sent, 'token' | 'sentAt' | 'expiresAt'> {
  const retired = retiredLink(record);
  if (retired) work.create('stopLinks', retired.id, retired);
  return { token: newToken(), sentAt: null, expiresAt: null };
}
