import { limits } from '../limits';
import { optionalField, plain, refused, understood, type Reading } from './reading';

const LONGEST_PASTE = 4 * limits.email;
const TOO_LONG = `An email address can be up to ${limits.email} characters`;
const ONLY_ONE = 'Enter one email address. This has more than one @';

const WORD_WITH_AT = /[^\s<>()[\]"“”«»:?]*@[^\s<>()[\]"“”«»:?]*/g;
/** A name or label may come first, where something marks its end. */
const BEFORE = /(^|[<(["“«:]\s?)$/;
const AFTER = /^[.,;:!?]*($|\s?[<>()[\]"”»]|\?\w+=)/;

const LOCAL_PART =
  /^[\p{L}\p{M}\p{N}!#$%&'*+/=^_`{|}~-]+(\.[\p{L}\p{M}\p{N}!#$%&'*+/=^_`{|}~-]+)*$/u;
const DOMAIN = /^([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+(\p{L}[\p{L}\p{M}]+|xn--[a-z\d-]+)$/u;

function withoutPunctuation(word: string): string {
  return word.replace(/^'+|['.,;!。、]+$/g, '');
}

/** Reads one address as typed, or as copied from a mail program, a link or a sentence. */
export function readEmail(typed: string): Reading<string> {
  if (typed.length > LONGEST_PASTE) return refused(TOO_LONG);
  const text = plain(typed)
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/mailto:\S+/g, (link) => link.replace(/%40/g, '@').replace(/%2b/g, '+'))
    .replace(/:\/\//g, ':')
    .replace(/ ?@ ?/g, '@');

  const words = text.match(WORD_WITH_AT) ?? [];
  const [word] = words;
  if (!word) return refused('An email address needs an @, as in ada@example.com');
  const address = withoutPunctuation(word);
  const [local = '', domain = '', ...more] = address.split('@');
  if (more.length || words.some((other) => withoutPunctuation(other) !== address))
    return refused(ONLY_ONE);

  // "ada lind@example.com" could be either of two mailboxes, and one of them is a stranger's.
  const start = text.indexOf(word);
  const [before, after] = [text.slice(0, start), text.slice(start + word.length)];
  if (!BEFORE.test(before) || !AFTER.test(after))
    return refused('Enter the address alone, without spaces or other words');

  if (address.length > limits.email) return refused(TOO_LONG);
  if (!LOCAL_PART.test(local)) return refused('Check the part before the @');
  if (!DOMAIN.test(domain))
    return refused('Check the part after the @. It should look like example.com');
  return understood(address);
}

export const emailField = optionalField(readEmail);
