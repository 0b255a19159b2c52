import type { Failure } from '@domain/records/delivery';

export interface Mail {
  to: string;
  /** Shown as the sender; the address is always the deployment's own. */
  fromName: string;
  subject: string;
  html: string;
  text: string;
  /** The part before the "@". It is the same on every attempt, so a mailbox can fold a repeat. */
  messageId: string;
  stopUrl: string | null;
  /** The server may be told whom a mail is for, but gets no byte of it unless this gives true. */
  cleared?: Promise<boolean>;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface SmsSender {
  send(to: string, body: string): Promise<void>;
}

/** The server's half of push. It rejects where the user has no device to reach. */
export interface Notifier {
  send(userId: string, title: string, body: string): Promise<void>;
}

/** A send that failed for a reason that the owner can be given. */
export class Undelivered extends Error {
  override name = 'Undelivered';
  readonly failure: Failure;
  /** The service's own status or error code, for the log. */
  readonly code: string | number | undefined;

  constructor(failure: Failure, code?: string | number) {
    super(failure);
    this.failure = failure;
    this.code = code;
  }
}
