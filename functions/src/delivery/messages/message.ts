import type { User } from '@domain/records/user';
import { cleanLine } from '@domain/text';

export interface Button {
  label: string;
  url: string;
}

/** What a notice says. A blank line in the body begins a new paragraph. */
export interface Words {
  title: string;
  body: string;
  button?: Button | null;
}

/** A message before it takes the form of a channel. Every field is plain text. */
export interface Message {
  /** The same on every attempt at this message, and on no other message. */
  id: string;
  /** The owner in whose name it goes, and the label over its title. Null where Tillthen speaks. */
  sender: { name: string; label: string } | null;
  subject: string;
  title: string;
  paragraphs: string[];
  /** A quiet line under the paragraphs. */
  detail: string | null;
  milestone: string | null;
  button: Button | null;
  /** A quiet line under the button. */
  hint: string | null;
  /** All that a text or a push says before its link. */
  brief: string;
}

export function senderName({ displayName }: Pick<User, 'displayName'>): string {
  return cleanLine(displayName) || 'Someone';
}
