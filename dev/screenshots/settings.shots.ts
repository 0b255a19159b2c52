import { GB } from '@domain/limits';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { expect, linkIn } from '../../test/support/browserTest';
import { answer, button, shown, textbox } from '../../test/support/compose';
import { unpackExport } from '../../test/support/exports';
import { openSettings, row } from '../../test/support/settings';
import { scene } from './scene';

const LONG_NAME = 'Maria Anna Sophia Wolfeschlegelsteinhausen de la Cruz y Fernández-Montenegro';

scene('settings', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  await openSettings(page);
  await shot('settings');

  await row(page, 'Links expire').click();
  await shot('settings-links');
  await page.getByRole('radio', { name: 'Never' }).click();

  await row(page, 'Sign out of all devices').click();
  await shot('settings-sign-out');
  await answer(page, 'Sign out of all devices?', 'Cancel');

  const screens = {
    profile: 'Nora Lind',
    privacy: 'Who can see what',
    'delete-account': 'Delete account',
  };
  for (const [name, title] of Object.entries(screens)) {
    await row(page, title).click();
    await shot(name);
    await button(page, 'Back').click();
  }

  await row(page, 'Nora Lind').click();
  await textbox(page, 'Display name').fill(LONG_NAME);
  await button(page, 'Save').click();
  await shot('settings-long');
});

scene('export', async ({ page, admin, owner, signIn, inbox, shot }, { outputDir }) => {
  await admin.sample(owner.id);
  await signIn();
  await openSettings(page, 'Export everything');
  await shot('export');

  const job = await admin.add('exportJobs', {
    ownerId: owner.id,
    userId: owner.id,
    status: 'queued',
    progress: 0.42,
  });
  await expect(shown(page, '42%')).toBeVisible();
  await shot('export-progress');
  await admin.update('exportJobs', job.id, { status: 'failed' });
  await expect(button(page, 'Try again')).toBeVisible();
  await shot('export-failed');

  await button(page, 'Try again').click();
  const mail = await inbox.waitFor(owner.email, /export is ready/);
  await expect(button(page, 'Download')).toBeVisible();
  await shot('export-ready');

  const link = linkIn(mail, 'export');
  await page.goto(link);
  await shot('export-page');

  for (const { folder } of await unpackExport(link, outputDir)) {
    await page.goto(pathToFileURL(path.join(folder, 'index.html')).href);
    await shot('export-index');
    for (const [kind, name] of Object.entries({
      voice: 'How we met',
      letter: 'For your eighteenth',
    })) {
      await page.getByRole('link', { name }).click();
      await shot(`export-index-${kind}`);
      await page.goBack();
    }
  }
  await page.setContent(mail.html);
  await shot('export-mail');

  for (const { id, zips } of await admin.all('exportJobs', {
    ownerId: owner.id,
    status: 'ready',
  })) {
    const large = zips.map((zip) => ({ ...zip, sizeBytes: 5.8 * GB }));
    const missing = [
      'Memories/2019/2019-07-14 The summer we drove all the way to the sea.mp4 could not be read',
    ];
    await admin.update('exportJobs', id, {
      zips: [...large, ...large, ...large],
      missing,
      missingCount: 1,
    });
  }
  await page.goto(link);
  await shot('export-page-parts', { fullPage: true });
});
