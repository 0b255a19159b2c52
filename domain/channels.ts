import { z } from 'zod';
import type { Person } from './records/person';

export const channelSchema = z.enum(['push', 'email', 'sms']);
export type Channel = z.infer<typeof channelSchema>;

export const channelLabels: Record<Channel, string> = {
  push: 'App notification',
  email: 'Email',
  sms: 'Text message',
};

export type Reachable = Pick<Person, 'email' | 'phone' | 'pushUserId' | 'pushAddress'>;

/** What this deployment can send besides email. */
export interface Senders {
  sms: boolean;
  push: boolean;
}

export function addressFor(person: Reachable, channel: Channel): string | null {
  if (channel === 'email') return person.email;
  if (channel === 'sms') return person.phone;
  // A mistyped address that was later corrected must not leave its holder with the person's push.
  const stillTheirs = [null, person.email, person.phone].includes(person.pushAddress);
  return stillTheirs ? person.pushUserId : null;
}

/** The channels that reach a person, best first. */
export function channelsFor(person: Reachable, senders: Senders): Channel[] {
  return channelSchema.options.filter(
    (channel) => (channel === 'email' || senders[channel]) && addressFor(person, channel),
  );
}

/** The owner's choice where it reaches the person, else the best that does, else null. */
export function chooseChannel(
  person: Reachable,
  senders: Senders,
  chosen?: Channel,
): Channel | null {
  const open = channelsFor(person, senders);
  return open.find((channel) => channel === chosen) ?? open[0] ?? null;
}
