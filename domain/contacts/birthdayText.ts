import { birthdayIn, writeBirthday, type Birthday } from '../birthday';
import { fold } from '../text';
import { latinDigits, optionalField, plain, refused, understood, type Reading } from './reading';

const LONGEST_PASTE = 100;
const EARLIEST_YEAR = 1900;
/** What Apple's address book writes where the year is not known. */
const NO_YEAR = 1604;
const LEAP_YEAR = 2000;
const HOW = 'Write it like 9 May 2016, or 9 May without a year';

function monthNames(locale?: string): string[] {
  const format = new Intl.DateTimeFormat(locale, { month: 'long', calendar: 'gregory' });
  return Array.from({ length: 12 }, (_, index) => format.format(new Date(LEAP_YEAR, index, 15)));
}

const MONTHS = monthNames('en');
const SPELLINGS = [MONTHS, monthNames()].map((names) => names.map(fold));

/** The month, from 1, that a word names or begins, in English or the phone's language. */
function monthsNamedBy(word: string): number[] {
  if (word.length < 3) return [];
  return SPELLINGS.flatMap((names) =>
    names.flatMap((name, index) => (name.startsWith(word) ? [index + 1] : [])),
  );
}

/** "9 May 2016", or "9 May". */
export function formatBirthday({ year, month, day }: Birthday): string {
  return [day, MONTHS[month - 1], year].filter(Boolean).join(' ');
}

function checked(birthday: Birthday, now: number): Reading<Birthday> {
  const { month, day } = birthday;
  const year = birthday.year === NO_YEAR ? null : birthday.year;
  const name = MONTHS[month - 1];
  if (!name || day < 1) return refused(HOW);
  if (year !== null && year < EARLIEST_YEAR) return refused('Check the year, or leave it out');
  const lastDay = new Date(year ?? LEAP_YEAR, month, 0).getDate();
  if (day > lastDay) return refused(`${year ? `${name} ${year}` : name} has only ${lastDay} days`);
  if (year !== null && birthdayIn(birthday, year) > now)
    return refused('That date is in the future. Enter the year of birth, or leave it out');
  return understood({ year, month, day });
}

/** Puts "20160509" and vCard's "--0509" apart, and drops a time of day. */
function spaced(text: string): string {
  return text
    .replace(/[t ]\d\d?:\d\d.*$/, '')
    .replace(/^(19\d\d|20\d\d|1604|--)(0\d|1[0-2])(\d\d)$/, '$1 $2 $3')
    .replace(/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3');
}

/** Reads a day and month, with or without a year. It never guesses which of two is the month. */
export function readBirthdayText(typed: string, now = Date.now()): Reading<Birthday> {
  if (typed.length > LONGEST_PASTE) return refused(HOW);
  const text = spaced(fold(latinDigits(plain(typed))).normalize());
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [named, ...otherMonths] = new Set(text.match(/\p{L}+/gu)?.flatMap(monthsNamedBy));
  const yearAt = numbers.findIndex((digits) => digits.length === 4);
  const year = yearAt < 0 ? null : Number(numbers[yearAt]);
  const rest = numbers.filter((_, index) => index !== yearAt).map(Number);
  const [first = 0, second = 0] = rest;

  const wanted = named ? 1 : 2;
  if (year === null && rest.length === wanted + 1)
    return refused('Write the year with all four digits, as in 1956');
  if (otherMonths.length || rest.length !== wanted) return refused(HOW);
  if (named) return checked({ year, month: named, day: first }, now);

  const monthFirst = { year, month: first, day: second };
  const dayFirst = { year, month: second, day: first };
  if (yearAt === 0 || /^--|[月월]/.test(text) || second > 12) return checked(monthFirst, now);
  if (first > 12 || first === second || !first || !second) return checked(dayFirst, now);
  return refused(
    `That could be ${formatBirthday(dayFirst)} or ${formatBirthday(monthFirst)}. Write the month as a word`,
  );
}

/** An address book's birthday, without its year where that is only a stand-in. */
export function plausibleBirthday(birthday: Birthday, now = Date.now()): Birthday | null {
  return checked(birthday, now).value ?? checked({ ...birthday, year: null }, now).value;
}

/** Gives the stored form. */
export const birthdayField = optionalField((typed) => {
  const reading = readBirthdayText(typed);
  return reading.problem === null ? understood(writeBirthday(reading.value)) : reading;
});
