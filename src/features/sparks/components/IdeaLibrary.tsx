import { Fragment, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { MenuSheet } from '@/components/MenuSheet';
import { SectionLabel } from '@/components/SectionLabel';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { spacing } from '@/lib/tokens';
import { ideasFor } from '../ideas';
import { bonds, promptsByTheme, type Bond } from '../prompts';
import { IdeaRow } from './IdeaRow';

const ALL = 'All';
const TABS = [ALL, ...Object.keys(promptsByTheme)].map((label) => ({ label, value: label }));
const BONDS = [null, ...(Object.keys(bonds) as Bond[])];

function labelOf(bond: Bond | null): string {
  return `For ${bond ? bonds[bond].toLowerCase() : 'anyone'}`;
}

interface IdeaLibraryProps {
  likelyBond: Bond | null;
  onChoose: (prompt: string) => void;
}

/** Every prompt, by whom it is for and by theme. It fills a tall sheet. */
export function IdeaLibrary({ likelyBond, onChoose }: IdeaLibraryProps): ReactElement {
  const [bond, setBond] = useState(likelyBond);
  const [tab, setTab] = useState(ALL);
  const [choosing, setChoosing] = useState(false);
  const shown = ideasFor(bond).filter(({ theme }) => tab === ALL || tab === theme);
  return (
    <>
      <View style={styles.bond}>
        <Chip
          dropdown
          icon="person-outline"
          label={labelOf(bond)}
          onPress={() => setChoosing(true)}
        />
      </View>
      <UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />
      <ScrollView key={`${bond}/${tab}`} contentContainerStyle={styles.list}>
        {shown.map(({ theme, prompts }) => (
          <Fragment key={theme}>
            {tab === ALL && <SectionLabel>{theme}</SectionLabel>}
            {prompts.map((prompt) => (
              <IdeaRow key={prompt} prompt={prompt} onChoose={onChoose} />
            ))}
          </Fragment>
        ))}
      </ScrollView>
      <MenuSheet
        title="Whom are you asking?"
        visible={choosing}
        onClose={() => setChoosing(false)}
        items={BONDS.map((each) => ({
          label: labelOf(each),
          selected: each === bond,
          onPress: () => setBond(each),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bond: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
});
