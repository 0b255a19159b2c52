import { APPLE_ORIGIN, appleCallbackUrl } from '@domain/apple';
import { decodeJwt, SignJWT } from 'jose';
import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import type { Deps } from '../lib/deps';

const TIMEOUT_MS = 15_000;
const CLIENT_SECRET_LIFE_SEC = 300;

const tokenAnswer = z.object({ refresh_token: z.string(), id_token: z.string() });
const errorAnswer = z.object({ error: z.string() });

export class AppleError extends Error {
  override name = 'AppleError';
  readonly code: string;

  constructor(code: string) {
    super(`Apple answered ${code}`);
    this.code = code;
  }
}

function clientSecret({ settings: { apple }, clock }: Deps): Promise<string> {
  const now = Math.floor(clock() / 1000);
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: apple.keyId })
    .setIssuer(apple.teamId)
    .setSubject(apple.clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt(now)
    .setExpirationTime(now + CLIENT_SECRET_LIFE_SEC)
    .sign(createPrivateKey(apple.privateKey));
}

async function post(deps: Deps, path: string, fields: Record<string, string>): Promise<Response> {
  const { origin, clientId } = deps.settings.apple;
  const response = await fetch(`${origin}${path}`, {
    method: 'POST',
    body: new URLSearchParams({
      client_id: clientId,
      client_secret: await clientSecret(deps),
      ...fields,
    }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response;
  const answer = errorAnswer.safeParse(await response.json().catch(() => null));
  throw new AppleError(answer.data?.error ?? String(response.status));
}

export async function exchangeCode(
  deps: Deps,
  code: string,
): Promise<{ appleSub: string | undefined; refreshToken: string }> {
  const response = await post(deps, '/auth/token', {
    grant_type: 'authorization_code',
    code,
    redirect_uri: appleCallbackUrl(deps.settings.pagesUrl),
  });
  const tokens = tokenAnswer.parse(await response.json());
  // It came straight from Apple over TLS, so its signature would prove nothing more.
  return { appleSub: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
}

export async function revokeToken(deps: Deps, token: string): Promise<void> {
  await post(deps, '/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
