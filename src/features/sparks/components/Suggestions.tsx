import { useState, type ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';
import type { Person } from '@domain/records/person';
import { Row } from '@/components/Row';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { useConfirm } from '@/components/useConfirm';
import { useLiveRecords } from '@/data/sync/liveRecords';
import { bondOf, ideasFor } from '../ideas';
import { IdeaLibrary } from './IdeaLibrary';
import { IdeaRow } from './IdeaRow';

const SUGGESTED = 3;
const REPLACE = {
  title: 'Replace your question?',
  message: 'This idea will take the place of what you wrote.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep mine',
};

interface SuggestionsProps {
  /** Who is being asked. */
  people: readonly Person[];
  written: string;
  onChoose: (prompt: string) => void;
}

/** A few prompts not asked before while the question is empty, and the way to all the others. */
export function Suggestions({ people, written, onChoose }: SuggestionsProps): ReactElement {
  const confirm = useConfirm();
  const asked = new Set(useLiveRecords('sparks').data?.map(({ prompt }) => prompt));
  const [browsing, setBrowsing] = useState(false);
  const [taken, setTaken] = useState('');
  const [first = null, ...others] = new Set(people.map(({ relationship }) => bondOf(relationship)));
  const bond = others.length ? null : first;
  const fresh = ideasFor(bond).flatMap(
    ({ prompts }) => prompts.find((prompt) => !asked.has(prompt)) ?? [],
  );

  async function choose(prompt: string): Promise<void> {
    const ownWords = written.trim() !== '' && written !== taken;
    if (ownWords && !(await confirm(REPLACE))) return;
    setTaken(prompt);
    setBrowsing(false);
    onChoose(prompt);
  }

  function browse(): void {
    void KeyboardController.dismiss().then(() => setBrowsing(true));
  }

  return (
    <>
      <SectionLabel>Ideas</SectionLabel>
      {fresh.slice(0, written ? 0 : SUGGESTED).map((prompt) => (
        <IdeaRow key={prompt} prompt={prompt} onChoose={() => void choose(prompt)} />
      ))}
      <Row icon="sparkles-outline" title="Browse all ideas" onPress={browse} />
      <Sheet tall title="Ideas" visible={browsing} onClose={() => setBrowsing(false)}>
        <IdeaLibrary likelyBond={bond} onChoose={(prompt) => void choose(prompt)} />
      </Sheet>
    </>
  );
}
