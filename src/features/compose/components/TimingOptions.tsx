import { cleanLine } from '@domain/text';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { OptionCard } from '@/components/OptionCard';
import type { Route } from '@/data/people/useRoutes';
import { formatDateTime } from '@/lib/dates';
import type { TimingFields, TimingForm } from '../hooks/useTimingForm';
import { dateShortcuts, milestoneSuggestions } from '../timing/suggestions';
import { ChipRow } from './ChipRow';
import { MilestoneFields } from './MilestoneFields';
import { SendAtField } from './SendAtField';

interface TimingOptionsProps {
  when: TimingForm;
  routes: readonly Route[];
  offerNow?: boolean;
}

function milestoneSummary({ label, milestoneAt }: TimingFields): string {
  if (!cleanLine(label)) return 'A birthday, a wedding, a day to come';
  return `${cleanLine(label)} · ${milestoneAt === null ? 'no date yet' : formatDateTime(milestoneAt)}`;
}

export function TimingOptions({ when, routes, offerNow }: TimingOptionsProps): ReactElement {
  const { fields, change, errors } = when;
  const [now] = useState(() => Date.now());
  const people = routes.map(({ person }) => person);
  const option = (mode: TimingFields['mode']): { selected: boolean; onPress: () => void } => ({
    selected: fields.mode === mode,
    onPress: () => change({ mode }),
  });

  return (
    <View role="radiogroup" aria-label="When" style={styles.options}>
      {offerNow && (
        <OptionCard
          icon="paper-plane-outline"
          title="Now"
          subtitle="As soon as you send it"
          {...option('now')}
        />
      )}
      <OptionCard
        icon="calendar-outline"
        title="On a date"
        subtitle={
          fields.mode === 'date' ? formatDateTime(fields.dateAt) : 'Tomorrow, or years from now'
        }
        {...option('date')}
      >
        <SendAtField
          value={fields.dateAt}
          onChange={(dateAt) => change({ dateAt })}
          error={errors.date}
        />
        <ChipRow>
          {dateShortcuts(people, now).map(({ label, sendAt }, index) => (
            <Chip
              key={index}
              label={label}
              selected={sendAt === fields.dateAt}
              onPress={() => change({ dateAt: sendAt })}
            />
          ))}
        </ChipRow>
      </OptionCard>
      <OptionCard
        icon="flag-outline"
        title="On a milestone"
        subtitle={milestoneSummary(fields)}
        {...option('milestone')}
      >
        <MilestoneFields when={when} suggestions={milestoneSuggestions(people, now)} />
      </OptionCard>
    </View>
  );
}

const styles = StyleSheet.create({ options: { gap: 10 } });
