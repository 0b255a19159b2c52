// A file is a row of small numbered parts. One request carries a run of them, as long as the link
// can take at little risk, and the store keeps each run that arrives whole.

export const PART_BYTES = 64 * 1024;

/** In parts. */
export const FIRST_RUN = 4;
export const LONGEST_RUN = 32;

export interface Layout {
  sizeBytes: number;
  partBytes: number;
}

export interface Run {
  /** Of its first part, from 1. */
  number: number;
  /** A power of two, which the last run of a file may not fill. */
  count: number;
  offset: number;
  sizeBytes: number;
}

export function partCount({ sizeBytes, partBytes }: Layout): number {
  return Math.ceil(sizeBytes / partBytes);
}

/**
 * The longest run from a part that has at most `most` parts. A run begins only at a multiple of its
 * length, so two runs either do not meet or one holds the other.
 */
export function runAt({ sizeBytes, partBytes }: Layout, number: number, most: number): Run {
  let count = LONGEST_RUN;
  while (count > 1 && (count > most || (number - 1) % count !== 0)) count /= 2;
  const offset = (number - 1) * partBytes;
  return { number, count, offset, sizeBytes: Math.min(count * partBytes, sizeBytes - offset) };
}

/** Runs that hold each part that is not stored, from `from` on. `most` is asked anew for each. */
export function* missingRuns(
  layout: Layout,
  stored: ReadonlySet<number>,
  most: () => number,
  from = 1,
): Generator<Run, undefined> {
  for (let number = from; number <= partCount(layout);) {
    let room = 0;
    while (room < Math.min(most(), LONGEST_RUN) && !stored.has(number + room)) room += 1;
    const run = room > 0 ? runAt(layout, number, room) : null;
    if (run) yield run;
    number += run?.count ?? 1;
  }
}
