import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/Toast';
import { useConfirm } from '@/components/useConfirm';
import { useOutbox } from '@/data/session/session';
import type { ScreenProps } from '@/lib/routes';
import { createCapture, type Capture, type Review } from '../store/captureStore';
import { useLastUsed, type Mode } from '../store/lastUsed';
import { useLetter, type Letter } from './useLetter';
import { useTakeDeps } from './useTakeDeps';

const NOUNS: Partial<Record<Mode, string>> = { Photo: 'photo', Upload: 'copy' };

interface CaptureScreenState {
  capture: Capture;
  letter: Letter;
  mode: Mode;
  busy: boolean;
  review: Review | null;
  setMode: (mode: Mode) => void;
  retake: () => Promise<void>;
  compose: (memoryId: string) => void;
}

export function useCapture({ navigation, route }: ScreenProps<'Capture'>): CaptureScreenState {
  const audience = route.params?.audience;
  const outbox = useOutbox();
  const confirm = useConfirm();
  const deps = useTakeDeps();
  const letter = useLetter(audience);
  const [capture] = useState(() => createCapture(deps, audience));
  const mode = useLastUsed((last) => last.mode);
  const busy = useStore(capture.store, ({ stage }) => stage !== 'idle');
  const review = useStore(capture.store, (state) => state.review);

  // A take that may yet be thrown away does not leave the phone.
  useEffect(() => outbox.holdNew(), [outbox]);
  useEffect(() => () => capture.stop(), [capture]);

  const beforeLeaving = useEffectEvent((stay: () => void) => {
    const { stage } = capture.store.getState();
    if (stage !== 'idle' && stage !== 'starting') {
      stay();
      capture.stop();
    } else if (review || letter.text.trim()) {
      showToast(
        letter.tooLong
          ? 'Kept in your drafts. Shorten the letter there before you send it.'
          : 'Kept in your drafts',
      );
    }
  });
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'REPLACE') beforeLeaving(() => event.preventDefault());
      }),
    [navigation],
  );

  return {
    capture,
    letter,
    mode,
    busy,
    review,
    setMode(chosen) {
      capture.reset();
      useLastUsed.setState({ mode: chosen });
    },
    async retake() {
      const sure = await confirm({
        title: `Discard this ${NOUNS[mode] ?? 'recording'}?`,
        message:
          mode === 'Upload' ? 'The original stays where it is.' : 'It cannot be brought back.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        danger: true,
      });
      if (!sure || !review) return;
      capture.reset();
      await outbox.discard(review.memoryId);
    },
    compose(memoryId) {
      // A large file can still be copying when Capture is closed. It then just becomes a draft.
      if (navigation.isFocused()) navigation.replace('Compose', { memoryId });
    },
  };
}
