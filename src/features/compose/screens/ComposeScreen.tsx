import type { ReactElement } from 'react';
import { WithMemory } from '@/data/memories/WithMemory';
import type { ScreenProps } from '@/lib/routes';
import { ComposeForm } from '../components/ComposeForm';

export function ComposeScreen({ route: { params } }: ScreenProps<'Compose'>): ReactElement {
  return (
    <WithMemory memoryId={params.memoryId}>
      {(memory) => <ComposeForm memory={memory} addedPersonId={params.addedPersonId} />}
    </WithMemory>
  );
}
