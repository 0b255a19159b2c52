import { DAY } from '@domain/limits';
import { linkTo } from '@domain/links';
import type { Memory } from '@domain/records/memory';

import { expect, linkIn } from '../../test/support/browserTest';
import { landscape, pageFixture, sentMemory, sentQuestion } from '../../test/support/pageFixtures';
import { scene } from './scene';

const DESKTOP = { width: 1280, height: 860 };
const PROMPT = 'What did the kitchen smell like when you were small?';
const LETTER = [
  'You were four, and certain that the moon was following our car. You made me pull over so that it could rest.',
  'We sat on the verge for ten minutes. I have never been less sorry to be late.',
  'Stay the kind of person who stops for the moon.',
].join('\n\n');

const MEMORIES: Record<string, Partial<Memory> & { bytes?: Buffer }> = {
  voice: {
    kind: 'audio',
    milestoneLabel: 'Wedding day',
    note: 'Your father tells this differently. Mine is the true version.',
  },
  letter: { title: 'For your eighteenth', text: LETTER, createdAt: Date.now() - 2_600 * DAY },
  video: { kind: 'video', title: 'The view from the cabin', note: 'Wait for the end.' },
  photo: { kind: 'photo', title: 'The morning you were born' },
  file: { kind: 'upload', title: 'Grandmother’s recipes' },
  answer: {
    kind: 'audio',
    title: 'Grandmother’s kitchen',
    text: 'Cardamom, mostly, and wet wool drying by the stove.',
    source: { personId: 'ruth', personName: 'Ruth Lind', prompt: PROMPT },
  },
  unplayable: { kind: 'video', bytes: pageFixture('hevc.mp4') },
  'right-to-left': {
    title: 'إلى ابنتي في عيد ميلادها',
    milestoneLabel: 'عيد الميلاد الثامن عشر',
    text: 'كنتِ في الرابعة، وكنتِ متأكدة أن القمر يتبع سيارتنا.\n\nישבנו בצד הדרך עשר דקות.\n\nWith love, Mum',
  },
};

for (const [name, fields] of Object.entries(MEMORIES)) {
  scene(`recipient page: ${name}`, async ({ page, admin, owner, shot }) => {
    await page.goto((await sentMemory(admin, owner.id, fields)).url);
    await shot(`page-${name}`, { fullPage: true });
    await page.setViewportSize(DESKTOP);
    await page.screenshot({ path: `screenshots/desktop/page-${name}.png` });
  });
}

scene('recipient page: very long content, and in print', async ({ page, admin, shot }) => {
  const owner = await admin.owner({
    displayName: 'Maria-Magdalena Wolfeschlegelsteinhausenbergerdorff de la Cruz',
  });
  const photoKey = `${owner.id}/media/profile/media.jpg`;
  await admin.putFile(photoKey, await landscape(200, 200));
  await admin.update('users', owner.id, { photoKey });
  const letter = {
    title:
      'Everything I meant to tell you on the platform at Llanfairpwllgwyngyllgogerychwyrndrobwll before the train came in',
    note: 'Read this somewhere quiet.',
    milestoneLabel: 'The first evening in a home of your own, wherever that turns out to be',
    text: `${LETTER}\n\n${LETTER}`,
  };
  await page.goto(
    (await sentMemory(admin, owner.id, letter, { expiresAt: Date.now() + 30 * DAY })).url,
  );
  await shot('page-long', { fullPage: true });
  await page.setViewportSize({ width: 630, height: 940 });
  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });
  await page.screenshot({ path: 'screenshots/page-print.png', fullPage: true });
});

scene('ended links and stopping messages', async ({ page, admin, owner, shot }) => {
  const { url, delivery } = await sentMemory(admin, owner.id, {}, { status: 'revoked' });
  await page.goto(url);
  await shot('page-unavailable');
  await page.goto(linkTo(admin.pagesUrl, 'stop', delivery.token));
  await shot('page-stop');
  await page.getByRole('button', { name: 'Stop messages' }).click();
  await shot('page-stopped');
  await page.goto((await sentQuestion(admin, owner.id, {}, { status: 'expired' })).url);
  await shot('responder-expired');
  await page.goto((await sentQuestion(admin, owner.id, { status: 'closed' })).url);
  await shot('responder-closed');
});

scene('responder page', async ({ page, admin, owner, shot }) => {
  await page.goto((await sentQuestion(admin, owner.id, { prompt: PROMPT })).url);
  await shot('responder');
  await page.getByRole('button', { name: 'Send' }).click();
  await shot('responder-empty', { fullPage: true });
  await page.getByRole('button', { name: 'Record my voice' }).click();
  await shot('responder-recording', { fullPage: true });
  await page.getByRole('button', { name: 'Stop recording' }).click();
  await shot('responder-recorded', { fullPage: true });
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('textbox').fill('Cardamom, mostly, and wet wool drying by the stove.');
  const photo = {
    name: 'From the kitchen window.jpg',
    mimeType: 'image/jpeg',
    buffer: await landscape(),
  };
  await page.locator('input[type=file]').first().setInputFiles(photo);
  await shot('responder-file', { fullPage: true });
  await page.route('**/answer', async (route) => {
    await shot('responder-sending', { fullPage: true });
    await route.continue();
  });
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('heading', { name: 'Sent' })).toBeVisible();
  await shot('responder-sent');
});

scene('linking the app', async ({ page, newPage, admin, signIn, inbox, shot }) => {
  const sender = await admin.owner({ displayName: 'Ruth Lind' });
  const { url, delivery, person } = await sentMemory(admin, sender.id);
  const browser = await newPage();
  await browser.goto(`${url}/app`);
  await shot('page-link-offer', { page: browser });
  await signIn();
  await page.goto(`/link/${delivery.token}`);
  await expect(page.getByRole('button', { name: 'Link this phone' })).toBeVisible();
  await shot('link-device');
  await page.getByRole('button', { name: 'Link this phone' }).click();
  await browser.goto(linkIn(await inbox.waitFor(person.email ?? ''), 'confirmPush'));
  await shot('link-device-code');
  await shot('page-link-code', { page: browser });
});
