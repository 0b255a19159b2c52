import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import { countryName, type Country } from './countries';
import { latinDigits, plain, refused, understood, type Reading } from './reading';

const LONGEST_PASTE = 200;
const MOST_DIGITS = 19;
const TOO_MANY = 'That is too many digits. Enter one phone number';

const LABEL_BEFORE = /^[^\d+]*[^\p{L}\d+]/u;
const LABEL_AFTER = /[^\p{L}\d]\D*$/u;
const EXTENSION = /\d[\s,;]*(ext(ension)?[.=:]?|x|[#,;])\s*\d{1,6}$/i;

/** The number without what surrounds it: "tel:", "Mobile:", "(home)", quotes, a full stop. */
function bare(typed: string): string {
  return latinDigits(plain(typed.slice(0, LONGEST_PASTE)))
    .replace(/%20/g, ' ')
    .replace(/%2b/gi, '+')
    .replace(LABEL_BEFORE, '')
    .replace(LABEL_AFTER, '');
}

/** Whether the number names no country of its own, so that one has to be assumed. */
export function isNational(typed: string): boolean {
  return /^(?!00)\d/.test(bare(typed));
}

/**
 * New ranges open all the time, so one that is not known passes if it has its country's shape.
 * Where that country is only assumed, it must also have been typed as it is dialled there.
 */
function isPlausible(number: PhoneNumber, nationalDigits?: string): boolean {
  if (number.isValid()) return true;
  const groups = number.formatNational().match(/\d+/g) ?? [];
  const dialledSo = !nationalDigits || nationalDigits === groups.join('');
  return number.isPossible() && groups.length > 1 && dialledSo;
}

function readInternational(digits: string): Reading<string> {
  const number = parsePhoneNumberFromString(digits, { extract: false });
  if (number && isPlausible(number)) return understood(number.number);
  const fault = validatePhoneNumberLength(digits);
  if (fault === 'INVALID_COUNTRY')
    return refused('No country has that code. Check the first digits');
  if (fault === 'TOO_SHORT') return refused('That is too few digits for a phone number');
  return refused(
    fault === 'TOO_LONG' ? TOO_MANY : 'Check the number: a digit is missing, extra or wrong',
  );
}

/** Reads a number as typed or pasted into E.164, taking a national one to be in `country`. */
export function readPhone(typed: string, country: Country): Reading<string> {
  const text = bare(typed);
  const digits = text.replace(/[^\d+]/g, '').replace(/^\++(00)?/, '+');
  if (typed.length > LONGEST_PASTE || digits.length > MOST_DIGITS) return refused(TOO_MANY);
  if (EXTENSION.test(text))
    return refused('A text cannot reach an extension. Enter a mobile number');
  if (!digits || /\p{L}/u.test(text)) return refused('Write the number in digits, without letters');
  if (digits.startsWith('+')) return readInternational(digits);

  const number = parsePhoneNumberFromString(digits, { defaultCountry: country, extract: false });
  if (number && isPlausible(number, digits)) return understood(number.number);
  if (digits.startsWith('00')) return readInternational(`+${digits.slice(2)}`);
  return refused(
    `That is not a number in this country (${countryName(country)}). Check it, or change the country`,
  );
}

/** "+44 20 7946 0958", which reads back as the same number in any country. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
