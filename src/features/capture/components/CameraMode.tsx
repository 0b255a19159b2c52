import { formatDuration } from '@domain/format';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '@/components/EmptyState';
import { GlassButton } from '@/components/GlassButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/lib/announce';
import { fixed, palettes, radii, spacing } from '@/lib/tokens';
import type { CameraStatus, Lens } from '@/services/camera';
import { useServices } from '@/services/services';
import { useAccess } from '../hooks/useAccess';
import type { Capture } from '../store/captureStore';
import { useLastUsed } from '../store/lastUsed';
import { NoAccess } from './NoAccess';
import { Shutter } from './Shutter';
import { Frame } from './Frame';
import { TakeProblem } from './TakeProblem';

interface CameraModeProps {
  capture: Capture;
  mode: 'video' | 'photo';
}

export function CameraMode({ capture, mode }: CameraModeProps): ReactElement {
  const { Viewfinder, flipsWhileRecording } = useServices().camera;
  const access = useAccess(mode);
  const lens = useRef<Lens>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [attempt, setAttempt] = useState(0);
  const facing = useLastUsed((last) => last[mode]);
  const stage = useStore(capture.store, (state) => state.stage);
  const seconds = useStore(capture.store, (state) => state.seconds);
  const recording = stage === 'recording';
  useAnnouncement(recording ? 'Recording' : null);

  function retry(): void {
    access.ask();
    setStatus('starting');
    setAttempt(attempt + 1);
  }

  function shoot(): void {
    if (!lens.current) return;
    const { takePhoto, record } = lens.current;
    void (mode === 'photo' ? capture.photograph(takePhoto) : capture.record('video', record));
  }

  function obstacle(): ReactElement | null {
    if (stage !== 'idle' || access.state === 'checking') return null;
    if (access.state !== 'granted' || status === 'denied') {
      const hardware = access.state === 'granted' ? 'camera' : access.state;
      return <NoAccess hardware={hardware} purpose={mode} onRetry={retry} />;
    }
    return status === 'unavailable' ? (
      <EmptyState
        icon="videocam-off-outline"
        title="No camera"
        accent="just now"
        message="A call or another app may be using it, or this device may not have one."
        action={{ label: 'Try again', onPress: retry }}
      />
    ) : null;
  }

  const blocked = obstacle();
  const flip = (
    <GlassButton
      icon="camera-reverse-outline"
      label="Flip camera"
      disabled={stage !== 'idle' && !recording}
      onPress={() => useLastUsed.setState({ [mode]: facing === 'front' ? 'back' : 'front' })}
    />
  );
  const timer = (
    <View role="timer" style={styles.timer}>
      <View style={styles.dot} />
      <Text variant="strong" style={styles.time}>
        {formatDuration(seconds)}
      </Text>
    </View>
  );

  return (
    <Frame
      backdrop={
        <View style={[StyleSheet.absoluteFill, styles.ground, blocked && styles.hidden]}>
          {access.state === 'granted' && (
            <Viewfinder key={attempt} ref={lens} mode={mode} facing={facing} onStatus={setStatus} />
          )}
        </View>
      }
      top={
        <>
          {recording && timer}
          {!blocked && (!recording || flipsWhileRecording) && flip}
        </>
      }
      bottom={
        <>
          <TakeProblem capture={capture} />
          {!blocked && (
            <Shutter
              stage={stage}
              photo={mode === 'photo'}
              disabled={status !== 'ready'}
              onStart={shoot}
              onStop={capture.stop}
            />
          )}
        </>
      }
    >
      {blocked}
    </Frame>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palettes.dark.well },
  // It stays mounted, so that it can say when the camera is free again.
  hidden: { opacity: 0 },
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: fixed.glassEdge,
    backgroundColor: fixed.glass,
  },
  dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: fixed.record },
  time: { fontVariant: ['tabular-nums'] },
});
