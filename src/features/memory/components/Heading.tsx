import type { Memory } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { factsLine } from '../words';

export function Heading({
  memory,
  overPicture,
}: {
  memory: Memory;
  overPicture?: boolean;
}): ReactElement {
  const { length } = memory.title;
  return (
    <View style={styles.heading}>
      <Text
        variant="label"
        tone={overPicture ? 'ink' : 'quiet'}
        {...(overPicture && { maxFontSizeMultiplier: 1.3 })}
      >
        {factsLine(memory)}
      </Text>
      <Text
        heading={1}
        variant={length <= 32 ? 'hero' : length <= 60 || !overPicture ? 'headline' : 'bar'}
      >
        {memory.title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
