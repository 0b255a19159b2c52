import { formatLongDate } from '@domain/format';
import type { Memory } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/lib/announce';
import { formatAhead, formatTime } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import { useNow } from '@/lib/useNow';

function outlookOf(
  { status, sendAt, milestoneLabel, sendsOnArrival }: Memory,
  now: number,
): [label: string, headline: string | null, detail: string] {
  if (status === 'cancelled')
    return ['Cancelled', null, 'It will not go out. It is kept here, and you can use it again.'];
  if (status === 'draft')
    return [
      'Draft',
      null,
      'Only you can see it. It stays here until you choose who gets it, and when.',
    ];
  if (sendsOnArrival) return ['On its way', null, 'It goes out as soon as it has uploaded.'];
  if (sendAt === null)
    return ['Held for', milestoneLabel, 'No date yet. It stays here until you send it.'];
  const time = `at ${formatTime(sendAt)}, ${formatAhead(sendAt, now)}.`;
  return milestoneLabel
    ? ['Scheduled for', milestoneLabel, `It goes out on ${formatLongDate(sendAt)} ${time}`]
    : ['Scheduled for', formatLongDate(sendAt), `It goes out ${time}`];
}

/** What lies ahead for a memory that has not been sent. */
export function Outlook({ memory }: { memory: Memory }): ReactElement {
  const [label, headline, detail] = outlookOf(memory, useNow());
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
