import type { PersonContent } from '../records/person';
import { fold, matcherFor } from '../text';
import { latinDigits } from './reading';

const NUMBER = /^[\d\s+().-]+$/;

function digitsOf(number: string): string {
  return latinDigits(number).replace(/\D/g, '');
}

/** What someone is found by. */
export function searchText(
  words: readonly (string | null)[],
  phones: readonly string[] = [],
): string {
  return fold([...words, ...phones.map(digitsOf)].join('\n'));
}

export function personSearchText({ name, relationship, email, phone }: PersonContent): string {
  return searchText([name, relationship, email], [phone ?? '']);
}

/** As any search, but "020 7946" also finds +442079460958. */
export function contactMatcher(query: string): (text: string) => boolean {
  const byWords = matcherFor(query);
  const digits = NUMBER.test(latinDigits(query)) && digitsOf(query).replace(/^0+/, '');
  return digits ? (text) => text.includes(digits) || byWords(text) : byWords;
}
