import { expect, expectAccessible, linkIn, test } from '../support/browserTest';
import { writeLetter } from '../support/capture';
import { button, sendAs } from '../support/compose';
import { openTab, row } from '../support/storyholders';

test('acceptance 9: a memory sent to a group of three reaches each, and is listed under each', async ({
  page,
  admin,
  owner,
  signIn,
  inbox,
}) => {
  const names = ['Ada Lind', 'Jonas Lind', 'Ruth Lind'];
  const members = await Promise.all(names.map((name) => admin.person(owner.id, { name })));
  const memberIds = members.map(({ id }) => id);
  await admin.group(owner.id, { name: 'Family', memberIds });
  await admin.person(owner.id, { name: 'Mateo Ortiz' });
  await signIn();

  await writeLetter(page, 'The plums are ready. Come on Sunday, and bring a basket.');
  await sendAs(page, 'Plum season', 'Family');

  const mails = await Promise.all(members.map(({ email }) => inbox.waitFor(email)));
  expect(new Set(mails.map((mail) => linkIn(mail))).size).toBe(3);
  const deliveries = await admin.all('deliveries', { ownerId: owner.id });
  expect(deliveries.map(({ personId }) => personId).sort()).toEqual(memberIds.sort());
  await expect(page.getByText(/^Email · Sent/)).toHaveCount(3);

  await button(page, 'Back').click();
  await openTab(page, 'Storyholders');
  for (const name of names) {
    await expect(row(page, name)).toContainText('1 memory');
    await row(page, name).click();
    await expect(row(page, 'Plum season')).toContainText('Sent');
    await button(page, 'Back').click();
  }
  await row(page, 'Mateo Ortiz').click();
  await expect(page.getByText('Nothing shared with Mateo yet')).toBeVisible();
  await expectAccessible(page);
});
