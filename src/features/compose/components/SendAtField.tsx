import type { ReactElement } from 'react';
import { FieldError } from '@/components/FieldError';
import { useServices } from '@/services/services';

interface SendAtFieldProps {
  value: number;
  onChange: (sendAt: number) => void;
  error?: string;
}

export function SendAtField({ value, onChange, error }: SendAtFieldProps): ReactElement {
  const { DateTimeField } = useServices();
  return (
    <>
      <DateTimeField label="Send on" mode="datetime" value={value} onChange={onChange} />
      <FieldError message={error} />
    </>
  );
}
