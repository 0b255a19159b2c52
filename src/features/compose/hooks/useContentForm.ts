import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { MemoryView } from '@/data/memories/memoryView';
import { useOutbox } from '@/data/session/session';
import {
  caughtUp,
  contentSchema,
  editsIn,
  letterSchema,
  storable,
  valuesOf,
  type ContentValues,
} from '../content';

export type ContentForm = UseFormReturn<ContentValues>;

/** The words and recipients of a memory. Every keystroke is kept, in the draft or beside it. */
export function useContentForm(memory: MemoryView): ContentForm {
  const outbox = useOutbox();
  const [defaultValues] = useState(() =>
    valuesOf({ ...memory, ...outbox.store.getState().unsavedEdits[memory.id] }),
  );
  const form = useForm({
    defaultValues,
    resolver: zodResolver(memory.kind === 'text' ? letterSchema : contentSchema),
  });

  const keep = useEffectEvent((values: ContentValues) => {
    const edits = editsIn(values, memory);
    const applies = memory.status === 'draft' && storable(values, memory);
    if (applies && edits) outbox.edit(memory.id, edits);
    outbox.keepUnsaved(memory.id, applies ? null : edits);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form],
  );

  const shown = useRef(memory);
  useEffect(() => {
    const values = caughtUp(form.getValues(), shown.current, memory);
    shown.current = memory;
    if (values) form.reset(values);
  }, [form, memory]);

  return form;
}
