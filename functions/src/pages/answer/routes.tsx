import { uploadInputs } from '@domain/calls/media';
import { limits } from '@domain/limits';
import { id } from '@domain/records/fields';
import { Refusal } from '@domain/refusal';
import { cleanLine } from '@domain/text';
import type { Request, Router } from 'express';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Deps } from '../../lib/deps';
import {
  completeAnswerUpload,
  setAnswerPoster,
  signAnswerParts,
  startAnswerUpload,
} from '../../media/answerFiles';
import { pictureUrl } from '../../media/urls';
import { linkRouter, redirectTo, type LinkHandler } from '../linkRouter';
import { sendPage } from '../sendPage';
import { stopLink } from '../stop/routes';
import { AnswerPage } from './AnswerPage';
import { INVITE_ENDED } from './answerRules';
import { EndedPage, SentPage } from './EndPages';
import { openInvitation, type Invitation } from './invitation';
import { saveAnswer } from './saveAnswer';

const typedAnswer = z.object({ text: z.string() });

const fullAnswer = typedAnswer.extend({
  file: z
    .object({
      id,
      // The end of a name holds its extension.
      name: z
        .string()
        .transform((name) => cleanLine(name.slice(-limits.fileName)))
        .nullable(),
      durationSec: z.int().nonnegative().nullable(),
      waveform: z.array(z.int().min(0).max(100)).max(limits.waveformBars),
    })
    .nullable(),
});

const poster = z.object({ id, jpeg: z.instanceof(Buffer) });

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Refusal(
    'invalid-argument',
    'That could not be read. Please reload the page and try again.',
  );
}

/** A request from the page's script. `work` gives false where the invite has ended. */
function scripted(
  work: (invitation: Invitation, request: Request) => Promise<unknown> | false,
): LinkHandler<Invitation> {
  return async (invitation, { request, response }) => {
    try {
      const result = await work(invitation, request);
      response.status(result === false ? INVITE_ENDED : 200).json(result ?? null);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      response.status(400).json({ code: error.code, message: error.message });
    }
  };
}

export function answerRoutes(deps: Deps): Router {
  function pageFor(invitation: Invitation, typed = '', problem?: string): ReactElement {
    const { ending, asker, invite } = invitation;
    if (ending) return <EndedPage ending={ending} askerName={asker.name} typed={typed} />;
    const links = [stopLink(deps, invite.token)];
    return (
      <AnswerPage {...{ invitation, links, typed, problem }} takesFiles={deps.store !== null} />
    );
  }

  const submitForm: LinkHandler<Invitation> = async (invitation, { request, response, next }) => {
    const { token } = invitation.invite;
    const { text } = typedAnswer.catch({ text: '' }).parse(request.body);
    try {
      if (await saveAnswer(deps, token, { text, file: null }))
        return response.redirect(303, `${invitation.path}/sent`);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return sendPage(deps, response, pageFor(invitation, text, error.message), 400);
    }
    const ended = await openInvitation(deps, token);
    return ended ? sendPage(deps, response, pageFor(ended, text), INVITE_ENDED) : next();
  };

  function uploadStep<T>(
    input: z.ZodType<T>,
    step: (deps: Deps, invite: Invitation['invite'], input: T) => Promise<unknown>,
  ): LinkHandler<Invitation> {
    return scripted(
      ({ invite, ending }, { body }) => !ending && step(deps, invite, checked(input, body)),
    );
  }

  return linkRouter('invite', (token) => openInvitation(deps, token), {
    get: {
      '': (invitation, { response }) => sendPage(deps, response, pageFor(invitation)),
      '/sender': redirectTo(({ asker }) => pictureUrl(deps, asker.photoKey)),
      '/sent': ({ ending, asker, path }, { response }) =>
        ending === 'answered'
          ? sendPage(deps, response, <SentPage askerName={asker.name} />)
          : response.redirect(path),
    },
    post: {
      '': submitForm,
      '/start': uploadStep(uploadInputs.start, startAnswerUpload),
      '/sign': uploadStep(uploadInputs.sign, signAnswerParts),
      '/complete': uploadStep(uploadInputs.complete, completeAnswerUpload),
      '/poster/:id': scripted(({ invite, ending }, { params, body }) => {
        const sent = checked(poster, { id: params.id, jpeg: body as unknown });
        return !ending && setAnswerPoster(deps, invite, sent.id, sent.jpeg);
      }),
      '/answer': scripted(({ invite }, { body }) =>
        saveAnswer(deps, invite.token, checked(fullAnswer, body)),
      ),
    },
  });
}
