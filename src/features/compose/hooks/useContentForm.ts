import { defaultTitle } from '@domain/format';
import {
  contentOf,
  letterField,
  noteField,
  titleField,
  type MemoryContent,
} from '@domain/records/memory';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { MemoryView } from '@/data/memories/memoryView';
import { useOutbox } from '@/data/session/session';

export type ContentValues = Omit<MemoryContent, 'note' | 'text'> & { note: string; text: string };
export type ContentForm = UseFormReturn<ContentValues>;

const schema = z.object({
  title: titleField,
  note: noteField,
  text: letterField,
  personIds: z.array(z.string()),
  groupIds: z.array(z.string()),
  channels: z.custom<MemoryContent['channels']>(),
});

const letterSchema = schema.extend({
  text: letterField.refine(Boolean, 'Write a few words first'),
});

/** What the server would take of the form as it stands, or null while a field is too long. */
export function storable(
  values: ContentValues,
  { kind, createdAt }: MemoryView,
): MemoryContent | null {
  const title = values.title.trim() || defaultTitle(kind, createdAt);
  const { data } = schema.safeParse({ ...values, title });
  return data ? { ...data, note: data.note || null, text: data.text || null } : null;
}

/** The words and recipients of a memory. Every keystroke is kept, in the draft or beside it. */
export function useContentForm(memory: MemoryView): ContentForm {
  const outbox = useOutbox();
  const [defaultValues] = useState((): ContentValues => {
    const content = outbox.store.getState().unsavedEdits[memory.id] ?? contentOf(memory);
    const untitled =
      memory.status === 'draft' && content.title === defaultTitle(memory.kind, memory.createdAt);
    return {
      ...content,
      title: untitled ? '' : content.title,
      note: content.note ?? '',
      text: content.text ?? '',
    };
  });
  const form = useForm({
    defaultValues,
    resolver: zodResolver(memory.kind === 'text' ? letterSchema : schema),
  });

  const keep = useEffectEvent((values: ContentValues) => {
    const content = memory.status === 'draft' ? storable(values, memory) : null;
    if (content) outbox.edit(memory.id, content);
    outbox.keepUnsaved(memory.id, content ? null : { ...values });
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) }),
    [form],
  );

  return form;
}
