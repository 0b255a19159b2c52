import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import path from 'node:path';

import { createDeps } from '../../functions/src/createDeps';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Deps } from '../../functions/src/lib/deps';
import { sweep } from '../../functions/src/sweep';
import { createFolderStore } from '../media/folderStore';
import { createBareMail } from '../messaging/bareMail';
import { createFakeNotifier } from '../messaging/serverNotifier';
import { ensureSampleAccount } from '../sample/sampleAccount';
import { currentStack } from '../stack/stack';
import { inboxSmtpUrl, localSettings, mediaOptions } from './localSettings';

// The CLI lists the Functions in a process that has none of the launcher's environment.
process.env.METADATA_SERVER_DETECTION = 'none';

const stack = currentStack();
const smtpUrl = inboxSmtpUrl(stack);
const store = createFolderStore(mediaOptions(stack));
const notifier = createFakeNotifier({ smtpUrl, folder: path.join(stack.dataFolder, 'devices') });
const settings = localSettings({
  pagesUrl: stack.functionUrl('pages'),
  smtpUrl,
  smsUrl: stack.url('sms'),
});

let made: Deps | undefined;
const deps = (): Deps => (made ??= createDeps(initializeApp(), { settings, store, notifier }));

const devRoutes = express()
  .use(notifier.routes)
  .get('/ready', (_request, response) => response.end())
  .post('/sample', async (_request, response) => {
    await ensureSampleAccount(deps());
    response.end();
  })
  .post('/sweep', async (_request, response) => {
    await sweep(deps(), Date.now());
    response.end();
  });

module.exports = {
  ...createFunctions(deps),
  dev: onRequest({ cors: true, timeoutSeconds: 540 }, devRoutes),
  bareMail: createBareMail(deps),
};
