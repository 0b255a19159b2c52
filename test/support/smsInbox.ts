import express from 'express';

import { listen } from './listen';
import type { Answer } from './smtpInbox';

/** An SMS gateway. Set `answer` to hang, or to refuse with an HTTP status. */
export async function startSmsInbox() {
  const server = await listen(
    express().post('/', express.json(), async ({ body: { to, body } }, response): Promise<void> => {
      const answer = await inbox.answer(to);
      if (answer === 'hang') return;
      if (answer === 'accept') inbox.texts.push({ to, text: body });
      response.sendStatus(answer === 'accept' ? 202 : answer);
    }),
  );
  const inbox = {
    ...server,
    texts: [] as { to: string; text: string }[],
    answer: (_number: string): Answer | Promise<Answer> => 'accept',
  };
  return inbox;
}
