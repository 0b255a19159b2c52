import { create } from 'zustand';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface Asking {
  id: number;
  question: Question;
  settle: (confirmed: boolean) => void;
}

export const useAsking = create<{ asking: Asking | null }>(() => ({ asking: null }));

let asked = 0;

function confirm(question: Question): Promise<boolean> {
  // A double tap asks twice, and only one of the two may go ahead.
  useAsking.getState().asking?.settle(false);
  const id = (asked += 1);
  return new Promise((resolve) => {
    function settle(confirmed: boolean): void {
      useAsking.setState(({ asking }) => ({ asking: asking?.id === id ? null : asking }));
      resolve(confirmed);
    }
    useAsking.setState({ asking: { id, question, settle } });
  });
}

/** Asks in a dialog. The promise is true only if the confirming button was pressed. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  return confirm;
}
