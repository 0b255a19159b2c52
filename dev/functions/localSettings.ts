import { generateKeyPairSync } from 'node:crypto';

import type { Settings } from '../../functions/src/lib/settings';
import type { FolderStoreOptions } from '../media/folderStore';
import type { Stack } from '../stack/stack';

export const LOCAL_SECRET = 'for-local-stacks-only-and-no-secret-at-all';

type LocalUrls = Record<'pagesUrl' | 'smtpUrl' | 'smsUrl', string>;

export function localSettings({ pagesUrl, smtpUrl, smsUrl }: LocalUrls): Settings {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    pagesUrl,
    smtpUrl,
    mailFrom: 'memories@tillthen.test',
    sms: { url: smsUrl, token: LOCAL_SECRET, from: 'Tillthen' },
    apple: {
      // Test logins bring no code to exchange. Should one come, it goes no further than our pages.
      origin: pagesUrl,
      clientId: 'test.tillthen.signin',
      teamId: 'TEAM000000',
      keyId: 'KEY0000000',
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    },
  };
}

export function inboxSmtpUrl(stack: Stack): string {
  return `smtp://${stack.listenHost}:${stack.ports.smtp}?ignoreTLS=true`;
}

export function mediaOptions(stack: Stack): FolderStoreOptions {
  return { folder: stack.mediaFolder, url: stack.url('media'), secret: LOCAL_SECRET };
}
