import type { Transaction } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import type { Deps } from './deps';

const CLOSED = /transaction is invalid or closed/i;

/**
 * Runs a transaction. The SDK repeats a read that waited too long for a lock, finds its transaction
 * closed by then, and gives up, though starting again is as safe as after any other conflict.
 */
export function transact<T>(
  { db }: Pick<Deps, 'db'>,
  change: (tx: Transaction) => Promise<T>,
): Promise<T> {
  return pRetry(() => db.runTransaction(change), {
    retries: 2,
    minTimeout: 100,
    randomize: true,
    shouldRetry: ({ error }) => CLOSED.test(error.message),
  });
}
