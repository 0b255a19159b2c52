import { missingLines, missingTitle } from '@domain/records/exportJob';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { ExportButtons } from '../components/ExportButtons';
import { ExportCard } from '../components/ExportCard';
import { Facts, type Fact } from '../components/Facts';
import { Intro } from '../components/Intro';
import { useExport } from '../hooks/useExport';
import { useOnPhoneCount } from '../hooks/useOnPhoneCount';
import { EXPORT_LIFE, onPhoneLine } from '../wording';

const CONTENTS: Fact[] = [
  {
    icon: 'albums-outline',
    title: 'Every memory',
    text: 'Recordings, photos and letters as ordinary files, named by date and title.',
  },
  {
    icon: 'play-circle-outline',
    title: 'A page that plays them all',
    text: 'It opens in any browser, with no connection.',
  },
  {
    icon: 'people-outline',
    title: 'Your people, Sparks and profile',
    text: 'With every answer, and a record of what went to whom.',
  },
];

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactElement {
  const state = useExport();
  const { job, link, failed, retry } = state;
  const onPhone = onPhoneLine(useOnPhoneCount());

  return (
    <Screen
      header={<TopBar title="Export everything" onBack={() => navigation.goBack()} />}
      footer={job?.status !== 'queued' && <ExportButtons {...state} />}
    >
      <View style={styles.top}>
        <Intro
          title="A copy that is"
          accent="yours"
          message={`It opens without Tillthen, for as long as you keep it. We email you a download link that works for ${EXPORT_LIFE}.`}
        />
        {failed && (
          <Notice
            tone="danger"
            message="We could not check on your export. Nothing was lost."
            action={{ label: 'Check again', onPress: retry }}
          />
        )}
        {job?.status === 'failed' ? (
          <Notice
            tone="danger"
            title="Your export could not be made"
            message="Something went wrong on our side. Nothing was lost, and you can try again."
          />
        ) : (
          job && <ExportCard job={job} link={link} />
        )}
        {job?.status === 'ready' && job.missingCount > 0 && (
          <Notice tone="danger" title={missingTitle(job)} message={missingLines(job).join('\n')} />
        )}
        {onPhone && (
          <Notice
            icon="cloud-upload-outline"
            message={`${onPhone} An export holds only what has left this phone.`}
          />
        )}
      </View>
      {/* With no control among them, a keyboard could not otherwise scroll down to these. */}
      <View tabIndex={0}>
        <Facts label="What it holds" facts={CONTENTS} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: spacing.lg },
});
