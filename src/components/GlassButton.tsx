import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixed, radii, sizes } from '@/lib/tokens';
import { Icon } from './Icon';
import type { IconButtonProps } from './IconButton';
import { Touchable } from './Touchable';

type GlassButtonProps = Omit<IconButtonProps, 'variant' | 'tone'>;

/** A round, smoked-glass button that stays readable over any picture. */
export function GlassButton({
  icon,
  size = sizes.touch,
  iconSize = Math.round(size * 0.46),
  style,
  ...rest
}: GlassButtonProps): ReactElement {
  return (
    <Touchable {...rest} style={[styles.round, { width: size, height: size }, style]}>
      <BlurView tint="dark" intensity={20} style={[styles.round, styles.blur]}>
        <View style={[styles.round, styles.glass]}>
          <Icon name={icon} size={iconSize} color={fixed.white} />
        </View>
      </BlurView>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radii.pill },
  blur: { flex: 1, overflow: 'hidden' },
  glass: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: fixed.glassEdge,
    backgroundColor: fixed.glass,
  },
});
