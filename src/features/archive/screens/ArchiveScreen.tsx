import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Fab, FAB_CLEARANCE } from '@/components/Fab';
import { List } from '@/components/List';
import { Screen } from '@/components/Screen';
import { useAppNavigation } from '@/lib/routes';
import { sizes } from '@/lib/tokens';
import { ArchiveHeader } from '../components/ArchiveHeader';
import { ArchiveLine } from '../components/ArchiveLine';
import { EmptyArchive } from '../components/EmptyArchive';
import { NothingShown } from '../components/NothingShown';
import { useArchive } from '../hooks/useArchive';
import type { Line } from '../model/sections';

export function ArchiveScreen(): ReactElement {
  const archive = useArchive();
  const navigation = useAppNavigation();
  const list = useRef<FlashListRef<Line>>(null);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.overlay));
  const capture = (): void => navigation.navigate('Capture');
  useScrollToTop(list);

  return (
    // A hidden tab is laid out with no width.
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {archive.empty ? (
        <EmptyArchive onCapture={capture} />
      ) : (
        <Screen scroll={false} padded={false} edges={['top']}>
          <List
            ref={list}
            data={archive.lines}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            renderItem={({ item }) => (
              <ArchiveLine
                line={item}
                inTimeline={archive.tab === 'waiting'}
                listWidth={width}
                now={archive.now}
              />
            )}
            ListHeaderComponent={<ArchiveHeader archive={archive} />}
            ListEmptyComponent={<NothingShown archive={archive} onCapture={capture} />}
            onEndReached={archive.showMore}
            onEndReachedThreshold={3}
            contentContainerStyle={styles.content}
          />
        </Screen>
      )}
      {(archive.empty || archive.lines.length > 0) && <Fab label="New memory" onPress={capture} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: FAB_CLEARANCE },
});
