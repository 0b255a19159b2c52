import {
  addressFor,
  chooseChannel,
  type Channel,
  type Reachable,
  type Senders,
} from '@domain/channels';
import type { Deps } from '../../lib/deps';
import type { Route } from './queue';

export function sendersOf({ sms, notifier }: Deps): Senders {
  return { sms: sms !== null, push: notifier !== null };
}

export function routeTo(senders: Senders, person: Reachable, chosen?: Channel): Route | null {
  const channel = chooseChannel(person, senders, chosen);
  const target = channel && addressFor(person, channel);
  if (!channel || !target) return null;
  const address =
    channel === 'push' ? (person.pushAddress ?? person.email ?? person.phone) : target;
  return { channel, target, address };
}

export function withoutPush(person: Reachable): Reachable {
  return { ...person, pushUserId: null };
}
