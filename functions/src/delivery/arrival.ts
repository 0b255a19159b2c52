import type { Deps } from '../lib/deps';
import { commitAndSend } from './dispatch/courier';
import { noteMissedTime, release } from './release';

/** Sends a memory that was waiting only for its file. If this never runs, the next sweep does it. */
export async function mediaArrived(deps: Deps, memoryId: string): Promise<void> {
  await commitAndSend(deps, async (work) => {
    const memory = await work.read('memories', memoryId);
    if (memory) noteMissedTime(work, memory);
    await release(work, memoryId);
  });
}
