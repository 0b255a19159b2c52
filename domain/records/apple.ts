import { z } from 'zod';
import { owned } from './fields';

/** Keyed by uid. It is a credential: no app reads it, and no export holds it. */
const appleGrantSchema = z.object({ ...owned, refreshToken: z.string() });

export const appleCollections = { appleGrants: appleGrantSchema };
