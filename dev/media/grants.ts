import { createHmac, timingSafeEqual } from 'node:crypto';
import type { UrlGrant } from '../../functions/src/media/objectStore';

function signatureOf(payload: string, secret: string): string {
  return createHmac('sha256', secret).update(payload).digest('hex');
}

export function sealGrant(grant: UrlGrant, secret: string): string {
  const payload = Buffer.from(JSON.stringify(grant)).toString('base64url');
  return `${payload}.${signatureOf(payload, secret)}`;
}

/** Null where the text was not sealed with this secret. */
export function openGrant(sealed: string, secret: string): UrlGrant | null {
  const [, payload, signature] = /^([\w-]+)\.([0-9a-f]{64})$/.exec(sealed) ?? [];
  if (!payload || !signature) return null;
  return timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(payload, secret)))
    ? (JSON.parse(Buffer.from(payload, 'base64url').toString()) as UrlGrant)
    : null;
}
