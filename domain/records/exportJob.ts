import { z } from 'zod';
import { plural } from '../text';
import { jobRunSchema } from './account';
import { instant, maybe, owned } from './fields';

export const EXPORTS_PER_DAY = 10;

const zipSchema = z.object({
  key: z.string(),
  fileName: z.string(),
  sizeBytes: z.number(),
  /** The months of the memories inside: "March 2019 to June 2021". */
  period: maybe(z.string()),
});

export const exportJobSchema = z.object({
  ...owned,
  userId: z.string(),
  status: z.enum(['queued', 'ready', 'failed']),
  /** The first of `zips`. */
  downloadKey: maybe(z.string()),
  createdAt: instant.default(0),

  /** From 0 to 1. */
  progress: z.number().default(0),
  zips: z.array(zipSchema).default([]),
  /** How many files are left out, and the first of them by name and cause. The zips list all. */
  missingCount: z.number().default(0),
  missing: z.array(z.string()).default([]),
  token: maybe(z.string()),
  /** When the link stops, and the sweep erases the zips and this record. */
  expiresAt: maybe(instant),

  /** The one run that may write to this job, until the sweep starts another at `resumeAt`. */
  runId: maybe(z.string()),
  resumeAt: maybe(instant),
  /** Runs in a row that got no further. */
  stalls: z.number().default(0),
  /** Files that broke off half read, which the next try at that zip leaves out. */
  brokenKeys: z.array(z.string()).default([]),
});

/** A piece of an export's file, where the deployment has no media store to keep it in. */
const exportChunkSchema = z.object({ ...owned, bytes: z.instanceof(Uint8Array) });

export type ExportJob = z.infer<typeof exportJobSchema>;
export type ExportZip = z.infer<typeof zipSchema>;

export const exportCollections = {
  exportJobs: exportJobSchema,
  exportChunks: exportChunkSchema,
  jobRuns: jobRunSchema,
};

/** The export that counts at `now`: the newest that has not expired. */
export function currentExport(jobs: readonly ExportJob[], now: number): ExportJob | null {
  const live = jobs.filter((job) => now < (job.expiresAt ?? Infinity));
  return live.sort((a, b) => b.createdAt - a.createdAt)[0] ?? null;
}

export function exportBytes({ zips }: Pick<ExportJob, 'zips'>): number {
  return zips.reduce((total, zip) => total + zip.sizeBytes, 0);
}

type Missing = Pick<ExportJob, 'missing' | 'missingCount'>;

export function missingTitle({ missingCount }: Pick<Missing, 'missingCount'>): string {
  return `${plural(missingCount, 'file is', 'files are')} not in this export`;
}

export function missingLines({ missing, missingCount }: Missing): string[] {
  const more = missingCount - missing.length;
  return more > 0
    ? [...missing, `${plural(more, 'more is', 'more are')} named in the export itself`]
    : missing;
}
