import { expect } from '@playwright/test';

import { stack } from './environment';

export interface InboxMail {
  id: string;
  subject: string;
  text: string;
  html: string;
  from: { address: string; name: string }[];
}

/** The stack's MailDev. A text arrives at `<number>@sms.test`, and a push at `<uid>@push.test`. */
export const inbox = {
  async to(address: string): Promise<InboxMail[]> {
    const query = new URLSearchParams({ 'to.address': address });
    return (await fetch(`${stack.url('inbox')}/api/email?${query}`)).json();
  },

  /** The newest mail to an address whose subject or text matches, once there is one. */
  async waitFor(address: string, words = /./): Promise<InboxMail> {
    let found: InboxMail | undefined;
    await expect
      .poll(
        async () => {
          const mails = await inbox.to(address);
          return (found = mails.findLast(({ subject, text }) => words.test(`${subject}\n${text}`)));
        },
        { message: `a mail to ${address} with ${words}`, timeout: 60_000 },
      )
      .toBeDefined();
    return found as InboxMail;
  },
};
