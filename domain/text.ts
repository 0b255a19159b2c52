import { z } from 'zod';

const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
const CONTROL_BUT_LINES = /[^\P{Cc}\n\t]/gu;

/** Running text as typed or pasted: one kind of line end, nothing unprintable, no outer space. */
export function cleanText(typed: string): string {
  return typed
    .replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n')
    .replace(CONTROL_BUT_LINES, '')
    .replace(LONE_SURROGATE, '')
    .trim();
}

/** Text that must stay on one line, such as a name in a mail header. */
export function cleanLine(typed: string): string {
  return cleanText(typed).replace(/\s+/g, ' ');
}

/** At most `max` units, ending in an ellipsis where it was cut, and never inside an emoji's pair. */
export function shorten(text: string, max: number): string {
  if (text.length <= max) return text;
  return `${cleanText(text.slice(0, max - 1))}…`;
}

const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const UNDECOMPOSED = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Accents, and the optional vowel points of Hebrew and Arabic. Marks that spell, as in Hindi, stay.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c7]|[\u064b-\u065f]/g;

/** The form in which searches compare text: without case or accents. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(UNDECOMPOSED, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** A test for folded text that passes when it holds every word of the query. */
export function matcherFor(query: string): (folded: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return (folded) => words.every((word) => folded.includes(word));
}

/** What someone is called in a sentence. */
export function firstName(name: string): string {
  return shorten(cleanLine(name).split(' ')[0] ?? '', 30);
}

export function initials(name: string): string {
  const letters = cleanLine(name)
    .normalize()
    .split(' ')
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const [first = Array.from(name.trim())[0] ?? '', ...rest] = letters;
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}

export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** "Ada", "Ada and Jonas", "Ada, Jonas and 3 others". */
export function listNames(names: readonly string[], most = 3): string {
  const shown =
    names.length > most
      ? [...names.slice(0, most - 1), plural(names.length - most + 1, 'other')]
      : [...names];
  const last = shown.pop() ?? '';
  return shown.length ? `${shown.join(', ')} and ${last}` : last;
}

type TypedText = z.ZodType<string, string>;

function within(clean: (typed: string) => string, what: string, max: number): TypedText {
  return z
    .string()
    .transform(clean)
    .refine((text) => text.length <= max, `${what} can be up to ${plural(max, 'character')}`);
}

export function typedLine(what: string, max: number): TypedText {
  return within(cleanLine, what, max);
}

export function typedText(what: string, max: number): TypedText {
  return within(cleanText, what, max);
}
