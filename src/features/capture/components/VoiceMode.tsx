import { formatDuration } from '@domain/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { GlassButton } from '@/components/GlassButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/lib/announce';
import { fixed, radii, spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';
import { useAccess } from '../hooks/useAccess';
import { isLive, type Capture } from '../store/captureStore';
import { LiveLevel } from './LiveLevel';
import { NoAccess } from './NoAccess';
import { Shutter } from './Shutter';
import { Frame } from './Frame';
import { TakeProblem } from './TakeProblem';

const STATUS = {
  idle: 'Ready when you are',
  starting: 'Ready when you are',
  recording: 'Recording',
  paused: 'Paused',
  saving: 'Saving',
};

export function VoiceMode({ capture }: { capture: Capture }): ReactElement {
  const { voice } = useServices();
  const access = useAccess('voice');
  const stage = useStore(capture.store, (state) => state.stage);
  const seconds = useStore(capture.store, (state) => state.seconds);
  const paused = stage === 'paused';
  useAnnouncement(isLive(stage) ? STATUS[stage] : null);

  if (access.state === 'microphone' && stage === 'idle') {
    return (
      <Frame>
        <NoAccess hardware="microphone" purpose="voice" onRetry={access.ask} />
      </Frame>
    );
  }

  return (
    <Frame
      bottom={
        <>
          <TakeProblem capture={capture} />
          <View style={styles.controls}>
            <View style={styles.side}>
              {isLive(stage) && (
                <GlassButton
                  icon={paused ? 'mic' : 'pause'}
                  label={paused ? 'Resume' : 'Pause'}
                  onPress={() => capture.setPaused(!paused)}
                />
              )}
            </View>
            <Shutter
              stage={stage}
              disabled={access.state !== 'granted'}
              onStart={() => void capture.record('audio', voice.record)}
              onStop={capture.stop}
            />
            <View style={styles.side} />
          </View>
        </>
      }
    >
      <View style={styles.recorder}>
        <View style={styles.reading}>
          <View role="status" style={styles.status}>
            {stage === 'recording' && <View style={styles.dot} />}
            <Text variant="label" tone="quiet">
              {STATUS[stage]}
            </Text>
          </View>
          <Text role="timer" variant="timer" maxFontSizeMultiplier={1.2}>
            {formatDuration(seconds)}
          </Text>
        </View>
        <LiveLevel capture={capture} lit={stage === 'recording'} />
        <Text variant="accent" tone="quiet" center style={styles.reassurance}>
          Take your time.
        </Text>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, maxHeight: 440, alignItems: 'center', justifyContent: 'space-evenly' },
  reading: { alignItems: 'center', gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: fixed.record },
  reassurance: { fontSize: 22, lineHeight: 30 },
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
});
