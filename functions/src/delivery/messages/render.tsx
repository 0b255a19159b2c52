import { cleanLine, shorten } from '@domain/text';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from '../senders';
import { NAME_IN_TEXT } from './compose';
import { MailDocument, stopLabel } from './MailDocument';
import type { Message } from './message';

function fromName({ sender }: Message, max = Infinity): string {
  return sender ? `${shorten(sender.name, max)} via Tillthen` : 'Tillthen';
}

function plainText(message: Message, stopUrl: string | null): string {
  const { sender, title, paragraphs, detail, milestone, button, hint } = message;
  return [
    sender?.label,
    title,
    ...paragraphs,
    detail,
    milestone && `Kept for ${milestone}`,
    button && `${button.label}:\n${button.url}`,
    hint,
    stopUrl && `${stopLabel(message)}:\n${stopUrl}`,
    '-- \nTillthen',
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function asMail(message: Message, to: string, stopUrl: string | null): Mail {
  return {
    to,
    fromName: fromName(message),
    subject: message.subject,
    html: `<!doctype html>${renderToStaticMarkup(<MailDocument message={message} stopUrl={stopUrl} />)}`,
    text: plainText(message, stopUrl),
    messageId: message.id,
    stopUrl,
  };
}

/** The link comes last, where no app takes the next character for a part of it. */
function briefWithLink({ brief, button }: Message): string {
  return button ? `${brief} ${button.url}` : brief;
}

export function asText(message: Message): string {
  const heading = message.sender ? '' : `${cleanLine(message.title)}\n`;
  return `${fromName(message, NAME_IN_TEXT)}: ${heading}${briefWithLink(message)}`;
}

export function asPush(message: Message): { title: string; body: string } {
  const title = message.sender ? fromName(message) : cleanLine(message.title);
  return { title, body: briefWithLink(message) };
}
