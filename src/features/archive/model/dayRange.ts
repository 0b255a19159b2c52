import dayjs, { type Dayjs } from 'dayjs';
import { formatDate } from '@/lib/dates';

/** From the first moment of one local day to the last moment of another. */
export interface DayRange {
  from: number;
  to: number;
  /** The shortcut that it came from. */
  name?: string;
}

/** Both days are included, in whichever order they are given. */
export function dayRange(one: number, other: number): DayRange {
  // Not endOf('day'): where the clocks go back at midnight, that would drop the repeated hour.
  const dayAfter = dayjs(Math.max(one, other)).hour(12).add(1, 'day').startOf('day');
  return { from: +dayjs(Math.min(one, other)).startOf('day'), to: +dayAfter - 1 };
}

export function rangeShortcuts(now: number): Required<DayRange>[] {
  const today = dayjs(now);
  const whole = (day: Dayjs, unit: 'month' | 'year'): DayRange =>
    dayRange(+day.startOf(unit), +day.endOf(unit));
  return [
    { name: 'Last 7 days', ...dayRange(+today.subtract(6, 'day'), now) },
    { name: 'Last 30 days', ...dayRange(+today.subtract(29, 'day'), now) },
    { name: 'This month', ...whole(today, 'month') },
    { name: 'Last month', ...whole(today.subtract(1, 'month'), 'month') },
    { name: 'This year', ...whole(today, 'year') },
    { name: 'Last year', ...whole(today.subtract(1, 'year'), 'year') },
  ];
}

export function rangeWords({ from, to, name }: DayRange): string {
  return name ?? [...new Set([formatDate(from), formatDate(to)])].join(' to ');
}
