import fc from 'fast-check';
import { expect, test } from 'vitest';
import { personForm, personFormValues } from './forms';
import { entryName, planImport, readEntry } from './importing';

const entry = (fields) => ({
  name: 'Ruth Lind',
  phones: [],
  emails: [],
  birthday: null,
  ...fields,
});
const candidate = (fields, country = 'GB') => readEntry(entry(fields), country);

test('a national number is a duplicate of the same number saved in full', () => {
  const saved = [{ email: null, phone: '+442079460958' }];
  expect(planImport([candidate({ phones: ['020 7946 0958'] })], saved)).toEqual({
    people: [],
    duplicates: 1,
  });
});

test('any of a contact’s addresses marks it as saved already', () => {
  const chosen = candidate({ emails: ['ruth@work.example', ' RUTH@example.com'] });
  expect(planImport([chosen], [{ email: 'Ruth@example.com', phone: null }]).duplicates).toBe(1);
});

test('duplicates within the selection are skipped and counted', () => {
  const plan = planImport(
    [
      candidate({ name: 'Ruth', phones: ['020 7946 0958'] }),
      candidate({ name: 'Mum', phones: ['+44 (0)20 7946 0958'] }),
      candidate({ name: 'Ada', phones: ['07400 123456', '020 7946 0001'] }),
      candidate({ name: 'Jonas', phones: ['07400 123457', '020 7946 0001'] }),
    ],
    [],
  );
  expect(plan.people.map(({ name }) => name)).toEqual(['Ruth', 'Ada', 'Jonas']);
  expect(plan.duplicates).toBe(1);
});

test('a contact with no name is listed by number or address', () => {
  expect(candidate({ name: ' ', phones: ['020 7946 0958'] }).person.name).toBe('020 7946 0958');
  expect(entryName(entry({ name: '', emails: ['ada@example.com'] }))).toBe('ada@example.com');
});

test('a contact that cannot be reached says why', () => {
  expect(candidate({})).toMatchObject({ person: null, problem: 'No phone number or email' });
  expect(candidate({ emails: ['ruth@'] })).toMatchObject({
    person: null,
    problem: 'The email address is incomplete',
  });
});

test('a number from another country says what was assumed, and reads once that is changed', () => {
  const fields = { phones: ['(415) 555-2671'], emails: ['ruth@example.com'] };
  expect(candidate(fields)).toMatchObject({
    person: { phone: null, email: 'ruth@example.com' },
    problem: expect.stringContaining('United Kingdom'),
    assumesCountry: true,
  });
  expect(candidate(fields, 'US')).toMatchObject({
    person: { phone: '+14155552671' },
    problem: null,
  });
});

test('an import gives valid people with addresses of their own, and a second one adds nobody', () => {
  const entries = fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
    phones: fc.shuffledSubarray(['020 7946 0958', '+442079460958', '07400 123456', '123', '']),
    emails: fc.shuffledSubarray(['ada@example.com', 'ADA@example.com ', 'jo@example.com', 'jo@']),
    birthday: fc.option(
      fc.record({ year: fc.option(fc.nat(2100)), month: fc.nat(13), day: fc.nat(32) }),
    ),
  });
  fc.assert(
    fc.property(fc.array(entries), (book) => {
      const chosen = book.map((each) => readEntry(each, 'GB'));
      const { people, duplicates } = planImport(chosen, []);
      const addresses = people.flatMap(({ email, phone }) => [email, phone]).filter(Boolean);
      expect(new Set(addresses).size).toBe(addresses.length);
      expect(people.length + duplicates).toBe(chosen.filter(({ person }) => person).length);
      expect(planImport(chosen, people).people).toEqual([]);
      for (const person of people)
        expect(personForm.parse(personFormValues(person, [], 'US')).person).toEqual(person);
    }),
    { seed: 1, numRuns: 150 },
  );
});
