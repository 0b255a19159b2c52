import { randomBytes } from 'node:crypto';

/** 32 random bytes as base64url. Messaging apps cut links at "_" and "-", so those are drawn again. */
export function newToken(): string {
  for (;;) {
    const token = randomBytes(32).toString('base64url');
    if (!/[_-]/.test(token)) return token;
  }
}

/** A link copied out of a sentence may bring its full stop, bracket or space along. */
export function tokenIn(segment: string): string | null {
  return /^[\w-]{43}(?![\w-])/.exec(segment)?.[0] ?? null;
}
