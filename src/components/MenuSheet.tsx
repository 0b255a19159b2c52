import { useRef, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TickRow } from './TickRow';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconName;
  subtitle?: string | null;
  danger?: boolean;
  disabled?: boolean;
  /** Give it on every item to make the menu a choice of one. */
  selected?: boolean;
}

interface MenuSheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  items: readonly MenuItem[];
}

/** Closes itself, then runs the chosen item, which is then free to open a picker or a dialog. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactElement {
  const chosen = useRef<(() => void) | null>(null);

  function choose(action: () => void): void {
    chosen.current = action;
    sheet.onClose();
  }

  function runChosen(): void {
    chosen.current?.();
    chosen.current = null;
  }

  return (
    <Sheet {...sheet} onClosed={runChosen}>
      {items.map(({ label, onPress, selected, ...item }, index) => {
        const row = { ...item, title: label, divider: index < items.length - 1 };
        return selected === undefined ? (
          <Row key={label} {...row} chevron={false} onPress={() => choose(onPress)} />
        ) : (
          <TickRow
            key={label}
            {...row}
            role="radio"
            checked={selected}
            onChange={() => choose(onPress)}
          />
        );
      })}
    </Sheet>
  );
}
