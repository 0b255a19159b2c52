import { collections, type CollectionName, type RecordOf } from '@domain/collections';
import { randomUUID } from 'node:crypto';

import type { Deps } from '../../functions/src/lib/deps';
import { refOf, stored } from '../../functions/src/lib/records';
import type { ObjectStore } from '../../functions/src/media/objectStore';

export type SeedDeps = Pick<Deps, 'db' | 'clock'> & { store: ObjectStore };

/** One owner's records, gathered so that they appear together or not at all. */
export interface Seeding {
  ownerId: string;
  now: number;
  store: ObjectStore;
  add: <C extends CollectionName>(name: C, fields: Partial<RecordOf<C>>) => RecordOf<C>;
  /** Half past six in the evening, so many days back. */
  evening: (daysAgo: number) => number;
  commit: () => Promise<void>;
}

export function beginSeeding(deps: SeedDeps, ownerId: string): Seeding {
  const batch = deps.db.batch();
  const now = deps.clock();
  let storedBytes = 0;

  function add<C extends CollectionName>(name: C, fields: Partial<RecordOf<C>>): RecordOf<C> {
    const record = collections[name].parse({ id: randomUUID(), ownerId, ...fields });
    if ('chargedBytes' in record) storedBytes += record.chargedBytes;
    batch.set(refOf(deps, name, record.id), stored(name, record as RecordOf<C>));
    return record as RecordOf<C>;
  }

  function evening(daysAgo: number): number {
    const day = new Date(now);
    day.setDate(day.getDate() - daysAgo);
    return day.setHours(18, 30, 0, 0);
  }

  async function commit(): Promise<void> {
    batch.set(refOf(deps, 'accounts', ownerId), { storedBytes }, { merge: true });
    await batch.commit();
  }

  return { ownerId, now, store: deps.store, add, evening, commit };
}
