import { GB, MB } from './limits';
import type { MemoryKind } from './records/memory';

/** "3:07", or "1:02:07" from an hour on. */
export function formatDuration(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const two = (part: number): string => String(part).padStart(2, '0');
  const hours = Math.floor(whole / 3600);
  const minutes = Math.floor(whole / 60) % 60;
  return `${hours ? `${hours}:${two(minutes)}` : minutes}:${two(whole % 60)}`;
}

export function formatBytes(bytes: number): string {
  const [size, unit] =
    bytes >= GB
      ? [bytes / GB, 'GB']
      : bytes >= MB
        ? [bytes / MB, 'MB']
        : [Math.ceil(bytes / 1024), 'KB'];
  return `${size < 10 ? Number(size.toFixed(1)) : Math.round(size)} ${unit}`;
}

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;
// Making a formatter costs far more than using one. The device's is not kept: its zone can change.
const longDateByZone = new Map<string | undefined, Intl.DateTimeFormat>();

/** Throws where there is no such zone. */
export function longDateIn(timeZone?: string): Intl.DateTimeFormat {
  const formatter =
    longDateByZone.get(timeZone) ?? new Intl.DateTimeFormat('en-GB', { ...LONG_DATE, timeZone });
  if (timeZone) longDateByZone.set(timeZone, formatter);
  return formatter;
}

/** "7 January 2027", in the given zone or else the device's. */
export function formatLongDate(at: number, timeZone?: string): string {
  return longDateIn(timeZone).format(at);
}

export const kindLabels: Record<MemoryKind, string> = {
  video: 'Video',
  audio: 'Voice',
  photo: 'Photo',
  text: 'Letter',
  upload: 'File',
};

/** What a draft is called until it has a title: "Voice note, 7 January". */
export function defaultTitle(kind: MemoryKind, at: number, timeZone?: string): string {
  const day = new Date(at).toLocaleDateString('en-GB', { day: 'numeric', month: 'long', timeZone });
  return `${kind === 'audio' ? 'Voice note' : kindLabels[kind]}, ${day}`;
}
