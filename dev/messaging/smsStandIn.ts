import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

interface Options {
  host: string;
  port: number;
  smtpUrl: string;
  token: string;
}

const textSchema = z.object({ from: z.string().min(1), to: z.e164(), body: z.string().min(1) });

/** An SMS gateway that shows each text in the inbox, as mail to `<number>@sms.test`. */
export async function startSmsStandIn({ host, port, smtpUrl, token }: Options): Promise<Server> {
  const inbox = createTransport(smtpUrl);
  const server = express()
    .post('/{*path}', express.json(), async (request, response) => {
      if (request.get('authorization') !== `Bearer ${token}`) return response.sendStatus(401);
      const { data: text } = textSchema.safeParse(request.body);
      if (!text) return response.sendStatus(422);
      await inbox.sendMail({
        from: { name: text.from, address: 'gateway@sms.test' },
        to: `${text.to}@sms.test`,
        subject: `Text message to ${text.to}`,
        text: text.body,
      });
      return response.sendStatus(202);
    })
    .listen(port, host);
  await once(server, 'listening');
  return server;
}
