import { z } from 'zod';
import { id } from '../records/fields';
import { unsavedWordsSchema } from '../records/page';
import type { CallShape } from './define';

/** Each takes the token of a memory's link, and says how the caller stands with its recipient. */
const pushLinkCall = {
  input: z.object({ token: z.string().max(100) }),
  output: z.object({
    senderName: z.string(),
    linked: z.boolean(),
    /** The code to type on the page that was sent to the person's own address. */
    waiting: z.object({ code: z.string(), channel: z.enum(['email', 'sms']) }).nullable(),
  }),
};

export type PushLink = z.infer<typeof pushLinkCall.output>;

export const pageCalls = {
  /** A short-lived address of the recipient's page, showing words that may not be saved yet. */
  previewMemory: {
    input: z.object({ memoryId: id, unsaved: unsavedWordsSchema.nullable() }),
    output: z.object({ url: z.string() }),
  },
  readPushLink: pushLinkCall,
  requestPushLink: pushLinkCall,
  undoPushLink: pushLinkCall,
} satisfies Record<string, CallShape>;
