import type { ReactElement } from 'react';
import { useAnnouncement } from '@/lib/announce';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'This did not load',
  message = 'Nothing was lost. Check your connection, then try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', onPress: onRetry }}
    />
  );
}
