/** A day of the year, with months from 1. */
export interface Birthday {
  year: number | null;
  month: number;
  day: number;
}

/** Reads the stored form, "2016-02-29" or "--02-29". */
export function readBirthday(stored: string | null): Birthday | null {
  const [, year, month, day] = /^(\d{4}|-)-(\d\d)-(\d\d)$/.exec(stored ?? '') ?? [];
  if (!year) return null;
  return { year: year === '-' ? null : Number(year), month: Number(month), day: Number(day) };
}

export function writeBirthday({ year, month, day }: Birthday): string {
  return [year ?? '-', ...[month, day].map((part) => String(part).padStart(2, '0'))].join('-');
}

/** The birthday in a given year, at an hour of local time. 29 February falls on the 28th. */
export function birthdayIn({ month, day }: Birthday, year: number, hour = 0): number {
  const lastDay = new Date(year, month, 0).getDate();
  return new Date(year, month - 1, Math.min(day, lastDay), hour).getTime();
}

/** The first birthday whose `hour` is at or after `from`. */
export function nextBirthday(birthday: Birthday, from: number, hour = 0): number {
  const year = new Date(from).getFullYear();
  const thisYear = birthdayIn(birthday, year, hour);
  return thisYear >= from ? thisYear : birthdayIn(birthday, year + 1, hour);
}
