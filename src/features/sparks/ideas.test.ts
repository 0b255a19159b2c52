import { promptField } from '@domain/records/spark';
import { bondOf, ideasFor } from './ideas';
import { bonds } from './prompts';

const promptsFor = (bond) => ideasFor(bond).flatMap(({ prompts }) => prompts);

test.each([
  ['Grandmother', 'elder'],
  ['MUM', 'elder'],
  ['Eldest grandson', 'child'],
  ['Fiancée', 'partner'],
  ['Girlfriend', 'partner'],
  ['Half-sister', 'sibling'],
  ['Mother’s oldest friend', 'friend'],
  ['Mother-in-law', null],
  ['Favourite person', null],
  [null, null],
])('takes %j for the bond %j', (relationship, bond) => {
  expect(bondOf(relationship)).toBe(bond);
});

test('offers a question about a birth only to those who were there', () => {
  const born = 'Tell me about the day I was born, from where you were.';
  expect(promptsFor('elder')).toContain(born);
  expect([...promptsFor('child'), ...promptsFor(null)]).not.toContain(born);
});

test('has some sixty prompts, each of which can be sent as it is', () => {
  const all = [...new Set(Object.keys(bonds).flatMap(promptsFor))];
  expect(all.length).toBeGreaterThanOrEqual(60);
  expect(all.map((prompt) => promptField.parse(prompt))).toEqual(all);
});
