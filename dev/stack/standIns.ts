// One process for what the emulators lack: the inbox, the SMS gateway, media and the scheduler.
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { inboxSmtpUrl, LOCAL_SECRET, mediaOptions } from '../functions/localSettings';
import { createMediaServer } from '../media/server';
import { startSmsStandIn } from '../messaging/smsStandIn';
import { currentStack } from './stack';

const SWEEP_EVERY_MS = 5_000;

const stack = currentStack();
const { listenHost: host, ports } = stack;

async function startInbox(): Promise<void> {
  const { MailDev } = await import('maildev');
  await new MailDev({
    ip: host,
    smtp: ports.smtp,
    webIp: host,
    web: ports.inbox,
    mailDirectory: path.join(stack.dataFolder, 'mail'),
    maxEmails: 2_000,
    hideExtensions: ['STARTTLS'],
    silent: true,
  }).start();
}

/** The emulator never fires a scheduled Function. A sweep that finds it restarting is just missed. */
async function keepSweeping(): Promise<never> {
  for (;;) {
    const swept = fetch(stack.functionUrl('dev/sweep'), { method: 'POST' });
    await Promise.allSettled([swept.then((answer) => answer.text()), sleep(SWEEP_EVERY_MS)]);
  }
}

async function main(): Promise<void> {
  await once(createMediaServer(mediaOptions(stack)).listen(ports.media, host), 'listening');
  await startSmsStandIn({
    host,
    port: ports.sms,
    smtpUrl: inboxSmtpUrl(stack),
    token: LOCAL_SECRET,
  });
  // Last, since the launcher takes its answer to mean that all of these are up.
  await startInbox();
  await keepSweeping();
}

void main();
