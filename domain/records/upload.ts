import { z } from 'zod';
import { instant, maybe, owned } from './fields';
import { memorySchema } from './memory';

/** What preparing a file finds out, under the names that a memory gives it. */
const mediaFieldsSchema = memorySchema
  .pick({ kind: true, coverKey: true, width: true, height: true, durationSec: true })
  .extend({ mediaKey: z.string(), mimeType: z.string(), sizeBytes: z.number() });

/** The server's account of one folder in the store, from its first byte until it is empty again. */
export const uploadSchema = z.object({
  ...owned,
  /** In 1, the parts went into a multipart upload, and only its finished file can be read. */
  version: z.literal([1, 2]).default(1),
  target: z.enum(['memory', 'cover', 'profile', 'answer', 'copy']),
  memoryId: maybe(z.string()),
  inviteId: maybe(z.string()),
  status: z.enum(['open', 'preparing', 'done', 'failed', 'removing']),

  /** Starts with the owner's uid and ends in a slash. */
  folder: z.string(),
  sizeBytes: z.number(),
  partBytes: z.number(),
  /** This folder's share of the account's `storedBytes`. */
  chargedBytes: z.number(),

  attempts: z.number().default(0),
  media: maybe(mediaFieldsSchema),
  /** When the sweep should take over. Null once the file is in use, or kept for its owner. */
  dueAt: maybe(instant),
});

export type UploadRecord = z.infer<typeof uploadSchema>;
export type MediaFields = z.infer<typeof mediaFieldsSchema>;

export const uploadCollections = { uploads: uploadSchema };
