import { limits } from '@domain/limits';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/FormField';
import type { MemoryView } from '@/data/memories/memoryView';
import { MemoryCover } from '@/data/views/MemoryCover';
import { spacing } from '@/lib/tokens';
import type { ContentForm } from '../hooks/useContentForm';

const SHORT_TITLE = 15;

export function WordsFields({
  memory,
  form: { control },
}: {
  memory: MemoryView;
  form: ContentForm;
}): ReactElement {
  const long = useWatch({ control, name: 'title', compute: ({ length }) => length > SHORT_TITLE });
  return (
    <View style={styles.fields}>
      <View style={styles.head}>
        <MemoryCover memory={memory} size={96} />
        <View style={styles.beside}>
          <FormField
            control={control}
            name="title"
            label="Title"
            variant="title"
            placeholder="Name it"
            limit={limits.title}
            returnKeyType="done"
            inputStyle={long && styles.longTitle}
          />
          <FormField
            control={control}
            name="note"
            label="Note"
            hideLabel
            variant="plain"
            placeholder="Add a note"
            multiline
            limit={limits.note}
            inputStyle={styles.note}
          />
        </View>
      </View>
      {memory.kind === 'text' && (
        <FormField
          control={control}
          name="text"
          label={memory.source ? 'Their words' : 'Your words'}
          multiline
          limit={limits.text}
          inputStyle={styles.letter}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingTop: spacing.xs },
  head: { flexDirection: 'row', gap: spacing.lg },
  beside: { flex: 1 },
  longTitle: { fontSize: 18 },
  note: { maxHeight: 200 },
  letter: { minHeight: 132, maxHeight: 240 },
});
