import type { ErrorRequestHandler, RequestHandler } from 'express';
import { z } from 'zod';
import type { Deps } from '../lib/deps';
import { MessagePage } from './components/MessagePage';
import { sendPage } from './sendPage';

/** Revoked, expired, deleted and unknown links all end here, so none can be told from another. */
export function unavailable(deps: Deps): RequestHandler {
  return (_request, response) => {
    const page = (
      <MessagePage icon="leaf" title="This memory is no longer available">
        <p>If you were expecting it, ask the person who sent it to you.</p>
      </MessagePage>
    );
    sendPage(deps, response, page, 404);
  };
}

const unreadableRequest = z.object({ status: z.int().min(400).max(499), expose: z.literal(true) });

/** The address holds the token, so nothing of the request is logged. */
export function failure(deps: Deps): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (error instanceof URIError) return unavailable(deps)(request, response, next);
    const status = unreadableRequest.safeParse(error).data?.status ?? 500;
    if (status === 500) deps.log.error('page.failed', { error });
    if (response.headersSent) return void response.destroy();
    const page = (
      <MessagePage icon="alert" title="That did not work">
        <p>
          {status === 500
            ? 'Something went wrong on our side. Nothing is lost. Please try again in a moment.'
            : 'What was sent is too large or could not be read. Please go back and check it.'}
        </p>
      </MessagePage>
    );
    sendPage(deps, response, page, status);
  };
}
