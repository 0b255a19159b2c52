import { Fragment, type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useAppNavigation } from '@/lib/routes';
import type { MemoryView } from './memoryView';
import { useMemory } from './useMemories';

interface WithMemoryProps {
  memoryId: string;
  children: (memory: MemoryView) => ReactElement;
}

/** Draws a screen about one memory, or says that it has gone, as it can from another device. */
export function WithMemory({ memoryId, children }: WithMemoryProps): ReactElement {
  const navigation = useAppNavigation();
  const memory = useMemory(memoryId);
  if (memory) return <Fragment key={memoryId}>{children(memory)}</Fragment>;
  return (
    <Screen header={<TopBar onBack={() => navigation.goBack()} />}>
      <EmptyState
        icon="leaf-outline"
        title="This memory was"
        accent="deleted"
        message="It is no longer in your Archive."
        action={{
          label: 'Back to the Archive',
          onPress: () => navigation.popTo('Tabs', { screen: 'Archive' }),
        }}
      />
    </Screen>
  );
}
