import { fold, shorten } from '@domain/text';
import { safeName } from '../../media/fileNames';

/** Windows stops at 260 characters for a whole path, the folder that it is unpacked in included. */
const TITLE_LENGTH = 80;

export interface Calendar {
  /** "2027-01-07". */
  day(at: number): string;
  /** "7 Jan". */
  shortDay(at: number): string;
  /** "January 2027". */
  month(at: number): string;
}

export function calendarIn(timeZone: string): Calendar {
  const formatter = (locale: string, options?: Intl.DateTimeFormatOptions): Calendar['day'] =>
    new Intl.DateTimeFormat(locale, { ...options, timeZone }).format;
  return {
    day: formatter('sv'),
    shortDay: formatter('en-GB', { day: 'numeric', month: 'short' }),
    month: formatter('en-GB', { month: 'long', year: 'numeric' }),
  };
}

export type Namer = (folder: string, at: number, title: string, extension: string) => string;

/** Gives "Memories/2027/2027-01-02 How we met.m4a", and numbers a name that is taken. */
export function createNamer(calendar: Calendar): Namer {
  // By folded path, since most disks take two spellings of one name for the same file.
  const uses = new Map<string, number>();

  return (folder, at, title, extension) => {
    const day = calendar.day(at);
    const bare =
      extension && title.toLowerCase().endsWith(extension)
        ? title.slice(0, -extension.length)
        : title;
    const stem = `${folder}/${day.slice(0, 4)}/${day} ${safeName(shorten(bare, TITLE_LENGTH))}`;
    const plain = fold(stem + extension);

    let number = uses.get(plain) ?? 1;
    let path = stem + extension;
    while (uses.has(fold(path))) path = `${stem} (${(number += 1)})${extension}`;
    uses.set(fold(path), 1).set(plain, number);
    return path;
  };
}
