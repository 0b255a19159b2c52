import type { ReactElement } from 'react';
import { Text } from './Text';

export function Wordmark({ size = 21 }: { size?: number }): ReactElement {
  const lineHeight = Math.round(size * 1.3);
  return (
    <Text variant="title" allowFontScaling={false} style={{ fontSize: size, lineHeight }}>
      Till
      <Text variant="accent" allowFontScaling={false} style={{ fontSize: size + 1, lineHeight }}>
        then
      </Text>
    </Text>
  );
}
