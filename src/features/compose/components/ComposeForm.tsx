import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { showToast } from '@/components/Toast';
import { TopBar } from '@/components/TopBar';
import type { MemoryView } from '@/data/memories/memoryView';
import { NO_MEDIA_STORE } from '@/data/server/errors';
import { useAppNavigation } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { useCompose } from '../hooks/useCompose';
import { AudienceFields } from './AudienceFields';
import { ComposeFooter } from './ComposeFooter';
import { PreviewButton } from './PreviewButton';
import { TimingOptions } from './TimingOptions';
import { WordsFields } from './WordsFields';

export function ComposeForm({
  memory,
  addedPersonId,
}: {
  memory: MemoryView;
  addedPersonId?: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const compose = useCompose(memory);
  const { form, when, routes, sendable, finish } = compose;
  const [wasDraft] = useState(memory.status === 'draft');
  const sendsNow = sendable && when.fields.mode === 'now';

  function close(): void {
    navigation.goBack();
    if (memory.status === 'draft') showToast('Kept as a draft');
  }

  return (
    <Screen
      header={
        <TopBar
          title={wasDraft ? 'New memory' : 'Edit memory'}
          onClose={close}
          right={
            sendsNow &&
            wasDraft && (
              <Button
                variant="quiet"
                size="small"
                label="Save"
                onPress={() => void finish.run('draft')}
              />
            )
          }
        />
      }
      footer={<ComposeFooter memory={memory} compose={compose} />}
    >
      {memory.pending?.problem ? (
        <Notice tone="danger" message={memory.pending.problem} style={styles.notice} />
      ) : null}
      <WordsFields memory={memory} form={form} />
      <SectionLabel style={styles.label}>For</SectionLabel>
      <AudienceFields form={form} routes={routes} addedPersonId={addedPersonId} />
      <SectionLabel style={styles.label}>When</SectionLabel>
      {sendable ? (
        <>
          <TimingOptions offerNow when={when} routes={routes} />
          <PreviewButton memory={memory} compose={compose} />
        </>
      ) : (
        <Notice message={NO_MEDIA_STORE} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  label: { marginTop: spacing.lg },
});
