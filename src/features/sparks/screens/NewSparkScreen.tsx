import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { DAY, limits } from '@domain/limits';
import type { Person } from '@domain/records/person';
import { firstName, listNames } from '@domain/text';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { FormField } from '@/components/FormField';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { RecipientPicker } from '@/data/views/RecipientPicker';
import type { ScreenProps } from '@/lib/routes';
import { spacing, typography } from '@/lib/tokens';
import { Suggestions } from '../components/Suggestions';
import { useNewSpark } from '../hooks/useNewSpark';

function namesOf(people: readonly Person[]): string {
  return listNames(people.map(({ name }) => firstName(name)));
}

export function NewSparkScreen(props: ScreenProps<'NewSpark'>): ReactElement {
  const { navigation } = props;
  const { control, people, unreachable, ...spark } = useNewSpark(props);
  const written = useWatch({ control, name: 'prompt' });
  const reached = namesOf(people.filter((person) => !unreachable.includes(person)));

  const footer = (
    <>
      {spark.error ? (
        <FieldError message={spark.error} />
      ) : (
        <Text variant="caption" tone="quiet" center>
          {`${reached || 'They'} will get a private link, and ${limits.inviteLifeMs / DAY} days to answer.`}
        </Text>
      )}
      <Button label="Send" icon="paper-plane-outline" onPress={spark.send} busy={spark.busy} />
    </>
  );

  return (
    <Screen header={<TopBar title="New request" onClose={navigation.goBack} />} footer={footer}>
      <FormField
        control={control}
        name="prompt"
        label="Your question"
        placeholder="What would you love to know?"
        limit={limits.prompt}
        multiline
        style={styles.spaced}
        inputStyle={styles.prompt}
      />
      <SectionLabel>Ask</SectionLabel>
      <RecipientPicker
        value={spark.audience}
        onChange={spark.setAudience}
        onAddPerson={() => navigation.navigate('PersonEdit', { addTo: 'NewSpark' })}
      />
      <FieldError message={spark.audienceError} />
      {unreachable.length > 0 && (
        <Notice
          message={`This will not reach ${namesOf(unreachable)}. Their profile says why.`}
          style={styles.spaced}
        />
      )}
      <Suggestions people={people} written={written} onChoose={spark.setPrompt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: spacing.sm },
  prompt: { ...typography.serif, minHeight: 120 },
});
