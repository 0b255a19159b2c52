import { kindLabels } from '@domain/format';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row, type RowProps } from '@/components/Row';
import { spoken } from '@/lib/announce';
import { useAppNavigation } from '@/lib/routes';
import { makeStyles } from '@/lib/theme';
import { radii } from '@/lib/tokens';
import type { MemoryView } from '../memories/memoryView';
import { useDirectory } from '../people/useDirectory';
import { kindIcons } from './kindIcons';
import { MemoryCover } from './MemoryCover';
import { recipientWords, whenWords } from './memoryWords';
import { useStanding } from './useStanding';

interface MemoryRowProps extends Partial<
  Pick<RowProps, 'title' | 'subtitle' | 'divider' | 'style'>
> {
  memory: MemoryView;
  /** In place of the status. Null shows nothing. */
  value?: string | null;
}

/** A memory in a list: its cover, whom it is for and its status. It opens Memory Detail. */
export const MemoryRow = memo(function MemoryRow({
  memory,
  title = memory.title,
  subtitle,
  value,
  ...row
}: MemoryRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const directory = useDirectory();
  const standing = useStanding(memory);
  const caption = subtitle ?? `${recipientWords(memory, directory)} · ${whenWords(memory)}`;
  const status = value === undefined ? standing : null;
  const end = status?.label ?? value;
  return (
    <Row
      {...row}
      title={title}
      subtitle={caption}
      value={end}
      valueTone={status?.trouble ? 'danger' : status?.needsOwner && 'ink'}
      label={spoken(title, kindLabels[memory.kind], caption, end)}
      onPress={() => navigation.navigate('Memory', { memoryId: memory.id })}
      leading={
        <View>
          <MemoryCover memory={memory} size={60} />
          <View style={styles.kind}>
            <Icon name={kindIcons[memory.kind]} size={11} />
          </View>
        </View>
      }
    />
  );
});

const useStyles = makeStyles(({ colors }) => ({
  kind: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 21,
    height: 21,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
}));
