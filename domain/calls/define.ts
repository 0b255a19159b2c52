import type { z } from 'zod';

/** The callable Function that serves a call: `api` is small and quick, `mediaApi` handles files. */
export type Endpoint = 'api' | 'mediaApi';

export const endpointTimeoutSec: Record<Endpoint, number> = { api: 120, mediaApi: 540 };

export interface CallShape {
  input: z.ZodType;
  output: z.ZodType;
  endpoint?: Endpoint;
}
