import type { ReactElement } from 'react';
import type { MemoryView } from '@/data/memories/memoryView';
import { useDirectory } from '@/data/people/useDirectory';
import { MemoryRow } from '@/data/views/MemoryRow';
import { recipientWords } from '@/data/views/memoryWords';
import { standingOf, standings } from '@/data/views/standing';
import { formatAhead, formatDate, formatDateTime } from '@/lib/dates';
import dayjs from 'dayjs';

/** A waiting memory, with how far off it is. Whatever might hold it up is said in place of that. */
export function TimelineRow({ memory, now }: { memory: MemoryView; now: number }): ReactElement {
  const directory = useDirectory();
  const standing = standingOf(memory);
  const { sendAt } = memory;
  if (sendAt === null || memory.sendsOnArrival) {
    return <MemoryRow memory={memory} value={standing === standings.held ? null : undefined} />;
  }
  const when = dayjs(sendAt).isSame(now, 'year')
    ? formatDateTime(sendAt, now)
    : formatDate(sendAt, now);
  return (
    <MemoryRow
      memory={memory}
      subtitle={`${recipientWords(memory, directory)} · ${when}`}
      value={standing === standings.scheduled ? formatAhead(sendAt, now) : undefined}
    />
  );
}
