import type { ReactElement } from 'react';
import { Notice } from '../Notice';

export function PlaybackFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      tone="danger"
      message="This did not open. You may be offline, or this phone may not read its format. Nothing was lost."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
