import { cleanLine } from '@domain/text';
import fc from 'fast-check';
import type { AddressInfo } from 'node:net';

import { startSmsStandIn } from '../../dev/messaging/smsStandIn';
import { createSmsGateway } from '../../functions/src/delivery/smsGateway';
import { createSmtpMailer } from '../../functions/src/delivery/smtpMailer';
import { expect, linkIn, test } from '../support/harnessTest';
import { draftForAda, PHONE } from '../support/sending';

const mail = {
  to: 'ada@example.com',
  fromName: 'Tillthen',
  subject: 'Hello',
  html: '<p>Hello</p>',
  text: 'Hello',
  messageId: 'one',
  stopUrl: null,
};

test('the mail names both people, has one button and a text part, and loads nothing', async ({
  h,
}) => {
  const { sendNow, mails, memory } = await draftForAda(h, { memory: { note: 'Between us' } });
  await sendNow();
  const [sent] = mails();
  const [link, stopLink] = [linkIn(sent), linkIn(sent, 'stop')];

  const from = { name: 'Nora Lind via Tillthen', address: h.deps.settings.mailFrom };
  expect(sent.parsed.from?.value).toEqual([from]);
  expect(sent.subject).toBe('A letter for Ada Lind, from Nora Lind');
  expect(sent.html.match(/https?:[^"]+/g)).toEqual([link, stopLink]);
  expect(sent.html).not.toMatch(/<(img|link|script)|url\(|@import/);
  expect(sent.raw).toContain(`List-Unsubscribe: <${stopLink}>`);
  for (const part of [sent.text, sent.html]) {
    expect(part).toContain(memory.title);
    expect(part).not.toContain(memory.text);
    expect(part).not.toContain(memory.note);
  }
});

test('markup and line breaks in a name, title or milestone stay text', async ({ h }) => {
  const markup = '<b>Tom</b> & "Jo"';
  const { ada, sendNow } = await draftForAda(h, {
    owner: { displayName: `${markup}\r\nCc: jo@example.com` },
    person: { name: `${markup}\nCc: jo@example.com` },
    memory: { title: `</title>${markup}`, milestoneLabel: markup },
  });
  await sendNow();

  expect(h.inbox.mails.map(({ to }) => to)).toEqual([ada.email]);
  const [{ parsed, html, text }] = h.inbox.mails;
  expect(parsed.headers.has('cc')).toBe(false);
  expect(parsed.from?.value).toMatchObject([{ name: `${markup} Cc: jo@example.com via Tillthen` }]);
  expect(html).not.toContain('<b>Tom');
  expect(html.match(/<\/title>/g)).toHaveLength(1);
  expect(html).toContain('&lt;b&gt;Tom&lt;/b&gt; &amp;');
  expect(text).toContain(`</title>${markup}`);
});

test('any subject arrives as it was written', async ({ h }) => {
  const subjects = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }).map(cleanLine);
  await fc.assert(
    fc.asyncProperty(subjects, async (subject) => {
      await h.deps.mailer.send({ ...mail, subject });
      expect(h.inbox.mails.at(-1)?.subject.replaceAll('\u2060', '')).toBe(subject);
    }),
    { seed: 1, numRuns: 30, examples: [['=?utf-8?Q?Hi?='], ['Åsa’s día 1/2']] },
  );
});

test('each refusal of the mail server becomes a plain reason', async ({ h }) => {
  const reasons = { 550: 'addressNotFound', 552: 'mailboxFull', 554: 'refused', 451: 'refused' };
  for (const [code, failure] of Object.entries(reasons)) {
    h.inbox.answer = () => Number(code);
    await expect(h.deps.mailer.send(mail)).rejects.toMatchObject({ failure });
  }
});

test('two addresses typed as one reach nobody', async ({ h }) => {
  const sending = h.deps.mailer.send({ ...mail, to: 'ada@example.com, jo@example.com' });
  await expect(sending).rejects.toMatchObject({ failure: 'addressNotFound' });
});

test('mail is not sent in the clear unless the settings allow it', async ({ h }) => {
  const mailer = createSmtpMailer({ url: h.inbox.url.split('?')[0], from: 'post@example.com' });
  await expect(mailer.send(mail)).rejects.toMatchObject({ failure: 'unreachable' });
  expect(h.inbox.mails).toEqual([]);
  mailer.close();
});

test('a silent mail server or gateway is given up on', async ({ h }) => {
  h.inbox.answer = h.sms.answer = () => 'hang';
  const mailer = createSmtpMailer({ url: h.inbox.url, from: 'post@example.com', silenceMs: 400 });
  const gateway = createSmsGateway({ url: h.sms.url, token: 't', from: 'Tillthen', silenceMs: 50 });

  await expect(mailer.send(mail)).rejects.toMatchObject({ failure: 'unreachable' });
  await expect(gateway.send(PHONE, 'Hello')).rejects.toMatchObject({ name: 'TimeoutError' });
  mailer.close();
});

test('the gateway client and its stand-in agree on the request, and on the token', async ({
  h,
}) => {
  const server = await startSmsStandIn({
    host: '127.0.0.1',
    port: 0,
    smtpUrl: h.inbox.url,
    token: 'right',
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const send = (token: string) =>
    createSmsGateway({ url, token, from: 'Tillthen' }).send(PHONE, 'Hej Åsa');

  await expect(send('mistyped')).rejects.toMatchObject({ failure: 'unreachable', code: 401 });
  await send('right');
  expect(h.inbox.mails).toMatchObject([
    { to: `${PHONE}@sms.test`, text: expect.stringContaining('Hej Åsa') },
  ]);
  server.close();
});
