import type { Router } from 'express';
import { readStop, setStopped } from '../../delivery/stops';
import type { Deps } from '../../lib/deps';
import type { FooterLink } from '../components/Page';
import { linkRouter, type LinkHandler } from '../linkRouter';
import { pathTo } from '../paths';
import { readSender } from '../sender';
import { sendPage } from '../sendPage';
import { ConfirmUndoPage, ResumedPage, StopPage } from './StopPage';

interface Stop {
  token: string;
  senderName: string;
  stopped: boolean;
}

/** Texts and pushes have no room for a stop link, so the page that they lead to carries it. */
export function stopLink(deps: Deps, pageToken: string): FooterLink {
  return { href: pathTo(deps, 'stop', pageToken), label: 'Stop messages' };
}

async function openStop(deps: Deps, token: string): Promise<Stop | null> {
  const stop = await readStop(deps, token);
  const sender = stop && (await readSender(deps, stop.ownerId));
  return stop && sender && { token, senderName: sender.name, stopped: stop.stopped };
}

export function stopRoutes(deps: Deps): Router {
  const show: LinkHandler<Stop> = ({ token, ...stop }, { response }) =>
    sendPage(deps, response, <StopPage {...stop} path={pathTo(deps, 'stop', token)} />);

  return linkRouter('stop', (token) => openStop(deps, token), {
    get: { '': show, '/undo': show },
    post: {
      // A mail program's one-click request (RFC 8058) comes here too, and may not be redirected.
      '': async (stop, visit) => {
        await setStopped(deps, stop.token, true);
        await show({ ...stop, stopped: true }, visit);
      },
      '/undo': async ({ token, senderName }, { response }) => {
        const after = await setStopped(deps, token, false);
        sendPage(
          deps,
          response,
          after?.stopped ? <ConfirmUndoPage /> : <ResumedPage senderName={senderName} />,
        );
      },
    },
  });
}
