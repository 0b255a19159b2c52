import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GROUP_IS_FULL } from '@domain/contacts/forms';
import { limits } from '@domain/limits';
import type { Group } from '@domain/records/person';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useDirectory } from '@/data/people/useDirectory';
import { spacing } from '@/lib/tokens';
import type { PersonControl } from '../hooks/usePersonForm';

interface GroupChoiceProps {
  control: PersonControl;
  personId?: string;
}

export function GroupChoice({ control, personId }: GroupChoiceProps): ReactElement {
  const { groups } = useDirectory();
  const { value, onChange } = useController({ control, name: 'groupIds' }).field;

  function toggle({ id, memberIds }: Group): void {
    const others = memberIds.filter((memberId) => memberId !== personId);
    if (value.includes(id)) onChange(value.filter((groupId) => groupId !== id));
    else if (others.length >= limits.recipients) showToast(GROUP_IS_FULL, 'error');
    else onChange([...value, id]);
  }

  return (
    <View style={styles.field}>
      <Text variant="label" tone="quiet" heading={2}>
        Groups
      </Text>
      {groups.length === 0 && (
        <Text variant="caption" tone="quiet">
          None yet. You can make one under Storyholders.
        </Text>
      )}
      <View style={styles.chips}>
        {groups.map((group) => (
          <Chip
            key={group.id}
            role="checkbox"
            label={group.name}
            icon={value.includes(group.id) ? 'checkmark' : 'add'}
            selected={value.includes(group.id)}
            onPress={() => toggle(group)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
