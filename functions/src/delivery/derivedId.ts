import { hash } from 'node:crypto';

/** The same id for the same parts, so that a step that runs twice makes one record. */
export function derivedId(...parts: (string | number | null)[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 32);
}
