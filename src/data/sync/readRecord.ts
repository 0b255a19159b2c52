import {
  parseRecord,
  type CollectionName,
  type RecordOf,
  type StoredDocument,
} from '@domain/collections';

/** Null for a deleted record, and for one that this release cannot read, so that it hides no other. */
export function readRecord<C extends CollectionName>(
  name: C,
  document: StoredDocument,
): RecordOf<C> | null {
  try {
    return parseRecord(name, document);
  } catch {
    return null;
  }
}
