import { deletionMarker } from '@domain/records/fields';
import { FieldValue } from 'firebase-admin/firestore';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { openMirror } from '@/data/sync/mirror';
import type { Files } from '@/services/files';
import { stack } from '../support/environment';
import { expect, test } from '../support/harnessTest';

const patiently = { timeout: 60_000 };

test('an archive of several pages arrives whole, and a later launch hears only what changed', async ({
  h,
}) => {
  const memories = h.deps.db.collection('memories');
  // One time for all, so that every page ends in the middle of a tie.
  const letter = {
    ownerId: 'nora',
    kind: 'text',
    status: 'draft',
    title: 'Old',
    updatedAt: new Date(1_000),
  };
  const batch = h.deps.db.batch();
  for (let index = 0; index < 2_100; index += 1) batch.set(memories.doc(`m${index}`), letter);
  await batch.commit();

  const app = initializeApp({ projectId: h.deps.auth.app.options.projectId });
  const db = getFirestore(app);
  connectFirestoreEmulator(db, stack.host, stack.ports.firestore, {
    mockUserToken: { sub: 'nora' },
  });
  const texts = new Map<string, string>();
  const files = {
    readText: async (path) => texts.get(path) ?? null,
    writeText: async (path, text) => void texts.set(path, text),
  } as Files;

  const first = await openMirror(db, files, 'nora', 'memories');
  await expect.poll(first.isConnected, patiently).toBe(true);
  expect(first.store.getState().records.size).toBe(2_100);
  await first.close();

  const updatedAt = FieldValue.serverTimestamp();
  await memories.doc('m1').update({ title: 'Changed', updatedAt });
  await memories.doc('m2').set(deletionMarker('nora', updatedAt));
  await memories.doc('m3').update({ title: 'Seen only if it is read again' });

  const second = await openMirror(db, files, 'nora', 'memories');
  expect(second.store.getState().records.size).toBe(2_100);
  await expect.poll(second.isConnected, patiently).toBe(true);
  const { records } = second.store.getState();
  expect(['m1', 'm2', 'm3'].map((id) => records.get(id)?.title)).toEqual([
    'Changed',
    undefined,
    'Old',
  ]);
  await second.close();
  await deleteApp(app);
});
