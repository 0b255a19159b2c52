import { randomBytes } from 'node:crypto';

/** 32 random bytes as base64url. Messaging apps cut links at "_" and "-", so those are drawn again. */
export function newToken(): string {
  for (;;) {
    const token = randomBytes(32).toString('base64url');
    if (!/[_-]/.test(token)) return token;
  }
}

export function looksLikeToken(text: string): boolean {
  return /^[\w-]{43}$/.test(text);
}
