import { isWaiting } from '@domain/timing';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionCells } from '@/components/ActionCells';
import { Button } from '@/components/Button';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import type { MemoryView } from '@/data/memories/memoryView';
import { WithMemory } from '@/data/memories/WithMemory';
import { useRoutes } from '@/data/people/useRoutes';
import { useSession } from '@/data/session/session';
import { useLiveRecords } from '@/data/sync/liveRecords';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/lib/tokens';
import { Deliveries } from '../components/Deliveries';
import { Outlook } from '../components/Outlook';
import { PictureHero } from '../components/PictureHero';
import { PlainHero } from '../components/PlainHero';
import { Recipients } from '../components/Recipients';
import { Story } from '../components/Story';
import { UploadStatus } from '../components/UploadStatus';
import { useMemoryActions } from '../hooks/useMemoryActions';

function MemoryDetail({
  memory,
  onBack,
}: {
  memory: MemoryView;
  onBack: () => void;
}): ReactElement {
  const { markSeen } = useSession();
  const routes = useRoutes(memory);
  const { cells, menu, primary, cancel } = useMemoryActions(memory, routes);
  const [menuOpen, setMenuOpen] = useState(false);
  const { id, kind, status, unseen } = memory;
  // Heard from before it is sent, so that its deliveries show in the same moment as its status.
  const deliveries = useLiveRecords('deliveries', { memoryId: id });
  const pictured = kind === 'video' || kind === 'photo';
  const openMenu = (): void => setMenuOpen(true);
  // The foot of this screen appears under the finger that has just pressed Send or Save.
  const shield = useIsFocused() && <DoubleTapShield />;

  useEffect(() => {
    // Offline, an answer simply stays marked as new.
    if (unseen) markSeen(id).catch(() => undefined);
  }, [id, unseen, markSeen]);

  return (
    <Screen
      padded={false}
      edges={pictured ? ['bottom'] : undefined}
      header={
        !pictured && (
          <TopBar
            onBack={onBack}
            right={<IconButton icon="ellipsis-horizontal" label="More" onPress={openMenu} />}
          />
        )
      }
      footer={
        primary && (
          <View>
            <Button {...primary} />
            {shield}
          </View>
        )
      }
    >
      {pictured ? (
        <PictureHero memory={memory} onBack={onBack} onMore={openMenu} />
      ) : (
        <PlainHero memory={memory} />
      )}
      <ActionCells actions={cells} />
      <View style={styles.body}>
        <UploadStatus memory={memory} />
        <Story memory={memory} />
        {status === 'sent' ? (
          <Deliveries deliveries={deliveries} />
        ) : (
          <Outlook memory={memory} routes={routes} />
        )}
        {(isWaiting(status) || (status === 'draft' && routes.length > 0)) && (
          <Recipients routes={routes} groupIds={memory.groupIds} />
        )}
        {cancel && <Button {...cancel} variant="quietDanger" size="small" style={styles.cancel} />}
        {shield}
      </View>
      <MenuSheet
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={memory.title}
        items={menu}
      />
    </Screen>
  );
}

export function MemoryScreen({ route, navigation }: ScreenProps<'Memory'>): ReactElement {
  return (
    <WithMemory memoryId={route.params.memoryId}>
      {(memory) => <MemoryDetail memory={memory} onBack={() => navigation.goBack()} />}
    </WithMemory>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.gutter },
  cancel: { alignSelf: 'center', marginTop: spacing.lg },
});
