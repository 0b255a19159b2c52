import { fold } from '@domain/text';
import { promptsByTheme, type Bond } from './prompts';

const WORDS_OF_BOND: [Bond, RegExp][] = [
  ['partner', /\b(wife|husband|partner|spouse|fiancee?|(girl|boy)friend)$/],
  ['child', /\b(grand|step|god)?(son|daughter|child|kid)$|\b(niece|nephew)$/],
  [
    'elder',
    /(mother|father|parent)$|\b(m[ou]m(my)?|dad(dy)?|mama|papa|nana?|gran(ny|d?dad|dma|dpa)?|aunt(ie)?|uncle)$/,
  ],
  ['sibling', /(brother|sister|sibling|twin)$/],
  ['friend', /(friend|mate|neighbou?r|colleague)$/],
];

/** Goes by the last word, so that "Mother’s friend" is a friend. */
export function bondOf(relationship: string | null): Bond | null {
  const words = fold(relationship ?? '');
  return WORDS_OF_BOND.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

export interface Ideas {
  theme: string;
  prompts: string[];
}

/** The prompts that suit a bond, with those written for it first in each theme. */
export function ideasFor(bond: Bond | null): Ideas[] {
  return Object.entries(promptsByTheme).map(([theme, all]) => {
    const theirs = all.filter(([, ...onlyFor]) => bond && onlyFor.includes(bond));
    const anyones = all.filter(([, ...onlyFor]) => onlyFor.length === 0);
    return { theme, prompts: [...theirs, ...anyones].map(([text]) => text) };
  });
}
