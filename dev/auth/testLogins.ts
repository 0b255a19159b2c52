import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { AppleCredential, AppleSignIn } from '@/services/appleSignIn';
import { SAMPLE_IDENTITY, type TestIdentity, unsignedIdToken } from './identity';

export type TestLogin = 'sample' | 'new' | 'fail' | 'cancel';

interface LoginSheet {
  visible: boolean;
  choose: (login: TestLogin) => void;
}

export const useLoginSheet = create<LoginSheet>(() => ({ visible: false, choose: () => {} }));

function credentialOf(identity: TestIdentity, name: string): AppleCredential {
  return { idToken: unsignedIdToken(identity), rawNonce: randomUUID(), code: null, name };
}

/** Stands in for Apple with a sheet of test logins. */
export function createTestLogins(devFunctionUrl: string): AppleSignIn {
  async function requestCredential(): Promise<AppleCredential | null> {
    const login = await new Promise<TestLogin>((choose) => {
      useLoginSheet.setState({ visible: true, choose });
    });
    if (login === 'cancel') return null;
    if (login === 'fail') throw new Error('The test login was told to fail.');
    if (login === 'new') {
      const appleSub = randomUUID();
      const email = `robin.${appleSub.slice(0, 8)}@example.com`;
      return credentialOf({ appleSub, email }, 'Robin Hale');
    }
    const seeded = await fetch(`${devFunctionUrl}/sample`, { method: 'POST' });
    if (!seeded.ok) throw new Error('The sample account could not be made.');
    return credentialOf(SAMPLE_IDENTITY, 'Nora Lind');
  }

  return { requestCredential };
}
