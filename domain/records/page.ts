import { z } from 'zod';
import { limits } from '../limits';
import { instant, maybe, owned } from './fields';

export const unsavedWordsSchema = z.object({
  title: z.string().max(limits.title),
  note: z.string().max(limits.note).nullable(),
  text: z.string().max(limits.text).nullable(),
  milestoneLabel: z.string().max(limits.milestoneLabel).nullable(),
});

/** The owner's look at a recipient's page. It has its memory's id, so each replaces the last. */
const previewSchema = z.object({
  ...owned,
  memoryId: z.string(),
  token: z.string(),
  unsaved: maybe(unsavedWordsSchema),
  expiresAt: instant,
});

/** An app user's request to get by push what the owner sends to one person. */
const pushRequestSchema = z.object({
  ...owned,
  personId: z.string(),
  pushUserId: z.string(),
  /** Goes only to the person's own address. */
  token: z.string(),
  address: z.string(),
  /** Goes only to the app that asked. Linking takes both this and the token. */
  code: z.string(),
  wrongCodes: z.number().default(0),
  confirmedAt: maybe(instant),
  expiresAt: instant,
});

export type PushRequest = z.infer<typeof pushRequestSchema>;

export const pageCollections = { previews: previewSchema, pushRequests: pushRequestSchema };
