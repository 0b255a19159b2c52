import { plural } from '@domain/text';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { MemoryView } from '@/data/memories/memoryView';
import { standingOf, standings } from '@/data/views/standing';
import { makeStyles } from '@/lib/theme';
import { radii, sizes, spacing } from '@/lib/tokens';

const WORDS = [
  [standings.failed, 'failed delivery', 'failed deliveries'],
  [standings.stuck, 'stopped upload', 'stopped uploads'],
  [standings.paused, 'paused upload', 'paused uploads'],
  [standings.answer, 'Spark answer', 'Spark answers'],
] as const;

interface NeedsYouProps {
  memories: readonly MemoryView[];
  onPress: () => void;
}

/** Counts what needs the owner, since a failure may belong to a memory made years down the list. */
export function NeedsYou({ memories, onPress }: NeedsYouProps): ReactElement {
  const styles = useStyles();
  const all = memories.map(standingOf);
  const trouble = all.some((standing) => standing.trouble);
  const summary = WORDS.flatMap(([standing, one, many]) => {
    const count = all.filter((each) => each === standing).length;
    return count > 0 ? plural(count, one, many) : [];
  }).join(', ');
  return (
    <Touchable
      label={`Needs you: ${summary}`}
      onPress={onPress}
      style={[styles.strip, trouble && styles.trouble]}
    >
      <Icon
        name={trouble ? 'alert-circle' : 'notifications-outline'}
        size={18}
        tone={trouble ? 'danger' : 'ink'}
      />
      <Text variant="control" style={styles.words}>
        {summary}
      </Text>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    marginTop: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
  trouble: { backgroundColor: colors.dangerWell },
  words: { flex: 1 },
}));
