import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Asking {
  question: Question;
  settle: (confirmed: boolean) => void;
}

export const useAsking = create<{ asking: Asking | null }>(() => ({ asking: null }));

function confirm(question: Question): Promise<boolean> {
  // A double tap asks twice. Only the first may go ahead.
  if (useAsking.getState().asking) return Promise.resolve(false);
  return new Promise((resolve) => {
    function settle(confirmed: boolean): void {
      useAsking.setState({ asking: null });
      resolve(confirmed);
    }
    useAsking.setState({ asking: { question, settle } });
  });
}

/** Asks in a dialog. The promise is true only if the confirming button was pressed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return confirm;
}
