import { formatLongDate } from '@domain/format';
import type { Memory, MemoryKind } from '@domain/records/memory';

const MADE: Record<MemoryKind, string> = {
  video: 'Recorded',
  audio: 'Recorded',
  photo: 'Taken',
  text: 'Written',
  upload: 'Saved',
};

const SPELLED = ['two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten'];

/** A day as a number such as 20270107, in which a year is 10,000. */
function dayNumber(at: number, timeZone: string): number {
  return Number(new Date(at).toLocaleDateString('sv', { timeZone }).replaceAll('-', ''));
}

/** "Written 7 January 2027, seven years ago". */
export function madeLine(
  { kind, createdAt, fileName }: Pick<Memory, 'kind' | 'createdAt' | 'fileName'>,
  now: number,
  timeZone: string,
): string {
  // A picked file may be far older than the day that it was added.
  const made = `${MADE[fileName ? 'upload' : kind]} ${formatLongDate(createdAt, timeZone)}`;
  const years = Math.floor((dayNumber(now, timeZone) - dayNumber(createdAt, timeZone)) / 10_000);
  if (years < 1) return made;
  return `${made}, ${years === 1 ? 'a year' : `${SPELLED[years - 2] ?? years} years`} ago`;
}

/** A link ends at the hour that it was sent, so the day alone would promise too much. */
export function lastDayLine(expiresAt: number, timeZone: string): string {
  const lastMoment = expiresAt - 1;
  const time = new Date(lastMoment).toLocaleTimeString('en-GB', {
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
    timeZone,
  });
  return `This link works until ${formatLongDate(lastMoment, timeZone)}, ${time}.`;
}
