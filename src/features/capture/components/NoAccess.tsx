import type { ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/services';
import type { Hardware, Purpose } from '../hooks/useAccess';

const REASONS: Record<Purpose, string> = {
  video: 'record a video',
  voice: 'record your voice',
  photo: 'take a photo',
};

interface NoAccessProps {
  hardware: Hardware;
  purpose: Purpose;
  onRetry: () => void;
}

export function NoAccess({ hardware, purpose, onRetry }: NoAccessProps): ReactElement {
  const { system } = useServices();
  return (
    <EmptyState
      icon={hardware === 'camera' ? 'videocam-off-outline' : 'mic-off-outline'}
      title={`The ${hardware} is`}
      accent="off"
      message={`Tillthen needs your permission to use the ${hardware} to ${REASONS[purpose]}. Allow it in your phone’s settings. You can still write, or upload a file.`}
      action={{ label: 'Open settings', onPress: () => void system.openSettings() }}
      secondaryAction={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
