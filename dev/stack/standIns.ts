import path from 'node:path';

import { currentStack } from './stack';

const stack = currentStack();

void import('maildev').then(({ MailDev }) =>
  new MailDev({
    ip: stack.listenHost,
    smtp: stack.ports.smtp,
    webIp: stack.listenHost,
    web: stack.ports.inbox,
    mailDirectory: path.join(stack.dataFolder, 'mail'),
    maxEmails: 2_000,
    hideExtensions: ['STARTTLS'],
    silent: true,
  }).start(),
);
