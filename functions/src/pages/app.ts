import { MB } from '@domain/limits';
import compression from 'compression';
import express, { Router, type Express, type RequestHandler } from 'express';
import path from 'node:path';
import type { Deps } from '../lib/deps';
import { failure, unavailable } from './fallbacks';
import { basePath } from './paths';
import { privacyHeaders } from './privacyHeaders';

const BODY_BYTES = 2 * MB;

/** In a Function the platform has parsed the body already, so our parsers' limits never apply. */
const refuseLargeBody: RequestHandler = (request, _response, next) => {
  const { rawBody } = request as { rawBody?: Buffer };
  next(rawBody && rawBody.length > BODY_BYTES ? { status: 413, expose: true } : undefined);
};

const readBody = [
  refuseLargeBody,
  express.json({ limit: BODY_BYTES }),
  express.urlencoded({ limit: BODY_BYTES }),
  express.raw({ limit: BODY_BYTES, type: 'image/jpeg' }),
];

/** Serves the routers behind the privacy headers. What none of them answers is "no longer available". */
export function createPagesApp(deps: Deps, routers: Router[]): Express {
  const fonts = express.static(path.join(deps.assetFolder, 'fonts'), {
    redirect: false,
    setHeaders: (response) => response.set('Cache-Control', 'public, max-age=31536000, immutable'),
  });
  const site = Router().use('/fonts', fonts).use(readBody, routers);

  const app = express().disable('etag').use(privacyHeaders(deps), compression(), site);
  // Depending on what stands in front of the Function, a request may still carry the base path.
  if (basePath(deps)) app.use(basePath(deps), site);
  return app.use(unavailable(deps), failure(deps));
}
