import { areas } from './areas';
import type { Deps } from './lib/deps';

/** Does all that is due or overdue at `now`. Chores run side by side, and one that fails stops no other. */
export async function sweep(deps: Deps, now: number): Promise<void> {
  const chores = areas.flatMap((area) => Object.entries(area.chores ?? {}));
  await Promise.all(
    chores.map(([chore, run]) =>
      run(deps, now).catch((error: unknown) => deps.log.error('sweep.failed', { chore, error })),
    ),
  );
}
