import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { createHash } from 'node:crypto';
import type { Deps } from '../lib/deps';
import { pageAssets } from './assets';

function hashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

/** A page may run only our own script and style, and reach only us and the media store. */
export function privacyHeaders(deps: Deps): RequestHandler[] {
  const { css, answerCss, scripts } = pageAssets(deps);
  const ours = deps.store ? ["'self'", deps.store.origin] : ["'self'"];
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: Object.values(scripts).map(hashSource),
          styleSrc: [css, answerCss].map(hashSource),
          fontSrc: ["'self'"],
          imgSrc: [...ours, 'blob:', 'data:'],
          mediaSrc: [...ours, 'blob:'],
          connectSrc: ours,
          formAction: ["'self'"],
          baseUri: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
      referrerPolicy: { policy: 'no-referrer' },
      xFrameOptions: { action: 'deny' },
    }),
    (_request, response, next) => {
      response.set({
        'Cache-Control': 'private, no-store',
        'X-Robots-Tag': 'noindex, nofollow, noarchive',
      });
      next();
    },
  ];
}
