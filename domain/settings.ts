import { z } from 'zod';

export const setting = z.string('is missing');

export const httpsAddress = setting.regex(
  /^https:\/\/[^\s/]+(\/\S*)?$/,
  'must be an https:// address',
);

/** Blank counts as missing. The error names each faulty setting, and never shows a value. */
export function checkSettings<T>(
  schema: z.ZodType<T>,
  environment: Record<string, string | undefined>,
): T {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join()} ${message}`);
  throw new Error(`Check the settings: ${faults.join('; ')}.`);
}
