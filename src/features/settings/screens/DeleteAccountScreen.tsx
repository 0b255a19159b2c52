import { DELETE_WORD } from '@domain/calls/account';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { TopBar } from '@/components/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { Facts, type Fact } from '../components/Facts';
import { Intro } from '../components/Intro';
import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { useOnPhoneCount } from '../hooks/useOnPhoneCount';
import { onPhoneLine } from '../wording';

const LOSSES: Fact[] = [
  {
    icon: 'albums-outline',
    title: 'Every memory, person and Spark',
    text: 'With their files and answers, and your profile.',
  },
  {
    icon: 'link-outline',
    title: 'Every link, at once',
    text: 'An export’s link stops too, so download it first. Copies that people have kept stay theirs.',
  },
];

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { undelivered, typed, setTyped, confirmed, busy, error, deleteAccount } =
    useDeleteAccount();
  const onPhone = onPhoneLine(useOnPhoneCount());

  return (
    <Screen
      header={<TopBar title="Delete account" onBack={() => navigation.goBack()} />}
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          <Button
            label="Delete my account"
            variant="danger"
            disabled={!confirmed}
            busy={busy}
            onPress={() => void deleteAccount()}
          />
        </>
      }
    >
      <View style={styles.top}>
        <Intro
          title="This cannot be"
          accent="undone"
          message="Every device is signed out, and all that you have in Tillthen is erased."
        />
        {undelivered && (
          <Notice
            icon="time-outline"
            title={undelivered}
            message="Nothing more is sent, and nobody is told."
          />
        )}
        {onPhone && (
          <Notice
            icon="phone-portrait-outline"
            message={`${onPhone} What is only on this phone is erased too, and no export holds it.`}
          />
        )}
        <Button
          label="Export everything first"
          icon="download-outline"
          variant="outline"
          onPress={() => navigation.navigate('Export')}
        />
      </View>
      <Facts label="What will go" facts={LOSSES} />
      <TextField
        label={`Type ${DELETE_WORD} to confirm`}
        placeholder={DELETE_WORD}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        style={styles.confirmation}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.lg },
  confirmation: { marginTop: spacing.md },
});
