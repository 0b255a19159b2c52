import type { Memory } from '@domain/records/memory';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { spacing } from '@/lib/tokens';
import { Letter } from './Letter';

/** The words around a memory: its note, and for a Spark answer the question and what was written. */
export function Story({ memory: { kind, note, text, source } }: { memory: Memory }): ReactElement {
  return (
    <>
      {note ? (
        <Text selectable style={styles.block}>
          {note}
        </Text>
      ) : null}
      {source && (
        <>
          <SectionLabel>{`Spark · ${source.personName} answered`}</SectionLabel>
          <Text variant="serif">{source.prompt}</Text>
        </>
      )}
      {kind !== 'text' && text ? (
        <View style={styles.block}>
          <Letter text={text} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ block: { marginTop: spacing.lg } });
