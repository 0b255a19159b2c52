import type { ReactElement } from 'react';
import { plural } from '@domain/text';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useSyncState } from '@/data/sync/useSyncState';
import type { ScreenProps } from '@/lib/routes';
import { useServices } from '@/services/services';
import { ContactPicker } from '../components/ContactPicker';
import { OnceKnown } from '../components/OnceKnown';
import { useAddressBook } from '../hooks/useAddressBook';
import { useImport } from '../hooks/useImport';

export function ImportContactsScreen({ navigation }: ScreenProps<'ImportContacts'>): ReactElement {
  const { system } = useServices();
  const { book, failed, busy, retry, ask, chooseMore } = useAddressBook();
  const knowsPeople = useSyncState('people').state === 'ready';
  const importing = useImport(navigation.goBack);
  const { people, duplicates } = importing.plan;
  const header = <TopBar title="Import contacts" onClose={navigation.goBack} />;
  const addByHand = { label: 'Add by hand', onPress: () => navigation.replace('PersonEdit') };

  // Duplicates cannot be told until this phone knows who is already saved.
  if (!knowsPeople) {
    return (
      <Screen header={header}>
        <OnceKnown name="people" />
      </Screen>
    );
  }

  if (book?.access === 'granted' || book?.access === 'limited') {
    const footer = (
      <>
        <Text role="status" variant="caption" tone="quiet" center>
          {duplicates
            ? `${plural(duplicates, 'duplicate')} will be skipped.`
            : 'Only the people you tick leave this phone.'}
        </Text>
        <Button
          label={people.length ? `Import ${plural(people.length, 'person', 'people')}` : 'Import'}
          disabled={importing.chosen.size === 0}
          onPress={importing.finish}
        />
      </>
    );
    return (
      <Screen header={header} footer={footer} scroll={false} padded={false}>
        <ContactPicker
          listed={book.listed}
          importing={importing}
          addByHand={addByHand}
          onChooseMore={book.access === 'limited' ? chooseMore : undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {failed ? (
        <EmptyState
          icon="alert-circle-outline"
          title="Your contacts did not open"
          message="Nothing was changed. Try again, or add someone by hand."
          action={{ label: 'Try again', onPress: retry, busy }}
          secondaryAction={addByHand}
        />
      ) : !book ? (
        <Skeleton count={6} label="Loading contacts" />
      ) : book.access === 'denied' ? (
        <EmptyState
          icon="lock-closed-outline"
          title="No access to contacts"
          message="Tillthen may not see your address book. Add people by hand, or allow it in your phone’s settings."
          action={addByHand}
          secondaryAction={{ label: 'Open settings', onPress: () => void system.openSettings() }}
        />
      ) : (
        <EmptyState
          icon="book-outline"
          title="Choose from your"
          accent="contacts"
          message="To save you typing, Tillthen will ask to see your address book. Only those you choose leave the phone, and nobody is told."
          action={{ label: 'Continue', onPress: ask, busy }}
          secondaryAction={addByHand}
        />
      )}
    </Screen>
  );
}
