import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const apple = createAppleSignIn({ clientId: 'test.signin', pagesUrl: 'https://pages.test/at/' });

/** Apple's page, which refuses what Apple refuses, followed by our callback's link to the app. */
function appleAnswers(fields: Record<string, string> = {}) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, awaitedUrl) => {
    const [endpoint, query = ''] = url.split('?');
    const asked = Object.fromEntries(
      query.split('&').map((pair) => pair.split('=').map(decodeURIComponent)),
    );
    expect(endpoint).toBe('https://appleid.apple.com/auth/authorize');
    expect(asked).toEqual({
      client_id: 'test.signin',
      redirect_uri: 'https://pages.test/at/apple/callback',
      response_type: 'code id_token',
      response_mode: 'form_post',
      scope: 'name email',
      state: expect.stringMatching(/.{32}/),
      nonce: expect.any(String),
    });
    expect(awaitedUrl).toBe('tillthen://apple');
    const answer = { state: asked.state, code: 'c.1', id_token: asked.nonce, ...fields };
    return { type: 'success', url: `tillthen://apple?${new URLSearchParams(answer)}` };
  });
}

test('Apple gets the hash of a fresh nonce, and Firebase the nonce itself', async () => {
  appleAnswers();
  const [first, second] = [await apple.requestCredential(), await apple.requestCredential()];
  const hashed = createHash('sha256').update(first!.rawNonce).digest('hex');
  expect(first).toMatchObject({ idToken: hashed, code: 'c.1', name: null });
  expect(second!.rawNonce).not.toBe(first!.rawNonce);
});

test.each([
  ['{"name":{"firstName":" Åsa ","lastName":"van der Berg"}}', 'Åsa van der Berg'],
  ['{"name":{"firstName":"Cher","lastName":null}}', 'Cher'],
  ['{"name":{"firstName":"","lastName":""}}', null],
  ['{"email":"a@example.com"}', null],
  ['{"name":', null],
])('the name in %s is %s', async (user, name) => {
  appleAnswers({ user });
  expect(await apple.requestCredential()).toMatchObject({ name });
});

test('an answer to some other request is refused', async () => {
  appleAnswers({ state: 'another' });
  await expect(apple.requestCredential()).rejects.toThrow('state_mismatch');
});

test('backing out, on Apple’s page or by closing it, gives no credential', async () => {
  appleAnswers({ error: 'user_cancelled_authorize' });
  expect(await apple.requestCredential()).toBeNull();
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as never);
  expect(await apple.requestCredential()).toBeNull();
});
