import type { Deps } from '../lib/deps';
import { claim } from './dispatch/claim';
import { Courier } from './dispatch/courier';
import { noticeQueue } from './notices';

/** Sends queued notices without waiting for the sweep. It never rejects: the sweep takes the rest. */
export async function dispatchNotices(deps: Deps, ids: readonly string[]): Promise<void> {
  const courier = new Courier(deps);
  await courier.commitEach(
    [...new Set(ids)].map((id) => ({ id })),
    (work, { id }) => claim(work, noticeQueue, id),
  );
  await courier.finish();
}
