import { z } from 'zod';
import type { CallShape } from './define';

export const DELETE_WORD = 'DELETE';

/** A keyboard may add a space or change the case, and neither makes the wish less clear. */
export const deleteConfirmation = z
  .string()
  .refine((typed) => typed.trim().toUpperCase() === DELETE_WORD, `Type ${DELETE_WORD} to confirm`);

export const accountCalls = {
  /** Refuses every sign-in made so far, the caller's too. */
  signOutEverywhere: { input: z.object({}), output: z.null() },
  /** Does nothing while an export is being made, nor while one is ready unless `replace` is set. */
  requestExport: { input: z.object({ replace: z.boolean().default(false) }), output: z.null() },
  deleteAccount: { input: z.object({ confirmation: deleteConfirmation }), output: z.null() },
} satisfies Record<string, CallShape>;
