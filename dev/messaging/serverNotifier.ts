import { id } from '@domain/records/fields';
import { Router } from 'express';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createTransport } from 'nodemailer';
import { Undelivered, type Notifier } from '../../functions/src/delivery/senders';

export interface FakeNotifier extends Notifier {
  sent: { userId: string; title: string; body: string }[];
  register(userId: string): void;
  /** Where the app's fake registers a device. */
  routes: Router;
}

interface Options {
  smtpUrl: string;
  /** Holds a file for each user with a device, since each Function runs in its own process. */
  folder: string;
}

/** Records each push, and shows it in the inbox as mail to `<uid>@push.test`. */
export function createFakeNotifier({ smtpUrl, folder }: Options): FakeNotifier {
  const inbox = createTransport(smtpUrl);
  const sent: FakeNotifier['sent'] = [];
  const deviceFile = (userId: string): string => path.join(folder, id.parse(userId));

  function register(userId: string): void {
    mkdirSync(folder, { recursive: true });
    writeFileSync(deviceFile(userId), '');
  }

  return {
    sent,
    register,
    routes: Router().post('/devices/:userId', (request, response) => {
      register(request.params.userId);
      response.set('access-control-allow-origin', '*').sendStatus(204);
    }),
    async send(userId, title, body) {
      if (!existsSync(deviceFile(userId))) throw new Undelivered('addressNotFound');
      await inbox.sendMail({
        from: { name: 'App notification', address: 'notifier@push.test' },
        to: `${userId}@push.test`,
        subject: title,
        text: body,
      });
      sent.push({ userId, title, body });
    },
  };
}
