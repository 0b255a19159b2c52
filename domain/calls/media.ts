import { z } from 'zod';
import { id } from '../records/fields';
import { completions } from '../upload/signedParts';
import type { CallShape } from './define';

export const KEYS_PER_CALL = 100;

const key = z.string().min(1).max(1_024);
const partUrls = z.array(z.object({ number: z.int(), sizeBytes: z.int(), url: z.string() }));

const target = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['memory', 'cover']), memoryId: id }),
  z.object({ kind: z.literal('profile') }),
]);

/** What each step of an upload takes, from the app or from a responder's page. */
export const uploadInputs = {
  start: z.object({ id, sizeBytes: z.int().nonnegative() }),
  sign: z.object({ id, from: z.int().positive(), sizeBytes: z.int().positive().default(1) }),
  complete: z.object({ id }),
};

export const mediaCalls = {
  startUpload: {
    input: uploadInputs.start.extend({ target }),
    output: z.object({
      completed: z.boolean(),
      partBytes: z.int(),
      storedParts: z.array(z.int()),
      urls: partUrls,
    }),
  },
  signParts: { input: uploadInputs.sign, output: partUrls },
  completeUpload: {
    input: uploadInputs.complete,
    output: z.enum(completions),
    endpoint: 'mediaApi',
  },
  /** An address for each key, in order. Null for a key that is not the caller's. */
  mediaUrls: {
    input: z.object({ keys: z.array(key).max(KEYS_PER_CALL) }),
    output: z.array(z.string().nullable()),
  },
  /** Takes the profile photo's key or an unfinished upload's id. A memory's file goes with it. */
  removeMedia: { input: z.object({ key }), output: z.null() },
} satisfies Record<string, CallShape>;
