import type { CollectionName, RecordOf } from '@domain/collections';
import { linkPaths, type LinkKind } from '@domain/links';
import { Router, type NextFunction, type Request, type Response } from 'express';
import type { Transaction } from 'firebase-admin/firestore';
import type { Deps } from '../lib/deps';
import { find } from '../lib/records';
import { tokenIn } from '../lib/tokens';

export interface Visit {
  request: Request;
  response: Response;
  next: NextFunction;
}

export type LinkHandler<Found> = (found: Found, visit: Visit) => void | Promise<void>;

/** Handlers by what follows the token in the path. */
export type LinkHandlers<Found> = Record<string, LinkHandler<Found>>;

export async function findByToken<C extends CollectionName>(
  deps: Deps,
  name: C,
  token: string,
  tx?: Transaction,
): Promise<RecordOf<C> | null> {
  return (await find(deps, name, { token }, tx))[0] ?? null;
}

/**
 * The routes of one kind of link. Each runs only with what `open` found for the token, so no route
 * can forget the check; any other request falls through to "no longer available".
 */
export function linkRouter<Found>(
  kind: LinkKind,
  open: (token: string) => Promise<Found | null>,
  routes: { get: LinkHandlers<Found>; post?: LinkHandlers<Found> },
): Router {
  const router = Router();
  for (const method of ['get', 'post'] as const) {
    for (const [rest, handle] of Object.entries(routes[method] ?? {})) {
      router[method](
        `/${linkPaths[kind]}/:token${rest}`,
        async (request: Request, response, next) => {
          const token = tokenIn(String(request.params.token));
          const found = token && (await open(token));
          return found ? handle(found, { request, response, next }) : next();
        },
      );
    }
  }
  return router;
}

/** Bytes never pass through a Function: the browser is sent on to a signed address. */
export function redirectTo<Found>(
  sign: (found: Found) => Promise<string | null>,
): LinkHandler<Found> {
  return async (found, { response, next }) => {
    const url = await sign(found);
    return url ? response.redirect(url) : next();
  };
}
