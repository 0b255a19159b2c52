import { limits } from '@domain/limits';
import { SELF_ID } from '@domain/recipients';
import { cleanLine, firstName, shorten } from '@domain/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { MemoryView } from '@/data/memories/memoryView';
import { usePreview } from '@/data/memories/usePreview';
import { spacing } from '@/lib/tokens';
import { storable } from '../content';
import type { Compose } from '../hooks/useCompose';

export function PreviewButton({
  memory,
  compose: { form, routes, when },
}: {
  memory: MemoryView;
  compose: Compose;
}): ReactElement {
  const preview = usePreview(memory.id);
  const only = routes.length === 1 ? routes[0]?.person : undefined;
  const who = !only ? 'they' : only.id === SELF_ID ? 'you' : firstName(only.name);

  function open(): void {
    const content = storable(form.getValues(), memory);
    const label = when.fields.mode === 'milestone' ? cleanLine(when.fields.label) : '';
    void preview.run(
      content && { ...content, milestoneLabel: shorten(label, limits.milestoneLabel) || null },
    );
  }

  return (
    <Button
      variant="quiet"
      size="small"
      icon="eye-outline"
      label={`See what ${who} will see`}
      busy={preview.busy}
      onPress={open}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
