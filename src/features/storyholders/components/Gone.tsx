import type { ReactElement } from 'react';
import { REMOVED_PERSON } from '@domain/records/person';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { useAppNavigation } from '@/lib/routes';
import { OnceKnown } from './OnceKnown';

/** The screen of a person or group that was deleted, perhaps on another device. */
export function Gone({ from }: { from: 'people' | 'groups' }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<TopBar title="Storyholders" onBack={navigation.goBack} />}>
      <OnceKnown name={from}>
        <EmptyState
          icon="people-outline"
          title={from === 'people' ? REMOVED_PERSON : 'Removed group'}
          message="Whatever you sent them is still in your Archive."
        />
      </OnceKnown>
    </Screen>
  );
}
