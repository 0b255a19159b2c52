import { expect, test } from '../support/harnessTest';

const SECOND = Date.parse('2027-03-01T12:00:00Z');

test.for([0, 999])(
  'a sign-out %i ms into a second refuses that second, and not the next',
  async (offset, { h }) => {
    const [owner, other] = [await h.owner(), await h.owner()];
    const callAt = (uid: string, signedInAt: number) =>
      h.call(uid, 'capabilities', {}, { signedInAt });
    h.clock.set(SECOND + offset);

    await Promise.allSettled([1, 2].map(() => h.call(owner.id, 'signOutEverywhere', {})));

    await expect(callAt(owner.id, SECOND)).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(callAt(owner.id, SECOND + 1000)).resolves.toBeTruthy();
    await expect(callAt(other.id, SECOND)).resolves.toBeTruthy();
  },
);

test('the cutoff has passed when the call answers, and refresh tokens are revoked', async ({
  h,
}) => {
  const { id } = await h.owner();
  await h.add('accounts', { id, storedBytes: 5 });
  h.deps.clock = Date.now;
  const askedAt = Date.now();

  await h.call(id, 'signOutEverywhere', {});

  const answeredAt = Date.now();
  const { cutoffAt, storedBytes } = (await h.get('accounts', id))!;
  expect(cutoffAt).toBeGreaterThan(askedAt);
  expect(cutoffAt).toBeLessThanOrEqual(answeredAt);
  expect(storedBytes).toBe(5);
  const { tokensValidAfterTime } = await h.deps.auth.getUser(id);
  expect(Date.parse(tokensValidAfterTime!)).toBeGreaterThanOrEqual(cutoffAt!);
});
