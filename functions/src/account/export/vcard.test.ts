import { groupSchema, personSchema } from '@domain/records/person';
import { cleanText } from '@domain/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { vcardsOf } from './vcard';

const person = (fields: object) =>
  personSchema.parse({ id: 'p', ownerId: 'o', name: 'Ada', ...fields });

test('a person becomes a card that an address book reads', () => {
  const ada = person({
    name: 'Ada Marie Lind',
    email: 'ada@example.com',
    birthday: '--02-29',
    relationship: 'Daughter',
    notes: 'Tea; no milk',
  });
  const group = groupSchema.parse({
    id: 'g',
    ownerId: 'o',
    name: 'Kith, kin',
    memberIds: ['p', 'gone'],
  });
  expect(vcardsOf([ada], [group]).split('\r\n')).toEqual([
    'BEGIN:VCARD',
    'VERSION:3.0',
    'FN:Ada Marie Lind',
    'N:Lind;Ada Marie;;;',
    'EMAIL;TYPE=INTERNET:ada@example.com',
    'BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-29',
    'NOTE:Daughter\\nTea\\; no milk',
    'CATEGORIES:Kith\\, kin',
    'END:VCARD',
    '',
  ]);
});

test('any note stays text, on lines of at most 75 bytes', () => {
  const piece = fc.oneof(
    fc.constantFrom('\r\nEND:VCARD\r\n', '\\n', ';', ','),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), (pieces) => {
      const notes = `x${pieces.join('')}`;
      const card = vcardsOf([person({ notes })], []);
      for (const line of card.split('\r\n'))
        expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75);
      const [note, ...rest] = card.replaceAll('\r\n ', '').split('\r\n').slice(4);
      expect(rest).toEqual(['END:VCARD', '']);
      expect(note!.replace(/\\(.)/g, (_, sign) => (sign === 'n' ? '\n' : sign))).toBe(
        `NOTE:${cleanText(notes)}`,
      );
    }),
    { seed: 5 },
  );
});
