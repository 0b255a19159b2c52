import type { Query } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';

/** What a commit deletes counts towards its 10 MiB, and a piece of an export is nearly 1 MiB. */
const BATCH = 10;
const PAGE = 50 * BATCH;

/** Deletes whatever a query finds, without reading the contents. */
export async function deleteAll({ db }: Pick<Deps, 'db'>, query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(PAGE).get();
    const commits = [];
    for (let start = 0; start < docs.length; start += BATCH) {
      const batch = db.batch();
      for (const { ref } of docs.slice(start, start + BATCH)) batch.delete(ref);
      commits.push(batch.commit());
    }
    await Promise.all(commits);
    if (docs.length < PAGE) return;
  }
}
