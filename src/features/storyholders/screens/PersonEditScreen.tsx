import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { GroupChoice } from '../components/GroupChoice';
import { PersonFields } from '../components/PersonFields';
import { usePersonForm } from '../hooks/usePersonForm';

export function PersonEditScreen({ navigation, route }: ScreenProps<'PersonEdit'>): ReactElement {
  const { personId, addTo } = route.params ?? {};
  const { control, focus, save } = usePersonForm(personId, (addedPersonId) => {
    if (addTo) navigation.dispatch(StackActions.popTo(addTo, { addedPersonId }, { merge: true }));
    else navigation.goBack();
  });

  return (
    <Screen
      header={
        <TopBar title={personId ? 'Edit person' : 'New person'} onClose={navigation.goBack} />
      }
      footer={<Button label="Save" onPress={save} />}
      contentStyle={styles.form}
    >
      <PersonFields control={control} focus={focus} personId={personId} />
      <GroupChoice control={control} personId={personId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.lg, paddingTop: spacing.sm } });
