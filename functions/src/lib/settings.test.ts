import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { releaseSettings } from '../../../test/support/releaseSettings';
import { readSettings } from './settings';

test('settings are read as people save them, and SMS is optional', () => {
  const saved = { PAGES_URL: ' https://pages.test/at/\n', SMS_GATEWAY_URL: '' };
  expect(readSettings({ ...releaseSettings, ...saved })).toMatchObject({
    pagesUrl: 'https://pages.test/at',
    sms: null,
  });
});

test('every missing setting is named at once, and is in the example file', () => {
  const example = readFileSync('functions/.env.example', 'utf8');
  for (const name of Object.keys(releaseSettings)) {
    expect(() => readSettings({})).toThrow(`${name} is missing`);
    expect(example).toContain(name);
  }
});

test.each([
  [{ PAGES_URL: 'http://pages.test' }, 'PAGES_URL must be an https:// address'],
  [{ PAGES_URL: 'https://pages.test/?from=mail' }, 'PAGES_URL must have no "?" or "#"'],
  [{ SMTP_URL: 'user:hunter2@mail.test' }, 'SMTP_URL must be an smtps:// or smtp:// URL'],
  [{ MAIL_FROM: 'Us <us@tillthen.test>' }, 'MAIL_FROM must be a bare email address'],
  [{ APPLE_PRIVATE_KEY: 'AuthKey.p8' }, 'APPLE_PRIVATE_KEY must be the contents of the .p8 file'],
  [{ SMS_GATEWAY_URL: 'https://sms.test' }, 'SMS_GATEWAY_TOKEN is missing; SMS_FROM is missing'],
])('%o is refused, without showing the value', (wrong, fault) => {
  expect(() => readSettings({ ...releaseSettings, ...wrong })).toThrow(
    new Error(`Check the settings: ${fault}.`),
  );
});
