import fc from 'fast-check';
import { expect, test } from 'vitest';

import { chooseChannel } from './channels';
import { resolveAudience } from './recipients';

const names = ['ada', 'jonas', 'ruth', 'mateo'];
const some = fc.shuffledSubarray(names);

test('each chosen person who still exists is a recipient exactly once', () => {
  fc.assert(
    fc.property(some, some, some, some, (personIds, family, friends, existing) => {
      const groups = new Map([
        ['family', { memberIds: family }],
        ['friends', { memberIds: friends }],
        ['other', { memberIds: names }],
      ]);
      const people = new Map(existing.map((name) => [name, name]));
      const resolved = resolveAudience(
        { personIds, groupIds: ['family', 'friends', 'deleted'] },
        groups,
        people,
      );
      const chosen = [...personIds, ...family, ...friends];
      expect(resolved.sort()).toEqual(existing.filter((name) => chosen.includes(name)).sort());
    }),
    { seed: 9 },
  );
});

test('the channel is the owner’s choice where it works, else push, email, then text', () => {
  const ada = {
    email: 'ada@example.com',
    phone: '+442079460958',
    pushUserId: 'u',
    pushAddress: 'ada@example.com',
  };
  const all = { sms: true, push: true };
  expect(chooseChannel(ada, all)).toBe('push');
  expect(chooseChannel(ada, all, 'sms')).toBe('sms');
  expect(chooseChannel(ada, { sms: false, push: false }, 'sms')).toBe('email');
  expect(chooseChannel({ ...ada, email: 'corrected@example.com' }, all, 'push')).toBe('email');
  expect(chooseChannel({ ...ada, email: null }, all)).toBe('sms');
  expect(chooseChannel({ ...ada, email: null }, { sms: false, push: true })).toBeNull();
});
