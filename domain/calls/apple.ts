import { z } from 'zod';
import type { CallShape } from './define';

export const appleCalls = {
  /** Exchanges a sign-in's code for the token that is revoked when the account is deleted. */
  keepAppleGrant: { input: z.object({ code: z.string().min(1).max(1_000) }), output: z.null() },
} satisfies Record<string, CallShape>;
