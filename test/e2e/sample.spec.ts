import { linkTo } from '@domain/links';
import { memoryKinds, memoryStatuses } from '@domain/records/memory';

import { expect, test } from '../support/browserTest';
import { signInWith } from '../support/signIn';

test('the sample account has every kind and status, once, and it plays', async ({
  page,
  newPage,
  admin,
}) => {
  const ownerId = await signInWith(page, 'Sample account');
  const memories = await admin.all('memories', { ownerId });
  expect(new Set(memories.map(({ kind }) => kind))).toEqual(new Set(memoryKinds));
  expect(new Set(memories.map(({ status }) => status))).toEqual(new Set(memoryStatuses));

  const other = await newPage();
  expect(await signInWith(other, 'Sample account')).toBe(ownerId);
  expect(await admin.all('memories', { ownerId })).toHaveLength(memories.length);

  for (const kind of ['video', 'audio']) {
    const memory = memories.find((one) => one.kind === kind && one.status === 'sent')!;
    const [delivery] = await admin.all('deliveries', { memoryId: memory.id, status: 'opened' });
    await other.goto(linkTo(admin.pagesUrl, 'memory', delivery!.token));
    await other.getByRole('heading', { name: memory.title }).click();
    const player = other.locator(kind);
    await player.evaluate((media: HTMLMediaElement) => media.play());
    await expect
      .poll(() => player.evaluate((media: HTMLMediaElement) => media.currentTime))
      .toBeGreaterThan(0.2);
  }
});
