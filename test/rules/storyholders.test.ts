import { deleteField } from 'firebase/firestore';
import { describe, test } from 'vitest';
import { limits } from '@domain/limits';
import { SELF_ID } from '@domain/recipients';
import {
  allowed,
  createdAt,
  denied,
  ids,
  marker,
  OTHER,
  OWNER,
  rulesDatabase,
  stamp,
  text,
} from './support';

const as = rulesDatabase();
const ada = () => as.owner.doc('people/ada');
const family = () => as.owner.doc('groups/family');
const person = {
  ownerId: OWNER,
  name: text(limits.name),
  relationship: text(limits.relationship),
  email: 'ada@example.com',
  phone: '+442079460958',
  birthday: '--02-29',
  notes: text(limits.personNotes),
  createdAt,
  ...stamp,
};
const group = {
  ownerId: OWNER,
  name: 'Family',
  memberIds: ids(limits.recipients),
  createdAt,
  ...stamp,
};

test('a person needs only a name, and an email or a phone', async () => {
  const named = { id: 'ada', ownerId: OWNER, name: 'Ada', createdAt };
  await denied(ada().set(named));
  await denied(ada().set({ ...named, email: null, phone: null }));
  await allowed(ada().set({ ...named, email: 'åsa@bücher.example', pushUserId: null }));
  await allowed(ada().set({ ...named, phone: '+14155552671', birthday: new Date('2016-02-29') }));
});

test.each([
  ['name', ' '],
  ['name', text(limits.name + 1)],
  ['relationship', text(limits.relationship + 1)],
  ['notes', text(limits.personNotes + 1)],
  ['email', 'ada'],
  ['email', 'ada@example.com,jonas@example.com'],
  ['email', 'ada@example.com\nCc: jonas'],
  ['email', `${text(limits.email)}@example.com`],
  ['phone', '020 7946 0958'],
  ['birthday', '2016-13-01'],
  ['birthday', 2016],
  ['createdAt', null],
  ['updatedAt', createdAt],
  ['pushUserId', OTHER],
  ['pushAddress', 'ada@example.com'],
  ['deleted', true],
])('refuses a person with a bad %s', async (field, value) => {
  await denied(ada().set({ ...person, [field]: value }));
  await allowed(ada().set(person, { merge: true }));
  await denied(ada().update({ ...stamp, [field]: value }));
});

test('an edit keeps the device that the server linked', async () => {
  await as.seed('people/ada', { ...person, pushUserId: OTHER, pushAddress: person.email });
  await allowed(ada().set({ ...person, name: 'Ada' }, { merge: true }));
  for (const field of ['pushUserId', 'pushAddress']) {
    await denied(ada().update({ [field]: null }));
    await denied(ada().update({ [field]: deleteField() }));
  }
  await allowed(ada().set(marker));
});

test('the id that stands for the owner is never a person', async () => {
  await denied(as.owner.doc(`people/${SELF_ID}`).set(person));
  await denied(as.owner.doc(`people/${SELF_ID}`).set(marker));
});

test('an import is written in one batch', async () => {
  await as.seed(`accounts/${OWNER}`, { storedBytes: 0 });
  const batch = as.owner.batch();
  for (const id of ids(50)) batch.set(as.owner.doc(`people/${id}`), person, { merge: true });
  await allowed(batch.commit());
});

test.each([
  ['name', ''],
  ['name', text(limits.name + 1)],
  ['memberIds', ids(limits.recipients + 1)],
  ['memberIds', 'ada'],
  ['memberIds', ['ada', 7]],
  ['memberIds', ['people/ada']],
  ['updatedAt', createdAt],
])('refuses a group with a bad %s', async (field, value) => {
  await denied(family().set({ ...group, [field]: value }));
  await allowed(family().set(group, { merge: true }));
  await denied(family().update({ ...stamp, [field]: value }));
});

describe.each([
  ['people/ada', person],
  ['groups/family', group],
])('deleting %s', (path, record) => {
  test('leaves a marker that can be written again, but never undone', async () => {
    await as.seed(path, record);
    await denied(as.other.doc(path).set({ ...marker, ownerId: OTHER }));
    await denied(as.owner.doc(path).set({ ...marker, updatedAt: createdAt }));
    await allowed(as.owner.doc(path).set(marker));
    await allowed(as.owner.doc(path).set(marker));
    await denied(as.owner.doc(path).set(record));
    await denied(as.owner.doc(path).set(record, { merge: true }));
    await denied(as.owner.doc(path).delete());
  });

  test('works before the record ever arrived', async () => {
    await allowed(as.owner.doc(path).set(marker));
  });

  test('works outright too', async () => {
    await as.seed(path, record);
    await allowed(as.owner.doc(path).delete());
  });
});
