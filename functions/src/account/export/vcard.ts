import type { Group, Person } from '@domain/records/person';
import { cleanText } from '@domain/text';

const LINE_BYTES = 75;
/** vCard 3 has no birthday without a year. Apple's and Google's address books agree on this one. */
const NO_YEAR = '1604';

function escaped(text: string): string {
  return cleanText(text)
    .replace(/[\\,;]/g, '\\$&')
    .replace(/\n/g, '\\n');
}

/** Breaks a long line between characters, never inside one. */
function folded(line: string): string {
  let result = '';
  let room = LINE_BYTES;
  for (const character of line) {
    const bytes = Buffer.byteLength(character);
    if (bytes > room) {
      result += '\r\n ';
      room = LINE_BYTES - 1;
    }
    result += character;
    room -= bytes;
  }
  return `${result}\r\n`;
}

function birthdayLine(birthday: string): string {
  return birthday.startsWith('--')
    ? `BDAY;X-APPLE-OMIT-YEAR=${NO_YEAR}:${NO_YEAR}${escaped(birthday.slice(1))}`
    : `BDAY:${escaped(birthday)}`;
}

function cardLines(person: Person, groupNames: readonly string[]): (string | null)[] {
  const given = person.name.split(' ');
  const family = given.length > 1 ? given.pop() : '';
  const note = [person.relationship, person.notes].filter(Boolean).join('\n');
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escaped(person.name)}`,
    `N:${escaped(family ?? '')};${escaped(given.join(' '))};;;`,
    person.email && `EMAIL;TYPE=INTERNET:${escaped(person.email)}`,
    person.phone && `TEL:${escaped(person.phone)}`,
    person.birthday && birthdayLine(person.birthday),
    note && `NOTE:${escaped(note)}`,
    groupNames.length ? `CATEGORIES:${groupNames.map(escaped).join(',')}` : null,
    'END:VCARD',
  ];
}

/** Everyone as one vCard 3.0 file, the version that every address book imports. */
export function vcardsOf(people: readonly Person[], groups: readonly Group[]): string {
  const groupNames = new Map(people.map((person): [string, string[]] => [person.id, []]));
  for (const group of groups)
    for (const memberId of group.memberIds) groupNames.get(memberId)?.push(group.name);

  return people
    .flatMap((person) => cardLines(person, groupNames.get(person.id) ?? []))
    .map((line) => (line ? folded(line) : ''))
    .join('');
}
