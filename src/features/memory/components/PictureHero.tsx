import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlassButton } from '@/components/GlassButton';
import { PhotoViewer } from '@/components/media/PhotoViewer';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import type { MemoryView } from '@/data/memories/memoryView';
import { useImageSource } from '@/data/views/useImageSource';
import { useOnline } from '@/lib/network';
import { DarkSurface } from '@/lib/theme';
import { fixed, spacing } from '@/lib/tokens';
import { hasFile, useMediaUri } from '../hooks/useMediaUri';
import { Heading } from './Heading';

interface PictureHeroProps {
  memory: MemoryView;
  onBack: () => void;
  onMore: () => void;
}

/** A video or photo from edge to edge, under its title. */
export function PictureHero({ memory, onBack, onMore }: PictureHeroProps): ReactElement {
  const { kind, title, pending, coverKey, mediaKey, durationSec } = memory;
  const { top } = useSafeAreaInsets();
  const size = { minHeight: Math.max(340, useWindowDimensions().height / 2) };
  const getUri = useMediaUri(memory);
  const [viewing, setViewing] = useState(false);
  const photo = kind === 'photo';
  const picture = useImageSource(
    coverKey ?? (photo ? mediaKey : null),
    photo ? pending?.filePath : pending?.posterPath,
  );
  const focused = useIsFocused();
  // Offline, the strip lies under the status bar instead of the picture.
  const underStatusBar = useOnline() && focused;

  const poster = (
    <Image
      source={picture}
      accessibilityLabel=""
      contentFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
  const caption = (
    <View style={styles.foot}>
      <LinearGradient
        colors={[fixed.clear, fixed.shade, fixed.shade]}
        locations={[0, 0.45, 1]}
        style={styles.caption}
      >
        <Heading memory={memory} overPicture />
      </LinearGradient>
    </View>
  );

  return (
    <DarkSurface>
      {underStatusBar && <StatusBar style="light" />}
      <View style={styles.hero}>
        <View style={[styles.bar, { top: top + spacing.md }]}>
          <GlassButton icon="chevron-back" label="Back" onPress={onBack} />
          <GlassButton icon="ellipsis-horizontal" label="More" onPress={onMore} />
        </View>
        {!hasFile(memory) ? (
          <View style={size}>
            {poster}
            {caption}
          </View>
        ) : photo ? (
          <View style={size}>
            <Pressable
              role="button"
              aria-label="Enlarge the photo"
              onPress={() => setViewing(true)}
              style={StyleSheet.absoluteFill}
            >
              {poster}
            </Pressable>
            {caption}
            <PhotoViewer
              getUri={getUri}
              label={title}
              visible={viewing}
              onClose={() => setViewing(false)}
              cacheKey={mediaKey ?? undefined}
            />
          </View>
        ) : (
          <VideoPlayer
            getUri={getUri}
            durationSec={durationSec}
            poster={poster}
            overlay={caption}
            style={size}
          />
        )}
      </View>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: fixed.black },
  bar: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  foot: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  caption: { paddingHorizontal: spacing.gutter, paddingTop: 72, paddingBottom: spacing.lg },
});
