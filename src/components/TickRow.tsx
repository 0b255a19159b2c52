import type { ReactElement } from 'react';
import { Row, type RowProps } from './Row';
import { Tick } from './Tick';

interface TickRowProps extends Omit<RowProps, 'onPress' | 'mark' | 'role' | 'aria-checked'> {
  checked: boolean;
  onChange: (checked: boolean) => void;
  /** Use 'radio' where only one row of the list can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function TickRow({
  checked,
  onChange,
  role = 'checkbox',
  ...row
}: TickRowProps): ReactElement {
  return (
    <Row
      {...row}
      role={role}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      mark={<Tick checked={checked} />}
    />
  );
}
