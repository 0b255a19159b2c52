import type { Audience } from '@domain/recipients';
import { letterField } from '@domain/records/memory';
import { cleanText } from '@domain/text';
import { useRef, useState } from 'react';
import { useOutbox } from '@/data/session/session';

export interface Letter {
  text: string;
  error: string | null;
  change: (text: string) => void;
  /** The draft's id, or null, with `error` saying why it cannot go on. */
  finish: () => string | null;
}

/** A letter that is a draft from its first word. Text past the limit is kept, but cannot go on. */
export function useLetter(audience?: Audience): Letter {
  const outbox = useOutbox();
  const memoryId = useRef<string | null>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function change(typed: string): void {
    const words = cleanText(typed);
    const refusal = letterField.safeParse(typed).error?.issues[0]?.message;
    setText(typed);
    setError(refusal ? `${refusal}. Nothing has been cut.` : null);
    if (!memoryId.current) {
      if (words) memoryId.current = outbox.addLetter(words, audience);
    } else if (words) {
      outbox.edit(memoryId.current, { text: words });
    } else {
      void outbox.discard(memoryId.current);
      memoryId.current = null;
    }
  }

  function finish(): string | null {
    if (!memoryId.current) setError('Write a few words first.');
    return error ? null : memoryId.current;
  }

  return { text, error, change, finish };
}
