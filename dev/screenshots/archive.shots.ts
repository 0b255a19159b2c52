import { limits } from '@domain/limits';

import { cards, searchBox } from '../../test/support/archive';
import { scene } from './scene';

scene('the Archive on first use', async ({ page, signIn, shot }) => {
  await signIn();
  await page.getByRole('button', { name: 'Make your first memory' }).waitFor();
  await shot('archive-empty');
});

scene('a lived-in Archive', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  await cards(page).locator('img').first().waitFor();
  await shot('archive-grid');

  for (const name of ['Kind', 'Person', 'Dates']) {
    await page.getByRole('button', { name, exact: true }).click();
    await shot(`archive-filter-${name.toLowerCase()}`);
    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }

  await page.getByRole('button', { name: 'Show as list' }).click();
  await shot('archive-list');
  await page.getByRole('tab', { name: /^Waiting/ }).click();
  await shot('archive-waiting');
  await searchBox(page).fill('zeppelin');
  await shot('archive-no-match');
});

scene('an Archive of very long words', async ({ page, admin, owner, signIn, shot }) => {
  const long = (words: string, length: number): string => words.repeat(length).slice(0, length);
  const person = await admin.person(owner.id, { name: long('Maximiliana', limits.name) });
  await admin.memory(owner.id, {
    title: long('The summer that we drove north without a map ', limits.title),
    text: 'في ذلك الصيف سافرنا شمالاً بلا خريطة، ولم نندم على شيء.',
    status: 'held',
    milestoneLabel: long('When you have a garden of your own ', limits.milestoneLabel),
    personIds: [person.id],
  });
  await admin.memory(owner.id, {
    kind: 'upload',
    title: long('Unbroken', limits.title),
    fileName: `${long('family-tree-', 90)}.pdf`,
    sizeBytes: 48_000_000,
    mediaProblem: 'This file could not be read.',
  });
  await signIn();
  await cards(page).first().waitFor();
  await shot('archive-long-grid');
  await page.getByRole('button', { name: 'Show as list' }).click();
  await shot('archive-long-list');
});
