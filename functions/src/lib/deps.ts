import type { Auth } from 'firebase-admin/auth';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Mailer, Notifier, SmsSender } from '../delivery/senders';
import type { ObjectStore } from '../media/objectStore';
import type { Log } from './log';
import type { Settings } from './settings';

/** All that the server touches outside itself. An entry point builds it and hands it in. */
export interface Deps {
  db: Firestore;
  auth: Auth;
  settings: Settings;
  mailer: Mailer;
  sms: SmsSender | null;
  notifier: Notifier | null;
  store: ObjectStore | null;
  /** The folder that holds the pages' built scripts, styles and fonts. */
  assetFolder: string;
  clock: () => number;
  log: Log;
  /** Within a call: what was read along with the caller's account, by path. Each serves once. */
  readAhead?: Map<string, DocumentSnapshot>;
}
