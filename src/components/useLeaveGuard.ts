import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm, type Question } from './useConfirm';

export const DISCARD_CHANGES: Question = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};

/** Asks before a screen with unsaved input is left. Call the result once it is saved. */
export function useLeaveGuard(
  unsaved: boolean,
  question = DISCARD_CHANGES,
  onLeave?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void confirm(question).then((leave) => {
      if (!leave) return;
      onLeave?.();
      navigation.dispatch(data.action);
    });
  });

  return () => {
    saved.current = true;
  };
}
