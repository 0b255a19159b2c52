import { sweepDue } from '../delivery/dispatch/sweepDue';
import type { Chore } from '../lib/area';
import { due } from '../lib/records';

export function eraseExpired(name: 'previews' | 'pushRequests'): Chore {
  return sweepDue({
    query: (deps, now) => due(deps, name, 'expiresAt', now).select('expiresAt'),
    async each(work, id) {
      const record = await work.read(name, id);
      if (record && record.expiresAt <= work.now) work.remove(name, id);
    },
  });
}
