import { DAY, limits } from '@domain/limits';
import type { ExportJob } from '@domain/records/exportJob';
import { plural } from '@domain/text';

export const EXPORT_LIFE = plural(limits.exportLifeMs / DAY, 'day');

export function linkLifeLabel(days: number | null): string {
  if (days === null) return 'Never';
  return `After ${days % 365 ? plural(days, 'day') : plural(days / 365, 'year')}`;
}

export function percent(progress: number): string {
  return `${Math.floor(progress * 100)}%`;
}

export function exportStanding({ status, progress }: ExportJob): string {
  return { queued: percent(progress), ready: 'Ready', failed: 'Not made' }[status];
}

/** "2 memories have not finished uploading." Null where everything has. */
export function onPhoneLine(count: number): string | null {
  return count ? `${plural(count, 'memory has', 'memories have')} not finished uploading.` : null;
}

export function signOutMessage(onPhone: number): string {
  const waiting = onPhoneLine(onPhone);
  if (!waiting)
    return 'Your memories stay in your account, and scheduled ones still go out on their day.';
  const stay = onPhone === 1 ? 'It stays' : 'They stay';
  return `${waiting} ${stay} safe on this phone, but will not upload or be sent until you sign in here again.`;
}

/** "3 scheduled memories and 1 held memory would never arrive". Null where none is waiting. */
export function neverArriveLine(scheduled: number, held: number): string | null {
  const counts = [
    scheduled && plural(scheduled, 'scheduled memory', 'scheduled memories'),
    held && plural(held, 'held memory', 'held memories'),
  ].filter(Boolean);
  return counts.length ? `${counts.join(' and ')} would never arrive` : null;
}
