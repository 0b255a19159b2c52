import { addressFor } from '@domain/channels';
import { Router } from 'express';
import type { ReactElement } from 'react';
import { z } from 'zod';
import type { Deps } from '../../lib/deps';
import { linkRouter } from '../linkRouter';
import { openDelivery } from '../memory/showing';
import { pathTo } from '../paths';
import { sendPage } from '../sendPage';
import { enterCode, openConfirmation, type Confirmation } from './confirm';
import { CodePage, LinkedPage, OfferPage, UnlinkedPage } from './PushPages';
import { readRecipient, unlink } from './requests';

const codeForm = z.object({ code: z.string().max(100) }).catch({ code: '' });

export function pushRoutes(deps: Deps): Router {
  function pageFor(
    { request, senderName, state }: Confirmation,
    problem: string | null,
  ): ReactElement {
    const props = { senderName, path: pathTo(deps, 'confirmPush', request.token) };
    if (state === 'waiting') return <CodePage {...props} problem={problem} />;
    return state === 'linked' ? <LinkedPage {...props} /> : <UnlinkedPage {...props} />;
  }

  const fromMemory = linkRouter('memory', (token) => openDelivery(deps, token), {
    get: {
      '/app': async ({ delivery, sender, path }, { response, next }) => {
        const person = await readRecipient(deps, delivery);
        if (!person || !deps.notifier) return next();
        const props = { senderName: sender.name, path };
        const page = addressFor(person, 'push') ? (
          <LinkedPage {...props} />
        ) : (
          <OfferPage {...props} token={delivery.token} />
        );
        sendPage(deps, response, page);
      },
    },
    post: {
      '/unlink': async ({ delivery, sender }, { response }) => {
        await unlink(deps, delivery);
        sendPage(deps, response, <UnlinkedPage senderName={sender.name} />);
      },
    },
  });

  const fromOwnAddress = linkRouter('confirmPush', (token) => openConfirmation(deps, token), {
    get: {
      '': (confirmation, { response }) => sendPage(deps, response, pageFor(confirmation, null)),
    },
    post: {
      '': async ({ request: { token } }, { request, response, next }) => {
        const problem = await enterCode(deps, token, codeForm.parse(request.body).code);
        const after = await openConfirmation(deps, token);
        return after
          ? sendPage(deps, response, pageFor(after, problem), problem ? 400 : 200)
          : next();
      },
      '/unlink': async ({ request, senderName }, { response }) => {
        await unlink(deps, request);
        sendPage(deps, response, <UnlinkedPage senderName={senderName} />);
      },
    },
  });

  return Router().use(fromMemory, fromOwnAddress);
}
