import { limits } from '@domain/limits';
import {
  inviteMessage,
  memoryMessage,
  noticeMessage,
  type Envelope,
} from '../../functions/src/delivery/messages/compose';
import type { Message, Words } from '../../functions/src/delivery/messages/message';
import * as words from '../../functions/src/delivery/messages/noticeWords';
import { asMail } from '../../functions/src/delivery/messages/render';
import { expectAccessible } from '../../test/support/browserTest';
import { scene } from './scene';

const url = 'https://example.com/link';
const sender = { displayName: 'Nora Lind', timeZone: 'Europe/London' };
const person = { id: 'ada', name: 'Ada Lind', email: 'ada@example.com', phone: '+447700900123' };
const envelope: Envelope = { sender, person, url, expiresAt: null };
const expiring = { ...envelope, expiresAt: Date.UTC(2027, 1, 6) };
const memory = {
  kind: 'audio',
  title: 'How we met',
  createdAt: Date.UTC(2027, 0, 2),
  sendAt: Date.UTC(2034, 4, 9),
  milestoneLabel: 'Wedding day',
} as const;
const prompt = 'What did the kitchen smell like when you were small?';

const long = (text: string, length: number): string => text.padEnd(length, ` ${text}`);
const longName = long('Wilhelmina Featherstonehaugh-Cholmondeley', limits.name);
const notice = (said: Words): Message => noticeMessage({ id: 'notice', button: null, ...said });

const messages: Record<string, Message> = {
  memory: memoryMessage(memory, envelope),
  'memory-long': memoryMessage(
    { ...memory, kind: 'text', title: long('Donaudampfschifffahrtsgesellschaft', limits.title) },
    {
      ...expiring,
      sender: { ...sender, displayName: longName },
      person: { ...person, name: longName },
    },
  ),
  'memory-arabic': memoryMessage(
    { ...memory, kind: 'video', title: 'كيف التقينا؟', milestoneLabel: null },
    { ...envelope, sender: { ...sender, displayName: 'نورا حداد' } },
  ),
  invite: inviteMessage({ prompt, remindedAt: null }, expiring),
  'invite-reminder-long': inviteMessage(
    { prompt: long(prompt, limits.prompt), remindedAt: 1 },
    expiring,
  ),
  opened: notice(words.openedWords(memory, person)),
  failed: notice(words.failedWords(memory, person, 'addressNotFound')),
  late: notice(words.lateWords(memory, sender)),
  'nobody-left': notice(words.nobodyLeftWords(memory)),
  'check-address': notice(words.reminderWords(memory, sender, [person])),
  'undo-stop': notice(words.undoStopWords(sender, url)),
};

for (const [name, message] of Object.entries(messages)) {
  scene(`mail: ${name}`, async ({ page, shot }) => {
    await page.setContent(asMail(message, person.email, message.sender && url).html);
    await shot(`mail-${name}`, { fullPage: true });
    await expectAccessible(page);
  });
}
