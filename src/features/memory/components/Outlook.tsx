import { formatLongDate } from '@domain/format';
import { isWhole } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import type { MemoryView } from '@/data/memories/memoryView';
import type { Route } from '@/data/people/useRoutes';
import { useAnnouncement } from '@/lib/announce';
import { formatAhead, formatTime } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { useNow } from '@/lib/useNow';

function outlookOf(
  memory: MemoryView,
  reachesAnyone: boolean,
  now: number,
): [label: string, headline: string | null, detail: string] {
  const { status, sendAt, milestoneLabel, sendsOnArrival, mediaProblem, pending } = memory;
  if (status === 'cancelled')
    return ['Cancelled', null, 'It will not go out. It is kept here, and you can use it again.'];
  if (status === 'draft')
    return [
      'Draft',
      null,
      'Only you can see it. It stays here until you choose who gets it, and when.',
    ];
  if (mediaProblem) return ['Not sent', null, 'It cannot go out unless its file goes through.'];
  if (sendsOnArrival)
    return [
      pending?.paused ? 'Not sent yet' : 'On its way',
      null,
      'It goes out as soon as it has uploaded.',
    ];
  if (sendAt === null)
    return ['Held for', milestoneLabel, 'No date yet. It stays here until you send it.'];
  if (sendAt <= now && (!isWhole(memory) || pending?.waiting))
    return [
      'Was due on',
      formatLongDate(sendAt),
      'Its time has passed, so it goes out as soon as it has uploaded.',
    ];
  if (!reachesAnyone)
    return ['Scheduled for', formatLongDate(sendAt), 'As things stand, it would reach no one.'];
  const time = `at ${formatTime(sendAt)}, ${formatAhead(sendAt, now)}.`;
  return milestoneLabel
    ? ['Scheduled for', milestoneLabel, `It goes out on ${formatLongDate(sendAt)} ${time}`]
    : ['Scheduled for', formatLongDate(sendAt), `It goes out ${time}`];
}

/** What lies ahead for a memory that has not been sent. */
export function Outlook({
  memory,
  routes,
}: {
  memory: MemoryView;
  routes: readonly Route[];
}): ReactElement {
  const [label, headline, detail] = outlookOf(
    memory,
    routes.some(({ channel }) => channel),
    useNow(),
  );
  useAnnouncement(`${label} ${headline ?? ''}`);
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      {headline ? (
        <Text variant="accent" style={styles.headline}>
          {headline}
        </Text>
      ) : null}
      <Text tone="quiet">{detail}</Text>
    </>
  );
}

const styles = StyleSheet.create({ headline: { marginBottom: spacing.xs } });
