import { z } from 'zod';
import { instant, maybe } from './fields';

export const accountSchema = z.object({
  id: z.string(),
  /** A sign-in from before this whole second is refused, by the rules and by every call. */
  cutoffAt: maybe(instant),
  deletedAt: maybe(instant),
  storedBytes: z.number().default(0),
  /** The UTC day, counted from 1970, that the two counts below belong to. */
  quotaDay: z.number().default(0),
  messagesSent: z.number().default(0),
  textsSent: z.number().default(0),
});

export type Account = z.infer<typeof accountSchema>;

export function acceptsSignIn(account: Account | null, signedInAt: number): boolean {
  return !account || (account.deletedAt === null && signedInAt >= (account.cutoffAt ?? 0));
}
