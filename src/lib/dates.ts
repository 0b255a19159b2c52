import dayjs from 'dayjs';
import { plural } from '@domain/text';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function daysBetween(from: number, to: number): number {
  return dayjs(to).startOf('day').diff(dayjs(from).startOf('day'), 'day');
}

/** "3 Jan", with the year where it is not this one. */
export function formatDate(at: number, now = Date.now()): string {
  return dayjs(at).format(dayjs(at).isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "Today", "Yesterday", "Tomorrow", or else the date. */
export function formatDay(at: number, now = Date.now()): string {
  return NEAR_DAYS[daysBetween(now, at)] ?? formatDate(at, now);
}

/** "18:42" or "6:42 PM", as the phone's language writes it. */
export function formatTime(at: number): string {
  return new Date(at).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "14 Feb, 9:00". */
export function formatDateTime(at: number, now = Date.now()): string {
  return `${formatDate(at, now)}, ${formatTime(at)}`;
}

/** How far ahead a moment is: "in 20 minutes", "tomorrow", "in 5 weeks", "in 7 years". */
export function formatAhead(at: number, now = Date.now()): string {
  const ahead = (unit: 'minute' | 'hour' | 'month' | 'year'): number =>
    Math.round(dayjs(at).diff(now, unit, true));
  const days = daysBetween(now, at);
  if (ahead('minute') < 1) return 'now';
  if (ahead('minute') < 60) return `in ${plural(ahead('minute'), 'minute')}`;
  if (days === 0) return `in ${plural(ahead('hour'), 'hour')}`;
  if (days === 1) return 'tomorrow';
  if (days < 14) return `in ${days} days`;
  if (days < 60) return `in ${Math.round(days / 7)} weeks`;
  const unit = ahead('month') < 12 ? 'month' : 'year';
  return `in ${plural(ahead(unit), unit)}`;
}
