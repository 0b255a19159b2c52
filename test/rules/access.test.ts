import { describe, expect, test } from 'vitest';
import { collections } from '@domain/collections';
import {
  allowed,
  createdAt,
  denied,
  OTHER,
  OWNER,
  rulesDatabase,
  SIGNED_IN_AT,
  stamp,
} from './support';

const as = rulesDatabase();

/** For each collection that the app writes: a valid record, and a valid change to it. */
const written = {
  users: [{ displayName: 'Nora', createdAt }, { theme: 'dark' }],
  people: [{ ownerId: OWNER, name: 'Ada', email: 'ada@example.com' }, { name: 'Ada Lind' }],
  groups: [{ ownerId: OWNER, name: 'Family', memberIds: [] }, { name: 'The Linds' }],
  memories: [
    { ownerId: OWNER, kind: 'text', title: 'Hello', status: 'draft', createdAt, ...stamp },
    { title: 'Hello again', ...stamp },
  ],
};
const readOnly = ['deliveries', 'stops', 'sparks', 'sparkInvites', 'sparkResponses', 'exportJobs'];
const readable = [...Object.keys(written), ...readOnly];
const all = [...new Set([...Object.keys(collections), ...readable, 'unknown'])];
const recordOf = (name) => written[name]?.[0] ?? { ownerId: OWNER, status: 'sent' };
const changeOf = (name) => written[name]?.[1] ?? { status: 'opened' };
const own = (client, name) => client.collection(name).where('ownerId', '==', OWNER);

describe.each(all)('%s', (name) => {
  const path = `${name}/${OWNER}`;

  test.each(['other', 'visitor'])('is closed to the %s', async (who) => {
    await denied(as[who].doc(path).set(recordOf(name)));
    await as.seed(path, recordOf(name));
    await denied(as[who].doc(path).get());
    await denied(own(as[who], name).get());
    await denied(as[who].collection(name).get());
    await denied(as[who].doc(path).update(changeOf(name)));
    await denied(as[who].doc(path).set({ ...recordOf(name), ownerId: OTHER }));
    await denied(as[who].doc(path).delete());
  });

  if (name in written) {
    test('is written by the owner, who cannot give it away or add a field', async () => {
      const document = as.owner.doc(path);
      const forged = [{ ownerId: OTHER }, { role: 'admin' }, { plan: 'paid' }, { id: 'another' }];
      for (const fields of forged) await denied(document.set({ ...recordOf(name), ...fields }));
      await allowed(document.set(recordOf(name)));
      for (const fields of forged) await denied(document.update({ ...changeOf(name), ...fields }));
      await allowed(document.update(changeOf(name)));
      await denied(document.collection(name).doc('nested').set(recordOf(name)));
    });
  } else {
    test('is written only by the server', async () => {
      await denied(as.owner.doc(path).set(recordOf(name)));
      await as.seed(path, recordOf(name));
      await denied(as.owner.doc(path).update(changeOf(name)));
      await denied(as.owner.doc(path).delete());
    });
  }

  if (readable.includes(name)) {
    test('is read by the owner', async () => {
      await as.seed(path, recordOf(name));
      expect((await as.owner.doc(path).get()).exists).toBe(true);
      if (name !== 'users') expect((await own(as.owner, name).get()).size).toBe(1);
    });

    test.each([
      ['signing out everywhere', { cutoffAt: new Date(SIGNED_IN_AT + 1000) }],
      ['deleting the account', { deletedAt: new Date(SIGNED_IN_AT - 1000) }],
    ])('is closed to the owner after %s', async (_, account) => {
      await as.seed(`accounts/${OWNER}`, account);
      await denied(as.owner.doc(path).set(recordOf(name)));
      await as.seed(path, recordOf(name));
      await denied(as.owner.doc(path).get());
      await denied(own(as.owner, name).get());
      await denied(as.owner.doc(path).update(changeOf(name)));
      await denied(as.owner.doc(path).delete());
    });
  } else if (name !== 'accounts') {
    test('is read only by the server', async () => {
      await as.seed(path, recordOf(name));
      await denied(as.owner.doc(path).get());
      await denied(own(as.owner, name).get());
    });
  }
});

test('a sign-in at the cutoff, or to an account without one, is accepted', async () => {
  for (const account of [
    { cutoffAt: new Date(SIGNED_IN_AT) },
    { cutoffAt: null, deletedAt: null },
    { storedBytes: 1 },
  ]) {
    await as.seed(`accounts/${OWNER}`, account);
    await allowed(as.owner.doc('people/ada').set(recordOf('people')));
  }
});

test('an app that was signed out can still read why, but cannot undo it', async () => {
  const later = new Date(SIGNED_IN_AT + 1000);
  await as.seed(`accounts/${OWNER}`, { cutoffAt: later, deletedAt: later });
  const account = as.owner.doc(`accounts/${OWNER}`);
  expect((await account.get()).get('cutoffAt').toDate()).toEqual(later);
  await denied(account.update({ cutoffAt: null, deletedAt: null }));
});

test.each(['memories', 'people', 'groups'])(
  'a user may see that an id in %s is free',
  async (name) => {
    expect((await as.owner.doc(`${name}/new`).get()).exists).toBe(false);
    await denied(as.visitor.doc(`${name}/new`).get());
    await denied(as.owner.doc(`${name}/not an id`).set(recordOf(name)));
  },
);
