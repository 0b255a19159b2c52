import { expect, expectAccessible, test } from '../support/browserTest';
import { chooseFile, takePhoto } from '../support/capture';
import { answer, button, sendAs, shown, textbox } from '../support/compose';
import { landscape } from '../support/pageFixtures';
import { confirmDeletion, expectSignedOut, onPhone, openSettings, row } from '../support/settings';

const DARK_PAGE = 'rgb(11, 11, 12)';

test('the profile and each preference are saved', async ({ page, admin, owner, signIn }) => {
  const saved = () => admin.get('users', owner.id);
  await signIn();
  await openSettings(page);
  await expect(shown(page, /^Version \d+\.\d+/)).toBeVisible();
  await expectAccessible(page);

  for (const name of ['When a memory is opened', 'When a Spark is answered']) {
    const choice = page.getByRole('switch', { name });
    await expect(choice).toBeChecked();
    await choice.click();
    await expect(choice).not.toBeChecked();
  }
  await row(page, 'Links expire, Never').click();
  await page.getByRole('radio', { name: 'After 30 days' }).click();
  await expect(row(page, 'Links expire, After 30 days')).toBeVisible();

  await row(page, 'Nora Lind').click();
  await expect(shown(page, owner.email)).toBeVisible();
  await chooseFile(
    page,
    { name: 'me.jpg', mimeType: 'image/jpeg', buffer: await landscape() },
    'Add a photo',
  );
  await expect(button(page, 'Change photo')).toBeEnabled();
  const photoKey = (await saved())!.photoKey!;
  expect(await admin.store.size(photoKey)).toBeGreaterThan(0);
  await page.waitForFunction(
    () => document.images.length > 0 && [...document.images].every((image) => image.naturalWidth),
  );
  await button(page, 'Remove photo').click();
  await expect.poll(() => admin.store.size(photoKey)).toBeNull();

  await textbox(page, 'Display name').fill('  ');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter your name')).toBeVisible();
  await expectAccessible(page);
  await textbox(page, 'Display name').fill(' Nora   Åberg ');
  await button(page, 'Back').click();
  await answer(page, 'Discard your changes?', 'Keep editing');
  await button(page, 'Save').click();
  await expect(row(page, 'Nora Åberg')).toBeVisible();
  await expect.poll(saved).toMatchObject({
    displayName: 'Nora Åberg',
    photoKey: null,
    notifyOpened: false,
    notifySparkAnswer: false,
    defaultLinkDays: 30,
  });

  await row(page, 'Who can see what').click();
  await expect(page.getByRole('heading', { name: 'What is stored' })).toBeVisible();
  await expectAccessible(page);
});

test('a theme applies at once, and the next launch never draws the other', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openSettings(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE);
  await expectAccessible(page);

  await page.addInitScript(() => {
    const grounds = new Set<string>();
    new MutationObserver(() => {
      for (const view of document.querySelectorAll('#root div'))
        if (view.clientWidth === innerWidth && view.clientHeight > innerHeight / 2)
          grounds.add(getComputedStyle(view).backgroundColor);
      sessionStorage.grounds = JSON.stringify(
        [...grounds].filter((colour) => colour.startsWith('rgb(')),
      );
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Archive' })).toBeVisible();
  expect(await page.evaluate(() => JSON.parse(sessionStorage.grounds))).toEqual([DARK_PAGE]);

  await openSettings(page);
  await page.getByRole('radio', { name: 'System' }).click();
  await expect(page.getByRole('main')).not.toHaveCSS('background-color', DARK_PAGE);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE);
});

test('signing out of all devices ends both open apps and their tokens', async ({
  page,
  signIn,
  newPage,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 40[013]/);
  const tablet = await newPage();
  const asked = tablet.waitForRequest((sent) => /"capabilities"/.test(sent.postData() ?? ''), {
    timeout: 0,
  });
  await Promise.all([signIn(), signIn({ page: tablet })]);
  await openSettings(tablet);
  const call = await asked;
  const repeatCall = async () => (await tablet.request.fetch(call)).status();
  expect(await repeatCall()).toBe(200);

  await openSettings(page, 'Sign out of all devices');
  await answer(page, 'Sign out of all devices?', 'Sign out everywhere');

  await expectSignedOut(page);
  await expectSignedOut(tablet);
  expect(await repeatCall()).toBe(401);
  await signIn();
  await expect(button(page, 'Make your first memory')).toBeVisible();
});

test('a recording that waits outlives a sign-out, unseen by the next account', async ({
  page,
  context,
  admin,
  owner,
  signIn,
  inbox,
  consoleErrors,
}) => {
  consoleErrors.allow(/ERR_FAILED/);
  const ada = await admin.person(owner.id);
  let uploadsPass = false;
  await context.route('**/api', (route) =>
    !uploadsPass && route.request().postData()?.includes('"startUpload"')
      ? route.abort()
      : route.continue(),
  );
  await signIn();
  await takePhoto(page);
  await sendAs(page, 'Not yet uploaded', ada.name);
  await button(page, 'Back').click();

  await openSettings(page, 'Export everything');
  await expect(
    shown(page, /1 memory has not finished uploading. An export holds only/),
  ).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('It stays safe on this phone');
  await answer(page, 'Sign out?', 'Sign out');
  await expectSignedOut(page);

  uploadsPass = true;
  const next = await admin.owner({ displayName: 'Mateo Ortiz' });
  await signIn({ as: next });
  await expect(button(page, 'Make your first memory')).toBeVisible();
  await page.getByRole('tab', { name: 'Storyholders' }).click();
  await expect(page.getByRole('heading', { name: 'Storyholders' })).toBeVisible();
  await expect(page.getByText(/Not yet uploaded|Ada Lind/)).toHaveCount(0);
  await openSettings(page, 'Sign out$');
  await answer(page, 'Sign out?', 'Sign out');
  await expectSignedOut(page);
  expect(await admin.all('memories', { ownerId: next.id })).toEqual([]);
  expect(await inbox.to(ada.email!)).toEqual([]);

  await signIn();
  await inbox.waitFor(ada.email!);
});

test('deletion needs a connection, and then wipes the other open app too', async ({
  page,
  context,
  admin,
  owner,
  signIn,
  newPage,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 40[013]|Could not reach Cloud Firestore/);
  await admin.memory(owner.id);
  const tablet = await newPage();
  await Promise.all([signIn(), signIn({ page: tablet })]);
  await openSettings(page, 'Delete account');

  await context.setOffline(true);
  await confirmDeletion(page);
  await expect(page.getByRole('alert').filter({ hasText: 'needs a connection' })).toBeVisible();
  expect(await admin.all('memories', { ownerId: owner.id })).toHaveLength(1);

  await context.setOffline(false);
  await expect(page.getByText(/offline/i)).toHaveCount(0);
  await confirmDeletion(page);
  await expectSignedOut(tablet);
  await expect.poll(() => onPhone(tablet, owner.id)).toEqual([]);
});
