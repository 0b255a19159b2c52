import { useState, type ReactElement } from 'react';
import { MenuSheet } from '@/components/MenuSheet';
import { Row } from '@/components/Row';
import { linkLifeLabel } from '../wording';

const CHOICES = [null, 7, 30, 90, 365];

interface LinkLifeRowProps {
  days: number | null;
  onChange: (days: number | null) => void;
}

export function LinkLifeRow({ days, onChange }: LinkLifeRowProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row
        icon="link-outline"
        title="Links expire"
        value={linkLifeLabel(days)}
        onPress={() => setChoosing(true)}
      />
      <MenuSheet
        title="When do new links expire?"
        visible={choosing}
        onClose={() => setChoosing(false)}
        items={[...new Set([...CHOICES, days])].map((choice) => ({
          label: linkLifeLabel(choice),
          selected: choice === days,
          onPress: () => onChange(choice),
        }))}
      />
    </>
  );
}
