import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Query } from 'firebase-admin/firestore';
import type { Deps } from '../../lib/deps';
import { requireLiveAccount } from '../../lib/liveAccount';
import { idsBetween, readQuery, refOf, stored } from '../../lib/records';
import { transact } from '../../lib/transact';
import type { ObjectStore } from '../../media/objectStore';
import { deleteAll } from '../deleteAll';

/** Where an export's own files are kept. */
export type Shelf = Pick<ObjectStore, 'write' | 'removeAll'> & {
  read(key: string): Promise<Readable>;
};

/** A Firestore document holds 1 MiB. */
const CHUNK_BYTES = 900_000;

/** A slash cannot be part of a document's id. */
function idOf(key: string): string {
  return key.replaceAll('/', ':');
}

/** Without a media store an export is only words, which Firestore can hold in pieces. */
function firestoreShelf(deps: Deps, ownerId: string): Shelf {
  function under(prefix: string): Query {
    return idsBetween(deps, 'exportChunks', idOf(prefix), `${idOf(prefix)}\uf8ff`);
  }

  return {
    async write(key, body) {
      const whole = await buffer(body);
      for (let start = 0; start < whole.length; start += CHUNK_BYTES) {
        const ref = refOf(deps, 'exportChunks', idOf(`${key}/${String(start).padStart(12, '0')}`));
        const bytes = whole.subarray(start, start + CHUNK_BYTES);
        await transact(deps, async (tx) => {
          await requireLiveAccount(deps, ownerId, tx);
          tx.set(ref, stored('exportChunks', { ownerId, bytes }));
        });
      }
    },
    async read(key) {
      const chunks = await readQuery(deps, 'exportChunks', under(`${key}/`));
      return Readable.from(chunks.map((chunk) => chunk.bytes));
    },
    removeAll: (prefix) => deleteAll(deps, under(prefix)),
  };
}

export function shelfOf(deps: Deps, ownerId: string): Shelf {
  return deps.store ?? firestoreShelf(deps, ownerId);
}

export function exportFolder(job: { ownerId: string; id: string }): string {
  return `${job.ownerId}/exports/${job.id}/`;
}
