import { generateKeyPairSync } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The least that a deployment must set. */
export const releaseSettings = {
  PAGES_URL: 'https://pages.test',
  SMTP_URL: 'smtps://user:hunter2@mail.test:465',
  MAIL_FROM: 'memories@tillthen.test',
  APPLE_SERVICES_ID: 'test.tillthen.signin',
  APPLE_TEAM_ID: 'TEAM000000',
  APPLE_KEY_ID: 'KEY0000000',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};
