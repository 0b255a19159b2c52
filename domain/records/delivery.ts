import { z } from 'zod';
import { channelSchema } from '../channels';
import { instant, maybe, owned } from './fields';
import type { Person } from './person';

/** Why a message did not go, in words that follow "Failed: ". */
export const failureReasons = {
  addressNotFound: 'address not found',
  mailboxFull: 'their mailbox is full',
  refused: 'the message was turned away',
  unreachable: 'no answer from the message service',
  noChannel: 'no way to reach them',
  stopped: 'they asked not to get messages',
  dailyLimit: 'today’s sending limit was reached',
} as const;

export type Failure = keyof typeof failureReasons;

/** What every record that dispatch sends has: deliveries, Spark invites and notices. */
export const dispatched = {
  channel: channelSchema.default('email'),
  /** Their email or phone. For a push, the one through which they linked the device. */
  address: maybe(z.string()),
  attempts: z.number().default(0),
  /** Null once nothing more is to be tried. */
  nextAttemptAt: maybe(instant),
  failure: maybe(z.enum(Object.keys(failureReasons) as [Failure, ...Failure[]])),
  sentAt: maybe(instant),
  /** When the owner last asked for it to go again, so that a double tap sends once. */
  resentAt: maybe(instant),
  /** Held while a message is on its way out. Only its holder may record the outcome. */
  lease: maybe(z.object({ id: z.string(), until: z.number() })),
};

export const deliverySchema = z.object({
  ...owned,
  ...dispatched,
  memoryId: z.string(),
  personId: z.string(),
  token: z.string(),
  status: z.enum(['pending', 'sent', 'failed', 'opened', 'revoked']),
  openedAt: maybe(instant),
  expiresAt: maybe(instant),
  /** A push went, and the next attempt is the message that follows it while it is unopened. */
  followsPush: z.boolean().default(false),
});

export type Delivery = z.infer<typeof deliverySchema>;

/** A message from Tillthen itself. Once sent it loses its words, and stays to know a repeat by. */
export const noticeSchema = z.object({
  ...owned,
  ...dispatched,
  title: z.string(),
  body: z.string(),
  button: maybe(z.object({ label: z.string(), url: z.string() })),
  to: z.union([
    z.enum(['owner', 'ownerEmail']),
    z.object({
      channel: z.enum(['email', 'sms']),
      address: z.string(),
      /** The link that undoes a stop is the one message that a stop lets through. */
      despiteStop: z.boolean().optional(),
    }),
  ]),
  discardAt: maybe(instant),
});

/** Exists while the holder of an address wants no messages from this owner. */
export const stopSchema = z.object({
  ...owned,
  address: z.string(),
  stoppedAt: instant.default(0),
  /** When the address was last sent a link that can undo it. */
  undoSentAt: maybe(instant),
});

/** What a stop link stands for. The owner can never read one. */
const stopLinkSchema = z.object({
  ...owned,
  token: z.string(),
  address: z.string(),
  /** False for the token of a former page link, which the owner has seen. */
  secret: z.boolean(),
});

export type Notice = z.infer<typeof noticeSchema>;
export type Stop = z.infer<typeof stopSchema>;

export const deliveryCollections = {
  deliveries: deliverySchema,
  notices: noticeSchema,
  stops: stopSchema,
  stopLinks: stopLinkSchema,
};

/** A person's email and phone, in the form that stops are kept under. */
export function stopAddresses({ email, phone }: Pick<Person, 'email' | 'phone'>): string[] {
  return [email, phone].flatMap((address) => (address ? [address.toLowerCase()] : []));
}

/** A stop at either of a person's addresses holds for every channel. */
export function hasStopped(
  person: Pick<Person, 'email' | 'phone'>,
  stops: readonly Pick<Stop, 'address'>[],
): boolean {
  const addresses = stopAddresses(person);
  return stops.some((stop) => addresses.includes(stop.address));
}

export function linkIsLive(delivery: Pick<Delivery, 'status' | 'expiresAt'>, now: number): boolean {
  return delivery.status !== 'revoked' && now < (delivery.expiresAt ?? Infinity);
}
