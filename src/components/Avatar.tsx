import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initials } from '@domain/text';
import { radii, tints, type Tint } from '@/lib/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const choices = [tints.peach, tints.sky, tints.rose, tints.lilac, tints.sage];

function tintOf(name: string): Tint {
  const hash = Array.from(name).reduce(
    (sum, letter) => (sum * 17 + letter.charCodeAt(0)) % 65_521,
    0,
  );
  return choices[hash % choices.length] ?? tints.peach;
}

interface AvatarProps {
  name: string;
  size?: number;
  photo?: ImageSource | null;
  tint?: Tint;
}

export function Avatar({ name, size = 48, photo, tint = tintOf(name) }: AvatarProps): ReactElement {
  const letters = initials(name);
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: tint.ground }]}
    >
      {letters ? (
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ color: tint.ink, fontSize: Math.round(size * 0.35), lineHeight: size / 2 }}
        >
          {letters}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.42} color={tint.ink} />
      )}
      {photo && (
        <Image
          source={photo}
          accessibilityLabel=""
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
