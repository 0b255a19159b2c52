import { Refusal } from '@domain/refusal';
import { OAuthProvider, signInWithCredential, updateProfile } from 'firebase/auth';
import pRetry from 'p-retry';
import { rememberName } from '@/data/profile/firstName';
import type { Services } from '@/services/services';

export async function signIn({
  apple,
  backend,
}: Pick<Services, 'apple' | 'backend'>): Promise<'signedIn' | 'cancelled'> {
  const credential = await apple.requestCredential();
  if (!credential) return 'cancelled';

  const { idToken, rawNonce, code, name } = credential;
  rememberName(name);
  const { user } = await signInWithCredential(
    backend.auth,
    new OAuthProvider('apple.com').credential({ idToken, rawNonce }),
  );

  // The owner is in by now, whatever becomes of these. The next sign-in brings a new code.
  await Promise.allSettled([
    name && updateProfile(user, { displayName: name }),
    code &&
      pRetry(() => backend.call('keepAppleGrant', { code }), {
        retries: 7,
        shouldRetry: ({ error }) => !(error instanceof Refusal),
      }),
  ]);
  return 'signedIn';
}
