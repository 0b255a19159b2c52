import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/lib/announce';

const TITLE = 'Nothing matches';

export function NothingMatches({ onClear }: { onClear: () => void }): ReactElement {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon="search"
      title={TITLE}
      secondaryAction={{ label: 'Show all', onPress: onClear }}
    />
  );
}
