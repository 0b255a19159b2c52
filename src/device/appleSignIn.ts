import { APPLE_ORIGIN, APPLE_RETURN_URL, appleCallbackUrl } from '@domain/apple';
import { displayNameField } from '@domain/records/user';
import { AuthRequest } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { z } from 'zod';
import type { AppleCredential, AppleSignIn } from '@/services/appleSignIn';
import type { AppSettings } from './appSettings';

const granted = z.object({ id_token: z.string(), code: z.string(), user: z.string().default('') });

const appleUser = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

function nameIn(user: string): string | null {
  try {
    const { firstName, lastName } = appleUser.parse(JSON.parse(user)).name;
    return displayNameField.parse([firstName, lastName].join(' '));
  } catch {
    return null;
  }
}

export function createAppleSignIn(settings: AppSettings['apple']): AppleSignIn {
  async function requestCredential(): Promise<AppleCredential | null> {
    const rawNonce = randomUUID();
    const request = new AuthRequest({
      clientId: settings.clientId,
      redirectUri: appleCallbackUrl(settings.pagesUrl),
      responseType: 'code id_token',
      scopes: ['name', 'email'],
      state: randomUUID(),
      usePKCE: false,
      extraParams: {
        response_mode: 'form_post',
        nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
      },
    });
    const url = await request.makeAuthUrlAsync({
      authorizationEndpoint: `${APPLE_ORIGIN}/auth/authorize`,
    });

    // Apple asks for spaces as %20. promptAsync would wait for the HTTPS callback, not for the app's link.
    const session = await openAuthSessionAsync(url.replaceAll('+', '%20'), APPLE_RETURN_URL);
    if (session.type !== 'success') return null;

    const answer = request.parseReturnUrl(session.url);
    if (answer.type !== 'success') {
      const reason = answer.type === 'error' ? answer.error?.code : answer.type;
      if (reason === 'user_cancelled_authorize') return null;
      throw new Error(`Sign in with Apple failed: ${reason}`);
    }
    const { id_token: idToken, code, user } = granted.parse(answer.params);
    return { idToken, rawNonce, code, name: nameIn(user) };
  }

  return { requestCredential };
}
