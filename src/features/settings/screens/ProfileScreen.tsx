import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useSession } from '@/data/session/session';
import { OwnerAvatar } from '@/data/views/OwnerAvatar';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';
import { PhotoButtons } from '../components/PhotoButtons';
import { useNameForm } from '../hooks/useNameForm';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { mediaStore } = useServices();
  const { media } = useCapabilities();
  const { email } = useSession();
  const { control, save } = useNameForm();

  return (
    <Screen
      header={<TopBar title="Profile" onBack={() => navigation.goBack()} />}
      footer={<Button label="Save" onPress={save} />}
    >
      <View style={styles.photo}>
        <OwnerAvatar size={104} />
        {media && mediaStore && <PhotoButtons store={mediaStore} />}
      </View>

      <FormField
        control={control}
        name="displayName"
        label="Display name"
        hint="Your name and photo appear on everything you send."
        limit={limits.name}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={save}
      />

      <SectionLabel>Our mail goes to</SectionLabel>
      <Text variant="large" selectable>
        {email ?? 'No address'}
      </Text>
      <Text variant="caption" tone="quiet" style={styles.hint}>
        {email
          ? 'This address comes from your Apple ID. It is never shown to anyone else.'
          : 'Apple gave us none, so we cannot email you. What became of each memory always shows in the app.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { alignItems: 'center', gap: spacing.md, marginTop: spacing.lg, marginBottom: spacing.xl },
  hint: { marginTop: spacing.xs },
});
