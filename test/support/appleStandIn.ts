import express, { type Request } from 'express';
import { generateKeyPair, jwtVerify, SignJWT } from 'jose';
import { createPublicKey } from 'node:crypto';

import type { AppleSettings } from '../../functions/src/lib/settings';
import { listen } from './listen';
import { uniqueId } from './records';

const APPLE = 'https://appleid.apple.com';
const CODE_LIFE_MS = 5 * 60_000;
const LONGEST_SECRET_SEC = 15_777_000;

/** Apple's token and revocation endpoints, with the checks that its documentation lists. */
export async function startAppleStandIn(
  registered: AppleSettings & { returnUrl: string },
  now: () => number,
) {
  const { privateKey: applesKey } = await generateKeyPair('RS256');
  const codes = new Map<string, { sub: string; expiresAt: number }>();
  const liveTokens = new Map<string, string>();
  const state = { down: false };

  async function isOurClient({ body }: Request) {
    const { payload, protectedHeader } = await jwtVerify(
      body.client_secret,
      createPublicKey(registered.privateKey),
      {
        algorithms: ['ES256'],
        issuer: registered.teamId,
        subject: registered.clientId,
        audience: APPLE,
        requiredClaims: ['iat', 'exp'],
        currentDate: new Date(now()),
      },
    );
    return (
      body.client_id === registered.clientId &&
      protectedHeader.kid === registered.keyId &&
      Number(payload.exp) - now() / 1000 <= LONGEST_SECRET_SEC
    );
  }

  const app = express()
    .use(express.urlencoded(), async (request, response, next) => {
      if (state.down) response.sendStatus(503);
      else if (await isOurClient(request).catch(() => false)) next();
      else response.status(400).json({ error: 'invalid_client' });
    })
    .post('/auth/token', async ({ body }, response) => {
      if (body.grant_type !== 'authorization_code') {
        return response.status(400).json({ error: 'unsupported_grant_type' });
      }
      const grant = codes.get(body.code);
      codes.delete(body.code);
      if (!grant || now() >= grant.expiresAt || body.redirect_uri !== registered.returnUrl) {
        return response.status(400).json({ error: 'invalid_grant' });
      }
      const refreshToken = `r.${uniqueId()}`;
      liveTokens.set(refreshToken, grant.sub);
      return response.json({
        token_type: 'Bearer',
        access_token: `a.${uniqueId()}`,
        expires_in: 3600,
        refresh_token: refreshToken,
        id_token: await new SignJWT({ iss: APPLE, aud: registered.clientId, sub: grant.sub })
          .setProtectedHeader({ alg: 'RS256' })
          .sign(applesKey),
      });
    })
    .post('/auth/revoke', ({ body }, response) => {
      if (!body.token) return response.status(400).json({ error: 'invalid_request' });
      // Apple answers 200 to a token that it does not know, too.
      if (body.token_type_hint === 'refresh_token') liveTokens.delete(body.token);
      return response.end();
    });

  return {
    ...(await listen(app)),
    state,
    /** The Apple IDs that Tillthen still has access to. */
    granted: () => [...liveTokens.values()],
    issueCode(sub: string) {
      const code = `c.${uniqueId()}`;
      codes.set(code, { sub, expiresAt: now() + CODE_LIFE_MS });
      return code;
    },
  };
}
