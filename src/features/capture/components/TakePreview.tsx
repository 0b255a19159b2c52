import type { Memory } from '@domain/records/memory';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AudioPlayer } from '@/components/media/AudioPlayer';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { useAddress, type GetUri } from '@/components/media/useAddress';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { palettes, radii, spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';

export function TakePreview({ memory, path }: { memory: Memory; path: string }): ReactElement {
  const { files } = useServices();
  const { kind, waveform, durationSec } = memory;
  const getUri: GetUri = () => files.uri(path);

  if (kind === 'photo') return <PhotoPreview getUri={getUri} />;
  if (kind === 'video') {
    return <VideoPlayer getUri={getUri} durationSec={durationSec} style={styles.picture} />;
  }
  return (
    <View style={styles.voice}>
      <Text variant="accent" heading={2} center>
        Have a listen.
      </Text>
      <AudioPlayer getUri={getUri} waveform={waveform} durationSec={durationSec} />
    </View>
  );
}

function PhotoPreview({ getUri }: { getUri: GetUri }): ReactElement {
  const { uri } = useAddress(getUri);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable label="Enlarge the photo" onPress={() => setEnlarged(true)} style={styles.picture}>
        {uri && (
          <Image source={uri} accessibilityLabel="" contentFit="contain" style={styles.photo} />
        )}
      </Touchable>
      <PhotoViewer
        getUri={getUri}
        label="Your photo"
        visible={enlarged}
        onClose={() => setEnlarged(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: palettes.dark.raised,
  },
  photo: { flex: 1 },
  voice: { flex: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.gutter },
});
