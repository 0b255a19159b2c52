import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { dusk } from '@/lib/tokens';

const RIDGES = [
  'M0 360C40 352 70 372 115 370S175 354 225 355 290 342 325 333 370 328 390 330',
  'M0 501C35 498 50 512 85 504S140 468 190 461 255 453 295 440 360 432 390 441',
  'M0 568C45 566 70 540 115 535S180 547 225 543 285 530 320 533 370 534 390 526',
  'M0 659C50 648 80 626 130 623S215 634 265 630 340 612 390 617',
];

/** The sun going down behind hills. It fills its parent, and is dark where words sit on it. */
export function DuskArtwork(): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMax slice">
        <Defs>
          {[dusk.sky, ...dusk.hills].map((stops, layer) => (
            <LinearGradient key={layer} id={`${id}${layer}`} x1="0" y1="0" x2="0" y2="1">
              {stops.map((color, index) => (
                <Stop key={color} offset={index / (stops.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
        </Defs>
        <Rect width={390} height={376} fill={`url(#${id}0)`} />
        <Circle cx={262} cy={333} r={36} fill={dusk.sun} />
        {RIDGES.map((ridge, index) => (
          <Path
            key={ridge}
            d={`${ridge}V${[520, 580, 670][index] ?? 844}H0Z`}
            fill={`url(#${id}${index + 1})`}
          />
        ))}
      </Svg>
    </View>
  );
}
