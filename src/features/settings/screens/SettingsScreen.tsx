import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { Segmented } from '@/components/Segmented';
import { Spinner } from '@/components/Spinner';
import { SwitchRow } from '@/components/SwitchRow';
import { TopBar } from '@/components/TopBar';
import { useProfile } from '@/data/profile/useProfile';
import { useOutbox } from '@/data/session/session';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { Colophon } from '../components/Colophon';
import { LinkLifeRow } from '../components/LinkLifeRow';
import { ProfileCard } from '../components/ProfileCard';
import { useExportJob } from '../hooks/useExportJob';
import { useSignOut } from '../hooks/useSignOut';
import { exportStanding } from '../wording';

const THEMES = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const profile = useProfile();
  const outbox = useOutbox();
  const signOut = useSignOut();
  const { job } = useExportJob();

  return (
    <Screen header={<TopBar title="Settings" onBack={() => navigation.goBack()} />}>
      <ProfileCard name={profile.displayName} onPress={() => navigation.navigate('Profile')} />

      <SectionLabel>Appearance</SectionLabel>
      <Segmented
        label="Appearance"
        options={THEMES}
        value={profile.theme}
        onChange={(theme) => outbox.changeProfile({ theme })}
      />

      <SectionLabel style={styles.overRows}>Notifications</SectionLabel>
      <SwitchRow
        icon="mail-open-outline"
        title="When a memory is opened"
        value={profile.notifyOpened}
        onChange={(notifyOpened) => outbox.changeProfile({ notifyOpened })}
      />
      <SwitchRow
        icon="sparkles-outline"
        title="When a Spark is answered"
        value={profile.notifySparkAnswer}
        onChange={(notifySparkAnswer) => outbox.changeProfile({ notifySparkAnswer })}
      />

      <SectionLabel style={styles.overRows}>Privacy and security</SectionLabel>
      <LinkLifeRow
        days={profile.defaultLinkDays}
        onChange={(defaultLinkDays) => outbox.changeProfile({ defaultLinkDays })}
      />
      <Row
        icon="lock-closed-outline"
        title="Who can see what"
        onPress={() => navigation.navigate('Privacy')}
      />
      <Row
        icon="phone-portrait-outline"
        title="Sign out of all devices"
        mark={signOut.busy && <Spinner />}
        disabled={signOut.busy}
        onPress={() => void signOut.everywhere()}
      />

      <SectionLabel style={styles.overRows}>Your data</SectionLabel>
      <Row
        icon="download-outline"
        title="Export everything"
        value={job && exportStanding(job)}
        onPress={() => navigation.navigate('Export')}
      />
      <Row
        icon="trash-outline"
        title="Delete account"
        danger
        onPress={() => navigation.navigate('DeleteAccount')}
      />

      <Button
        label="Sign out"
        variant="quiet"
        onPress={() => void signOut.here()}
        style={styles.signOut}
      />
      <Colophon />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overRows: { marginBottom: spacing.xs },
  signOut: { marginTop: spacing.md },
});
