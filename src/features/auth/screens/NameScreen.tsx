import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useSession } from '@/data/session/session';
import { fonts, spacing } from '@/lib/tokens';
import { useNameForm } from '../hooks/useNameForm';

/** Shown once, where Apple gave no name. */
export function NameScreen(): ReactElement {
  const { control, save } = useNameForm();
  const { signOut } = useSession();
  return (
    <Screen contentStyle={styles.content} footer={<Button label="Continue" onPress={save} />}>
      <View style={styles.top}>
        <Wordmark />
        <Button label="Sign out" variant="quiet" onPress={() => void signOut()} />
      </View>
      <Text variant="hero" heading={1}>
        What do they{'\n'}
        <Text variant="hero" style={styles.accent}>
          call you?
        </Text>
      </Text>
      <Text variant="large" tone="quiet">
        Every memory you send arrives with this name. You can change it in Settings.
      </Text>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        limit={limits.name}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={save}
        style={styles.field}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.xl,
  },
  accent: { fontFamily: fonts.serifItalic, fontSize: 35 },
  field: { marginTop: spacing.md },
});
