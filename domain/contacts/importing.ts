import { writeBirthday, type Birthday } from '../birthday';
import { limits } from '../limits';
import { stopAddresses as addressesOf } from '../records/delivery';
import type { PersonContent } from '../records/person';
import { cleanLine, shorten } from '../text';
import { plausibleBirthday } from './birthdayText';
import { countryName, type Country } from './countries';
import { readEmail } from './email';
import { isNational, readPhone } from './phone';
import { isFilled } from './reading';

/** An entry as an address book holds it: nothing in it has been cleaned or checked. */
export interface AddressBookEntry {
  name: string;
  /** Best first. */
  phones: string[];
  emails: string[];
  birthday: Birthday | null;
}

export interface Candidate {
  /** Null where there is no way to reach them. */
  person: PersonContent | null;
  /** Why the entry, or else its phone number, cannot be imported. */
  problem: string | null;
  /** Whether another country would give another phone number. */
  assumesCountry: boolean;
  /** All of its addresses, since the owner may have saved them under any. */
  addresses: string[];
}

/** What an entry is listed as: its name, or else its number or address. */
export function entryName({ name, phones, emails }: AddressBookEntry): string {
  return shorten(cleanLine([name, ...phones, ...emails].find(isFilled) ?? 'No name'), limits.name);
}

function problemOf(entry: AddressBookEntry, email: string | null, country: Country): string | null {
  if (entry.phones.some(isNational)) return `Not a number in ${countryName(country)}`;
  if (entry.phones.some(isFilled)) return 'The phone number is not one that takes texts';
  if (email) return null;
  return entry.emails.some(isFilled)
    ? 'The email address is incomplete'
    : 'No phone number or email';
}

export function readEntry(entry: AddressBookEntry, country: Country, now = Date.now()): Candidate {
  const emails = entry.emails.flatMap((typed) => readEmail(typed).value ?? []);
  const phones = entry.phones.flatMap((typed) => {
    const { value } = readPhone(typed, country);
    return value ? [{ typed, value }] : [];
  });
  const [email = null] = emails;
  const [phone] = phones;
  const birthday = entry.birthday && plausibleBirthday(entry.birthday, now);
  const person = {
    name: entryName(entry),
    relationship: null,
    email,
    phone: phone?.value ?? null,
    birthday: birthday && writeBirthday(birthday),
    notes: null,
  };
  return {
    person: email || phone ? person : null,
    problem: phone ? null : problemOf(entry, email, country),
    assumesCountry: phone ? isNational(phone.typed) : entry.phones.some(isNational),
    addresses: [...emails, ...phones.map(({ value }) => value)],
  };
}

type Addressed = Pick<PersonContent, 'email' | 'phone'>;

export function byAddress<P extends Addressed>(people: readonly P[]): Map<string, P> {
  return new Map(
    people.flatMap((person) => addressesOf(person).map((address) => [address, person] as const)),
  );
}

export interface ImportPlan {
  people: PersonContent[];
  /** How many share a phone number or email with someone saved, or with one chosen before them. */
  duplicates: number;
}

export function planImport(chosen: Iterable<Candidate>, saved: readonly Addressed[]): ImportPlan {
  const taken = new Set(saved.flatMap(addressesOf));
  const plan: ImportPlan = { people: [], duplicates: 0 };
  for (const { person, addresses } of chosen) {
    if (!person) continue;
    if (addresses.some((address) => taken.has(address))) {
      plan.duplicates += 1;
      continue;
    }
    plan.people.push(person);
    // Only what is kept counts from here on, so a couple who also list one landline both come in.
    for (const address of addressesOf(person)) taken.add(address);
  }
  return plan;
}
