import { formatLongDate } from '@domain/format';
import { SELF_ID } from '@domain/recipients';
import type { Notice } from '@domain/records/delivery';
import type { Memory, MemoryKind } from '@domain/records/memory';
import type { Person } from '@domain/records/person';
import type { User } from '@domain/records/user';
import { cleanLine, shorten } from '@domain/text';
import { derivedId } from '../derivedId';
import { senderName, type Message } from './message';

export interface Envelope {
  sender: Pick<User, 'displayName' | 'timeZone'>;
  person: Pick<Person, 'id' | 'name'>;
  url: string;
  expiresAt: number | null;
}

const KINDS: Record<MemoryKind, { noun: string; made: string; action: string }> = {
  video: { noun: 'video', made: 'Recorded', action: 'Watch the video' },
  audio: { noun: 'voice note', made: 'Recorded', action: 'Listen' },
  photo: { noun: 'photo', made: 'Saved', action: 'See the photo' },
  text: { noun: 'letter', made: 'Written', action: 'Read the letter' },
  upload: { noun: 'memory', made: 'Saved', action: 'Open the memory' },
};

export const NAME_IN_TEXT = 30;

function hintFor({ sender, expiresAt }: Envelope): string {
  const until =
    expiresAt === null ? '' : ` It works until ${formatLongDate(expiresAt, sender.timeZone)}.`;
  return `The link is private, and needs no app or account.${until}`;
}

/** The note stays on the page, where revoking the link can take it back. */
export function memoryMessage(
  memory: Pick<Memory, 'kind' | 'title' | 'createdAt' | 'milestoneLabel'>,
  envelope: Envelope,
): Message {
  const { sender, person, url } = envelope;
  const { noun, made, action } = KINDS[memory.kind];
  const from = senderName(sender);
  const to = cleanLine(person.name);
  return {
    id: derivedId(url),
    sender: { name: from, label: `From ${from}` },
    subject:
      person.id === SELF_ID
        ? `A ${noun} that you kept for yourself`
        : `A ${noun} for ${to}, from ${from}`,
    title: memory.title,
    paragraphs: [`A ${noun} for ${to}`],
    detail: memory.createdAt
      ? `${made} ${formatLongDate(memory.createdAt, sender.timeZone)}`
      : null,
    milestone: memory.milestoneLabel,
    button: { label: action, url },
    hint: hintFor(envelope),
    brief: `A ${noun} for ${shorten(to, NAME_IN_TEXT)}. Open it, or stop messages:`,
  };
}

/** `remindedAt` is null for the first message under a link. */
export function inviteMessage(
  { prompt, remindedAt }: { prompt: string; remindedAt: number | null },
  envelope: Envelope,
): Message {
  const { sender, person, url } = envelope;
  const from = senderName(sender);
  const to = cleanLine(person.name);
  const what = remindedAt === null ? 'A question for' : 'A question is waiting for';
  return {
    id: derivedId(url, remindedAt),
    sender: { name: from, label: `${from} asks` },
    subject: `${what} ${to}, from ${from}`,
    title: prompt,
    paragraphs: [`${what} ${to}`],
    detail: 'Write a few words, record your voice, or add a photo or video.',
    milestone: null,
    button: { label: 'Answer', url },
    hint: hintFor(envelope),
    brief: `${what} ${shorten(to, NAME_IN_TEXT)}. Answer, or stop messages:`,
  };
}

export function noticeMessage(notice: Pick<Notice, 'id' | 'title' | 'body' | 'button'>): Message {
  const { id, title, body, button } = notice;
  return {
    id,
    sender: null,
    subject: title,
    title,
    paragraphs: body.split(/\n{2,}/),
    detail: null,
    milestone: null,
    button,
    hint: null,
    brief: cleanLine(body),
  };
}
