import { expect, test } from 'vitest';
import { effectOnWaiting, replacing } from './effects';

const circle = {
  peopleById: new Map(['Ada', 'Jonas', 'Ruth'].map((name) => [name, { id: name, name }])),
  groupsById: new Map([
    ['family', { memberIds: ['Ada', 'Jonas'] }],
    ['children', { memberIds: ['Ada'] }],
  ]),
};
const memory = (title, status, groupIds, personIds = []) => ({
  title,
  status,
  groupIds,
  personIds,
});
const withFamily = (memberIds) => ({
  ...circle,
  groupsById: replacing(circle.groupsById, 'family', memberIds && { memberIds }),
});

test('names who gains and who loses each waiting memory, and no other', () => {
  const memories = [
    memory('Midsummer', 'scheduled', ['family']),
    memory('Wedding day', 'held', ['family']),
    memory('Already sent', 'sent', ['family']),
    memory('Only a draft', 'draft', ['family']),
  ];
  expect(effectOnWaiting(memories, circle, withFamily(['Ada', 'Ruth']))).toBe(
    'Ruth will also get “Midsummer” and “Wedding day”. Jonas will no longer get “Midsummer” and “Wedding day”.',
  );
});

test('someone chosen directly, or through another group, loses nothing', () => {
  const memories = [
    memory('Direct', 'held', ['family'], ['Ada']),
    memory('Twice', 'held', ['family', 'children']),
  ];
  expect(effectOnWaiting(memories, circle, withFamily(['Jonas']))).toBeNull();
});

test('says when deleting a group or a person leaves a memory with nobody', () => {
  const memories = [
    memory('Midsummer', 'held', ['family']),
    memory('Eighteen', 'held', ['children']),
  ];
  expect(effectOnWaiting(memories, circle, withFamily(null))).toBe(
    'Ada and Jonas will no longer get “Midsummer”. “Midsummer” will stay in your Archive with nobody to go to.',
  );
  const withoutAda = { ...circle, peopleById: replacing(circle.peopleById, 'Ada', null) };
  expect(effectOnWaiting(memories, circle, withoutAda)).toBe(
    'Ada will no longer get “Midsummer” and “Eighteen”. “Eighteen” will stay in your Archive with nobody to go to.',
  );
});
