import { APPLE_CALLBACK_PATH, APPLE_RETURN_URL } from '@domain/apple';
import { Router } from 'express';
import { z } from 'zod';

const field = z.string();

const appleAnswer = z
  .union([
    z.object({ state: field, code: field, id_token: field, user: field.optional() }),
    z.object({ state: field, error: field }),
  ])
  .catch({ state: '', error: 'invalid_request' });

/**
 * Turns Apple's form post into a link that opens the app. Whoever else catches that link gains
 * nothing: the token signs in only with the nonce that never left the app.
 */
export function appleCallback(): Router {
  return Router().post(APPLE_CALLBACK_PATH, (request, response) => {
    const answer = new URLSearchParams(appleAnswer.parse(request.body));
    response.redirect(303, `${APPLE_RETURN_URL}?${answer.toString()}`);
  });
}
