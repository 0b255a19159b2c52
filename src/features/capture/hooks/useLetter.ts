import { limits } from '@domain/limits';
import type { Audience } from '@domain/recipients';
import { contentOf, letterField } from '@domain/records/memory';
import { cleanText, shorten } from '@domain/text';
import { useRef, useState } from 'react';
import { useSession } from '@/data/session/session';

export interface Letter {
  text: string;
  error: string | null;
  tooLong: boolean;
  change: (text: string) => void;
  /** The draft's id, or null, with `error` saying why it cannot go on. */
  finish: () => string | null;
}

/** A letter that is a draft from its first word. Text past the limit is kept, but cannot go on. */
export function useLetter(audience?: Audience): Letter {
  const { outbox, memories } = useSession();
  const memoryId = useRef<string | null>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  /** The server takes no more than the limit, so a longer text waits beside the draft for Compose. */
  function keep(words: string): void {
    const fitting = shorten(words, limits.text);
    if (memoryId.current) outbox.edit(memoryId.current, { text: fitting });
    else memoryId.current = outbox.addLetter(fitting, audience);
    const draft = fitting === words ? undefined : memories.one(memoryId.current).get();
    outbox.keepUnsaved(memoryId.current, draft ? { ...contentOf(draft), text: words } : null);
  }

  function change(typed: string): void {
    const words = cleanText(typed);
    const refusal = letterField.safeParse(typed).error?.issues[0]?.message;
    setText(typed);
    setError(refusal ? `${refusal}. Nothing has been cut.` : null);
    if (words) return keep(words);
    if (memoryId.current) void outbox.discard(memoryId.current);
    memoryId.current = null;
  }

  function finish(): string | null {
    if (!memoryId.current) setError('Write a few words first.');
    return error ? null : memoryId.current;
  }

  return { text, error, tooLong: error !== null && text.length > limits.text, change, finish };
}
