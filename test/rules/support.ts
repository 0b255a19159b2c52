import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';

export { assertFails as denied, assertSucceeds as allowed } from '@firebase/rules-unit-testing';

export const OWNER = 'nora';
export const OTHER = 'mateo';
export const SIGNED_IN_AT = Date.UTC(2027, 0, 7, 12);
export const createdAt = new Date('2027-01-02T09:00Z');
export const stamp = { updatedAt: serverTimestamp() };
export const marker = { ownerId: OWNER, deleted: true, ...stamp };

/** Clients of an empty database of this file's own: the owner, another user and a visitor. */
export function rulesDatabase() {
  let environment;
  const as = {
    seed: (path, fields) =>
      environment.withSecurityRulesDisabled((server) => server.firestore().doc(path).set(fields)),
  };

  function signedIn(uid) {
    const firebase = {
      sign_in_provider: 'apple.com',
      identities: { 'apple.com': [`apple-${uid}`] },
    };
    return environment
      .authenticatedContext(uid, { auth_time: SIGNED_IN_AT / 1000, firebase })
      .firestore();
  }

  beforeAll(async () => {
    // The SDK logs each refusal, and these tests are mostly refusals.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    as.owner = signedIn(OWNER);
    as.other = signedIn(OTHER);
    as.visitor = environment.unauthenticatedContext().firestore();
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
  return as;
}

export const text = (length) => 'a'.repeat(length);
export const ids = (count) => Array.from({ length: count }, (_, index) => `id-${index}`);
