import type { Capabilities } from '@domain/calls';
import { HOUR } from '@domain/limits';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { KEPT } from '@/lib/queryClient';
import { useServices } from '@/services/services';

/** Until the server has once been heard, nothing is ruled out here: it refuses what it cannot do. */
const UNHEARD: Capabilities = { sms: true, push: true, media: true, pagesUrl: '' };

/** What this deployment can send, and the base address of its links. */
export function useCapabilities(): Capabilities {
  const { backend, mediaStore } = useServices();
  const { data = UNHEARD } = useQuery({
    queryKey: [KEPT, 'capabilities'],
    queryFn: () => backend.call('capabilities', {}),
    staleTime: HOUR,
  });
  return useMemo(() => ({ ...data, media: data.media && mediaStore !== null }), [data, mediaStore]);
}
