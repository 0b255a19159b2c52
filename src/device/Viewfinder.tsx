import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from '@/services/camera';
import { VIDEO_BIT_RATE } from './compressVideo';
import { recordVideo, VIDEO_TYPE, type VideoRecording } from './recordVideo';

/** The list of cameras loads in the background, and never says that it is empty. */
const SEARCH_MS = 4000;

/**
 * Flipping needs the persistent recorder. Android's writes the same file as the plain one, but
 * iOS's writes no index until the end, so the whole take would be lost if the app died.
 */
export const flipsWhileRecording = Platform.OS === 'android';

export function Viewfinder({ ref, mode, facing, onStatus }: ViewfinderProps): ReactElement | null {
  const wanted = useCameraDevice(facing);
  const other = useCameraDevice(facing === 'front' ? 'back' : 'front');
  const device = wanted ?? other;
  const photo = usePhotoOutput({ containerFormat: 'jpeg' });
  const video = useVideoOutput({
    enableAudio: true,
    enablePersistentRecorder: flipsWhileRecording,
    fileType: VIDEO_TYPE,
    targetBitRate: VIDEO_BIT_RATE,
  });
  const take = useRef<VideoRecording | null>(null);
  const [inFront, setInFront] = useState(true);

  useEffect(() => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state === 'background') take.current?.interrupt();
      setInFront(state !== 'background');
    });
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => onStatus('unavailable'), SEARCH_MS);
    return () => clearTimeout(timer);
  }, [device, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photo.capturePhotoToFile({}, {});
      return `file://${encodeURI(filePath)}`;
    },
    async record(stem) {
      take.current = await recordVideo(video, stem);
      return take.current;
    },
  }));

  function lose(): void {
    take.current?.interrupt();
    onStatus('unavailable');
  }

  if (!device) return null;
  return (
    <Camera
      device={device}
      isActive={inFront}
      outputs={[mode === 'video' ? video : photo]}
      resizeMode="cover"
      // Android's faster preview ignores rounded corners.
      implementationMode="compatible"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onStatus('ready')}
      onInterruptionStarted={lose}
      onInterruptionEnded={() => onStatus('ready')}
      onError={lose}
      style={StyleSheet.absoluteFill}
    />
  );
}
