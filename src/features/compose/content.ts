import { defaultTitle } from '@domain/format';
import {
  contentOf,
  letterField,
  noteField,
  titleField,
  type Memory,
  type MemoryContent,
} from '@domain/records/memory';
import { cleanLine } from '@domain/text';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';

export type ContentValues = Omit<MemoryContent, 'note' | 'text'> & { note: string; text: string };
type Field = keyof MemoryContent;

export const contentSchema = z.object({
  title: titleField,
  note: noteField,
  text: letterField,
  personIds: z.array(z.string()),
  groupIds: z.array(z.string()),
  channels: z.custom<MemoryContent['channels']>(),
});

export const letterSchema = contentSchema.extend({
  text: letterField.refine(Boolean, 'Write a few words first'),
});

function differing(a: MemoryContent, b: MemoryContent): Field[] {
  return contentSchema.keyof().options.filter((field) => !shallow(a[field], b[field]));
}

function pick<T extends MemoryContent>(content: T, fields: readonly Field[]): Partial<T> {
  return Object.fromEntries(fields.map((field) => [field, content[field]])) as Partial<T>;
}

export function valuesOf(memory: Memory): ContentValues {
  const { status, title, note, text, kind, createdAt } = memory;
  const untitled = status === 'draft' && title === defaultTitle(kind, createdAt);
  return { ...contentOf(memory), title: untitled ? '' : title, note: note ?? '', text: text ?? '' };
}

function contentIn(values: ContentValues): MemoryContent {
  return { ...values, note: values.note || null, text: values.text || null };
}

/** What the server would take of the form as it stands, or null while a field is too long. */
export function storable(values: ContentValues, { kind, createdAt }: Memory): MemoryContent | null {
  const title = cleanLine(values.title) || defaultTitle(kind, createdAt);
  const { data } = contentSchema.safeParse({ ...values, title });
  return data ? contentIn(data) : null;
}

/** Only what was changed here: writing the rest would undo what another device did to it. */
export function editsIn(values: ContentValues, memory: Memory): Partial<MemoryContent> | null {
  const content = storable(values, memory) ?? contentIn(values);
  const fields = differing(content, memory);
  return fields.length ? pick(content, fields) : null;
}

/** The form with another device's changes in the fields left alone here, or null if there are none. */
export function caughtUp(values: ContentValues, before: Memory, now: Memory): ContentValues | null {
  const edits = editsIn(values, before) ?? {};
  const fields = differing(before, now).filter((field) => !(field in edits));
  return fields.length ? { ...values, ...pick(valuesOf(now), fields) } : null;
}
