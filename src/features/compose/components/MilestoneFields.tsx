import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { TextField } from '@/components/TextField';
import type { TimingForm } from '../hooks/useTimingForm';
import { tomorrowMorning, type Suggestion } from '../timing/suggestions';
import { ChipRow } from './ChipRow';
import { SendAtField } from './SendAtField';

interface MilestoneFieldsProps {
  when: TimingForm;
  suggestions: readonly Suggestion<number | null>[];
}

export function MilestoneFields({
  when: { fields, change, errors },
  suggestions,
}: MilestoneFieldsProps): ReactElement {
  const { milestoneAt } = fields;
  // A date that came with a suggestion goes with it; one that the owner chose stays.
  const ownDate = suggestions.some(({ sendAt }) => sendAt === milestoneAt) ? null : milestoneAt;
  return (
    <>
      <TextField
        label="Milestone"
        hideLabel
        placeholder="Name the milestone"
        value={fields.label}
        onChangeText={(label) => change({ label })}
        limit={limits.milestoneLabel}
        error={errors.label}
      />
      <ChipRow>
        {suggestions.map(({ label, sendAt }) => (
          <Chip
            key={label}
            label={label}
            selected={label === fields.label}
            onPress={() => change({ label, milestoneAt: sendAt ?? ownDate })}
          />
        ))}
      </ChipRow>
      {milestoneAt !== null && (
        <SendAtField
          value={milestoneAt}
          onChange={(at) => change({ milestoneAt: at })}
          error={errors.date}
        />
      )}
      <Button
        variant="quiet"
        size="small"
        icon={milestoneAt === null ? 'calendar-outline' : 'close'}
        label={milestoneAt === null ? 'Add a date' : 'Remove the date'}
        onPress={() =>
          change({ milestoneAt: milestoneAt === null ? tomorrowMorning(Date.now()) : null })
        }
        style={styles.toggle}
      />
    </>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start' } });
