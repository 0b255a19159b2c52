import { MINUTE } from '@domain/limits';

import { revokeAppleAccess } from '../../functions/src/apple';
import { startAppleStandIn } from '../support/appleStandIn';
import { describe, expect, type Harness, test as base } from '../support/harnessTest';

const test = base.extend<{ apple: Awaited<ReturnType<typeof startAppleStandIn>> }>({
  apple: async ({ h }, provide) => {
    const returnUrl = `${h.pagesUrl}/apple/callback`;
    const apple = await startAppleStandIn({ ...h.deps.settings.apple, returnUrl }, h.clock.now);
    h.deps.settings.apple.origin = apple.url;
    await provide(apple);
    apple.close();
  },
});

async function postAsApple(h: Harness, form: Record<string, string> | string[][]) {
  const response = await fetch(`${h.pagesUrl}/apple/callback`, {
    method: 'POST',
    headers: { origin: 'https://appleid.apple.com', 'sec-fetch-site': 'cross-site' },
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  expect(response.status).toBe(303);
  expect(response.headers.get('cache-control')).toContain('no-store');
  const [address, query] = response.headers.get('location')!.split('?');
  expect(address).toBe('tillthen://apple');
  return Object.fromEntries(new URLSearchParams(query));
}

describe('the callback', () => {
  test('hands Apple’s form to the app unchanged, and only to the app', async ({ h }) => {
    const user = JSON.stringify({ name: { firstName: 'Åsa & Bo', lastName: 'O’Neil #2?' } });
    const form = { state: 's+1', code: 'c.1', id_token: 'a.b.c', user };
    expect(await postAsApple(h, { ...form, redirect_uri: 'other://app' })).toEqual(form);
  });

  test('hands on a cancellation', async ({ h }) => {
    const form = { state: 's', error: 'user_cancelled_authorize' };
    expect(await postAsApple(h, form)).toEqual(form);
  });

  test('turns an incomplete form into an error, so that the app is not left waiting', async ({
    h,
  }) => {
    expect(await postAsApple(h, { code: 'c.1' })).toEqual({ state: '', error: 'invalid_request' });
  });
});

describe('Apple’s token', () => {
  test('is kept at sign-in and revoked for that owner alone', async ({ h, apple }) => {
    const [nora, mateo] = [await h.owner(), await h.owner()];
    for (const { id, appleSub } of [nora, mateo]) {
      await h.call(id, 'keepAppleGrant', { code: apple.issueCode(appleSub) });
    }
    await Promise.all([revokeAppleAccess(h.deps, nora.id), revokeAppleAccess(h.deps, nora.id)]);
    expect(apple.granted()).toEqual([mateo.appleSub]);
    expect(await h.all('appleGrants')).toMatchObject([{ ownerId: mateo.id }]);
  });

  test('is not forgotten until Apple confirms', async ({ h, apple }) => {
    const { id, appleSub } = await h.owner();
    await h.call(id, 'keepAppleGrant', { code: apple.issueCode(appleSub) });
    apple.state.down = true;
    await expect(revokeAppleAccess(h.deps, id)).rejects.toMatchObject({ code: '503' });
    apple.state.down = false;
    await revokeAppleAccess(h.deps, id);
    expect(apple.granted()).toEqual([]);
  });

  test('is refused for a code that is old, made up or someone else’s', async ({ h, apple }) => {
    const { id, appleSub } = await h.owner();
    const old = apple.issueCode(appleSub);
    h.clock.advance(5 * MINUTE);
    for (const code of [old, 'made-up', apple.issueCode('someone-else')]) {
      await expect(h.call(id, 'keepAppleGrant', { code })).rejects.toMatchObject({
        code: 'permission-denied',
      });
    }
    expect(await h.all('appleGrants')).toEqual([]);
  });

  test('names a wrong key as the deployment’s fault, not the owner’s', async ({ h, apple }) => {
    const { id, appleSub } = await h.owner();
    h.deps.settings.apple.keyId = 'WRONGKEY00';
    await expect(
      h.call(id, 'keepAppleGrant', { code: apple.issueCode(appleSub) }),
    ).rejects.toMatchObject({ name: 'AppleError', code: 'invalid_client' });
  });
});
