import { SELF_ID } from '@domain/recipients';
import { Router } from 'express';
import { markOpened } from '../../delivery/opened';
import type { Deps } from '../../lib/deps';
import { dispositionFor, safeName } from '../../media/fileNames';
import { downloadUrl, inlineUrl, pictureUrl, screenUrl } from '../../media/urls';
import { linkRouter, redirectTo, type LinkHandler, type LinkHandlers } from '../linkRouter';
import { renderOfflinePage, sendPage } from '../sendPage';
import { stopLink } from '../stop/routes';
import { KeptLetter, MemoryPage } from './MemoryPage';
import { openDelivery, openPreview, type Delivered, type Showing } from './showing';
import { streamRoute } from './streamRoute';

function fileRoutes(deps: Deps): LinkHandlers<Showing> {
  const keepFile = redirectTo<Showing>(({ memory }) => downloadUrl(deps, memory));
  const keepWords: LinkHandler<Showing> = ({ memory, sender }, { response }) => {
    response
      .set('Content-Disposition', dispositionFor(`${safeName(memory.title)}.html`))
      .send(renderOfflinePage(deps, <KeptLetter memory={memory} sender={sender} />));
  };
  return {
    '/media': redirectTo(({ memory }) => inlineUrl(deps, memory)),
    '/stream': streamRoute(deps),
    '/screen': redirectTo(({ memory }) => screenUrl(deps, memory)),
    '/cover': redirectTo(({ memory }) => pictureUrl(deps, memory.coverKey)),
    '/sender': redirectTo(({ sender }) => pictureUrl(deps, sender.photoKey)),
    '/keep': (showing, visit) =>
      (showing.memory.kind === 'text' ? keepWords : keepFile)(showing, visit),
    '/words': keepWords,
  };
}

export function memoryRoutes(deps: Deps): Router {
  const files = fileRoutes(deps);
  const recipient = linkRouter<Delivered>('memory', (token) => openDelivery(deps, token), {
    get: {
      ...files,
      '': (showing, { response }) => {
        const { token, personId } = showing.delivery;
        const links = [stopLink(deps, token)];
        if (deps.notifier && personId !== SELF_ID) {
          links.unshift({ href: `${showing.path}/app`, label: 'Already have the app?' });
        }
        sendPage(deps, response, <MemoryPage showing={showing} now={deps.clock()} links={links} />);
      },
    },
    post: {
      '/opened': async ({ delivery }, { response }) => {
        await markOpened(deps, delivery);
        response.sendStatus(204);
      },
    },
  });
  const preview = linkRouter<Showing>('preview', (token) => openPreview(deps, token), {
    get: {
      ...files,
      '': (showing, { response }) =>
        sendPage(deps, response, <MemoryPage showing={showing} now={deps.clock()} preview />),
    },
  });
  return Router().use(recipient, preview);
}
