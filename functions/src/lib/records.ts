import { parseRecord, type CollectionName, type RecordOf } from '@domain/collections';
import { compoundQueries, type CompoundQueryName, type Lookup } from '@domain/queries';
import { toStored } from '@domain/records/fields';
import { Refusal } from '@domain/refusal';
import {
  FieldPath,
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import type { Deps } from './deps';

type Database = Pick<Deps, 'db' | 'log'>;

export type Fields<C extends CollectionName> = {
  [F in keyof RecordOf<C>]?: RecordOf<C>[F] | FieldValue;
};

export function refOf(
  { db }: Pick<Deps, 'db'>,
  name: CollectionName,
  id: string,
): DocumentReference {
  return db.collection(name).doc(id);
}

const SYNCED_BY_CHANGE: readonly CollectionName[] = ['memories', 'people', 'groups'];

/** Fields ready for any write. A change that skipped this would never reach the owner's phone. */
export function stored<C extends CollectionName>(name: C, fields: Fields<C>): DocumentData {
  const touched = SYNCED_BY_CHANGE.includes(name) && { updatedAt: FieldValue.serverTimestamp() };
  return { ...toStored(fields), ...touched };
}

export async function read<C extends CollectionName>(
  deps: Database,
  name: C,
  id: string,
  tx?: Transaction,
): Promise<RecordOf<C> | null> {
  const ref = refOf(deps, name, id);
  return parseRecord(name, await (tx ? tx.get(ref) : ref.get()));
}

/** Another owner's record counts as one that does not exist. */
export function ifOwnedBy<R extends object>(uid: string, record: R | null): R | null {
  return record && 'ownerId' in record && record.ownerId === uid ? record : null;
}

export function notFound(): Refusal {
  return new Refusal('not-found', 'That is no longer in your account.');
}

export async function readOwned<C extends CollectionName>(
  deps: Database,
  uid: string,
  name: C,
  id: string,
  tx?: Transaction,
): Promise<RecordOf<C>> {
  const record = ifOwnedBy(uid, await read(deps, name, id, tx));
  if (!record) throw notFound();
  return record;
}

/** A malformed document is logged and passed over, so that it holds up no other. */
export function parseAll<C extends CollectionName>(
  { log }: Database,
  name: C,
  documents: readonly DocumentSnapshot[],
): RecordOf<C>[] {
  return documents.flatMap((document) => {
    try {
      const record = parseRecord(name, document);
      return record ? [record] : [];
    } catch {
      log.error('record.malformed', { collection: name, id: document.id });
      return [];
    }
  });
}

export async function readQuery<C extends CollectionName>(
  deps: Database,
  name: C,
  query: Query,
  tx?: Transaction,
): Promise<RecordOf<C>[]> {
  return parseAll(deps, name, (await (tx ? tx.get(query) : query.get())).docs);
}

export function matching({ db }: Pick<Deps, 'db'>, name: CollectionName, lookup: Lookup): Query {
  return Object.entries(lookup).reduce<Query>(
    (query, [field, value]) => query.where(field, '==', value),
    db.collection(name),
  );
}

export function find<C extends CollectionName>(
  deps: Database,
  name: C,
  lookup: Lookup,
  tx?: Transaction,
): Promise<RecordOf<C>[]> {
  return readQuery(deps, name, matching(deps, name, lookup), tx);
}

/** Records whose time `field` has come, oldest first. One whose field is null is never due. */
export function due(
  { db }: Pick<Deps, 'db'>,
  name: CollectionName,
  field: `${string}At`,
  now: number,
): Query {
  return db.collection(name).where(field, '<=', new Date(now)).orderBy(field);
}

/** As `due`, among the records whose other indexed field equals `value`. */
export function dueAmong(
  deps: Pick<Deps, 'db'>,
  query: CompoundQueryName,
  value: string,
  now: number,
): Query {
  const { from, equal, range } = compoundQueries[query];
  return due(deps, from, range, now).where(equal, '==', value);
}

/** Documents whose ids run from `first` to `last`, in order. */
export function idsBetween(
  { db }: Pick<Deps, 'db'>,
  name: CollectionName,
  first: string,
  last: string,
): Query {
  return db.collection(name).orderBy(FieldPath.documentId()).startAt(first).endAt(last);
}
