import type { Failure } from '@domain/records/delivery';
import { cleanLine } from '@domain/text';
import { Duplex, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createTransport, type NodemailerError } from 'nodemailer';
import { Undelivered, type Mail, type Mailer } from './senders';

export interface SmtpOptions {
  /** TLS is required unless it ends in `?ignoreTLS=true`. */
  url: string;
  from: string;
  /** How long the server may stay silent. */
  silenceMs?: number;
}

export interface SmtpMailer extends Mailer {
  close(): void;
}

export const SMTP_CONNECTIONS = 24;

/** Ends a send to a server that keeps talking but never finishes, well inside the lease. */
const DEADLINE_MS = 60_000;

const ONE_ADDRESS = /^[^\s@<>(),;:"]+@[^\s@<>(),;:"]+$/;

/** Mail apps decode "=?…?=" in a header, unless an invisible word joiner breaks its opening. */
function headerText(text: string): string {
  return cleanLine(text).replaceAll('=?', '=\u2060?');
}

function failureOf({ code, command, response = '', responseCode }: NodemailerError): Failure {
  // A refused greeting or login is the service's trouble, and says nothing of the recipient.
  if (code !== 'EENVELOPE' && code !== 'EMESSAGE') return 'unreachable';
  const detail = /^\d{3}[ -][45]\.(\d+\.\d+)/.exec(response)?.[1];
  if (detail === '2.2') return 'mailboxFull';
  if (command !== 'RCPT TO' || detail?.startsWith('7.')) return 'refused';
  if (responseCode === 452 || responseCode === 552) return 'mailboxFull';
  return [501, 550, 551, 553].includes(responseCode ?? 0) ? 'addressNotFound' : 'refused';
}

/** An error in its place ends the connection, and a server keeps nothing of an unfinished mail. */
async function onceCleared(message: Readable, cleared: Promise<boolean>): Promise<Buffer> {
  const [whole, mayLeave] = await Promise.all([buffer(message), cleared]);
  if (!mayLeave) throw new Error('The mail was held back.');
  return whole;
}

export function createSmtpMailer({ url, from, silenceMs = 20_000 }: SmtpOptions): SmtpMailer {
  const domain = from.slice(from.lastIndexOf('@') + 1);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: SMTP_CONNECTIONS,
    maxMessages: 500,
    // Dispatch decides when to try again. The pool would repeat a mail that may have arrived.
    maxRequeues: 0,
    requireTLS: new URL(url).searchParams.get('ignoreTLS') !== 'true',
    dnsTimeout: silenceMs,
    connectionTimeout: silenceMs,
    greetingTimeout: silenceMs,
    socketTimeout: silenceMs,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  transport.use('stream', ({ data, message }, done) => {
    const { cleared } = data as Pick<Mail, 'cleared'>;
    if (cleared) message.processFunc((input) => Duplex.from(onceCleared(input, cleared)));
    done();
  });

  return {
    async send({ to, fromName, subject, html, text, messageId, stopUrl, cleared }) {
      if (!ONE_ADDRESS.test(to)) throw new Undelivered('addressNotFound');
      await transport
        .sendMail({
          from: { name: headerText(fromName), address: from },
          to: { name: '', address: to },
          subject: headerText(subject),
          html,
          text,
          messageId: `<${messageId}@${domain}>`,
          headers: {
            'Auto-Submitted': 'auto-generated',
            ...(stopUrl !== null && {
              'List-Unsubscribe': { prepared: true, value: `<${stopUrl}>` },
              'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
            }),
          },
          ...{ cleared },
          signal: AbortSignal.timeout(DEADLINE_MS),
        })
        .catch((error: NodemailerError) => {
          throw new Undelivered(failureOf(error), error.responseCode ?? error.code);
        });
    },
    close: () => transport.close(),
  };
}
