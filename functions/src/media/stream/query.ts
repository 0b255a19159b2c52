import { z } from 'zod';

export const LONGEST_STRETCH_SEC = 20;

const numberLike = (pattern: RegExp): z.ZodType<number, string> =>
  z.string().regex(pattern).transform(Number);

/** A stretch begins at a time, or with the sample of each track that the last one stopped before. */
export const stretchQuery = z.union([
  z.object({ at: numberLike(/^\d{1,9}(\.\d{1,9})?$/) }),
  z.object({
    from: z
      .string()
      .regex(/^\d{1,9}(-\d{1,9})?$/)
      .transform((numbers) => numbers.split('-').map(Number)),
    seconds: numberLike(/^\d+$/).pipe(z.number().min(1).max(LONGEST_STRETCH_SEC)),
  }),
]);

export type StretchQuery = z.infer<typeof stretchQuery>;

export function continuation(from: readonly number[], seconds: number): string {
  return `from=${from.join('-')}&seconds=${seconds}`;
}
