import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { useSyncState } from '@/data/sync/useSyncState';
import { TabHeader } from '@/data/views/TabHeader';

/** An archive that has not loaded must never pass for an empty one. */
export function EmptyArchive({ onCapture }: { onCapture: () => void }): ReactElement {
  const { state, retry } = useSyncState('memories');
  return (
    <Screen edges={['top']} padded={state === 'loading'} header={<TabHeader title="Archive" />}>
      {state === 'loading' && <Skeleton variant="grid" label="Loading your memories" />}
      {state === 'failed' && <ErrorState title="Your memories did not load" onRetry={retry} />}
      {state === 'offline' && (
        <EmptyState
          icon="cloud-offline-outline"
          title="Not on this phone"
          accent="yet"
          message="Your memories appear once you are online. You can make a new one meanwhile."
        />
      )}
      {state === 'ready' && (
        <EmptyState
          icon="mic-outline"
          title="Nothing here"
          accent="yet"
          message="A story, a photo, a few words for later. Take as long as you like."
          action={{ label: 'Make your first memory', onPress: onCapture }}
        />
      )}
    </Screen>
  );
}
