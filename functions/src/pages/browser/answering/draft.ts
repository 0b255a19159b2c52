import { clear, createStore, get, set, values } from 'idb-keyval';
import type { Attachment, Slice } from './attachment';

/** An unsent answer, kept in this browser so that a reload loses nothing. */
export interface Draft {
  readText(): Promise<string | null | undefined>;
  saveText(text: string): Promise<void>;
  /** The slices of a recording that a reload cut short, in order. */
  readSlices(): Promise<Slice[] | undefined>;
  saveSlice(index: number, slice: Slice): Promise<void>;
  readAttachment(): Promise<Attachment | undefined>;
  saveAttachment(attachment: Attachment | null): Promise<void>;
}

// Where storage is full or forbidden, the answer can still be sent from the open page.
async function ifAllowed<T>(work: () => T | Promise<T>): Promise<T | undefined> {
  try {
    return await work();
  } catch {
    return undefined;
  }
}

export function draftFor(inviteId: string): Draft {
  const key = `tillthen.answer.v1.${inviteId}`;
  const files = createStore(`${key}.file`, 'file');
  const slices = createStore(`${key}.slices`, 'slices');
  let takes = 0;
  return {
    readText: () => ifAllowed(() => localStorage.getItem(key)),
    saveText: (text) =>
      ifAllowed(() => (text ? localStorage.setItem(key, text) : localStorage.removeItem(key))),
    readSlices: () => ifAllowed(() => values<Slice>(slices)),
    saveSlice: (index, slice) =>
      ifAllowed(async () => {
        if (index === 0) takes += 1;
        await Promise.all([index === 0 && clear(slices), set(index, slice, slices)]);
      }),
    readAttachment: () => ifAllowed(() => get<Attachment>('attachment', files)),
    saveAttachment: (attachment) =>
      ifAllowed(async () => {
        const take = takes;
        await (attachment ? set('attachment', attachment, files) : clear(files));
        // A large file is slow to save, and another recording may have begun meanwhile.
        if (take === takes) await clear(slices);
      }),
  };
}
