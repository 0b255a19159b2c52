export interface Mail {
  to: string;
  /** Shown as the sender; the address is always the deployment's own. */
  fromName: string;
  subject: string;
  html: string;
  text: string;
  /** The same on every attempt, so that a mailbox can fold a repeat into one. */
  messageId: string;
  stopUrl: string | null;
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
