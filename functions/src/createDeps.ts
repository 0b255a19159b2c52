import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import path from 'node:path';
import { createSmsGateway } from './delivery/smsGateway';
import { createSmtpMailer, type SmtpMailer } from './delivery/smtpMailer';
import type { Deps } from './lib/deps';
import { createLog } from './lib/log';

/** Builds all that follows from the settings. The entry point chooses the store and the notifier. */
export function createDeps(
  app: App,
  chosen: Pick<Deps, 'settings' | 'store' | 'notifier'>,
): Deps & { mailer: SmtpMailer } {
  const { smtpUrl, mailFrom, sms } = chosen.settings;
  return {
    ...chosen,
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer({ url: smtpUrl, from: mailFrom }),
    sms: sms && createSmsGateway(sms),
    // The build puts them beside the bundle.
    assetFolder: path.join(__dirname, 'assets'),
    clock: Date.now,
    log: createLog(write),
  };
}
