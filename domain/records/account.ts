import { z } from 'zod';
import { instant, maybe, owned } from './fields';

export const accountSchema = z.object({
  id: z.string(),
  /** A sign-in from before this whole second is refused, by the rules and by every call. */
  cutoffAt: maybe(instant),
  deletedAt: maybe(instant),
  /** When the sweep next starts a pass of erasure over a deleted account. */
  eraseAt: maybe(instant),
  /** When the first pass finished. The mark stays until all that was issued before has expired. */
  erasedAt: maybe(instant),
  storedBytes: z.number().default(0),
  /** The UTC day, counted from 1970, that the two counts below belong to. */
  quotaDay: z.number().default(0),
  messagesSent: z.number().default(0),
  textsSent: z.number().default(0),
  /** Whether anyone ever stopped this owner's messages. Until then, sending looks for no stops. */
  everStopped: z.boolean().default(false),
  /** When the latest exports were asked for. */
  recentExports: z.array(z.number()).default([]),
});

export type Account = z.infer<typeof accountSchema>;

export function acceptsSignIn(account: Account | null, signedInAt: number): boolean {
  return !account || (account.deletedAt === null && signedInAt >= (account.cutoffAt ?? 0));
}

/** Asks for one run of long work. Creating it starts a Function, which deletes it to claim it. */
export const jobRunSchema = z.object({
  ...owned,
  /** The export to go on with, or null for the erasure of the account. */
  exportId: maybe(z.string()),
});
