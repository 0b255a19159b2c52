import { plural } from '@domain/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';

interface FilterChipProps {
  name: string;
  /** What is chosen, in words. Empty while the filter is off. */
  choice: string;
  /** How many memories pass the filters as they stand. */
  count: number;
  tall?: boolean;
  children: ReactNode;
}

/** A chip and the sheet that it opens. Choices apply at once, so the button only counts and closes. */
export function FilterChip({ name, choice, count, tall, children }: FilterChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const done = count > 0 ? `Show ${plural(count, 'memory', 'memories')}` : 'Done';
  return (
    <>
      <Chip
        dropdown
        label={choice || name}
        spokenLabel={choice ? `${name}: ${choice}` : name}
        selected={choice !== ''}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={name}
        tall={tall}
        visible={open}
        onClose={close}
        footer={<Button label={done} onPress={close} />}
      >
        {children}
      </Sheet>
    </>
  );
}
