import { resampleWaveform } from '@domain/waveform';
import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/lib/theme';

interface WaveformProps {
  /** Loudness from 0 to 100, of any length: it is fitted to the bars that there is room for. */
  values: readonly number[];
  height: number;
  /** Leave it out to fill the parent. */
  width?: number;
  /** From 0 to 1. Bars past it are faint. */
  progress?: number;
  color?: string;
  barWidth?: number;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function Waveform({
  values,
  height,
  width,
  progress = 1,
  color,
  barWidth = 3,
  gap = 3,
  style,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  const [measured, setMeasured] = useState(0);
  const room = width ?? measured;
  const step = barWidth + gap;
  const count = Math.floor((room + gap) / step);
  const start = (room - (count - 1) * step) / 2;
  const bars = resampleWaveform(values, count).map((level, bar) => {
    const length = Math.max(1, ((height - barWidth) * Math.min(100, level)) / 100);
    return `M${start + bar * step} ${((height - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
  });
  const played = Math.round(progress * count);
  const pen = {
    stroke: color ?? colors.ink,
    strokeWidth: barWidth,
    strokeLinecap: 'round',
  } as const;

  return (
    <View
      aria-hidden
      style={[{ width, height }, style]}
      onLayout={
        width === undefined ? (event) => setMeasured(event.nativeEvent.layout.width) : undefined
      }
    >
      <Svg width="100%" height={height}>
        <Path {...pen} d={bars.slice(0, played).join('')} />
        {played < count && <Path {...pen} d={bars.slice(played).join('')} opacity={0.28} />}
      </Svg>
    </View>
  );
}
