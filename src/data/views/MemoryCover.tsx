import { formatBytes } from '@domain/format';
import { cleanLine } from '@domain/text';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { radii, spacing, tints } from '@/lib/tokens';
import type { MemoryView } from '../memories/memoryView';
import { kindIcons } from './kindIcons';
import { useImageSource } from './useImageSource';

export const coverTints = {
  video: tints.sky,
  audio: tints.peach,
  photo: tints.sage,
  text: tints.paper,
  upload: tints.lilac,
};

/** Below this size a cover has no room for words. */
const ROOMY = 110;
const OPENING_LENGTH = 160;

interface MemoryCoverProps {
  memory: MemoryView;
  size: number;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the cover, and told whether that is a picture or a pale tint. */
  overlay?: (pictured: boolean) => ReactNode;
}

export function MemoryCover({ memory, size, style, overlay }: MemoryCoverProps): ReactElement {
  const { kind, pending } = memory;
  const photo = kind === 'photo';
  const picture = useImageSource(
    memory.coverKey ?? (photo ? memory.mediaKey : null),
    pending?.posterPath ?? (photo ? pending?.filePath : null),
  );
  const shape = { width: size, height: size, borderRadius: size < 80 ? radii.sm : radii.md };
  return (
    <View
      aria-hidden
      style={[styles.cover, shape, { backgroundColor: coverTints[kind].ground }, style]}
    >
      <Drawing memory={memory} size={size} />
      {picture && (
        <Image
          source={picture}
          recyclingKey={memory.id}
          accessibilityLabel=""
          contentFit="cover"
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
      {overlay?.(picture !== null)}
    </View>
  );
}

function Drawing({ memory, size }: Pick<MemoryCoverProps, 'memory' | 'size'>): ReactElement {
  const { kind, waveform, text, fileName, sizeBytes } = memory;
  const color = coverTints[kind].ink;
  const roomy = size >= ROOMY;

  if (kind === 'audio' && waveform.length > 0) {
    return (
      <Waveform
        values={waveform}
        width={size * (size < 80 ? 0.64 : 0.77)}
        height={size * (roomy ? 0.36 : 0.5)}
        color={color}
      />
    );
  }
  if (kind === 'text') {
    const fontSize = size * (roomy ? 0.125 : 0.42);
    return (
      <Text
        variant={roomy ? 'serif' : 'accent'}
        allowFontScaling={false}
        numberOfLines={roomy ? 3 : undefined}
        style={[
          roomy && styles.opening,
          { color, fontSize, lineHeight: Math.round(fontSize * 1.18) },
        ]}
      >
        {roomy ? cleanLine((text ?? '').slice(0, OPENING_LENGTH)) : 'Aa'}
      </Text>
    );
  }
  return (
    <>
      <Icon name={`${kindIcons[kind]}-outline`} size={size * (roomy ? 0.2 : 0.42)} color={color} />
      {roomy && kind === 'upload' && (
        <>
          <Text
            variant="control"
            allowFontScaling={false}
            center
            numberOfLines={1}
            style={[styles.opening, { color }]}
          >
            {fileName}
          </Text>
          <Text variant="caption" allowFontScaling={false} style={{ color }}>
            {sizeBytes === null ? '' : formatBytes(sizeBytes)}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  opening: { alignSelf: 'stretch', paddingHorizontal: spacing.lg },
});
