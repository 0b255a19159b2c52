import { useMemo } from 'react';
import { useSession } from '@/data/session/session';
import { useServices } from '@/services/services';
import type { TakeDeps } from '../api/takes';

export function useTakeDeps(): TakeDeps {
  const { files, mediaTools, system } = useServices();
  const { uid, outbox } = useSession();
  return useMemo(
    () => ({ files, mediaTools, system, uid, outbox }),
    [files, mediaTools, system, uid, outbox],
  );
}
