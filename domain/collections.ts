import type { z } from 'zod';
import { accountSchema } from './records/account';
import { appleCollections } from './records/apple';
import { deliveryCollections } from './records/delivery';
import { exportCollections } from './records/exportJob';
import { memorySchema } from './records/memory';
import { pageCollections } from './records/page';
import { groupSchema, personSchema } from './records/person';
import { sparkCollections } from './records/spark';
import { uploadCollections } from './records/upload';
import { userSchema } from './records/user';

/** Every Firestore collection. `users` and `accounts` are keyed by uid; the rest have `ownerId`. */
export const collections = {
  users: userSchema,
  accounts: accountSchema,
  people: personSchema,
  groups: groupSchema,
  memories: memorySchema,
  ...deliveryCollections,
  ...sparkCollections,
  ...uploadCollections,
  ...pageCollections,
  ...exportCollections,
  ...appleCollections,
};

export type CollectionName = keyof typeof collections;
export type RecordOf<C extends CollectionName> = z.infer<(typeof collections)[C]>;

/** The part of a document snapshot that the app's SDK and the server's have in common. */
export interface StoredDocument {
  id: string;
  data(): Record<string, unknown> | undefined;
}

/** The record in a document, or null where it is missing or deleted. Throws on a malformed one. */
export function parseRecord<C extends CollectionName>(
  name: C,
  document: StoredDocument,
): RecordOf<C> | null {
  const fields = document.data();
  if (!fields || fields.deleted === true) return null;
  return collections[name].parse({ ...fields, id: document.id }) as RecordOf<C>;
}
