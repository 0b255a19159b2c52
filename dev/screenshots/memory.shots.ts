import { limits } from '@domain/limits';

import { searchBox } from '../../test/support/archive';
import { recordVoice, takePhoto } from '../../test/support/capture';
import { button, fillCompose, openMemory, sendAs } from '../../test/support/compose';
import { sentMemory } from '../../test/support/pageFixtures';
import { scene } from './scene';

scene('Compose', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  await recordVoice(page, 3);
  await fillCompose(page, 'How we met', 'Ada Lind');
  await shot('compose');
  await page.getByRole('radio', { name: 'On a date' }).click();
  await button(page, 'In 10 years').click();
  await shot('compose-date');
  await page.getByRole('radio', { name: 'On a milestone' }).click();
  await button(page, 'Wedding day').click();
  await shot('compose-milestone');
});

scene('a first memory, offline', async ({ page, context, signIn, shot, consoleErrors }) => {
  consoleErrors.allow(/Could not reach Cloud Firestore/);
  await signIn();
  await takePhoto(page);
  await button(page, 'Send').click();
  await shot('compose-empty');
  await context.setOffline(true);
  await sendAs(page, 'A note to myself', 'Me');
  await shot('memory-offline');
});

scene('Memory Detail', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  const titles = {
    held: 'How we met',
    letter: 'For your eighteenth',
    photo: 'The old orchard',
    file: 'Cardamom buns',
    draft: 'Things I know so far',
  };
  for (const [name, title] of Object.entries(titles)) {
    await searchBox(page).fill(title);
    await openMemory(page, title);
    await shot(`memory-${name}`);
    await button(page, 'Back').click();
  }
  await searchBox(page).fill('found at last');
  await openMemory(page, 'The coast road, found at last');
  await shot('memory-sent');
  await page.getByRole('button', { name: /^Fix/ }).click();
  await shot('memory-fix');
});

scene('a memory of very long words', async ({ page, admin, owner, signIn, shot }) => {
  const title = 'The summer that we drove north without a map '.repeat(3).slice(0, limits.title);
  const note = 'في ذلك الصيف سافرنا شمالاً بلا خريطة، ولم نندم على شيء. '.repeat(3);
  const milestoneLabel = 'When you have a garden of your own, and the time to sit down in it';
  const person = await admin.person(owner.id, { name: 'Maximiliana'.repeat(9) });
  await sentMemory(admin, owner.id, {
    kind: 'video',
    status: 'held',
    title,
    note,
    milestoneLabel,
    personIds: [person.id],
  });
  await signIn();
  await openMemory(page, title);
  await shot('memory-long');
  await button(page, 'Reschedule').click();
  await shot('reschedule-long');
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await shot('compose-long');
});
