import type { CollectionName, RecordOf } from '@domain/collections';
import { instant } from '@domain/records/fields';
import type { DocumentData } from 'firebase-admin/firestore';
import type { Deps } from '../../lib/deps';
import { parseAll } from '../../lib/records';
import { unpreparedFiles, type UnpreparedFile } from '../../media/ownedFiles';
import { heldBy, heldCollections, holdings } from '../holdings';

export type ExportedRecord = { id: string } & Record<string, unknown>;

/** An account at one moment. */
export interface Snapshot {
  /** Every record in the form that is exported, one that no longer reads as its kind too. */
  exported: Map<CollectionName, ExportedRecord[]>;
  all<C extends CollectionName>(name: C): RecordOf<C>[];
  unprepared: Map<string, UnpreparedFile>;
}

function exportedValue(field: string, value: unknown): unknown {
  const at = field.endsWith('At') && value ? instant.safeParse(value).data : undefined;
  return at === undefined ? (value ?? null) : new Date(at).toJSON();
}

function exportedForm(name: CollectionName, id: string, fields: DocumentData): ExportedRecord {
  const entries = holdings[name].exported.map(
    (field) => [field, exportedValue(field, fields[field])] as const,
  );
  return { id, ...Object.fromEntries(entries) };
}

export async function takeSnapshot(deps: Deps, uid: string): Promise<Snapshot> {
  const names = heldCollections.filter((name) => holdings[name].exported.length);
  const found = await deps.db.runTransaction(
    (tx) =>
      Promise.all(
        names.map(async (name) => [name, await tx.get(heldBy(deps, uid, name))] as const),
      ),
    { readOnly: true },
  );

  const exported: Snapshot['exported'] = new Map();
  const parsed = new Map<CollectionName, unknown[]>();
  for (const [name, { docs }] of found) {
    const records = new Map(parseAll(deps, name, docs).map((record) => [record.id, record]));
    parsed.set(name, [...records.values()]);
    exported.set(
      name,
      docs
        .filter((doc) => doc.get('deleted') !== true)
        .map((doc) => exportedForm(name, doc.id, records.get(doc.id) ?? doc.data())),
    );
  }
  return {
    exported,
    all: <C extends CollectionName>(name: C) => (parsed.get(name) ?? []) as RecordOf<C>[],
    unprepared: await unpreparedFiles(deps, uid),
  };
}
