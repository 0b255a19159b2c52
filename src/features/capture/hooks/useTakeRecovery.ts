import { useEffect } from 'react';
import { showToast } from '@/components/Toast';
import { recoverTakes } from '../api/takes';
import { useTakeDeps } from './useTakeDeps';

const KEPT = 'Tillthen closed while you were recording. What it had is in your drafts.';
const LOST = 'Tillthen closed while you were recording, and that take could not be saved.';

/** Mount it once for a signed-in account. */
export function useTakeRecovery(): void {
  const deps = useTakeDeps();
  useEffect(() => {
    recoverTakes(deps).then(
      ({ kept, lost }) => {
        if (lost) showToast(LOST, 'error');
        else if (kept) showToast(KEPT);
      },
      // The next launch looks again.
      () => undefined,
    );
  }, [deps]);
}
