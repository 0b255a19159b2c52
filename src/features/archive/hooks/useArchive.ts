import { useEffect, useMemo, useState } from 'react';
import type { MemoryView } from '@/data/memories/memoryView';
import { useMemories } from '@/data/memories/useMemories';
import { useDirectory } from '@/data/people/useDirectory';
import { useNow } from '@/lib/useNow';
import {
  filterMemories,
  isFiltered,
  NO_FILTERS,
  splitByTab,
  type ArchiveTab,
  type Filters,
} from '../model/filters';
import { prepareSearch } from '../model/search';
import { byMonth, timeline, toLines, type Layout, type Line } from '../model/sections';
import { useLayouts } from '../store/layouts';

/** The list lays out all that it is given, so it gets a screenful or two and more as it scrolls. */
const FIRST_PAGE = 60;

export interface Archive {
  /** The owner has no memories at all. */
  empty: boolean;
  filters: Filters;
  filtered: boolean;
  changeFilters: (change: Partial<Filters>) => void;
  tab: ArchiveTab;
  setTab: (tab: ArchiveTab) => void;
  /** What passes the filters, under each tab. */
  found: Record<ArchiveTab, readonly MemoryView[]>;
  /** All that need the owner, whatever the filters. */
  needing: readonly MemoryView[];
  layout: Layout;
  switchLayout: () => void;
  lines: readonly Line[];
  showMore: () => void;
  /** When the oldest memory was made. */
  earliest: number;
  now: number;
}

export function useArchive(): Archive {
  const memories = useMemories();
  const directory = useDirectory();
  const now = useNow();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [tab, setTab] = useState<ArchiveTab>('all');
  const [limit, setLimit] = useState(FIRST_PAGE);
  const order = tab === 'waiting' ? 'timeline' : 'months';
  const layout = useLayouts((layouts) => layouts[order]);

  useEffect(() => prepareSearch(memories, directory), [memories, directory]);

  const found = useMemo(
    () => splitByTab(filterMemories(memories, filters, directory)),
    [memories, filters, directory],
  );
  const needing = useMemo(
    () => filterMemories(memories, { ...NO_FILTERS, needsOwner: true }, directory),
    [memories, directory],
  );
  const shown = found[tab];
  const lines = useMemo(
    () =>
      toLines(order === 'timeline' ? timeline(shown, now) : byMonth(shown.slice(0, limit)), layout),
    [shown, order, now, limit, layout],
  );

  return {
    empty: memories.length === 0,
    filters,
    filtered: isFiltered(filters),
    changeFilters(change) {
      setFilters((current) => ({ ...current, ...change }));
      setLimit(FIRST_PAGE);
    },
    tab,
    setTab,
    found,
    needing,
    layout,
    switchLayout: () => void useLayouts.setState({ [order]: layout === 'grid' ? 'list' : 'grid' }),
    lines,
    showMore: () => setLimit(limit < shown.length ? limit * 4 : limit),
    earliest: memories.at(-1)?.createdAt ?? now,
    now,
  };
}
