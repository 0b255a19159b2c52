import { plural } from '@domain/text';
import type { ComponentProps, ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import type { Archive } from '../hooks/useArchive';
import { NO_FILTERS, type ArchiveTab } from '../model/filters';

const emptyTabs: Record<Exclude<ArchiveTab, 'all'>, ComponentProps<typeof EmptyState>> = {
  waiting: {
    icon: 'hourglass-outline',
    title: 'Nothing is',
    accent: 'waiting',
    message: 'Give a memory a date or a milestone, and it waits here till then.',
  },
  sent: {
    icon: 'paper-plane-outline',
    title: 'Nothing sent',
    accent: 'yet',
    message: 'Once a memory has gone out, you can see here whether it was opened.',
  },
  drafts: {
    icon: 'create-outline',
    title: 'No',
    accent: 'drafts',
    message: 'Whatever you start and leave for later is kept here.',
  },
};

/** What stands in place of the list when the archive has memories, but none under this view. */
export function NothingShown({
  archive,
  onCapture,
}: {
  archive: Archive;
  onCapture: () => void;
}): ReactElement {
  const { tab, filtered, found, setTab, changeFilters } = archive;
  if (!filtered && tab !== 'all')
    return (
      <EmptyState {...emptyTabs[tab]} action={{ label: 'Make a memory', onPress: onCapture }} />
    );
  const elsewhere = found.all.length;
  return (
    <EmptyState
      icon="search-outline"
      title="Nothing matches"
      message={
        elsewhere > 0 ? 'There is no match under this tab.' : 'Try fewer words, or fewer filters.'
      }
      action={
        elsewhere > 0
          ? {
              label: `See ${plural(elsewhere, 'match', 'matches')} in All`,
              onPress: () => setTab('all'),
            }
          : { label: 'Show everything', onPress: () => changeFilters(NO_FILTERS) }
      }
    />
  );
}
