import { z } from 'zod';
import { limits } from '../limits';
import { typedText } from '../text';
import { dispatched } from './delivery';
import { instant, maybe, owned } from './fields';

export const sparkSchema = z.object({
  ...owned,
  prompt: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: instant.default(0),
});

export const sparkInviteSchema = z.object({
  ...owned,
  ...dispatched,
  sparkId: z.string(),
  personId: z.string(),
  token: z.string(),
  status: z.enum(['sent', 'answered', 'expired']),
  expiresAt: maybe(instant),
  remindedAt: maybe(instant),
  answeredAt: maybe(instant),
  /** The draft that the answer became. */
  memoryId: maybe(z.string()),
});

const sparkResponseSchema = z.object({
  ...owned,
  inviteId: z.string(),
  text: maybe(z.string()),
  mediaKey: maybe(z.string()),
  receivedAt: instant.default(0),
});

export type Spark = z.infer<typeof sparkSchema>;
export type SparkInvite = z.infer<typeof sparkInviteSchema>;

export const sparkCollections = {
  sparks: sparkSchema,
  sparkInvites: sparkInviteSchema,
  sparkResponses: sparkResponseSchema,
};

export const promptField = typedText('A question', limits.prompt).refine(
  Boolean,
  'Write what you would like to ask',
);

export type InviteState = 'sending' | 'sent' | 'answered' | 'expired' | 'notDelivered';

export function inviteState(
  invite: SparkInvite,
  spark: Pick<Spark, 'createdAt'>,
  now: number,
): InviteState {
  if (invite.status !== 'sent') return invite.status;
  if (now >= (invite.expiresAt ?? spark.createdAt + limits.inviteLifeMs)) return 'expired';
  if (invite.nextAttemptAt !== null) return invite.sentAt === null ? 'sending' : 'sent';
  return invite.failure ? 'notDelivered' : 'sent';
}
