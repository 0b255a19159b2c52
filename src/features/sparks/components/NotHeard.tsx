import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { useOnline } from '@/lib/network';
import type { Requests } from '../hooks/useRequests';

/** Stands in for requests that this phone has yet to hear of. */
export function NotHeard({ failed, retry }: Omit<Requests, 'requests'>): ReactElement {
  if (useOnline()) return failed ? <ErrorState onRetry={retry} /> : <Skeleton count={3} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not on this phone"
      accent="yet"
      message="Your requests will appear once you are online."
    />
  );
}
