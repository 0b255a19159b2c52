import { formatBytes } from '@domain/format';
import { limits } from '@domain/limits';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Action } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useServices } from '@/services/services';
import type { Capture } from '../store/captureStore';
import { Frame } from './Frame';
import { TakeProblem } from './TakeProblem';

type Source = 'fromLibrary' | 'anyFile';

interface UploadModeProps {
  capture: Capture;
  onDone: (memoryId: string) => void;
}

export function UploadMode({ capture, onDone }: UploadModeProps): ReactElement {
  const { pickers } = useServices();
  const busy = useStore(capture.store, ({ stage }) => stage !== 'idle');
  const [last, setLast] = useState<Source>();

  function from(source: Source): Pick<Action, 'onPress' | 'busy'> {
    return {
      busy: busy && last === source,
      onPress() {
        setLast(source);
        void capture.pick(pickers[source]).then((memoryId) => memoryId && onDone(memoryId));
      },
    };
  }

  return (
    <Frame bottom={<TakeProblem capture={capture} />}>
      <EmptyState
        icon="albums-outline"
        title="Something you"
        accent="kept"
        message={`Any file up to ${formatBytes(limits.fileBytes)}: an old photo, a voicemail, a handwritten recipe.`}
        action={{ label: 'Photo library', icon: 'images-outline', ...from('fromLibrary') }}
        secondaryAction={{ label: 'Choose a file', icon: 'document-outline', ...from('anyFile') }}
      />
    </Frame>
  );
}
