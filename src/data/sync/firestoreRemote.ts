import { parseRecord } from '@domain/collections';
import { deletionMarker, toStored } from '@domain/records/fields';
import { contentOf } from '@domain/records/memory';
import { Refusal } from '@domain/refusal';
import { isUnsent } from '@domain/timing';
import {
  doc,
  getDocFromServer,
  type FirestoreError,
  runTransaction,
  serverTimestamp,
  type DocumentData,
  type Transaction,
} from 'firebase/firestore';
import type { Backend } from '@/lib/firebase';
import type { MemoryWrite, Remote } from '../outbox/remote';
import { withMembers } from '../outbox/state';
import type { Session } from '../session/session';
import type { Mirrors } from './mirror';

/**
 * Every write is a transaction. Unlike a plain write it fails when offline instead of hanging,
 * and it never shows in a listener before the server has taken it.
 */
export function firestoreRemote(
  { db, call }: Pick<Backend, 'db' | 'call'>,
  uid: string,
  mirrors: Mirrors,
): Remote & Pick<Session, 'markSeen'> {
  async function transact(work: (tx: Transaction) => unknown): Promise<void> {
    try {
      await runTransaction(db, (tx) => Promise.resolve(work(tx)), { maxAttempts: 2 });
    } catch (error) {
      if ((error as Partial<FirestoreError>).code !== 'permission-denied') throw error;
      // The rules refuse a signed-out caller in the same words; any call tells the two apart.
      await call('capabilities', {});
      throw new Refusal('permission-denied', 'Tillthen did not accept this change.');
    }
  }

  function changed(fields: object): DocumentData {
    return { ...toStored(fields), updatedAt: serverTimestamp() };
  }

  function ownedRecord(fields: object, createdAt: number | null): DocumentData {
    return changed({ ...fields, ownerId: uid, createdAt: createdAt ?? undefined });
  }

  /** Read apart from the write, which the arrival of its own file would make fail. The rules guard it. */
  async function saveMemory(write: MemoryWrite): Promise<void> {
    const { id, draft, changes } = write;
    const snapshot = await getDocFromServer(doc(db, 'memories', id));
    await write.beforeWrite();
    const memory = parseRecord('memories', snapshot);
    if (memory) {
      if (
        JSON.stringify(contentOf({ ...memory, ...changes })) === JSON.stringify(contentOf(memory))
      )
        return;
      if (!isUnsent(memory.status)) {
        throw new Refusal(
          'failed-precondition',
          `This memory was ${memory.status} before your latest changes arrived.`,
        );
      }
      await transact((tx) => tx.update(snapshot.ref, changed(changes)));
    } else if (draft) {
      if (snapshot.exists())
        throw new Refusal('not-found', 'This memory was deleted on another device.');
      const durationSec = draft.durationSec && Math.max(1, Math.round(draft.durationSec));
      await transact((tx) =>
        tx.set(
          snapshot.ref,
          ownedRecord({ ...draft, durationSec, status: 'draft' }, draft.createdAt),
        ),
      );
    }
  }

  return {
    call,
    saveMemory,
    async savePeople(entries) {
      await transact(async (tx) => {
        // A change to someone who was deleted on another device is dropped: the deletion stands.
        const edited = await Promise.all(
          entries
            .filter(([, entry]) => !entry.createdAt)
            .map(([id]) => tx.get(doc(db, 'people', id))),
        );
        const gone = edited
          .filter((snapshot) => !parseRecord('people', snapshot))
          .map(({ id }) => id);
        for (const [id, { content, createdAt }] of entries) {
          if (!gone.includes(id))
            tx.set(doc(db, 'people', id), ownedRecord(content, createdAt), { merge: true });
        }
      });
      // Listeners advance together, so hearing of one means having heard of all.
      if (entries[0]) await mirrors.people.catchUp(entries[0][0]);
    },
    async saveGroup(id, { name, members, createdAt }) {
      await transact(async (tx) => {
        const snapshot = await tx.get(doc(db, 'groups', id));
        const group = parseRecord('groups', snapshot);
        if (!group && (snapshot.exists() || !createdAt)) return;
        tx.set(
          snapshot.ref,
          ownedRecord({ name, memberIds: withMembers(group?.memberIds ?? [], members) }, createdAt),
          { merge: true },
        );
      });
      await mirrors.groups.catchUp(id);
    },
    saveProfile: (change) => transact((tx) => tx.update(doc(db, 'users', uid), change)),
    async remove(collection, id) {
      await transact(async (tx) => {
        const snapshot = await tx.get(doc(db, collection, id));
        if (!snapshot.get('deleted')) tx.set(snapshot.ref, deletionMarker(uid, serverTimestamp()));
      });
      await mirrors[collection].catchUp(id);
    },
    markSeen: (id) =>
      transact((tx) => tx.update(doc(db, 'memories', id), changed({ unseen: false }))),
    catchUp: (id) => mirrors.memories.catchUp(id),
    knownMemory: (id) => mirrors.memories.store.getState().records.get(id),
    knownGroups: () => mirrors.groups.store.getState().records,
  };
}
