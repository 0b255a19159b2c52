import type { ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { useSyncState } from '@/data/sync/useSyncState';

interface OnceKnownProps {
  name: 'people' | 'groups' | 'memories';
  children?: ReactNode;
}

/** Holds back a claim that there is nothing until this phone has heard from the server. */
export function OnceKnown({ name, children }: OnceKnownProps): ReactNode {
  const { state, retry } = useSyncState(name);
  if (state === 'ready') return children;
  if (state === 'loading') return <Skeleton />;
  if (state === 'failed') return <ErrorState onRetry={retry} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Not on this phone"
      accent="yet"
      message={`Your ${name} will appear once you are online.`}
    />
  );
}
