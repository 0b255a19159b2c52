import { z } from 'zod';
import { channelSchema } from '../channels';
import { instant, maybe, owned } from './fields';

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
  address: maybe(z.string()),
  attempts: z.number().default(0),
  /** Null once nothing more is to be tried. */
  nextAttemptAt: maybe(instant),
  failure: maybe(z.enum(Object.keys(failureReasons) as [Failure, ...Failure[]])),
  sentAt: maybe(instant),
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
});

export type Delivery = z.infer<typeof deliverySchema>;

export const deliveryCollections = { deliveries: deliverySchema };

export function linkIsLive(delivery: Pick<Delivery, 'status' | 'expiresAt'>, now: number): boolean {
  return delivery.status !== 'revoked' && now < (delivery.expiresAt ?? Infinity);
}
