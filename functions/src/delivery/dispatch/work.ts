import { collections, parseRecord, type CollectionName, type RecordOf } from '@domain/collections';
import { id as idSchema } from '@domain/records/fields';
import {
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pRetry from 'p-retry';
import type { Deps } from '../../lib/deps';
import { refOf, stored } from '../../lib/records';
import type { Claim } from './queue';

interface Entry {
  name: CollectionName;
  ref: DocumentReference;
  loaded?: Promise<void>;
  snapshot?: DocumentSnapshot;
  /** With this work's changes applied. Undefined until it is first looked at. */
  record?: object | null;
  changes?: object;
}

/**
 * An optimistic transaction. Reads asked for in one turn share a round trip, so code written for
 * one record runs on a hundred at the cost of one. It reads its own writes, takes no locks, and
 * commits only if no record that it changes was changed by anyone else meanwhile.
 */
export class Work {
  readonly deps: Deps;
  readonly now: number;
  /** The messages that may leave once this has committed. */
  readonly claims: Claim[] = [];
  private readonly entries = new Map<string, Entry>();
  private trip: { entries: Entry[]; done: Promise<void> } | null = null;

  constructor(deps: Deps) {
    this.deps = deps;
    this.now = deps.clock();
  }

  async read<C extends CollectionName>(name: C, id: string): Promise<RecordOf<C> | null> {
    // The rules cannot look inside a list, so an id taken from one may be anything.
    if (!idSchema.safeParse(id).success) return null;
    const entry = this.entry(name, id);
    if (entry.record === undefined) await (entry.loaded ??= this.load(entry));
    return this.latest(name, id);
  }

  /** A record already read, as it is this instant: for a change that builds on its old value. */
  latest<C extends CollectionName>(name: C, id: string): RecordOf<C> | null {
    const entry = this.entry(name, id);
    if (entry.record === undefined) {
      if (!entry.snapshot) throw new Error(`A record of ${name} was used before it was read`);
      entry.record = parseRecord(name, entry.snapshot);
    }
    return entry.record as RecordOf<C> | null;
  }

  create<C extends CollectionName>(name: C, id: string, fields: Partial<RecordOf<C>>): void {
    const entry = this.entry(name, id);
    entry.record = collections[name].parse({ ...fields, id });
    entry.changes = fields;
  }

  update<C extends CollectionName>(name: C, id: string, fields: Partial<RecordOf<C>>): void {
    const entry = this.entry(name, id);
    entry.record = { ...this.latest(name, id), ...fields };
    entry.changes = { ...entry.changes, ...fields };
  }

  remove(name: CollectionName, id: string): void {
    Object.assign(this.entry(name, id), { record: null, changes: {} });
  }

  async commit(): Promise<void> {
    const changed = [...this.entries.values()].filter((entry) => entry.changes);
    if (changed.length === 0) return;
    const batch = this.deps.db.batch();
    for (const { name, ref, snapshot, record, changes = {} } of changed) {
      const lastUpdateTime = snapshot?.updateTime;
      if (!record) batch.delete(ref, lastUpdateTime && { lastUpdateTime });
      else if (lastUpdateTime) batch.update(ref, stored(name, changes), { lastUpdateTime });
      else batch.create(ref, stored(name, changes));
    }
    await batch.commit();
  }

  private entry(name: CollectionName, id: string): Entry {
    const path = `${name}/${id}`;
    const entry = this.entries.get(path) ?? { name, ref: refOf(this.deps, name, id) };
    this.entries.set(path, entry);
    return entry;
  }

  private load(entry: Entry): Promise<void> {
    entry.snapshot = this.deps.readAhead?.get(entry.ref.path);
    if (this.deps.readAhead?.delete(entry.ref.path)) return Promise.resolve();
    if (!this.trip) {
      const entries: Entry[] = [];
      this.trip = { entries, done: nextTurn().then(() => this.fetch(entries)) };
    }
    this.trip.entries.push(entry);
    return this.trip.done;
  }

  private async fetch(entries: Entry[]): Promise<void> {
    this.trip = null;
    const snapshots = await this.deps.db.getAll(...entries.map((entry) => entry.ref));
    for (const [index, entry] of entries.entries()) entry.snapshot = snapshots[index];
  }
}

const CONFLICTS: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/**
 * Runs `change` and commits it, from fresh reads each time that another writer got in first.
 * `meanwhile` is called as each commit sets out, with whether it turns out to be stored.
 */
export function atomically(
  deps: Deps,
  change: (work: Work) => Promise<unknown>,
  meanwhile?: (work: Work, stored: Promise<boolean>) => void,
): Promise<Work> {
  return pRetry(
    async () => {
      const work = new Work(deps);
      await change(work);
      const commit = work.commit();
      meanwhile?.(
        work,
        commit.then(
          () => true,
          () => false,
        ),
      );
      await commit;
      return work;
    },
    {
      retries: 12,
      minTimeout: 10,
      maxTimeout: 2_000,
      randomize: true,
      shouldRetry: ({ error }) => 'code' in error && CONFLICTS.includes(error.code),
    },
  );
}
