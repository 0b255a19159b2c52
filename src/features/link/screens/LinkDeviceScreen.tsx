import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { TopBar } from '@/components/TopBar';
import { useAnnouncement } from '@/lib/announce';
import type { ScreenProps } from '@/lib/routes';
import { LinkCode } from '../components/LinkCode';
import { useDeviceLink } from '../hooks/useDeviceLink';

export function LinkDeviceScreen({ navigation, route }: ScreenProps<'LinkDevice'>): ReactElement {
  const { link, failure, request, undo } = useDeviceLink(route.params.token);
  const close = (): void => navigation.goBack();
  useAnnouncement(link?.linked ? 'Linked' : link?.waiting ? 'A confirmation is on its way' : null);

  function step(): ReactElement {
    if (!link)
      return failure ? (
        <ErrorState title="That link did not open" {...failure} />
      ) : (
        <Spinner label="Loading" />
      );
    if (link.linked) {
      return (
        <EmptyState
          icon="checkmark"
          title="This phone is"
          accent="linked"
          message={`You will get a notification here when ${link.senderName} sends you a memory.`}
          action={{ label: 'Done', onPress: close }}
          secondaryAction={{ label: 'Unlink', onPress: () => void undo.run(), busy: undo.busy }}
        />
      );
    }
    if (link.waiting) return <LinkCode {...link.waiting} />;
    return (
      <EmptyState
        icon="notifications-outline"
        title="Hear from"
        accent={link.senderName}
        message="Their memories can arrive as notifications on this phone. To be sure it is you, we first write to the address they have for you."
        action={{ label: 'Link this phone', onPress: () => void request.run(), busy: request.busy }}
        secondaryAction={{ label: 'Not now', onPress: close }}
      />
    );
  }

  return (
    <Screen header={<TopBar title="Notifications" onClose={close} />} contentStyle={styles.content}>
      {step()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
