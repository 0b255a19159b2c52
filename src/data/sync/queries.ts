import type { CollectionName } from '@domain/collections';
import { compoundQueries, type Lookup } from '@domain/queries';
import {
  collection,
  limit,
  query,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase/firestore';

const changeQueries = {
  memories: compoundQueries.changedMemories,
  people: compoundQueries.changedPeople,
  groups: compoundQueries.changedGroups,
};

export type MirroredName = keyof typeof changeQueries;

export function owned(
  db: Firestore,
  name: CollectionName,
  ownerId: string,
  lookup: Lookup = {},
): Query {
  const filters = Object.entries({ ...lookup, ownerId }).map(([field, value]) =>
    where(field, '==', value),
  );
  return query(collection(db, name), ...filters);
}

export function changedSince(
  db: Firestore,
  name: MirroredName,
  ownerId: string,
  since: number,
): Query {
  return query(owned(db, name, ownerId), where(changeQueries[name].range, '>=', new Date(since)));
}

export function pageOf(all: Query, size: number, after?: DocumentSnapshot): Query {
  return query(all, ...(after ? [startAfter(after)] : []), limit(size));
}
