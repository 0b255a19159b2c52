import { expect, test } from 'vitest';
import { groupForm, personForm, personFormValues } from './forms';

const empty = personFormValues(undefined, [], 'GB');

function errors(form, values) {
  const issues = form.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.reverse().map(({ path, message }) => [path[0], message]));
}

test('cleans what was typed, and saving it again changes nothing', () => {
  const { person } = personForm.parse({
    ...empty,
    name: '  Ruth \n Lind ',
    email: 'Ruth <RUTH@example.com>',
    phone: '020 7946 0958',
    birthday: 'Feb 14',
    notes: ' Large print.\r\nNo calls after nine. ',
  });
  expect(person).toEqual({
    name: 'Ruth Lind',
    relationship: null,
    email: 'ruth@example.com',
    phone: '+442079460958',
    birthday: '--02-14',
    notes: 'Large print.\nNo calls after nine.',
  });
  expect(personForm.parse(personFormValues(person, ['family'], 'US'))).toEqual({
    person,
    groupIds: ['family'],
  });
});

test('needs a name, and an email or a phone', () => {
  expect(errors(personForm, { ...empty, name: ' \u200b' })).toEqual({
    name: 'Enter their name',
    email: 'Enter an email address or a phone number',
  });
  expect(errors(personForm, { ...empty, name: 'Ada', phone: '+442079460958' })).toEqual({});
  expect(errors(personForm, { ...empty, name: 'Ada', email: 'ada@example.com' })).toEqual({});
});

test('names every field that is wrong at once', () => {
  const values = { name: 'a'.repeat(101), email: 'ada', phone: '12', birthday: '03/04/2016' };
  expect(errors(personForm, { ...empty, ...values })).toEqual({
    name: 'A name can be up to 100 characters',
    email: expect.stringContaining('needs an @'),
    phone: expect.stringContaining('United Kingdom'),
    birthday: expect.stringContaining('could be'),
  });
});

test('a group needs a name, and holds no more people than one memory can go to', () => {
  const memberIds = Array.from({ length: 501 }, (_, index) => `p${index}`);
  expect(errors(groupForm, { name: ' ', memberIds })).toEqual({
    name: 'Name the group',
    memberIds: 'A group can have up to 500 people',
  });
});
