import { deleteField } from 'firebase/firestore';
import { test } from 'vitest';
import { limits } from '@domain/limits';
import { allowed, createdAt, denied, OTHER, OWNER, rulesDatabase, text } from './support';

const as = rulesDatabase();
const profile = () => as.owner.doc(`users/${OWNER}`);
const user = {
  id: OWNER,
  appleSub: `apple-${OWNER}`,
  displayName: 'Nora Lind',
  photoKey: null,
  theme: 'system',
  notifyOpened: true,
  notifySparkAnswer: true,
  defaultLinkDays: null,
  createdAt,
};

test('a profile is created only with the Apple identity that signed in, and no photo', async () => {
  await denied(profile().set({ ...user, appleSub: `apple-${OTHER}` }));
  await denied(profile().set({ ...user, photoKey: `${OTHER}/profile/photo` }));
  await allowed(profile().set(user));
  await denied(profile().delete());
});

test('preferences change beside fields that the server wrote, which stay as they are', async () => {
  await as.seed(`users/${OWNER}`, { ...user, photoKey: `${OWNER}/profile/photo`, plan: 'free' });
  await allowed(
    profile().update({
      displayName: text(limits.name),
      theme: 'dark',
      notifyOpened: false,
      notifySparkAnswer: false,
      defaultLinkDays: limits.linkDays,
      timeZone: 'Europe/Berlin',
    }),
  );
  for (const field of ['appleSub', 'photoKey', 'createdAt', 'plan']) {
    await denied(profile().update({ [field]: 'changed' }));
    await denied(profile().update({ [field]: deleteField() }));
  }
});

test.each([
  ['displayName', text(limits.name + 1)],
  ['displayName', null],
  ['theme', 'sepia'],
  ['notifyOpened', 'yes'],
  ['notifySparkAnswer', null],
  ['defaultLinkDays', 0],
  ['defaultLinkDays', 1.5],
  ['defaultLinkDays', limits.linkDays + 1],
  ['timeZone', 1],
  ['createdAt', 'today'],
])('refuses a bad %s', async (field, value) => {
  await denied(profile().set({ ...user, [field]: value }));
  await allowed(profile().set(user));
  await denied(profile().update({ [field]: value }));
});
