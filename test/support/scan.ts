import type { Firestore } from 'firebase-admin/firestore';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

/** Every document that Firestore holds, as its path and contents, whatever the collection. */
export async function allDocuments(db: Firestore) {
  const found = await Promise.all(
    (await db.listCollections()).map((collection) => collection.get()),
  );
  return found.flatMap(({ docs }) =>
    docs.map((doc) => `${doc.ref.path} ${JSON.stringify(doc.data())}`),
  );
}

/** Every file of a folder store: objects, parts of uploads and half-written ones. */
export async function allFiles(storeFolder: string) {
  const entries = await readdir(storeFolder, { recursive: true, withFileTypes: true }).catch(
    () => [],
  );
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(storeFolder, path.join(entry.parentPath, entry.name)))
    .sort();
}
