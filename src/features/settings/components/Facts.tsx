import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { SectionLabel } from '@/components/SectionLabel';
import { Text } from '@/components/Text';
import { makeStyles } from '@/lib/theme';
import { spacing } from '@/lib/tokens';

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
}

/** A labelled list of things to know, for reading where a Row is for tapping. */
export function Facts({ label, facts }: { label: string; facts: readonly Fact[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      {facts.map(({ icon, title, text }, index) => (
        <View key={title} accessible style={[styles.fact, index > 0 && styles.divided]}>
          <Icon name={icon} size={21} />
          <View style={styles.words}>
            <Text variant="rowTitle">{title}</Text>
            <Text tone="quiet">{text}</Text>
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  label: { marginBottom: 0 },
  fact: { flexDirection: 'row', gap: 14, paddingVertical: spacing.md },
  divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  words: { flex: 1, gap: 2 },
}));
