import type { ReactElement } from 'react';
import { useAnnouncement } from '@/lib/announce';
import { Text } from './Text';

/** What is wrong with a field, shown beside it and read out. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
