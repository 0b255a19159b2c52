import { type ParsedMail, simpleParser } from 'mailparser';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  /** Every envelope recipient, joined by commas. */
  to: string;
  subject: string;
  text: string;
  html: string;
  messageId: string;
  raw: string;
  parsed: ParsedMail;
}

/** A number is the SMTP code to refuse with. */
export type Answer = 'accept' | 'hang' | number;

/** A real SMTP server. Set `answer` to refuse, hang, or act while a mail is on its way. */
export async function startSmtpInbox() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onRcptTo({ address }, _session, done) {
      const answer = await inbox.answer(address);
      if (answer === 'accept') done();
      else if (answer !== 'hang') {
        done(Object.assign(new Error(`<${address}> was refused`), { responseCode: answer }));
      }
    },
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      stream.on('data', ({ length }) => (inbox.bytesReceived += length));
      const raw = await buffer(stream).catch(() => null);
      // The client hung up before the mail's end.
      if (!raw) return;
      const parsed = await simpleParser(raw, { skipTextToHtml: true, skipHtmlToText: true });
      const { subject = '', text = '', html, messageId = '' } = parsed;
      inbox.mails.push({ to, subject, text, html: html || '', messageId, raw: `${raw}`, parsed });
      done();
    },
  });
  // A client that gives up on a hang resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const inbox = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}?ignoreTLS=true`,
    /** Of mails, the unfinished ones included. */
    bytesReceived: 0,
    mails: [] as ReceivedMail[],
    to: (address: string): ReceivedMail[] => inbox.mails.filter(({ to }) => to === address),
    answer: (_address: string): Answer | Promise<Answer> => 'accept',
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return inbox;
}
