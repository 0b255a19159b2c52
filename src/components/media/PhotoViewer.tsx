import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkSurface } from '@/lib/theme';
import { fixed, spacing } from '@/lib/tokens';
import { GlassButton } from '../GlassButton';
import { Overlay } from '../Overlay';
import { Spinner } from '../Spinner';
import { PlaybackFailure } from './PlaybackFailure';
import { useAddress, type GetUri } from './useAddress';
import { useZoom } from './useZoom';

interface PhotoViewerProps {
  getUri: GetUri;
  /** What the photo is called. */
  label: string;
  visible: boolean;
  onClose: () => void;
  /** Lets the photo come from the image cache, although its address changes. */
  cacheKey?: string;
}

export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  return (
    <Overlay label={props.label} visible={props.visible} onRequestClose={props.onClose}>
      <DarkSurface>
        <Viewer {...props} />
      </DarkSurface>
    </Overlay>
  );
}

function Viewer({ getUri, label, onClose, cacheKey }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const address = useAddress(getUri);
  const zoom = useZoom();
  const [loaded, setLoaded] = useState(false);

  return (
    <GestureHandlerRootView style={styles.viewer}>
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} onLayout={zoom.onLayout} style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.photo, zoom.style]}>
            {address.uri && (
              <Image
                source={{ uri: address.uri, cacheKey }}
                accessible
                accessibilityLabel={label}
                contentFit="contain"
                allowDownscaling={!zoom.zoomed}
                onLoad={() => setLoaded(true)}
                onError={address.renewed ? address.giveUp : address.renew}
                style={styles.photo}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      {address.failed && <PlaybackFailure onRetry={address.renew} />}
      {!address.failed && !loaded && <Spinner label="Opening the photo" />}
      <View style={[styles.buttons, { top: insets.top + spacing.md }]}>
        <GlassButton icon="close" label="Close" onPress={onClose} />
        <GlassButton
          icon={zoom.zoomed ? 'contract-outline' : 'expand-outline'}
          label={zoom.zoomed ? 'Zoom out' : 'Zoom in'}
          onPress={zoom.toggle}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewer: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    overflow: 'hidden',
    backgroundColor: fixed.black,
  },
  photo: { flex: 1, pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
