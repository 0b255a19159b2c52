import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AudioPlayer } from '@/components/media/AudioPlayer';
import { OptionCard } from '@/components/OptionCard';
import type { MemoryView } from '@/data/memories/memoryView';
import { useAction } from '@/data/server/useAction';
import { spacing } from '@/lib/tokens';
import { useServices } from '@/services/services';
import { hasFile, useMediaUri } from '../hooks/useMediaUri';
import { Heading } from './Heading';
import { Letter } from './Letter';

function FileCard({ memory }: { memory: MemoryView }): ReactElement {
  const { system } = useServices();
  // Another app cannot read this app's folder, so a file opens only from the server.
  const getUri = useMediaUri({ ...memory, pending: undefined });
  const open = useAction(async () => system.openUrl(await getUri()));
  return (
    <OptionCard
      icon="attach-outline"
      title={memory.fileName ?? 'File'}
      subtitle={memory.mediaKey ? 'Open the file' : 'It can be opened once it has uploaded'}
      disabled={!memory.mediaKey}
      onPress={() => void open.run()}
    />
  );
}

/** A voice note, letter or file, under its title. */
export function PlainHero({ memory }: { memory: MemoryView }): ReactElement {
  const getUri = useMediaUri(memory);
  return (
    <View style={styles.hero}>
      <Heading memory={memory} />
      {memory.kind === 'audio' && hasFile(memory) && (
        <AudioPlayer getUri={getUri} waveform={memory.waveform} durationSec={memory.durationSec} />
      )}
      {memory.kind === 'text' && <Letter text={memory.text ?? ''} />}
      {memory.kind === 'upload' && <FileCard memory={memory} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
});
