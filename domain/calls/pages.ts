import { z } from 'zod';
import { limits } from '../limits';
import { id } from '../records/fields';
import type { CallShape } from './define';

export const pageCalls = {
  /** A short-lived address of the recipient's page, showing words that may not be saved yet. */
  previewMemory: {
    input: z.object({
      memoryId: id,
      unsaved: z
        .object({
          title: z.string().max(limits.title),
          note: z.string().max(limits.note).nullable(),
          text: z.string().max(limits.text).nullable(),
          milestoneLabel: z.string().max(limits.milestoneLabel).nullable(),
        })
        .nullable(),
    }),
    output: z.object({ url: z.string() }),
  },
} satisfies Record<string, CallShape>;
