import { MB } from '../limits';

/** The least that the usual object stores take, so that a dropped connection costs the least. */
export const PART_BYTES = 5 * MB;

export interface Part {
  /** From 1. */
  number: number;
  offset: number;
  sizeBytes: number;
}

export function planParts(sizeBytes: number, partBytes: number): Part[] {
  return Array.from({ length: Math.ceil(sizeBytes / partBytes) }, (_, index) => ({
    number: index + 1,
    offset: index * partBytes,
    sizeBytes: Math.min(partBytes, sizeBytes - index * partBytes),
  }));
}
