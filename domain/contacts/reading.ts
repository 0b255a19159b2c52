import { z } from 'zod';
import { cleanLine } from '../text';

/** What typed text means, or a sentence on why it cannot be used. */
export type Reading<T> = { value: T; problem: null } | { value: null; problem: string };

export function understood<T>(value: T): Reading<T> {
  return { value, problem: null };
}

export function refused(problem: string): Reading<never> {
  return { value: null, problem };
}

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's digits in runs of ten, from zero up. */
function latinDigit(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return String((code - zero) % 10);
}

export function latinDigits(text: string): string {
  return text.replace(/[^\P{Nd}0-9]/gu, latinDigit);
}

/** One line, without the wide letters and invisible marks that come along with pasted text. */
export function plain(typed: string): string {
  return cleanLine(typed.normalize('NFKC').replace(/\p{Cf}/gu, ''));
}

export function isFilled(typed: string): boolean {
  return /[^\s\p{Cc}\p{Cf}\p{Cs}]/u.test(typed);
}

/** A form field that may be left empty, and is then null. */
export function optionalField<T>(read: (typed: string) => Reading<T>): z.ZodType<T | null, string> {
  return z.string().transform((typed, context) => {
    if (!isFilled(typed)) return null;
    const { value, problem } = read(typed);
    // `continue` lets the form's own checks run too, so that every error shows at once.
    if (problem)
      context.issues.push({ code: 'custom', message: problem, input: typed, continue: true });
    return value;
  });
}
