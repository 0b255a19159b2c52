import type { Page } from '@playwright/test';

import { expect, linkIn, test, uniqueEmail } from '../support/browserTest';
import { takePhoto } from '../support/capture';
import { addPersonFromCompose, openMemory, sendAs, shown, waitForPerson } from '../support/compose';
import { stack } from '../support/environment';

async function expectPicture(page: Page) {
  const widths = () =>
    page
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) =>
        Math.max(0, ...images.map((image) => image.naturalWidth)),
      );
  await expect.poll(widths).toBeGreaterThan(100);
}

test('acceptance 8: a photo sent offline waits, and is delivered once online', async ({
  page,
  context,
  owner,
  admin,
  signIn,
  inbox,
  newPage,
  consoleErrors,
}) => {
  consoleErrors.allow(/Could not reach Cloud Firestore/);
  const ada = await admin.person(owner.id);
  await signIn();
  await waitForPerson(page, 'Ada Lind');
  await expect(page.getByText('Make your first memory')).toBeVisible();
  await context.setOffline(true);
  await takePhoto(page);
  await sendAs(page, 'The old orchard', 'Ada Lind');
  await expect(shown(page, 'Waiting to upload')).toBeVisible();
  await expectPicture(page);
  expect(await admin.all('memories', { ownerId: owner.id })).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, /^Email · Sent /)).toBeVisible({ timeout: 60_000 });
  const recipient = await newPage();
  await recipient.goto(linkIn(await inbox.waitFor(ada.email)));
  await expectPicture(recipient);
});

test('acceptance 8: it survives a cold start while the servers are unreachable', async ({
  page,
  context,
  owner,
  admin,
  signIn,
  inbox,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_CONNECTION_REFUSED|Could not reach Cloud Firestore/);
  const email = uniqueEmail();
  await admin.memory(owner.id, { title: 'From before' });
  await signIn();
  await openMemory(page, 'From before');

  await context.route(
    (url) => url.origin !== stack.url('app'),
    (route) => route.abort('connectionrefused'),
  );
  await page.reload();
  await expect(shown(page, 'From before')).toBeVisible();
  await takePhoto(page);
  await addPersonFromCompose(page, 'Ruth Lind', email);
  await sendAs(page, 'The old orchard');

  await page.reload();
  await openMemory(page, 'The old orchard');
  await expect(shown(page, 'Waiting to upload')).toBeVisible();
  await expectPicture(page);

  await context.unrouteAll();
  await expect(shown(page, /^Email · Sent /)).toBeVisible({ timeout: 90_000 });
  expect(await inbox.to(email)).toHaveLength(1);
});
