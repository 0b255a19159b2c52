import { z } from 'zod';
import { limits } from '../limits';
import { id } from '../records/fields';
import { promptField } from '../records/spark';
import type { CallShape } from './define';

const ofSpark = z.object({ sparkId: id });

export const sparkCalls = {
  createSpark: {
    input: ofSpark.extend({
      prompt: promptField,
      personIds: z.array(id).max(limits.recipients),
      groupIds: z.array(id).max(limits.groupsPerMemory),
    }),
    output: z.null(),
  },
  /** Reminds under the same link, or asks again under a new one once it expired or failed. */
  resendInvite: { input: z.object({ inviteId: id }), output: z.null() },
  closeSpark: { input: ofSpark, output: z.null() },
  /** The answers stay in the Archive. */
  deleteSpark: { input: ofSpark, output: z.null() },
} satisfies Record<string, CallShape>;
