import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConfirmHost } from '@/components/ConfirmHost';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/lib/routes';
import { fixed } from '@/lib/tokens';
import { CameraMode } from '../components/CameraMode';
import { KeepAwake } from '../components/KeepAwake';
import { ModeTabs } from '../components/ModeTabs';
import { TakeReview } from '../components/TakeReview';
import { UploadMode } from '../components/UploadMode';
import { VoiceMode } from '../components/VoiceMode';
import { WriteMode } from '../components/WriteMode';
import { useCapture } from '../hooks/useCapture';

export function CaptureScreen(props: ScreenProps<'Capture'>): ReactElement {
  const { capture, letter, mode, busy, review, setMode, retake, compose } = useCapture(props);

  return (
    <Screen scroll={false} padded={false} style={styles.screen}>
      <StatusBar style="light" />
      <Text heading={1} style={styles.unseen}>
        Make a memory
      </Text>
      {/* Its own, so that a question is as dark as the screen. */}
      <ConfirmHost />
      {busy && <KeepAwake />}
      {review ? (
        <TakeReview
          review={review}
          onRetake={() => void retake()}
          onGoOn={capture.reset}
          onNext={compose}
        />
      ) : (
        <>
          {mode === 'Video' && <CameraMode capture={capture} mode="video" />}
          {mode === 'Voice' && <VoiceMode capture={capture} />}
          {mode === 'Photo' && <CameraMode capture={capture} mode="photo" />}
          {mode === 'Write' && <WriteMode letter={letter} onDone={compose} />}
          {mode === 'Upload' && <UploadMode capture={capture} onDone={compose} />}
          <ModeTabs value={mode} onChange={setMode} disabled={busy} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: fixed.black },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
