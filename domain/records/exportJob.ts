import { z } from 'zod';
import { instant, maybe, owned } from './fields';

export const exportJobSchema = z.object({
  ...owned,
  userId: z.string(),
  status: z.enum(['queued', 'ready', 'failed']),
  downloadKey: maybe(z.string()),
  createdAt: instant.default(0),
});

export type ExportJob = z.infer<typeof exportJobSchema>;

export const exportCollections = { exportJobs: exportJobSchema };
