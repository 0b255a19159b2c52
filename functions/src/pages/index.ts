import { Router } from 'express';
import type { Area } from '../lib/area';
import { answerRoutes } from './answer/routes';
import { eraseExpired } from './eraseExpired';
import { memoryRoutes } from './memory/routes';
import { previewMemory } from './memory/showing';
import { readPushLink, requestPushLink, undoPushLink } from './push/requests';
import { pushRoutes } from './push/routes';
import { stopRoutes } from './stop/routes';

export const pagesArea = {
  handlers: { previewMemory, readPushLink, requestPushLink, undoPushLink },
  chores: {
    erasePreviews: eraseExpired('previews'),
    erasePushRequests: eraseExpired('pushRequests'),
  },
  routes: (deps) =>
    Router().use(memoryRoutes(deps), answerRoutes(deps), stopRoutes(deps), pushRoutes(deps)),
} satisfies Area;
