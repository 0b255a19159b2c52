import { MINUTE } from '@domain/limits';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Chore } from '../../lib/area';
import type { Deps } from '../../lib/deps';
import { due } from '../../lib/records';
import { claim } from './claim';
import { Courier } from './courier';
import type { Queue } from './queue';
import type { Work } from './work';

/** Leaves time for the slowest send before the scheduled Function times out. */
const SWEEP_BUDGET_MS = 7 * MINUTE;
const BEHIND_MS = 5 * MINUTE;
const PAGE = 2_000;
const BATCH = 100;

/** One kind of record that falls due, and what is then done with each. */
export interface Round {
  /** Selects only the field that it is ordered by, since `each` reads the record afresh. */
  query(deps: Deps, now: number): Query;
  only?(document: QueryDocumentSnapshot): boolean;
  each(work: Work, id: string): Promise<void>;
}

/** Goes by cursor, so records that stay due can never crowd out those behind them. */
async function* batches(deps: Deps, now: number, round: Round): AsyncGenerator<{ id: string }[]> {
  const query = round.query(deps, now).limit(PAGE);
  let last: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (last ? query.startAfter(last) : query).get();
    const wanted = docs.filter((document) => round.only?.(document) ?? true);
    while (wanted.length > 0) yield wanted.splice(0, BATCH);
    last = docs[PAGE - 1];
  } while (last);
}

/** A chore that claims each batch of a round while the one before it is being sent. */
export function sweepDue(round: Round): Chore {
  return async (given, now) => {
    const offset = now - given.clock();
    const deps = { ...given, clock: () => given.clock() + offset };
    const courier = new Courier(deps, SWEEP_BUDGET_MS);
    try {
      for await (const batch of batches(deps, now, round)) {
        if (courier.outOfTime) break;
        await courier.commitEach(batch, (work, { id }) => round.each(work, id));
        await courier.catchUp();
      }
    } finally {
      await courier.finish();
    }
    const { lagMs, outOfTime } = courier;
    if (outOfTime || lagMs > BEHIND_MS) deps.log.error('sweep.behind', { lagMs, outOfTime });
  };
}

/** First attempts, retries, follow-ups and lapsed leases are all a `nextAttemptAt` that has come. */
export function sweepQueue(queue: Queue): Chore {
  return sweepDue({
    query: (deps, now) => due(deps, queue.name, 'nextAttemptAt', now).select('nextAttemptAt'),
    each: (work, id) => claim(work, queue, id),
  });
}
