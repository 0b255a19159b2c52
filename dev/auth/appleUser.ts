import type { Auth } from 'firebase-admin/auth';
import { randomBytes } from 'node:crypto';

import type { TestIdentity } from './identity';

/** Makes the user that a first Sign in with Apple would, and returns the uid. */
export async function createAppleUser(
  auth: Auth,
  { appleSub, email }: TestIdentity,
  uid = randomBytes(14).toString('hex'),
): Promise<string> {
  const providerData = [{ providerId: 'apple.com', uid: appleSub, email }];
  const { errors } = await auth.importUsers([{ uid, email, emailVerified: true, providerData }]);
  if (errors[0]) throw new Error(errors[0].error.message);
  return uid;
}
