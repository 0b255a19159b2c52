import { isUnsent } from '@domain/timing';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { TopBar } from '@/components/TopBar';
import type { MemoryView } from '@/data/memories/memoryView';
import { WithMemory } from '@/data/memories/WithMemory';
import { useRoutes } from '@/data/people/useRoutes';
import { useAction } from '@/data/server/useAction';
import { useOutbox } from '@/data/session/session';
import { MemoryCover } from '@/data/views/MemoryCover';
import type { ScreenProps } from '@/lib/routes';
import { Outcome } from '../components/Outcome';
import { TimingOptions } from '../components/TimingOptions';
import { useTimingForm } from '../hooks/useTimingForm';

function RescheduleForm({
  memory,
  onDone,
}: {
  memory: MemoryView;
  onDone: () => void;
}): ReactElement {
  const outbox = useOutbox();
  const when = useTimingForm(memory);
  const routes = useRoutes(memory);
  const save = useAction(
    async () => {
      const timing = when.changed && when.check();
      if (timing) await outbox.plan(memory.id, timing);
      if (timing !== null) onDone();
    },
    { inline: true },
  );
  const tooLate = isUnsent(memory.status) ? null : `This memory has already been ${memory.status}.`;

  return (
    <Screen
      header={<TopBar title="Reschedule" onClose={onDone} />}
      footer={
        <>
          <Outcome when={when} routes={routes} problem={save.error ?? tooLate} />
          <Button label="Save" busy={save.busy} onPress={() => void save.run()} />
        </>
      }
    >
      <Row leading={<MemoryCover memory={memory} size={56} />} title={memory.title} />
      <SectionLabel>When</SectionLabel>
      <TimingOptions offerNow={memory.sendsOnArrival} when={when} routes={routes} />
    </Screen>
  );
}

export function RescheduleScreen({ route, navigation }: ScreenProps<'Reschedule'>): ReactElement {
  const { memoryId } = route.params;
  return (
    <WithMemory memoryId={memoryId}>
      {(memory) => (
        <RescheduleForm memory={memory} onDone={() => navigation.popTo('Memory', { memoryId })} />
      )}
    </WithMemory>
  );
}
