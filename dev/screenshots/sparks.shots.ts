import { DAY, limits } from '@domain/limits';

import { button, textbox } from '../../test/support/compose';
import { openTab } from '../../test/support/storyholders';
import { scene } from './scene';

scene('Sparks on first use', async ({ page, signIn, shot }) => {
  await signIn();
  await openTab(page, 'Sparks');
  await button(page, 'Ask a question').waitFor();
  await shot('sparks-empty');
});

scene('asking a family', async ({ page, admin, owner, signIn, shot }) => {
  await admin.sample(owner.id);
  await signIn();
  await openTab(page, 'Sparks');
  const answered = page.getByRole('button', { name: /of \d answered/ }).first();
  await answered.waitFor();
  await shot('sparks');
  await answered.click();
  await shot('spark');
  await button(page, 'Back').click();
  await button(page, 'New request').click();
  await page.getByRole('checkbox').first().click();
  await shot('spark-new');
  await button(page, 'Browse all ideas').click();
  await shot('spark-ideas');
});

scene('a very long request that went badly', async ({ page, admin, owner, signIn, shot }) => {
  const prompt = ''.padEnd(
    limits.prompt,
    'Tell me about the summer that we drove north without a map. ',
  );
  const spark = await admin.spark(owner.id, { prompt });
  const ada = await admin.person(owner.id);
  const max = await admin.person(owner.id, { name: ''.padEnd(limits.name, 'Maximiliana') });
  await admin.invite(spark, ada, { sentAt: null, failure: 'addressNotFound' });
  await admin.invite(spark, max, { expiresAt: Date.now() - DAY });
  await signIn();
  await openTab(page, 'Sparks');
  const card = page.getByRole('button', { name: 'not delivered' });
  await card.waitFor();
  await shot('sparks-long');
  await card.click();
  await page.getByText('Each answer arrives here').scrollIntoViewIfNeeded();
  await shot('spark-long');
  await button(page, 'Back').click();
  await button(page, 'New request').click();
  await textbox(page, 'Your question').fill(`${prompt} and then?`);
  await button(page, 'Send').click();
  await shot('spark-new-errors');
});
